import { inferSpeakingMode } from './speaking-text';

it.each([
  ['茶', 'char'],
  ['朋友', 'word'],
  ['你好！', 'sentence'],
  ['茶'.repeat(31), 'passage'],
])('infers the mode of %s as %s', (text, expected) => {
  expect(inferSpeakingMode(text)).toBe(expected);
});
