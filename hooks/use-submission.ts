import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePendingWrites, useSync, useSyncState } from './use-sync';

import type { Schemas } from '@/services/api/client';
import { findAttempt, hasPendingWrites, resolveSubmissionId } from '@/services/sync/attempts';
import { isHandedIn } from '@/services/sync/homework-entries';
import { buildAssignmentQuery, buildSubmissionQuery } from '@/services/sync/homework-queries';
import { homeworkKeys } from '@/services/sync/query-keys';
import { buildLocalResult, buildServerResult } from '@/services/sync/submission-result';
import { showErrorToast } from '@/services/toast';

/** Live events update a result sooner. Polling covers networks that block WebSockets. */
const MARKING_POLL_INTERVAL_MS = 5_000;

export function isMarking(submission: Schemas['Submission'] | undefined): boolean {
  return submission?.state === 'submitted' || submission?.state === 'marking';
}

export function useSubmissionDetail(submissionId: string, { enabled = true } = {}) {
  return useQuery({
    ...buildSubmissionQuery(submissionId),
    enabled,
    refetchInterval: (query) => isMarking(query.state.data?.submission) && MARKING_POLL_INTERVAL_MS,
  });
}

/** `result` is the server's, or the device's own while the submit is on its way. */
export function useSubmissionResult(submissionId: string) {
  const { queryClient } = useSync();
  const state = useSyncState();
  const attempt = findAttempt(state, submissionId);
  const isUnsent = attempt !== undefined && hasPendingWrites(state, attempt);
  const query = useSubmissionDetail(resolveSubmissionId(state, submissionId), {
    enabled: !isUnsent,
  });
  const detail = query.data;

  const result = useMemo(() => {
    if (detail && isHandedIn(detail.submission)) return buildServerResult(detail);
    if (!attempt?.finishedAt) return undefined;
    const source = attempt.assignmentId
      ? queryClient.getQueryData(buildAssignmentQuery(attempt.assignmentId).queryKey)
      : detail;
    return source && buildLocalResult(attempt, source);
  }, [attempt, detail, queryClient]);

  const refusal = state.refusals.find(({ groupId }) => groupId === submissionId);
  return { query, result, refusal };
}

export function useRetryMarking({ id, title }: Schemas['Submission']) {
  const { queue } = useSync();
  const isQueued = usePendingWrites('/submissions/{id}/retry').some(
    (write) => write.groupId === id,
  );
  function retryMarking() {
    queue
      .enqueue({
        request: { method: 'POST', path: '/submissions/{id}/retry', params: { id } },
        groupId: id,
        title,
        replyKey: homeworkKeys.submission(id),
        invalidates: [homeworkKeys.submission(id), homeworkKeys.list],
      })
      .catch(showErrorToast);
  }
  return { retryMarking, isQueued };
}
