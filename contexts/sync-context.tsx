import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useDevice } from './device-context';

import { openUserSync, type UserSync } from '@/services/sync/user-sync';

const SyncContext = createContext<UserSync | null>(null);

/** Replays the queue now, on reconnect and on foreground. Returns the function that stops it. */
function startReplay({ queue }: UserSync): () => void {
  const flushIf = (isActive: boolean) => {
    if (isActive) void queue.flush();
  };
  flushIf(true);
  const unsubscribers = [onlineManager.subscribe(flushIf), focusManager.subscribe(flushIf)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Renders `children` once the user's cache, queue and drafts have been read from the device. */
export function SyncProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const { files } = useDevice();
  const [sync, setSync] = useState<UserSync>();
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    let isCurrent = true;
    const opening = openUserSync(userId, files);
    opening.then((opened) => isCurrent && setSync(opened), setLoadError);
    return () => {
      isCurrent = false;
      opening.then((opened) => opened.close()).catch(() => undefined);
    };
  }, [userId, files]);

  const currentSync = sync?.userId === userId ? sync : undefined;
  useEffect(() => currentSync && startReplay(currentSync), [currentSync]);

  // Starting with an empty queue would overwrite the stored one, so this goes to the boundary.
  if (loadError) throw loadError;
  if (!currentSync) return null;
  return (
    <SyncContext value={currentSync}>
      <QueryClientProvider client={currentSync.queryClient}>{children}</QueryClientProvider>
    </SyncContext>
  );
}

export function useSync(): UserSync {
  const sync = use(SyncContext);
  if (!sync) throw new Error('useSync requires a SyncProvider ancestor');
  return sync;
}
