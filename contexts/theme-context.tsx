import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';

import { onPrimaryPalette, palettes, type Colors, type ColorScheme } from '@/constants/theme';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  isRtl: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  isRtl: false,
});

export function ThemeProvider({
  scheme,
  isRtl,
  children,
}: PropsWithChildren<Omit<Theme, 'colors'>>) {
  const theme = useMemo(() => ({ scheme, colors: palettes[scheme], isRtl }), [scheme, isRtl]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives ink text and light controls to the content of a primary-colored surface. */
export function OnPrimaryTheme({ children }: PropsWithChildren) {
  const { isRtl } = useContext(ThemeContext);
  const theme = useMemo<Theme>(
    () => ({ scheme: 'light', colors: onPrimaryPalette, isRtl }),
    [isRtl],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
