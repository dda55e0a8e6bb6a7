import { buildJoinLink, normalizeJoinCode, parseJoinLink } from './join-code';

it.each([
  ['lower case and spaces', ' k7m 2qx\n'],
  ['full-width characters', 'Ｋ７Ｍ－２ＱＸ'],
  ['a pasted invitation', `Join Chinese 2B: ${buildJoinLink('K7M2QX')} See you!`],
])('reads a code from %s', (_name, text) => {
  expect(normalizeJoinCode(text)).toBe('K7M2QX');
});

it('finds no code in another link', () => {
  expect(parseJoinLink('https://example.com/join/K7M2QX')).toBeUndefined();
});
