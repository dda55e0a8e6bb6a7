import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from '@/components/ui/direction-view';
import { OverlayHost } from '@/components/ui/overlay-host';
import { palettes } from '@/constants/theme';
import { DeviceProvider } from '@/contexts/device-context';
import { OverlayProvider } from '@/contexts/overlay-context';
import { SessionProvider } from '@/contexts/session-context';
import { ThemeProvider } from '@/contexts/theme-context';
import { usePreferences } from '@/hooks/use-preferences';
import type { Device } from '@/services/device/types';
import { applyLanguage, resolveLanguage } from '@/services/i18n';
import type { Session } from '@/services/session-storage';

interface AppProvidersProps extends PropsWithChildren {
  device: Device;
  initialSession: Session | null;
}

export function AppProviders({ device, initialSession, children }: AppProvidersProps) {
  const { i18n } = useTranslation();
  const { theme, language } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  useEffect(() => applyLanguage(language), [language]);

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: palettes[scheme].background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceProvider device={device}>
            <ThemeProvider
              scheme={scheme}
              language={resolveLanguage(i18n.language)}
              isRtl={i18n.dir() === 'rtl'}
            >
              <SessionProvider initialSession={initialSession}>
                <OverlayProvider>
                  <DirectionView style={styles.fill}>
                    {children}
                    <OverlayHost isRoot />
                  </DirectionView>
                </OverlayProvider>
              </SessionProvider>
            </ThemeProvider>
          </DeviceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
