import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { AnswerReview } from '@/components/exercises/answer-review';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';
import { splitReviewItems, type ReviewItem } from '@/utils/review';

const TOGGLE_ROW = 'toggle';

interface ReviewAnswersProps {
  detail: Schemas['SubmissionDetail'];
  header: ReactNode;
}

/** Problems first; the answers with full marks stay collapsed until the teacher asks for them. */
export function ReviewAnswers({ detail, header }: ReviewAnswersProps) {
  const { t } = useTranslation('submissions');
  const { problems, correct } = splitReviewItems(detail);
  const [isExpanded, setIsExpanded] = useState(problems.length === 0);
  const rows: (ReviewItem | typeof TOGGLE_ROW)[] = [...problems];
  if (correct.length > 0) rows.push(TOGGLE_ROW, ...(isExpanded ? correct : []));

  const toggle = (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
    >
      <Icon name="checkmark-circle" color="success" />
      <Text color="textSecondary" style={styles.toggleLabel}>
        {t('review.correctAnswers', { count: correct.length })}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
    </Pressable>
  );

  return (
    <List
      data={rows}
      header={header}
      keyExtractor={(row) => (row === TOGGLE_ROW ? row : row.exercise.id)}
      getItemType={(row) => (row === TOGGLE_ROW ? row : row.exercise.type)}
      renderItem={({ item: row }) =>
        row === TOGGLE_ROW ? (
          toggle
        ) : (
          <AnswerReview key={row.exercise.id} audience="teacher" {...row} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  toggleLabel: { flex: 1 },
  pressed: { opacity: 0.6 },
});
