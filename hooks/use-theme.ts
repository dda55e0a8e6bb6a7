import { useContext } from 'react';

import { ThemeContext, type Theme } from '@/contexts/theme-context';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
