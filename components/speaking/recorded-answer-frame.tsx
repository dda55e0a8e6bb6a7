import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptRecorder } from './attempt-recorder';

import { ExerciseFrame } from '@/components/exercises/exercise-frame';
import { useStep } from '@/components/exercises/step-context';
import { Button } from '@/components/ui/button';
import type { SpeechAttempt } from '@/hooks/use-speech-attempt';

interface RecordedAnswerFrameProps extends PropsWithChildren {
  attempt: SpeechAttempt;
  hidesPrompt?: boolean;
  deniedContent: ReactNode;
}

/** The exercise frame with the record control pinned, then Try again and Next. */
export function RecordedAnswerFrame({
  attempt,
  deniedContent,
  ...frameProps
}: RecordedAnswerFrameProps) {
  const { t } = useTranslation(['speaking', 'exercise']);
  const { mode, skip } = useStep();

  if (attempt.needsRecording) {
    const footer = (
      <>
        <AttemptRecorder attempt={attempt} deniedContent={deniedContent} />
        {mode === 'placement' && (
          <Button variant="text" label={t('exercise:dontKnow')} onPress={() => skip()} />
        )}
      </>
    );
    return <ExerciseFrame {...frameProps} footer={footer} />;
  }
  return (
    <ExerciseFrame
      {...frameProps}
      canContinue
      secondaryAction={
        <Button
          variant="secondary"
          icon="mic"
          label={t('tryAgain')}
          onPress={attempt.startRetake}
        />
      }
    />
  );
}
