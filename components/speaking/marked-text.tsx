import { useMemo } from 'react';

import {
  AnnotatedText,
  type AnnotatedTextProps,
  type CharacterMark,
} from '@/components/chinese/annotated-text';
import type { Schemas } from '@/services/api/client';
import { getLowestScore, getSeverity } from '@/utils/speech-problems';

type SpeechResult = Schemas['SpeechResult'];

function buildMarks({ syllables }: SpeechResult): Record<number, CharacterMark> {
  return Object.fromEntries(
    syllables.flatMap((syllable) => {
      const color = getSeverity(getLowestScore(syllable));
      return color ? [[syllable.index, { color, underline: true }]] : [];
    }),
  );
}

/** Makes each character a word, with the pinyin that it was scored against. */
function buildWords({ text, syllables }: SpeechResult): Schemas['AnnotatedWord'][] {
  return Array.from(text, (character, index) => {
    const own = syllables.filter((syllable) => syllable.index === index);
    const pinyin = own.map((syllable) => syllable.pinyin).join('');
    return pinyin ? { text: character, pinyin: [pinyin] } : { text: character };
  });
}

interface MarkedTextProps extends Pick<AnnotatedTextProps, 'words' | 'size' | 'onPressCharacter'> {
  result: SpeechResult;
}

/** The spoken text with its weak syllables colored and underlined. */
export function MarkedText({ result, words, ...textProps }: MarkedTextProps) {
  const marks = useMemo(() => buildMarks(result), [result]);
  const displayedWords = useMemo(() => words ?? buildWords(result), [words, result]);
  return (
    <AnnotatedText
      {...textProps}
      text={result.text}
      words={displayedWords}
      marks={marks}
      allowLookup={words !== undefined}
    />
  );
}
