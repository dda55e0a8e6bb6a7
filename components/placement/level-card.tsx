import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Mascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { LEVELS } from '@/utils/placement';

export function LevelCard({ level }: { level: number }) {
  const { t } = useTranslation('placement');
  const { colors } = useTheme();
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.texts}>
        <Text variant="label">{t('levelScale')}</Text>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
          {t('level', { level })}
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
      <Mascot pose="cheer" size={100} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingStart: 14 },
  texts: { flex: 1, gap: 2 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 12, borderWidth: OUTLINE_WIDTH, borderRadius: radius.pill },
});
