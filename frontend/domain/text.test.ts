import { createTextSchema } from './text';

const schema = createTextSchema({ maxLength: 3, emptyMessage: 'Enter a name.' });

test('counts an emoji as one character', () => {
  expect(schema.parse('🍺🍺🍺')).toBe('🍺🍺🍺');
});

test('removes NUL and lone surrogates', () => {
  expect(schema.parse('a\0b\uD83C')).toBe('ab');
});

test('refuses text past the limit instead of cutting it', () => {
  expect(schema.safeParse('abcd').error?.issues[0]?.message).toBe('Use 3 characters or fewer.');
});

test('treats spaces as empty', () => {
  expect(schema.safeParse('  ').error?.issues[0]?.message).toBe('Enter a name.');
});
