import { extractLinkCode, parseInviteCode } from './inviteCode';

it.each([
  'ABCD2345',
  'abcd2345',
  '  abcd 2345\n',
  'ABCD-2345',
  'https://hopmile.example/invite/ABCD2345',
  'https://hopmile.example/invite/abcd2345/?utm_source=chat#top',
  'hopmile://invite/ABCD2345',
  'Join me: https://hopmile.example/invite/ABCD2345. See you out there!',
])('parses %j as a code', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});

it.each(['', 'ABCD234', 'ABCD23456', '../me/ab', 'https://hopmile.example/invite/ABCD23456'])(
  'rejects %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

it('finds no code in a link to another page', () => {
  expect(extractLinkCode('https://hopmile.example/privacy')).toBeNull();
});
