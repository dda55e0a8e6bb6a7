import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const STEP_SIZE = 36;
/** Stroke outlines are drawn in a 1024-unit square whose y axis points up from 900. */
const OUTLINE_TRANSFORM = 'translate(0, 900) scale(1, -1)';

/** The character after each stroke, which shows the order without motion. */
export function StrokeSteps({ outlines }: { outlines: string[] }) {
  const { colors } = useTheme();
  return (
    <ScrollView
      aria-hidden
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.steps}
    >
      {outlines.map((outline, index) => (
        <View key={index} style={[styles.step, { backgroundColor: colors.panel }]}>
          <Svg width={STEP_SIZE} height={STEP_SIZE} viewBox="-40 -40 1104 1104">
            <G transform={OUTLINE_TRANSFORM}>
              {outlines.slice(0, index).map((earlier) => (
                <Path key={earlier} d={earlier} fill={colors.text} />
              ))}
              <Path d={outline} fill={colors.primary} />
            </G>
          </Svg>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  steps: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  step: { borderRadius: 6 },
});
