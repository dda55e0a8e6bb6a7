import { createContext, useContext } from 'react';

export interface WordReference {
  text: string;
  /** The reading in context, which chooses between the entries of a polyphone. */
  pinyin?: string;
}

export const WordLookupContext = createContext<((word: WordReference) => void) | null>(null);

/** Returns the function that opens the word sheet, or null outside a WordLookupProvider. */
export function useOpenWord() {
  return useContext(WordLookupContext);
}
