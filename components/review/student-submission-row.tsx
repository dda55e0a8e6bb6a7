import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueuedBadge } from '@/components/sync/queued-badge';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { ScoreRing } from '@/components/ui/score-ring';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Schemas } from '@/services/api/client';
import { getDisplayScore } from '@/services/sync/submission-result';

type Submission = Schemas['Submission'] & { isReviewQueued?: boolean };

function SubmissionStatus({ submission }: { submission: Submission }) {
  const { t } = useTranslation('submissions');
  const score = getDisplayScore(submission);
  if (submission.isReviewQueued) return <QueuedBadge />;
  if (score !== undefined) return <ScoreRing score={score} size={44} />;
  return submission.state === 'failed' ? (
    <Badge label={t('list.failed')} tone="danger" icon="alert-circle" />
  ) : (
    <Badge label={t('list.marking')} icon="hourglass-outline" />
  );
}

interface StudentSubmissionRowProps {
  studentName: string;
  submission?: Submission;
  exerciseCount: number;
  onOpen: (submissionId: string) => void;
}

export function StudentSubmissionRow(props: StudentSubmissionRowProps) {
  const { studentName, submission, exerciseCount, onOpen } = props;
  const { t } = useTranslation('submissions');
  const { formatDateTime } = useFormatters();
  const avatar = <Avatar name={studentName} />;

  if (!submission?.submittedAt) {
    const answered = submission?.answeredCount ?? 0;
    const isReopened = submission !== undefined && submission.attemptNumber > 1;
    return (
      <Row
        title={studentName}
        leading={avatar}
        subtitle={
          answered > 0
            ? t('list.inProgress', { answered, total: exerciseCount })
            : t('list.notStarted')
        }
        trailing={isReopened && <Badge label={t('list.reopened')} />}
      />
    );
  }
  return (
    <Row
      title={studentName}
      leading={avatar}
      subtitle={formatDateTime(submission.submittedAt)}
      trailing={
        <View style={styles.status}>
          {submission.isLate && <Badge label={t('late')} tone="danger" />}
          <SubmissionStatus submission={submission} />
        </View>
      }
      onPress={() => onOpen(submission.id)}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: 150,
    gap: spacing.sm,
  },
});
