import { useMemo } from 'react';

import { AnswerComparison } from './answer-line';
import { ExerciseText } from './exercise-text';
import type { AnswerReviewProps, Exercise } from './types';

import { FULL_SCORE } from '@/utils/objective-scoring';

/** Shows `words` as one sentence, with the pinyin of each chip. */
export function OrderedSentence({ exercise, words }: { exercise: Exercise; words: string[] }) {
  const text = words.join('');
  const annotatedExercise = useMemo(() => {
    const annotatedWords = words.flatMap((word) => exercise.annotations[word] ?? [{ text: word }]);
    return { ...exercise, annotations: { [text]: annotatedWords, ...exercise.annotations } };
  }, [exercise, words, text]);
  return <ExerciseText exercise={annotatedExercise} text={text} allowLookup />;
}

export function OrderReview({ exercise, answer, audience }: AnswerReviewProps) {
  const renderWords = (words: string[] | undefined) =>
    words && <OrderedSentence exercise={exercise} words={words} />;
  return (
    <AnswerComparison
      audience={audience}
      isCorrect={answer.autoScore === FULL_SCORE}
      given={renderWords(answer.response.words)}
      expected={renderWords(exercise.answer?.orders?.[0])}
    />
  );
}
