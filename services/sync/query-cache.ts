import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { MAX_STORED_LENGTH } from './persisted-store';
import { homeworkKeys } from './query-keys';

import { ApiError } from '@/services/api/errors';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;
/** Change this when a cached response changes shape; caches of another version are discarded. */
const CACHE_VERSION = '1';
const WRITE_THROTTLE_MS = 1_000;

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  const isRefusal = error instanceof ApiError && error.status >= 400 && error.status < 500;
  return !isRefusal && failureCount < MAX_RETRY_COUNT;
}

export function createUserQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A query that is garbage collected also leaves the stored cache.
      queries: { gcTime: Infinity, staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
      // A write outside the queue fails at once when offline, so that its form can say so.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** Homework comes first, so that other screens never push it out, and then the most recently fetched. */
function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const rankQuery = ({ queryKey }: StoredQuery) => (queryKey[0] === homeworkKeys.all[0] ? 0 : 1);
  return (
    rankQuery(first) - rankQuery(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serializes the queries that fit in `MAX_STORED_LENGTH`, in order of priority. */
export function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_STORED_LENGTH;
  const queries = [...client.clientState.queries]
    .sort(compareByPriority)
    // A failed refetch leaves the data usable, and its error cannot be serialized.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const length = JSON.stringify(query).length;
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/**
 * Restores `queryClient` from `key` and saves each later change. Queries with
 * `meta: { persist: false }` are left out. Returns the function that stops saving.
 */
export async function persistQueryCache(
  queryClient: QueryClient,
  key: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key,
    throttleTime: WRITE_THROTTLE_MS,
    serialize: serializeCache,
    storage: {
      getItem: (itemKey) => AsyncStorage.getItem(itemKey),
      removeItem: (itemKey) => AsyncStorage.removeItem(itemKey),
      // A throttled write must not recreate the cache after the account's data is erased.
      setItem: (itemKey, value) => (isStopped ? undefined : AsyncStorage.setItem(itemKey, value)),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  // On failure the library has discarded the unreadable cache, and every query is fetched again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
