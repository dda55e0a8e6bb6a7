import { useState } from 'react';

import { ExerciseRunner, type RunnerAnswers } from './exercise-runner';
import type { Exercise, RunnerMode } from './types';

import { useSync } from '@/hooks/use-sync';
import type { Schemas } from '@/services/api/client';
import {
  findAttempt,
  saveAnswer,
  submitAttempt,
  type AttemptTarget,
} from '@/services/sync/attempts';

interface AttemptRunnerProps {
  mode: RunnerMode;
  target: AttemptTarget;
  exercises: Exercise[];
  serverAnswers: Schemas['Answer'][];
  /** Called once the submit is queued. */
  onFinish(): void;
  onExit(): void;
}

/** The runner for a submission. Answers and the submit go through the offline queue. */
export function AttemptRunner(props: AttemptRunnerProps) {
  const { mode, target, exercises, serverAnswers, onFinish, onExit } = props;
  const sync = useSync();
  const [initialAnswers] = useState((): RunnerAnswers => {
    const localAnswers = findAttempt(sync.store.getState(), target.submissionId)?.answers ?? {};
    return Object.fromEntries([
      ...serverAnswers.map((answer) => [answer.exerciseId, answer.response]),
      ...Object.entries(localAnswers).map(([exerciseId, answer]) => [exerciseId, answer.response]),
    ]);
  });

  return (
    <ExerciseRunner
      mode={mode}
      exercises={exercises}
      initialAnswers={initialAnswers}
      // The id of a homework submission is not fixed until its first answer.
      draftScope={target.assignmentId ?? target.submissionId}
      submissionId={target.submissionId}
      onAnswer={(exercise, answer, score) =>
        saveAnswer(sync, target, { ...answer, exerciseId: exercise.id, score })
      }
      onFinish={async (answers) => {
        await submitAttempt(sync, target, Object.values(answers));
        onFinish();
      }}
      onExit={onExit}
    />
  );
}
