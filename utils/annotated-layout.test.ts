import { groupWords, joinSyllables } from './annotated-layout';

function groupTexts(texts: string[]) {
  const groups = groupWords(texts.map((text) => ({ text })));
  return groups.map((group) => group.words.map((word) => word.text).join(''));
}

it('keeps closing punctuation with the word before it', () => {
  expect(groupTexts(['你好', '！', '”', '我'])).toEqual(['你好！”', '我']);
});

it('keeps opening punctuation with the word after it', () => {
  expect(groupTexts(['看', '《', '活着', '》'])).toEqual(['看', '《活着》']);
});

it('ends a paragraph at each line break', () => {
  const groups = groupWords(['好', '\n', '\n', '。'].map((text) => ({ text })));
  expect(groups.map((group) => group.endsParagraph)).toEqual([true, true, false]);
});

it('counts a character outside the BMP as one index', () => {
  const groups = groupWords([{ text: '𧒽' }, { text: '测试' }]);
  expect(groups[1]?.words[0]?.start).toBe(1);
});

it('separates a syllable that starts with a vowel', () => {
  expect(joinSyllables(['xī', 'ān'])).toBe("xī'ān");
});
