import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueuedBadge } from '@/components/sync/queued-badge';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Mascot } from '@/components/ui/mascot';
import { ScoreRing } from '@/components/ui/score-ring';
import { SummaryLine } from '@/components/ui/summary-line';
import { Text } from '@/components/ui/text';
import { getScoreTone, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { isMarking } from '@/hooks/use-submission';
import { useIsQueueWaiting } from '@/hooks/use-sync';
import type { SubmissionResult } from '@/services/sync/submission-result';
import { FULL_SCORE } from '@/utils/objective-scoring';

const STATE_TONES = {
  in_progress: 'info',
  submitted: 'info',
  marking: 'info',
  marked: 'success',
  returned: 'success',
  failed: 'danger',
} as const;

function useSummaryText({ submission, score, items }: SubmissionResult) {
  const { t } = useTranslation('homework');
  const isQueueWaiting = useIsQueueWaiting();
  const total = items.length;
  const countItems = (isCounted: (autoScore: number | undefined) => boolean) =>
    items.filter(({ answer }) => isCounted(answer ? answer.autoScore : 0)).length;

  function getTitle() {
    if (score === FULL_SCORE) return t('result.titles.perfect');
    if (score !== undefined) return t(`result.titles.${getScoreTone(score)}`);
    if (!submission) return t('result.titles.saved');
    return t(isMarking(submission) ? 'result.titles.marking' : 'result.titles.failed');
  }

  function getMessage() {
    if (!submission) return t(isQueueWaiting ? 'result.queued' : 'result.sending');
    if (submission.teacherScore !== undefined) return t('result.teacherScore');
    if (submission.state === 'failed') return t('result.failed');
    if (isMarking(submission)) {
      const marked = countItems((autoScore) => autoScore !== undefined);
      return t('result.markingProgress', { marked, total });
    }
    const correct = countItems((autoScore) => autoScore === FULL_SCORE);
    return correct > 0 ? t('result.correctCount', { correct, total }) : t('result.readBelow');
  }

  return { title: getTitle(), message: getMessage() };
}

interface ResultSummaryProps {
  result: SubmissionResult;
  /** The AI's own words, which replace the generic title and message. */
  verdict?: { headline?: string; comment?: string };
}

export function ResultSummary({ result, verdict }: ResultSummaryProps) {
  const { t } = useTranslation(['homework', 'common']);
  const { title, message } = useSummaryText(result);
  const { submission, score } = result;
  useAnnouncement(score === undefined ? title : t('common:scoreOutOf100', { score }));

  return (
    <Card tone="panel">
      <SummaryLine
        testID="result-summary"
        figure={
          score === undefined ? (
            <Mascot pose={submission?.state === 'failed' ? 'sad' : 'think'} size={80} />
          ) : (
            <ScoreRing score={score} size={80} />
          )
        }
      >
        <Text variant="heading" role="heading">
          {verdict?.headline ?? title}
        </Text>
        <Text color="textSecondary">{verdict?.comment ?? message}</Text>
        <View style={styles.badges}>
          {submission ? (
            <Badge label={t(`states.${submission.state}`)} tone={STATE_TONES[submission.state]} />
          ) : (
            <QueuedBadge />
          )}
          {submission?.isLate && <Badge label={t('late')} tone="warning" icon="time-outline" />}
        </View>
      </SummaryLine>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
