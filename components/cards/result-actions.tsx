import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useReviewCards } from '@/hooks/use-review-cards';

/** The footer of a marked result: Done, after a review of its mistakes if it has any. */
export function ResultActions({ submissionId }: { submissionId: string }) {
  const { t } = useTranslation(['cards', 'common']);
  const navigation = useNavigation();
  const hasCards = !!useReviewCards(submissionId).data?.length;
  return (
    <>
      {hasCards && (
        <Button
          label={t('review.practiseMistakes')}
          onPress={() => navigation.navigate('DailyReview', { submissionId })}
        />
      )}
      <Button
        variant={hasCards ? 'text' : 'primary'}
        label={t('common:actions.done')}
        onPress={() => navigation.goBack()}
      />
    </>
  );
}
