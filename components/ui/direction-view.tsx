import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { ThemeContext } from '@/contexts/theme-context';
import { useTheme } from '@/hooks/use-theme';

interface DirectionViewProps extends ViewProps {
  /** Defaults to the direction of the interface language. Chinese and pinyin take `ltr`. */
  direction?: 'ltr' | 'rtl';
}

/** Sets the layout direction of its subtree, so that a change of language needs no restart. */
export function DirectionView({ direction, style, ...viewProps }: DirectionViewProps) {
  const theme = useTheme();
  const dir = direction ?? (theme.isRtl ? 'rtl' : 'ltr');
  // Text alignment and icons inside follow the subtree's direction.
  const innerTheme = useMemo(() => ({ ...theme, isRtl: dir === 'rtl' }), [theme, dir]);
  return (
    <ThemeContext value={innerTheme}>
      {/* react-native-web reads the `dir` prop; phones read the `direction` style. */}
      <View {...viewProps} {...{ dir }} style={[style, { direction: dir }]} />
    </ThemeContext>
  );
}
