import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseRunner } from '@/components/exercises/exercise-runner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useRateCard } from '@/hooks/use-review-cards';
import type { Schemas } from '@/services/api/client';
import { CARDS_PER_REVIEW } from '@/utils/card-schedule';
import { FULL_SCORE } from '@/utils/objective-scoring';

interface ReviewSessionProps {
  /** The session takes the first of these when it opens, and keeps them. */
  cards: Schemas['ReviewCard'][];
  /** Offered at the end. */
  onContinue?: () => void;
  onExit: () => void;
}

export function ReviewSession({ cards, onContinue, onExit }: ReviewSessionProps) {
  const { t } = useTranslation(['cards', 'common']);
  const rateCard = useRateCard();
  const [sessionCards] = useState(() => cards.slice(0, CARDS_PER_REVIEW));
  const [correctCount, setCorrectCount] = useState(0);
  const [isFinished, setIsFinished] = useState(sessionCards.length === 0);

  if (!isFinished) {
    return (
      <ExerciseRunner
        mode="review"
        exercises={sessionCards.map((card) => card.exercise)}
        onAnswer={async (exercise, _, score) => {
          const card = sessionCards.find((candidate) => candidate.exercise.id === exercise.id);
          if (card) await rateCard(card, score ?? 0);
          if (score === FULL_SCORE) setCorrectCount((count) => count + 1);
        }}
        onFinish={() => setIsFinished(true)}
        onExit={onExit}
      />
    );
  }
  const total = sessionCards.length;
  return (
    <Screen
      variant="modal"
      title={t('review.title')}
      footer={
        <>
          {onContinue && (
            <Button variant="secondary" label={t('review.keepGoing')} onPress={onContinue} />
          )}
          <Button label={t('common:actions.done')} onPress={onExit} />
        </>
      }
    >
      <EmptyState
        pose="cheer"
        title={
          total > 0 ? t('review.result', { part: correctCount, total }) : t('review.doneTitle')
        }
        message={t(correctCount < total ? 'review.missedReturn' : 'review.doneMessage')}
      />
    </Screen>
  );
}
