import { diffChars } from 'diff';

export interface DiffSegment {
  text: string;
  isChanged: boolean;
}

export interface TextDiff {
  /** Concatenates to the original; changed segments are absent from the suggestion. */
  original: DiffSegment[];
  /** Concatenates to the suggestion; changed segments are absent from the original. */
  suggestion: DiffSegment[];
}

/** Past this many edited code points the texts are unrelated, and the diff would take too long. */
const MAX_EDIT_LENGTH = 300;

/** Compares by code point, so a character outside the Basic Multilingual Plane is never split. */
export function diffTexts(original: string, suggestion: string): TextDiff {
  const changes = diffChars(original, suggestion, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) {
    return {
      original: [{ text: original, isChanged: true }],
      suggestion: [{ text: suggestion, isChanged: true }],
    };
  }
  return {
    original: changes
      .filter((change) => !change.added)
      .map((change) => ({ text: change.value, isChanged: change.removed })),
    suggestion: changes
      .filter((change) => !change.removed)
      .map((change) => ({ text: change.value, isChanged: change.added })),
  };
}
