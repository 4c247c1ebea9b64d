import { createNumberSchema, createOptionalNumberSchema, parseNumberInput } from './numberInput';

const CALORIES_RULE = { min: 0, max: 5000, message: 'Out of range.', isInteger: true };

test.each(['72,5', '72.5', ' 72.5 ', '072.50'])('reads "%s" as 72.5', (text) => {
  expect(parseNumberInput(text)).toBe(72.5);
});

test.each(['', '.', '-5', '1e3', '7 2', '1.2.3', 'Infinity'])('refuses "%s"', (text) => {
  expect(parseNumberInput(text)).toBeNull();
});

test.each(['1,200', '1.200', '1 200'])('reads "%s" in a whole-number field as 1200', (text) => {
  expect(createNumberSchema(CALORIES_RULE).parse(text)).toBe(1200);
});

test.each(['5001', '12.5', ''])("gives the rule's message for '%s'", (text) => {
  const result = createNumberSchema(CALORIES_RULE).safeParse(text);
  expect(result.error?.issues.map((issue) => issue.message)).toEqual(['Out of range.']);
});

test('an optional field tells a typed zero from a blank', () => {
  const schema = createOptionalNumberSchema(CALORIES_RULE);
  expect([schema.parse('0'), schema.parse(' ')]).toEqual([0, null]);
});
