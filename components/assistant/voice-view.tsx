import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordControl } from '@/components/audio/record-control';
import { TypingBubble } from '@/components/chat/typing-bubble';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useThreadMessages } from '@/hooks/use-chat-threads';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useIsOnline } from '@/hooks/use-sync';
import { useVoiceTurn } from '@/hooks/use-voice-turn';
import { ApiError } from '@/services/api/errors';

import type { RenderHeader } from './assistant-header';
import { TextBubble } from './chat-message';
import { MessageList } from './message-list';
import { RequestStatus } from './request-status';
import { VoiceMessage } from './voice-message';
import { VoiceSummary } from './voice-summary';

const STATUS_BAD_REQUEST = 400;

interface VoiceViewProps {
  threadId: string;
  renderHeader: RenderHeader;
  onClose: () => void;
}

export function VoiceView({ threadId, renderHeader, onClose }: VoiceViewProps) {
  const { t } = useTranslation('assistant');
  const isNarrow = useIsNarrow();
  const isOnline = useIsOnline();
  const thread = useThreadMessages(threadId);
  const turn = useVoiceTurn(threadId);
  const [hasEnded, setHasEnded] = useState(false);
  // A recycled row mounts its message again when it scrolls back into view.
  const [autoPlayedId, setAutoPlayedId] = useState<string>();

  const results = thread.messages.flatMap((message) => message.corrections ?? []);
  if (hasEnded) return <VoiceSummary header={renderHeader()} results={results} onDone={onClose} />;

  function endConversation() {
    turn.cancel();
    if (results.length > 0) setHasEnded(true);
    else onClose();
  }

  const isOnlyOpeningLine = turn.isIdle && thread.messages.length === 1;
  const autoPlayId = isOnlyOpeningLine ? thread.messages[0]?.id : turn.data?.id;
  // Sending an unusable recording again would only be refused again.
  const needsNewRecording =
    turn.error instanceof ApiError && turn.error.status === STATUS_BAD_REQUEST;
  const pendingTurn = turn.scoredTurn ? (
    <>
      <VoiceMessage message={turn.scoredTurn} />
      {turn.isPending && <TypingBubble />}
    </>
  ) : (
    turn.isPending && <TextBubble sender="user" text={t('voice.listening')} />
  );

  const EndButton = isNarrow ? IconButton : Chip;

  return (
    <Screen
      scroll={false}
      header={renderHeader(
        <EndButton icon="flag" label={t('voice.end')} onPress={endConversation} />,
      )}
      footer={
        <>
          <RequestStatus
            error={turn.error}
            onRetry={
              turn.isError && !needsNewRecording ? () => turn.mutate(turn.variables) : undefined
            }
          />
          <RecordControl
            mode="hold"
            disabled={!isOnline || turn.isPending}
            onRecorded={({ uri }) => turn.mutate({ messageId: randomUUID(), file: uri })}
          />
        </>
      }
    >
      <MessageList
        thread={thread}
        renderMessage={(message) => (
          <VoiceMessage
            message={message}
            autoPlay={message.id === autoPlayId && message.id !== autoPlayedId}
            onAutoPlay={() => setAutoPlayedId(message.id)}
          />
        )}
        pendingTurn={pendingTurn}
      />
    </Screen>
  );
}
