import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useIsOnline, useSync, useSyncState } from './use-sync';

import { buildHomeworkEntry } from '@/services/sync/homework-entries';
import {
  buildAssignmentQuery,
  buildHomeworkListQuery,
  prepareOfflineHomework,
} from '@/services/sync/homework-queries';
import { showErrorToast } from '@/services/toast';

/** The student's homework, with the work on this device applied. */
export function useHomework() {
  const state = useSyncState();
  const query = useInfiniteQuery(buildHomeworkListQuery());
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const entries = useMemo(
    () => items?.map((item) => buildHomeworkEntry(item, state)),
    [items, state],
  );
  return { query, entries };
}

/** Keeps the open assignments and their media on the device. Mount it once. */
export function useOfflineHomework(): void {
  const sync = useSync();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt } = useInfiniteQuery(buildHomeworkListQuery());

  useEffect(() => {
    if (!data || !isOnline) return;
    const controller = new AbortController();
    const items = data.pages.flatMap((page) => page.items);
    prepareOfflineHomework(sync, items, controller.signal).catch(showErrorToast);
    return () => controller.abort();
  }, [sync, data, dataUpdatedAt, isOnline]);
}

export function useAssignmentDetail(assignmentId: string) {
  return useQuery(buildAssignmentQuery(assignmentId));
}
