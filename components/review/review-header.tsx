import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';
import { isMarking, useRetryMarking } from '@/hooks/use-submission';
import type { Schemas } from '@/services/api/client';

/** A longer gap between finishing and handing in means that the work waited for a connection. */
const MAX_SEND_DELAY_MINUTES = 5;

interface ReviewHeaderProps {
  submission: Schemas['Submission'];
  studentName: string;
}

function MarkingNotice({ submission }: Pick<ReviewHeaderProps, 'submission'>) {
  const { t } = useTranslation('submissions');
  const { retryMarking, isQueued } = useRetryMarking(submission);
  if (isMarking(submission)) {
    return <Notice tone="info" icon="hourglass-outline" message={t('review.marking')} />;
  }
  if (submission.state !== 'failed') return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={t('review.failed')}
      action={{ label: t('review.retryMarking'), loading: isQueued, onPress: retryMarking }}
    />
  );
}

/** Whose work this is, when it came in, and whether marking has finished. */
export function ReviewHeader({ submission, studentName }: ReviewHeaderProps) {
  const { t } = useTranslation('submissions');
  const { formatDateTime } = useFormatters();
  const isStacked = useIsVeryNarrow();
  const { submittedAt = submission.startedAt, finishedAt, attemptNumber } = submission;
  const wasDelayed =
    finishedAt !== undefined &&
    differenceInMinutes(submittedAt, finishedAt) > MAX_SEND_DELAY_MINUTES;
  const details = [
    submission.title,
    t('review.handedIn', { date: formatDateTime(submittedAt) }),
    wasDelayed && t('review.finished', { date: formatDateTime(finishedAt) }),
    attemptNumber > 1 && t('review.attempt', { number: attemptNumber }),
  ];

  return (
    <>
      <View style={isStacked ? styles.stack : styles.student}>
        {!isStacked && <Avatar name={studentName} />}
        <View style={!isStacked && styles.texts}>
          <Text variant="rowTitle" role="heading">
            {studentName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.badges}>
          {submission.isLate && <Badge label={t('late')} tone="danger" />}
          {submission.state === 'returned' && <Badge label={t('groups.returned')} tone="success" />}
        </View>
      </View>
      <MarkingNotice submission={submission} />
    </>
  );
}

const styles = StyleSheet.create({
  student: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stack: { alignItems: 'flex-start', gap: spacing.xs },
  texts: { flex: 1 },
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
