import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Schemas } from '@/services/api/client';

type Progress = Schemas['AssignmentProgress'];

function StatusBadge({ assignment, handedInCount, toReviewCount }: Progress) {
  const { t } = useTranslation('teaching');
  if (assignment.status === 'draft') return <Badge icon="pencil" label={t('status.draft')} />;
  if (toReviewCount > 0) {
    return <Badge tone="warning" label={t('status.toReview', { count: toReviewCount })} />;
  }
  if (handedInCount > 0) return <Badge tone="success" label={t('status.allReturned')} />;
  if (assignment.status === 'closed') return <Badge label={t('status.closed')} />;
  return <Badge tone="info" label={t('status.published')} />;
}

export function AssignmentProgressRow({
  progress,
  onPress,
}: {
  progress: Progress;
  onPress: () => void;
}) {
  const { t } = useTranslation('teaching');
  const { formatDateTime } = useFormatters();
  const { assignment, handedInCount, studentCount, meanScore } = progress;
  const isClosed = assignment.status === 'closed';
  const handedInText = t('handedIn', { handedInCount, studentCount });

  const timing = isClosed
    ? t('status.closed')
    : t('due', { date: formatDateTime(assignment.dueAt) });
  const summary =
    isClosed && meanScore !== undefined
      ? t('classMean', { score: meanScore })
      : t('itemCount', { count: assignment.exerciseCount });

  return (
    <Row
      title={assignment.title}
      subtitle={`${timing} · ${summary}`}
      trailing={<StatusBadge {...progress} />}
      onPress={onPress}
    >
      {assignment.status !== 'draft' && (
        <View style={styles.progress}>
          <ProgressBar
            variant="thin"
            value={handedInCount / Math.max(1, studentCount)}
            label={handedInText}
            style={styles.bar}
          />
          <Text variant="captionStrong" color="textSecondary" style={styles.count}>
            {handedInText}
          </Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1, minWidth: 60 },
  count: { flexShrink: 1 },
});
