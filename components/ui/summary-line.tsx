import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';

interface SummaryLineProps extends PropsWithChildren, Pick<ViewProps, 'testID'> {
  /** A score ring or the mascot. */
  figure: ReactNode;
}

/** Sets `figure` beside the texts that explain it, or above them under very large text. */
export function SummaryLine({ figure, testID, children }: SummaryLineProps) {
  const isStacked = useIsVeryNarrow();
  return (
    <View testID={testID} style={isStacked ? styles.stack : styles.line}>
      {figure}
      <View style={[styles.texts, !isStacked && styles.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stack: { gap: spacing.sm },
  texts: { gap: 2 },
  fill: { flex: 1 },
});
