import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewSession } from '@/components/cards/review-session';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useNow } from '@/hooks/use-now';
import { useReviewCards } from '@/hooks/use-review-cards';
import type { ScreenProps } from '@/navigation/types';
import { selectDueCards } from '@/utils/card-schedule';

/** Reviews the cards that are due, or every card of one submission. */
export function DailyReviewScreen({ route, navigation }: ScreenProps<'DailyReview'>) {
  const submissionId = route.params?.submissionId;
  const { t } = useTranslation('cards');
  const query = useReviewCards(submissionId);
  const now = useNow();
  const [sessionNumber, setSessionNumber] = useState(1);

  if (!query.data) {
    return (
      <Screen variant="modal" title={t('review.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const dueCards = selectDueCards(query.data, now);
  return (
    <ReviewSession
      key={sessionNumber}
      cards={submissionId && sessionNumber === 1 ? query.data : dueCards}
      onContinue={dueCards.length > 0 ? () => setSessionNumber(sessionNumber + 1) : undefined}
      onExit={navigation.goBack}
    />
  );
}
