import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRecordingRejected, useSpeechResult, type SpeechTarget } from './use-speech';

import { ApiError, translateError } from '@/services/api/errors';
import type { Recording } from '@/services/device/types';

interface SpeechAttemptOptions {
  audioUri: string | undefined;
  onRecorded(audioUri: string): void;
  /** Without a target the recording is kept but not scored. */
  target: SpeechTarget | undefined;
}

/** Record, get feedback, try again. A retake keeps the previous recording until it is replaced. */
export function useSpeechAttempt({ audioUri, onRecorded, target }: SpeechAttemptOptions) {
  const { t } = useTranslation('speaking');
  const [isRetaking, setIsRetaking] = useState(false);
  const query = useSpeechResult(audioUri, target);

  /** Returns why sending this recording again cannot succeed. */
  function getRejection(): string | undefined {
    if (!query.error) return undefined;
    // Only reading the file throws anything else, and the system may have deleted it.
    if (!(query.error instanceof ApiError)) return t('recordingLost');
    return isRecordingRejected(query.error) ? translateError(query.error) : undefined;
  }

  const rejection = getRejection();
  const needsRecording = !audioUri || isRetaking || rejection !== undefined;
  return {
    audioUri,
    query,
    rejection,
    needsRecording,
    result: needsRecording ? undefined : query.data,
    canCancelRetake: isRetaking,
    startRetake: () => setIsRetaking(true),
    cancelRetake: () => setIsRetaking(false),
    acceptRecording({ uri }: Recording) {
      setIsRetaking(false);
      onRecorded(uri);
    },
  };
}

export type SpeechAttempt = ReturnType<typeof useSpeechAttempt>;
