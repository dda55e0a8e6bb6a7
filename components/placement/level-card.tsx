import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SideMascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { LEVELS } from '@/utils/placement';

/** The display size fits a label as short as "Level 4" beside the mascot, on a regular phone. */
const MAX_DISPLAY_LENGTH = 7;
const MIN_DISPLAY_WIDTH = 360;

export function LevelCard({ level }: { level: number }) {
  const { t } = useTranslation('placement');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const label = t('level', { level });
  const fitsDisplaySize = width >= MIN_DISPLAY_WIDTH && label.length <= MAX_DISPLAY_LENGTH;
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.texts}>
        <Text variant="label">{t('levelScale')}</Text>
        <Text
          role="heading"
          variant={fitsDisplaySize ? 'display' : 'title'}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
        <View aria-hidden style={styles.segments}>
          {LEVELS.map((segmentLevel) => (
            <View
              key={segmentLevel}
              style={[
                styles.segment,
                {
                  borderColor: colors.ink,
                  backgroundColor: segmentLevel <= level ? colors.accentGreen : colors.paper,
                },
              ]}
            />
          ))}
        </View>
      </View>
      <SideMascot pose="cheer" size={100} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingStart: 14 },
  texts: { flex: 1, gap: 2 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 12, borderWidth: OUTLINE_WIDTH, borderRadius: radius.pill },
});
