import { StyleSheet, View, type ViewProps } from 'react-native';

import { OUTLINE_WIDTH, radius, spacing, type ColorName } from '@/constants/theme';
import { OnPrimaryTheme } from '@/contexts/theme-context';
import { useTheme } from '@/hooks/use-theme';

const TONES = {
  outlined: { background: 'surface', outline: 'outline' },
  primary: { background: 'primary', outline: 'primaryEdge' },
  panel: { background: 'panel', outline: 'transparent' },
  info: { background: 'infoBackground', outline: 'transparent' },
  success: { background: 'successBackground', outline: 'transparent' },
  warning: { background: 'warningBackground', outline: 'transparent' },
  danger: { background: 'dangerBackground', outline: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type CardTone = keyof typeof TONES;

export function Card({
  tone = 'outlined',
  style,
  children,
  ...viewProps
}: ViewProps & { tone?: CardTone }) {
  const { colors } = useTheme();
  const { background, outline } = TONES[tone];
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors[background], borderColor: colors[outline] },
        style,
      ]}
    >
      {tone === 'primary' ? <OnPrimaryTheme>{children}</OnPrimaryTheme> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.control,
    borderWidth: OUTLINE_WIDTH,
    padding: spacing.md,
    gap: spacing.sm,
  },
});
