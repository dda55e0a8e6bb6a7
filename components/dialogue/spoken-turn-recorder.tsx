import { useTranslation } from 'react-i18next';

import { MicrophoneNeeded } from '@/components/audio/microphone-needed';
import { RecordControl } from '@/components/audio/record-control';
import { useStep } from '@/components/exercises/step-context';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { isRecordingRejected, useSpokenTurn, type SpokenTurn } from '@/hooks/use-speech';
import { translateError } from '@/services/api/errors';

/** Keeps a transcript within the 500 characters of a turn. */
const MAX_TURN_DURATION_MS = 60_000;

interface SpokenTurnRecorderProps {
  disabled: boolean;
  onTurn(turn: SpokenTurn): void;
  onSwitchToTyping(): void;
}

export function SpokenTurnRecorder({
  disabled,
  onTurn,
  onSwitchToTyping,
}: SpokenTurnRecorderProps) {
  const { t } = useTranslation('speaking');
  const spokenTurn = useSpokenTurn({ keepsAudio: useStep().mode !== 'preview' });
  const sendRecording = (uri: string) => spokenTurn.mutate(uri, { onSuccess: onTurn });
  const { error, variables: lastUri } = spokenTurn;
  const canResend = !!error && !!lastUri && !isRecordingRejected(error);

  if (spokenTurn.isPending) return <Notice pose="listen" title={t('transcribing')} />;
  return (
    <>
      {canResend && (
        <Notice
          tone="danger"
          message={translateError(error)}
          action={{ label: t('sendAgain'), onPress: () => sendRecording(lastUri) }}
        />
      )}
      <RecordControl
        mode="hold"
        maxDurationMs={MAX_TURN_DURATION_MS}
        disabled={disabled}
        error={error && !canResend ? translateError(error) : undefined}
        onRecorded={({ uri }) => sendRecording(uri)}
        sideAction={<IconButton icon="text" label={t('typeInstead')} onPress={onSwitchToTyping} />}
        deniedContent={
          <>
            <MicrophoneNeeded message={t('microphoneTypeHint')} />
            <Button variant="secondary" label={t('typeInstead')} onPress={onSwitchToTyping} />
          </>
        }
      />
    </>
  );
}
