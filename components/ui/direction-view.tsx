import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

interface DirectionViewProps extends ViewProps {
  /** Defaults to the direction of the interface language. Chinese and pinyin take `ltr`. */
  direction?: 'ltr' | 'rtl';
}

/** Sets the layout direction of its subtree, so that a change of language needs no restart. */
export function DirectionView({ direction, style, ...viewProps }: DirectionViewProps) {
  const { isRtl } = useTheme();
  const dir = direction ?? (isRtl ? 'rtl' : 'ltr');
  // react-native-web reads the `dir` prop; phones read the `direction` style.
  return <View {...viewProps} {...{ dir }} style={[style, { direction: dir }]} />;
}
