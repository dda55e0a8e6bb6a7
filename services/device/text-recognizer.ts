import TextRecognition, {
  TextRecognitionScript,
  type Frame,
} from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer, TextScript } from './types';

interface PositionedLine {
  text: string;
  frame: Frame;
}

const SCRIPTS: Record<TextScript, TextRecognitionScript> = {
  chinese: TextRecognitionScript.CHINESE,
  latin: TextRecognitionScript.LATIN,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};
const EMPTY_FRAME: Frame = { top: 0, left: 0, width: 0, height: 0 };

const getMiddle = ({ frame }: PositionedLine) => frame.top + frame.height / 2;
const isVertical = ({ text, frame }: PositionedLine) =>
  text.length > 1 && frame.height > frame.width * 1.5;

/** ML Kit groups lines by block, which separates a dish from its price. */
function sortInReadingOrder(lines: PositionedLine[]): string[] {
  if (lines.filter(isVertical).length > lines.length / 2) {
    return [...lines].sort((a, b) => b.frame.left - a.frame.left).map((line) => line.text);
  }
  const rows: PositionedLine[][] = [];
  for (const line of [...lines].sort((a, b) => getMiddle(a) - getMiddle(b))) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (row && first && getMiddle(line) < first.frame.top + first.frame.height) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) =>
    row
      .sort((a, b) => a.frame.left - b.frame.left)
      .map((line) => line.text)
      .join(' '),
  );
}

export const textRecognizer: TextRecognizer = {
  // `async` turns the synchronous throw of an unlinked module into a rejection.
  async recognizeLines(imageUri, script) {
    const { blocks } = await TextRecognition.recognize(imageUri, SCRIPTS[script]);
    const lines = blocks
      .flatMap((block) => block.lines)
      .map(({ text, frame = EMPTY_FRAME }) => ({ text: text.trim(), frame }))
      .filter((line) => line.text !== '');
    return sortInReadingOrder(lines);
  },
};
