import TextRecognition from '@react-native-ml-kit/text-recognition';

import { textRecognizer } from './text-recognizer';

function mockLines(lines: [text: string, left: number, top: number, size?: [number, number]][]) {
  const blocks = lines.map(([text, left, top, [width, height] = [100, 20]]) => ({
    text,
    recognizedLanguages: [],
    lines: [{ text, frame: { left, top, width, height }, elements: [], recognizedLanguages: [] }],
  }));
  return jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({ text: '', blocks });
}

afterEach(() => jest.restoreAllMocks());

it('joins the blocks of one row and orders rows from the top', async () => {
  mockLines([
    ['22元', 300, 52],
    ['28元', 300, 8],
    ['饺子', 10, 50],
    ['牛肉面', 10, 10],
  ]);
  const lines = await textRecognizer.recognizeLines('file:///a.jpg', 'chinese');
  expect(lines).toEqual(['牛肉面 28元', '饺子 22元']);
});

it('reads vertical columns from the right', async () => {
  mockLines([
    ['疑是地上霜', 10, 0, [20, 100]],
    ['床前明月光', 50, 0, [20, 100]],
  ]);
  const lines = await textRecognizer.recognizeLines('file:///a.jpg', 'chinese');
  expect(lines).toEqual(['床前明月光', '疑是地上霜']);
});

it('passes the script to ML Kit', async () => {
  const recognize = mockLines([]);
  await textRecognizer.recognizeLines('file:///a.jpg', 'korean');
  expect(recognize).toHaveBeenCalledWith('file:///a.jpg', 'Korean');
});

it('rejects instead of throwing when the module is not linked', async () => {
  const recognition = textRecognizer.recognizeLines('file:///a.jpg', 'latin');
  await expect(recognition).rejects.toThrow('linked');
});
