import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseStep } from './exercise-step';
import type { Exercise } from './types';

/** The student's view of `exercise`, to embed in a scrolling screen. It stores nothing. */
export function ExercisePreview({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('exercise');
  const [runCount, setRunCount] = useState(0);
  const { type, options, answer, pairs } = exercise;
  return (
    <ExerciseStep
      // An answer refers to these fields, so a change to one of them starts the preview again.
      key={JSON.stringify([runCount, type, options, answer, pairs])}
      exercise={exercise}
      mode="preview"
      nextLabel={t('tryAgain')}
      onNext={() => setRunCount(runCount + 1)}
    />
  );
}
