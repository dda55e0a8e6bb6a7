import { onlineManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useSync } from '@/contexts/sync-context';
import type { QueuedWrite, SyncState, WriteRequest } from '@/services/sync/sync-state';

export { useSync };

export function useSyncState(): SyncState {
  const { store } = useSync();
  return useSyncExternalStore(store.subscribe, store.getState);
}

const subscribeToOnline = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}

/** True if pending writes are waiting for the server, false if they are being sent right now. */
export function useIsQueueWaiting(): boolean {
  const { queue } = useSync();
  const isBackingOff = useSyncExternalStore(queue.subscribe, queue.getIsBackingOff);
  const isOnline = useIsOnline();
  return isBackingOff || !isOnline;
}

/** Returns the writes that the server has not answered yet, oldest first. */
export function usePendingWrites(path?: WriteRequest['path']): QueuedWrite[] {
  const { writes } = useSyncState();
  return useMemo(
    () => writes.filter((write) => path === undefined || write.request.path === path),
    [writes, path],
  );
}

/** Counts pieces of work, such as submissions, that have a pending write. */
export function useUnsentWorkCount(): number {
  return new Set(usePendingWrites().map((write) => write.groupId)).size;
}
