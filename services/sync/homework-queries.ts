import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { listSettledAttempts, removeAttempts } from './attempts';
import { isHandedIn } from './homework-entries';
import { cacheExerciseMedia } from './media-cache';
import { homeworkKeys } from './query-keys';
import type { UserSync } from './user-sync';

import { api, unwrap, type Schemas } from '@/services/api/client';
import { CURSOR_PAGING } from '@/services/api/paging';

const PREFETCH_STALE_TIME_MS = 60 * 60 * 1000;

export function buildHomeworkListQuery() {
  return infiniteQueryOptions({
    queryKey: homeworkKeys.list,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/assignments', { params: { query: { cursor } }, signal })),
    ...CURSOR_PAGING,
  });
}

export function buildAssignmentQuery(id: string) {
  return queryOptions({
    queryKey: homeworkKeys.assignment(id),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/assignments/{id}', { params: { path: { id } }, signal })),
  });
}

export function buildSubmissionQuery(id: string) {
  return queryOptions({
    queryKey: homeworkKeys.submission(id),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/submissions/{id}', { params: { path: { id } }, signal })),
  });
}

function isOpen({ assignment, submission }: Schemas['HomeworkItem']): boolean {
  return assignment.status === 'published' && !isHandedIn(submission);
}

async function prefetchAssignment(sync: UserSync, item: Schemas['HomeworkItem']): Promise<void> {
  const query = buildAssignmentQuery(item.assignment.id);
  const cached = sync.queryClient.getQueryData(query.queryKey)?.submission;
  const isCurrent =
    cached?.id === item.submission?.id && cached?.answeredCount === item.submission?.answeredCount;
  await sync.queryClient.prefetchQuery({
    ...query,
    staleTime: isCurrent ? PREFETCH_STALE_TIME_MS : 0,
  });
  await cacheExerciseMedia(sync, sync.queryClient.getQueryData(query.queryKey)?.exercises ?? []);
}

/**
 * Call with each homework list from the server. It forgets the attempts that the list covers and
 * caches every open assignment with its media, one at a time so that taps are not delayed.
 */
export async function prepareOfflineHomework(
  sync: UserSync,
  items: Schemas['HomeworkItem'][],
  signal: AbortSignal,
): Promise<void> {
  await removeAttempts(sync, listSettledAttempts(sync.store.getState(), items, new Date()));
  for (const item of items.filter(isOpen)) {
    if (signal.aborted) return;
    await prefetchAssignment(sync, item);
  }
}
