import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { draftsSchema, type Drafts } from './drafts';
import { relocateDraftRecordings, removeUnusedRecordings } from './local-files';
import { PersistedStore } from './persisted-store';
import { createUserQueryClient, persistQueryCache } from './query-cache';
import { showRefusalToast } from './refusals';
import { sendWrite } from './send-write';
import {
  INITIAL_SYNC_STATE,
  syncStateSchema,
  type QueuedWrite,
  type SyncState,
} from './sync-state';
import { WriteQueue, type ServerReply } from './write-queue';

import type { FileStore } from '@/services/device/types';

/** Everything that the device holds for one user. */
export interface UserSync {
  userId: string;
  files: FileStore;
  queryClient: QueryClient;
  store: PersistedStore<SyncState>;
  queue: WriteQueue;
  drafts: PersistedStore<Drafts>;
  isClosed(): boolean;
  /** Stops sending and saving. Stored data stays for the user's next sign-in. */
  close(): Promise<void>;
  /** Closes, then deletes the user's queue, drafts, cache and files. */
  eraseLocalData(): Promise<void>;
}

function getUserStoragePrefix(userId: string): string {
  return `users/${userId}/`;
}

export async function openUserSync(userId: string, files: FileStore): Promise<UserSync> {
  const prefix = getUserStoragePrefix(userId);
  const queryClient = createUserQueryClient();
  const [store, drafts, stopPersisting] = await Promise.all([
    PersistedStore.load({
      storage: AsyncStorage,
      key: `${prefix}queue`,
      schema: syncStateSchema,
      initialState: INITIAL_SYNC_STATE,
    }),
    PersistedStore.load({
      storage: AsyncStorage,
      key: `${prefix}drafts`,
      schema: draftsSchema,
      initialState: {},
    }),
    persistQueryCache(queryClient, `${prefix}cache`),
  ]);
  // Neither may keep the user from their work, and the next start tries again.
  await relocateDraftRecordings(drafts, files)
    .then(() => removeUnusedRecordings(files))
    .catch(() => undefined);

  function applyReply(write: QueuedWrite, reply: ServerReply): void {
    if (write.replyKey && reply.outcome === 'accepted') {
      queryClient.setQueryData(write.replyKey, reply.data);
    }
    const refusal = store.getState().refusals.find(({ groupId }) => groupId === write.groupId);
    if (refusal && reply.outcome === 'refused') showRefusalToast(refusal);
    write.invalidates?.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
    // A file that cannot be removed now goes with the rest in `eraseLocalData`.
    if (write.audioFileKey) files.remove(write.audioFileKey).catch(() => undefined);
  }

  const queue = new WriteQueue({
    store,
    send: (write) => sendWrite(write, files),
    onSettled: applyReply,
  });

  let isClosed = false;
  async function close(): Promise<void> {
    isClosed = true;
    queue.stop();
    stopPersisting();
    queryClient.clear();
    await Promise.all([store.close(), drafts.close()]);
  }

  async function eraseLocalData(): Promise<void> {
    await close();
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    await Promise.all([files.removeAll(userId), removeUnusedRecordings(files)]);
  }

  return {
    userId,
    files,
    queryClient,
    store,
    queue,
    drafts,
    isClosed: () => isClosed,
    close,
    eraseLocalData,
  };
}
