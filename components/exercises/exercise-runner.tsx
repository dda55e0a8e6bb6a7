import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseStep } from './exercise-step';
import { RunnerHeader } from './runner-header';
import { RunnerSummary } from './runner-summary';
import type { AnswerDraft, AnswerResponse, Exercise, RunnerMode } from './types';

import { getAnswerDraftKey } from '@/services/sync/drafts';

/** Responses by exercise id. */
export type RunnerAnswers = Record<string, AnswerResponse>;

export interface ExerciseRunnerProps {
  mode: RunnerMode;
  exercises: Exercise[];
  /** Read once. The runner starts at the first exercise without an answer. */
  initialAnswers?: RunnerAnswers;
  /** Saves unfinished answers on the device under this name. */
  draftScope?: string;
  submissionId?: string;
  /** `score` is null if only the server can score the answer. A rejection is shown. */
  onAnswer?(exercise: Exercise, answer: AnswerDraft, score: number | null): void | Promise<void>;
  onFinish(answers: RunnerAnswers): void | Promise<void>;
  onExit(): void;
}

function findUnansweredIndex(exercises: Exercise[], answers: RunnerAnswers, startIndex: number) {
  return exercises.findIndex((exercise, index) => index >= startIndex && !answers[exercise.id]);
}

/** Shows one exercise at a time. It stores nothing but drafts; the caller stores the answers. */
export function ExerciseRunner(props: ExerciseRunnerProps) {
  const { mode, exercises, initialAnswers = {}, draftScope, onAnswer, onFinish } = props;
  const { t } = useTranslation('exercise');
  const [answers, setAnswers] = useState(initialAnswers);
  // A step answers and advances in one handler, before `answers` has been rendered.
  const latestAnswers = useRef(initialAnswers);
  const [index, setIndex] = useState(() => findUnansweredIndex(exercises, initialAnswers, 0));
  const exercise = exercises[index];
  const unanswered = exercises.filter(({ id }) => !answers[id]);
  const finishLabel = t(mode === 'homework' || mode === 'practice' ? 'submit' : 'finish');

  async function recordAnswer(answered: Exercise, answer: AnswerDraft, score: number | null) {
    await onAnswer?.(answered, answer, score);
    latestAnswers.current = { ...latestAnswers.current, [answered.id]: answer.response };
    setAnswers(latestAnswers.current);
  }

  async function goToNext() {
    const currentAnswers = latestAnswers.current;
    if (exercises.every(({ id }) => currentAnswers[id])) await onFinish(currentAnswers);
    else setIndex(findUnansweredIndex(exercises, currentAnswers, index + 1));
  }

  const header = (
    <RunnerHeader
      position={exercise ? index + 1 : exercises.length - unanswered.length}
      answeredCount={exercises.length - unanswered.length}
      exerciseCount={exercises.length}
      showsPinyinToggle={exercise !== undefined && !exercise.hidePinyin}
      onExit={props.onExit}
    />
  );

  if (!exercise) {
    return (
      <RunnerSummary
        header={header}
        skippedCount={unanswered.length}
        finishLabel={finishLabel}
        onReturn={() => setIndex(findUnansweredIndex(exercises, answers, 0))}
        onFinish={() => onFinish(answers)}
      />
    );
  }
  return (
    <ExerciseStep
      key={exercise.id}
      exercise={exercise}
      mode={mode}
      header={header}
      draftKey={draftScope && getAnswerDraftKey(draftScope, exercise.id)}
      submissionId={props.submissionId}
      nextLabel={unanswered.every(({ id }) => id === exercise.id) ? finishLabel : t('next')}
      onAnswer={(answer, score) => recordAnswer(exercise, answer, score)}
      onNext={goToNext}
    />
  );
}
