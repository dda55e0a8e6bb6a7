import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import {
  DISABLED_OPACITY,
  getScoreTone,
  getToneColors,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/client';

/** The indexes of the assignments on screen, `end` excluded. */
export interface ColumnRange {
  start: number;
  end: number;
}

interface GradebookHeaderProps {
  assignments: Schemas['GradebookColumn'][];
  range: ColumnRange;
  onMove: (direction: 1 | -1) => void;
}

export function GradebookHeader({ assignments, range, onMove }: GradebookHeaderProps) {
  const { t } = useTranslation('insights');
  const { formatDate } = useFormatters();
  const [hasEarlier, hasLater] = [range.start > 0, range.end < assignments.length];
  return (
    <>
      <View style={styles.row}>
        <SectionLabel label={t('gradebook.title')} style={styles.name} />
        {(hasEarlier || hasLater) && (
          <>
            <IconButton
              icon="chevron-back"
              label={t('gradebook.earlier')}
              disabled={!hasEarlier}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('gradebook.later')}
              disabled={!hasLater}
              onPress={() => onMove(1)}
            />
          </>
        )}
      </View>
      <View style={[styles.row, styles.headings]}>
        <View style={styles.name} />
        {assignments.slice(range.start, range.end).map(({ id, dueAt }) => (
          <Text
            key={id}
            variant="badge"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formatDate(dueAt)}
          </Text>
        ))}
      </View>
    </>
  );
}

export function ScoreCell({ score }: { score: number | null | undefined }) {
  const { colors } = useTheme();
  const hasScore = typeof score === 'number';
  const tone = hasScore
    ? getToneColors(colors, getScoreTone(score))
    : { background: colors.panel, text: colors.textSecondary };
  return (
    <View style={[styles.column, styles.cell, { backgroundColor: tone.background }]}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.5} style={{ color: tone.text }}>
        {hasScore ? score : '–'}
      </Text>
    </View>
  );
}

interface GradebookRowProps {
  student: Schemas['GradebookRow'];
  range: ColumnRange;
  onPress: () => void;
}

export function GradebookRow({ student, range, onPress }: GradebookRowProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, styles.student, pressed && styles.pressed]}
    >
      <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {student.studentName}
      </Text>
      {student.scores.slice(range.start, range.end).map((score, index) => (
        <ScoreCell key={index} score={score} />
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headings: { marginBottom: -spacing.sm },
  student: { minHeight: MIN_TOUCH_SIZE },
  name: { flex: 1, minWidth: 0 },
  column: { width: 50 },
  cell: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
  },
  pressed: { opacity: DISABLED_OPACITY },
});
