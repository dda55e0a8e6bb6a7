import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import { useReviewCards } from '@/hooks/use-review-cards';
import { CARDS_PER_REVIEW, selectDueCards } from '@/utils/card-schedule';

const CARDS_PER_MINUTE = 4;

/** Today's review. It renders nothing for a learner who has no cards yet. */
export function DailyReviewCard() {
  const { t } = useTranslation(['cards', 'common']);
  const navigation = useNavigation();
  const { data: cards = [], refetch } = useReviewCards();
  const dueCount = selectDueCards(cards, useNow()).length;
  // Homework, practice and the word sheet all add cards while this tab is hidden.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (cards.length === 0) return null;
  if (dueCount === 0) {
    return (
      <Notice
        tone="success"
        pose="cheer"
        title={t('review.doneTitle')}
        message={t('review.doneMessage')}
      />
    );
  }
  const minutes = Math.ceil(Math.min(dueCount, CARDS_PER_REVIEW) / CARDS_PER_MINUTE);
  return (
    <HeroCard
      label={t('review.label', { minutes })}
      title={t('review.due', { count: dueCount })}
      pose="cheer"
    >
      <Button
        variant="secondary"
        size="small"
        label={t('review.start')}
        onPress={() => navigation.navigate('DailyReview')}
      />
    </HeroCard>
  );
}
