import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/contexts/device-context';

/** Tells React Query when the server is reachable and when the app is in the foreground. */
export function useConnectivity(): void {
  const { network } = useDevice();

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
  }, [network]);
}
