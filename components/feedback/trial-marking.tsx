import { useTranslation } from 'react-i18next';
import type { ComponentType } from 'react';

import type { AnswerResponse, AnswerReviewProps, Exercise } from '@/components/exercises/types';
import { Button } from '@/components/ui/button';
import { ScoreRing } from '@/components/ui/score-ring';
import { Sheet } from '@/components/ui/sheet';
import { WordLookupProvider } from '@/components/words/word-lookup-provider';
import { useMarkAnswer } from '@/hooks/use-mark-answer';
import { useScreenLeave } from '@/hooks/use-screen-leave';
import { showErrorToast } from '@/services/toast';

interface TrialMarkingProps {
  exercise: Exercise;
  response: AnswerResponse;
  Review: ComponentType<AnswerReviewProps>;
}

/** Lets a teacher who previews an exercise see the feedback that a student would get. */
export function TrialMarking({ exercise, response, Review }: TrialMarkingProps) {
  const { t } = useTranslation('marking');
  const { mutate, data: result, isPending, reset } = useMarkAnswer();
  // The sheet would cover the screen that "Say it" in its word sheet opens.
  useScreenLeave(reset);
  return (
    <>
      <Button
        label={t('feedback.tryMarking')}
        icon="sparkles-outline"
        variant="secondary"
        size="small"
        loading={isPending}
        onPress={() => mutate({ exercise, response }, { onError: showErrorToast })}
      />
      <Sheet visible={result !== undefined} onClose={reset} title={t('feedback.previewTitle')}>
        {result && (
          <WordLookupProvider>
            <ScoreRing score={result.feedback.overall} />
            <Review
              exercise={exercise}
              answer={{ ...result, response, state: 'scored' }}
              audience="student"
            />
          </WordLookupProvider>
        )}
      </Sheet>
    </>
  );
}
