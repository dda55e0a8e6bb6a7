import { useTranslation } from 'react-i18next';

import { VoiceBubble } from '@/components/audio/voice-bubble';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import type { SpeechAttempt } from '@/hooks/use-speech-attempt';
import { isConnectionError, translateError } from '@/services/api/errors';

interface ScoringStatusProps {
  attempt: SpeechAttempt;
  /** True if the recording is scored after Submit even without feedback now. */
  isMarkedLater?: boolean;
}

/** Shown between a recording and its result. */
export function ScoringStatus({ attempt, isMarkedLater }: ScoringStatusProps) {
  const { t } = useTranslation(['speaking', 'common']);
  const { audioUri, query } = attempt;

  if (query.isFetching) {
    return (
      <>
        <Notice pose="listen" title={t('scoring')} />
        <Skeleton height={120} />
      </>
    );
  }
  const retry = { label: t('scoreAgain'), onPress: () => void query.refetch() };
  const isOffline = query.isPaused || isConnectionError(query.error);
  return (
    <>
      <VoiceBubble uri={audioUri} />
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common:needsConnection')}
          message={t(isMarkedLater ? 'waiting.markedLater' : 'waiting.reconnect')}
          action={query.isPaused ? undefined : retry}
        />
      )}
      {query.error && !isOffline && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title={t('waiting.noFeedback')}
          message={translateError(query.error)}
          action={retry}
        />
      )}
    </>
  );
}
