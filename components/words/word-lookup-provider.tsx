import { useState, type PropsWithChildren } from 'react';

import { WordLookupContext, type WordReference } from '@/contexts/word-lookup-context';

import { WordSheet } from './word-sheet';

/**
 * Opens the word sheet for the annotated text below it. The navigator has one. Annotated text inside a Sheet
 * needs its own, because iOS presents a modal only from the modal that is on top.
 */
export function WordLookupProvider({ children }: PropsWithChildren) {
  const [word, setWord] = useState<WordReference>();
  return (
    <WordLookupContext value={setWord}>
      {children}
      {word && <WordSheet word={word} onClose={() => setWord(undefined)} />}
    </WordLookupContext>
  );
}
