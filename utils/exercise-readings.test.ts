import { followEditedText } from './exercise-readings';

function editPrompt(prompt: string) {
  const readings = [{ text: '这行字', index: 1, pinyin: 'háng' }];
  const before = { type: 'free', skill: 'write', prompt: '这行字', readings } as const;
  return followEditedText(before, { ...before, prompt });
}

it('keeps a reading when text is added after its character', () => {
  expect(editPrompt('这行字很小')).toEqual([{ text: '这行字很小', index: 1, pinyin: 'háng' }]);
});

it('moves a reading by code points when text is added before its character', () => {
  expect(editPrompt('𧒽这行字')).toEqual([{ text: '𧒽这行字', index: 2, pinyin: 'háng' }]);
});

it('drops a reading whose character is deleted', () => {
  expect(editPrompt('这字')).toEqual([]);
});
