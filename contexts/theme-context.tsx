import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';

import type { Language } from '@/constants/languages';
import { onPrimaryPalette, palettes, type Colors, type ColorScheme } from '@/constants/theme';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  language: Language;
  isRtl: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  language: 'en',
  isRtl: false,
});

export function ThemeProvider({
  scheme,
  language,
  isRtl,
  children,
}: PropsWithChildren<Omit<Theme, 'colors'>>) {
  const theme = useMemo(
    () => ({ scheme, colors: palettes[scheme], language, isRtl }),
    [scheme, language, isRtl],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives ink text and light controls to the content of a primary-colored surface. */
export function OnPrimaryTheme({ children }: PropsWithChildren) {
  const { language, isRtl } = useContext(ThemeContext);
  const theme = useMemo<Theme>(
    () => ({ scheme: 'light', colors: onPrimaryPalette, language, isRtl }),
    [language, isRtl],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
