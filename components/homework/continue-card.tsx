import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SideMascot } from '@/components/ui/mascot';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { Text } from '@/components/ui/text';
import { edgeHeights, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { HomeworkEntry } from '@/services/sync/homework-entries';

interface ContinueCardProps {
  entry: HomeworkEntry;
  now: Date;
  onPress(): void;
}

export function ContinueCard({ entry, now, onPress }: ContinueCardProps) {
  const { t } = useTranslation(['homework', 'exercise']);
  const { formatRelativeDate, formatTime } = useFormatters();
  const { title, dueAt, exerciseCount } = entry.assignment;
  const due = isSameDay(dueAt, now) ? formatTime(dueAt) : formatRelativeDate(dueAt);
  const label = new Date(dueAt) < now ? t('row.continueOverdue') : t('row.continue', { due });
  const progress = t('exercise:progress', { answered: entry.answeredCount, total: exerciseCount });

  return (
    <RaisedPressable
      tone="primary"
      edgeHeight={edgeHeights.button}
      aria-label={[label, title, progress].join(', ')}
      onPress={onPress}
      faceStyle={styles.card}
    >
      <View style={styles.texts} aria-hidden>
        <Text variant="label">{label}</Text>
        <Text variant="prompt" numberOfLines={3}>
          {title}
        </Text>
        <View style={styles.progress}>
          <ProgressBar
            value={entry.answeredCount / exerciseCount}
            color="accentGreen"
            style={styles.bar}
          />
          <Text variant="bodyStrong">{`${entry.answeredCount}/${exerciseCount}`}</Text>
        </View>
      </View>
      <SideMascot pose="idle" size={84} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  bar: { flex: 1 },
});
