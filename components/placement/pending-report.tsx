import { useTranslation } from 'react-i18next';

import { RetryMarkingButton } from '@/components/result/retry-marking-button';
import { RefusalDetails } from '@/components/sync/refusal-details';
import { QueryFallback, type QueryLike } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { WaitingState } from '@/components/ui/waiting-state';
import type { useSubmissionResult } from '@/hooks/use-submission';
import { useIsQueueWaiting } from '@/hooks/use-sync';

interface PendingReportProps {
  submissionResult: ReturnType<typeof useSubmissionResult>;
  reportQuery: QueryLike;
}

const SKELETON_HEIGHTS = [128, 240, 84, 84];

/** Every state between handing a placement in and its report. */
export function PendingReport({ submissionResult, reportQuery }: PendingReportProps) {
  const { t } = useTranslation('placement');
  const isQueueWaiting = useIsQueueWaiting();
  const { query, result, refusal } = submissionResult;
  const message = t('report.waitingMessage');

  if (!result) {
    const skeleton = SKELETON_HEIGHTS.map((height, index) => (
      <Skeleton key={index} width="100%" height={height} />
    ));
    if (refusal) return <RefusalDetails refusal={refusal} />;
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  const { submission } = result;
  if (!submission && isQueueWaiting) {
    return <EmptyState title={t('report.queuedTitle')} message={t('report.queuedMessage')} />;
  }
  if (submission?.state === 'failed') {
    return (
      <EmptyState pose="sad" title={t('report.failedTitle')} message={t('report.failedMessage')}>
        <RetryMarkingButton submission={submission} />
      </EmptyState>
    );
  }
  if (submission?.state === 'marked') {
    const waitingState = <WaitingState title={t('report.writingTitle')} message={message} />;
    return <QueryFallback query={reportQuery} skeleton={waitingState} />;
  }
  return <WaitingState title={t('report.markingTitle')} message={message} />;
}
