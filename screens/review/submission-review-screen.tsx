import { useTranslation } from 'react-i18next';

import { ReviewAnswers } from '@/components/review/review-answers';
import { ReviewForm } from '@/components/review/review-form';
import { ReviewHeader } from '@/components/review/review-header';
import { ReviewMenuButton } from '@/components/review/review-menu-button';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { usePrefetchSubmissions, useQueuedReviews } from '@/hooks/use-review';
import { useSubmissionDetail } from '@/hooks/use-submission';
import type { ScreenProps } from '@/navigation/types';

const SKELETON_HEIGHTS = [44, 170, 130];

export function SubmissionReviewScreen({ route, navigation }: ScreenProps<'SubmissionReview'>) {
  const { submissionId, sequence = [submissionId] } = route.params;
  const { t } = useTranslation('submissions');
  const query = useSubmissionDetail(submissionId);
  const applyQueuedReview = useQueuedReviews();
  const index = sequence.indexOf(submissionId);
  const remainingIds = sequence.slice(index + 1);
  const [nextId] = remainingIds;
  usePrefetchSubmissions(remainingIds);

  const title =
    sequence.length > 1
      ? t('review.titleInSequence', { number: index + 1, total: sequence.length })
      : t('review.title');

  if (!query.data) {
    const skeleton = SKELETON_HEIGHTS.map((height) => <Skeleton key={height} height={height} />);
    return (
      <Screen title={title}>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }

  function openNext() {
    if (nextId) navigation.setParams({ submissionId: nextId });
    else navigation.goBack();
  }

  const { studentName } = query.data;
  const submission = applyQueuedReview(query.data.submission);
  const hasNext = nextId !== undefined;
  return (
    <Screen
      key={submissionId}
      title={title}
      scroll={false}
      headerEnd={
        <ReviewMenuButton
          submissionId={submissionId}
          studentName={studentName}
          hasNext={hasNext}
          onNext={openNext}
        />
      }
      hasFooterBorder
      footer={
        <ReviewForm
          submission={submission}
          studentName={studentName}
          hasNext={hasNext}
          onReturned={openNext}
        />
      }
    >
      <ReviewAnswers
        detail={query.data}
        header={<ReviewHeader submission={submission} studentName={studentName} />}
      />
    </Screen>
  );
}
