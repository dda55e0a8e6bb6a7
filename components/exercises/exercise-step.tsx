import { useRef, useState, type ReactNode } from 'react';

import { EXERCISE_TYPES } from './exercise-types';
import { StepContext, type StepContextValue } from './step-context';
import type { AnswerDraft, Exercise, RunnerMode } from './types';
import { UnsupportedView } from './unsupported-view';

import { useDraft } from '@/hooks/use-draft';
import { triggerHaptic } from '@/services/haptics';
import { answerDraftSchema } from '@/services/sync/drafts';
import { showErrorToast } from '@/services/toast';
import { FULL_SCORE, isObjectiveType, scoreResponse } from '@/utils/objective-scoring';

interface ExerciseStepProps {
  exercise: Exercise;
  mode: RunnerMode;
  header?: ReactNode;
  draftKey?: string;
  submissionId?: string;
  nextLabel: string;
  onAnswer?(answer: AnswerDraft, score: number | null): void | Promise<void>;
  /** Called when the student leaves the exercise, answered or not. */
  onNext(): void | Promise<void>;
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** One exercise from first sight to Next. Give it a `key` per exercise. */
export function ExerciseStep(props: ExerciseStepProps) {
  const { exercise, mode, header, submissionId, nextLabel, onAnswer, onNext } = props;
  const [value, setValue, discardDraft] = useDraft(props.draftKey, answerDraftSchema);
  const [score, setScore] = useState<number>();
  const [isSaving, setIsSaving] = useState(false);
  // State updates too late to stop the second tap of a double tap.
  const isBusy = useRef(false);
  const checkedSave = useRef<Promise<void>>(undefined);
  const isCheckable =
    isObjectiveType(exercise.type) && !exercise.isKeyWithheld && mode !== 'placement';

  async function runExclusively(action: () => void | Promise<void>) {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await action();
    } catch (error) {
      showErrorToast(error);
    }
    isBusy.current = false;
    setIsSaving(false);
  }

  async function saveAnswer(answer: AnswerDraft, localScore: number | null) {
    await onAnswer?.(answer, localScore);
    discardDraft();
  }

  function commit(answer = value) {
    if (!answer || checkedSave.current) return;
    const localScore = scoreResponse(exercise, answer.response);
    if (isCheckable && localScore !== null && !answer.response.skipped) {
      setScore(localScore);
      triggerHaptic(localScore === FULL_SCORE ? 'success' : 'warning');
      // Saving re-renders every screen that shows the queue, so the feedback is drawn first.
      checkedSave.current = waitForPaint()
        .then(() => saveAnswer(answer, localScore))
        .catch(showErrorToast);
      return;
    }
    void runExclusively(async () => {
      setIsSaving(true);
      await saveAnswer(answer, localScore);
      await onNext();
    });
  }

  function advance() {
    void runExclusively(async () => {
      await checkedSave.current;
      await onNext();
    });
  }

  function skip(reason?: 'no_microphone') {
    const skipped = reason ?? (mode === 'placement' ? 'unknown' : undefined);
    if (skipped) commit({ response: { skipped } });
    else advance();
  }

  const step: StepContextValue = {
    exercise,
    mode,
    header,
    isCheckable,
    score,
    response: value?.response,
    nextLabel,
    isSaving,
    commit,
    skip,
    advance,
  };
  const ExerciseView = EXERCISE_TYPES[exercise.type]?.View ?? UnsupportedView;
  return (
    <StepContext value={step}>
      <ExerciseView
        exercise={exercise}
        mode={mode}
        value={value}
        onChange={setValue}
        isChecked={score !== undefined}
        submissionId={submissionId}
      />
    </StepContext>
  );
}
