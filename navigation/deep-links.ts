import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { useDevice } from '@/contexts/device-context';
import type { Profile } from '@/services/session-storage';

import { listRoutes, type NamedRoute } from './route-table';
import type { StackParamList } from './types';

const LINK_PREFIX = /^(tongzhuo:\/\/|https?:\/\/[^/]*)/;

function mapPaths(routes: NamedRoute<string>[]): Record<string, string> {
  return Object.fromEntries(routes.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
}

/** Returns the action that opens `url`, or undefined if `role` has no screen for it. */
export function getLinkAction(url: string, role: Profile['role']) {
  const { tabRoutes, stackRoutes } = listRoutes(role);
  const config = { screens: { Home: { screens: mapPaths(tabRoutes) }, ...mapPaths(stackRoutes) } };
  try {
    const state = getStateFromPath<StackParamList>(url.replace(LINK_PREFIX, ''), config);
    return state && getActionFromState(state);
  } catch (error) {
    // Invalid percent-encoding in a link that another app supplied.
    if (error instanceof URIError) return undefined;
    throw error;
  }
}

/**
 * Holds the latest link or notification tap until it is cleared, so that a join link survives
 * signing up.
 */
export function usePendingLink(): [url: string | null, clear: () => void] {
  const { notifications } = useDevice();
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    void Linking.getInitialURL().then((initialUrl) => setUrl((current) => current ?? initialUrl));
    const subscription = Linking.addEventListener('url', (event) => setUrl(event.url));
    const unsubscribeFromTaps = notifications.subscribeToTaps(setUrl);
    return () => {
      subscription.remove();
      unsubscribeFromTaps();
    };
  }, [notifications]);

  return [url, () => setUrl(null)];
}
