import { focusManager, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/session-context';
import { resolveApiUrl } from '@/services/api/client';
import { connectLiveUpdates, type LiveEvent } from '@/services/api/live-updates';
import { homeworkKeys } from '@/services/sync/query-keys';

import { useIsOnline } from './use-sync';

/** A class that hands in together sends a burst of events, which then costs one refetch per interval. */
const BATCH_INTERVAL_MS = 500;

function listStaleKeys({ type, submissionId }: LiveEvent): QueryKey[] {
  const submissionKey = submissionId
    ? homeworkKeys.submission(submissionId)
    : homeworkKeys.submissions;
  return type === 'answer_scored' ? [submissionKey] : [submissionKey, homeworkKeys.all];
}

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveUpdates() {
  const token = useSession().session?.token;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

  useEffect(() => {
    if (!token || !isOnline || !isFocused) return undefined;
    const staleKeys = new Map<string, QueryKey>();
    let batchTimer: ReturnType<typeof setTimeout> | undefined;

    function invalidateStaleKeys() {
      batchTimer =
        staleKeys.size > 0 ? setTimeout(invalidateStaleKeys, BATCH_INTERVAL_MS) : undefined;
      for (const queryKey of staleKeys.values()) void queryClient.invalidateQueries({ queryKey });
      staleKeys.clear();
    }

    function handleEvent(event: LiveEvent) {
      for (const queryKey of listStaleKeys(event)) staleKeys.set(queryKey.join(), queryKey);
      if (batchTimer === undefined) invalidateStaleKeys();
    }

    const disconnect = connectLiveUpdates({
      url: resolveApiUrl('/events'),
      token,
      onEvent: handleEvent,
      // A refetch gets the 401 that returns the app to sign-in.
      onUnauthorized: () => void queryClient.invalidateQueries(),
    });
    return () => {
      disconnect();
      clearTimeout(batchTimer);
    };
  }, [isFocused, isOnline, queryClient, token]);
}
