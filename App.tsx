import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import { ErrorBoundary } from '@/components/app/error-boundary';
import { SystemAppearance } from '@/components/app/system-appearance';
import { RootNavigator } from '@/navigation/root-navigator';
import type { Device } from '@/services/device/types';
import { applyLanguage } from '@/services/i18n';
import { loadPreferences, preferencesStore } from '@/services/preferences';
import { loadSession, type Session } from '@/services/session-storage';

void SplashScreen.preventAutoHideAsync();

async function restoreState(device: Device): Promise<{ session: Session | null }> {
  const [session] = await Promise.all([loadSession(device.secureStore), loadPreferences()]);
  applyLanguage(preferencesStore.get().language);
  return { session };
}

export function App({ device }: { device: Device }) {
  const [areIconsLoaded, iconError] = useFonts(Ionicons.font);
  const [restored, setRestored] = useState<{ session: Session | null }>();
  useEffect(() => void restoreState(device).then(setRestored), [device]);

  const isReady = restored !== undefined && (areIconsLoaded || iconError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders device={device} initialSession={restored.session}>
      <SystemAppearance />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
