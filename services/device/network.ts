import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from './types';

export function createNetwork(healthUrl: string): Network {
  // NetInfo's default probe and Android's own both ask Google, which is blocked in China.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let lastReported: boolean | undefined;

      function handleState({ isConnected, isInternetReachable }: NetInfoState) {
        // Null means that a probe is in flight; requests need not wait for it.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline === lastReported) return;
        lastReported = isOnline;
        listener(isOnline);
      }

      const unsubscribe = NetInfo.addEventListener(handleState);
      // iOS sends no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
