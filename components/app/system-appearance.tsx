import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

import { usePreferences } from '@/hooks/use-preferences';
import { useTheme } from '@/hooks/use-theme';

/** Carries the theme to what the system draws: status bar, root view, keyboard and pickers. */
export function SystemAppearance() {
  const { scheme, colors } = useTheme();
  const { theme } = usePreferences();

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
