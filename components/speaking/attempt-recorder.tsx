import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordControl } from '@/components/audio/record-control';
import { IconButton } from '@/components/ui/icon-button';
import type { SpeechAttempt } from '@/hooks/use-speech-attempt';

interface AttemptRecorderProps {
  attempt: SpeechAttempt;
  deniedContent?: ReactNode;
}

/** The record control of an attempt, with a way back to the previous recording. */
export function AttemptRecorder({ attempt, deniedContent }: AttemptRecorderProps) {
  const { t } = useTranslation('speaking');
  return (
    <RecordControl
      onRecorded={attempt.acceptRecording}
      error={attempt.rejection}
      deniedContent={deniedContent}
      sideAction={
        attempt.canCancelRetake && (
          <IconButton icon="arrow-undo" label={t('keepPrevious')} onPress={attempt.cancelRetake} />
        )
      }
    />
  );
}
