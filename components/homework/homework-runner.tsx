import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { ClosedAssignment } from './closed-assignment';

import { AttemptRunner } from '@/components/exercises/attempt-runner';
import { useSync } from '@/hooks/use-sync';
import type { Schemas } from '@/services/api/client';
import { buildHomeworkEntry } from '@/services/sync/homework-entries';

interface HomeworkRunnerProps {
  detail: Schemas['AssignmentDetail'];
  onShowResult(submissionId: string): void;
  onExit(): void;
}

export function HomeworkRunner({ detail, onShowResult, onExit }: HomeworkRunnerProps) {
  const { store } = useSync();
  // Decided once, so that closing the assignment does not remove the text that is being typed.
  const [{ status, target, serverAnswers }] = useState(() => {
    const entry = buildHomeworkEntry(detail, store.getState());
    const submissionId = entry.submissionId ?? randomUUID();
    const { id: assignmentId, title } = detail.assignment;
    const isOnServer = submissionId === detail.submission?.id;
    return {
      status: entry.status,
      target: { submissionId, assignmentId, title, isOnServer },
      serverAnswers: detail.answers,
    };
  });
  const isFinished = status === 'handedIn' || status === 'unsent';

  const showResult = useEffectEvent(() => onShowResult(target.submissionId));
  useEffect(() => {
    if (isFinished) showResult();
  }, [isFinished]);

  if (isFinished) return null;
  if (status === 'missed') return <ClosedAssignment detail={detail} />;
  return (
    <AttemptRunner
      mode="homework"
      target={target}
      exercises={detail.exercises}
      serverAnswers={serverAnswers}
      onFinish={() => onShowResult(target.submissionId)}
      onExit={onExit}
    />
  );
}
