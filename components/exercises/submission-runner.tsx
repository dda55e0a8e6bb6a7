import { useEffect, useEffectEvent, useState } from 'react';

import { AttemptRunner } from './attempt-runner';
import { RunnerLoading } from './runner-loading';

import { useSubmissionDetail } from '@/hooks/use-submission';
import { useSync } from '@/hooks/use-sync';
import { findAttempt } from '@/services/sync/attempts';
import { isHandedIn } from '@/services/sync/homework-entries';

interface SubmissionRunnerProps {
  mode: 'practice' | 'placement';
  /** A submission that the server has created together with its exercises. */
  submissionId: string;
  /** Called once: when the submit is queued, or at once if the submission is already finished. */
  onFinish(): void;
  onExit(): void;
}

export function SubmissionRunner({ mode, submissionId, onFinish, onExit }: SubmissionRunnerProps) {
  const { store } = useSync();
  const query = useSubmissionDetail(submissionId);
  const [isSubmitQueued, setIsSubmitQueued] = useState(
    () => findAttempt(store.getState(), submissionId)?.finishedAt !== undefined,
  );
  const isFinished = isSubmitQueued || isHandedIn(query.data?.submission);

  const notifyFinished = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) notifyFinished();
  }, [isFinished]);

  if (!query.data || isFinished) return <RunnerLoading query={query} onExit={onExit} />;
  const { submission, exercises, answers } = query.data;
  return (
    <AttemptRunner
      mode={mode}
      target={{ submissionId, title: submission.title, isOnServer: true }}
      exercises={exercises}
      serverAnswers={answers}
      onFinish={() => setIsSubmitQueued(true)}
      onExit={onExit}
    />
  );
}
