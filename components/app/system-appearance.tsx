import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useDisplay } from '@/hooks/use-display';
import { usePreferences } from '@/hooks/use-preferences';
import { useTheme } from '@/hooks/use-theme';

/** Carries the theme to what the system draws: status bar, root view, keyboard and pickers. */
export function SystemAppearance() {
  const { scheme, colors } = useTheme();
  const display = useDisplay();
  const { theme } = usePreferences();

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  useEffect(
    () => display.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    [display, theme],
  );

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
