import { containsHan } from './annotated-layout';
import { countCodePoints } from './text';

export const MAX_SPEAKING_SYLLABLES = 400;

const MAX_WORD_SYLLABLES = 4;
const MAX_SENTENCE_SYLLABLES = 30;

/** Counts Chinese characters. The server also counts the syllables of numbers. */
export function countSyllables(text: string): number {
  return Array.from(text).filter(containsHan).length;
}

export function inferSpeakingMode(text: string): 'char' | 'word' | 'sentence' | 'passage' {
  const syllableCount = countSyllables(text);
  if (syllableCount > MAX_SENTENCE_SYLLABLES) return 'passage';
  if (syllableCount > MAX_WORD_SYLLABLES || syllableCount < countCodePoints(text))
    return 'sentence';
  return syllableCount === 1 ? 'char' : 'word';
}
