import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { ChatComposer } from '@/components/chat/chat-composer';
import { TypingBubble } from '@/components/chat/typing-bubble';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { MAX_ASSISTANT_TEXT_LENGTH } from '@/constants/assistant';
import { useThreadMessages } from '@/hooks/use-chat-threads';
import { useChatTurn } from '@/hooks/use-chat-turn';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-sync';

import type { RenderHeader } from './assistant-header';
import { ChatMessage, TextBubble } from './chat-message';
import { ChatStarters } from './chat-starters';
import { MessageList } from './message-list';
import { RequestStatus } from './request-status';

const draftSchema = z.string();

interface ChatViewProps {
  threadId: string;
  /** The thread starts in this view, so there is nothing to fetch. */
  isNew: boolean;
  /** Keeps unsent text on the device. */
  draftKey?: string;
  /** Asked as soon as the view opens. */
  initialQuestion?: string;
  renderHeader: RenderHeader;
  onStartNewChat?: () => void;
}

export function ChatView(props: ChatViewProps) {
  const { threadId, initialQuestion, onStartNewChat } = props;
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const thread = useThreadMessages(threadId, props.isNew);
  const turn = useChatTurn(threadId);
  // A question stays in the draft until it is answered, so Stop or a failure leaves it editable.
  const [draft = '', setDraft] = useDraft(props.draftKey, draftSchema);

  function askQuestion(question: string) {
    setDraft(question);
    turn.mutate(question, {
      onSuccess: () => {
        setDraft(undefined);
        AccessibilityInfo.announceForAccessibility(t('chat.answered'));
      },
    });
  }
  const askOnOpen = useEffectEvent(askQuestion);
  useEffect(() => {
    if (initialQuestion) askOnOpen(initialQuestion);
  }, [initialQuestion]);

  const hasMessages = thread.messages.length > 0;
  const newChatButton = hasMessages && onStartNewChat && (
    <IconButton icon="create-outline" label={t('chat.new')} onPress={onStartNewChat} />
  );
  const pendingTurn = turn.isPending && (
    <>
      <TextBubble sender="user" text={turn.variables} />
      {turn.partialAnswer ? <TextBubble sender="ai" text={turn.partialAnswer} /> : <TypingBubble />}
    </>
  );
  const stopButton = turn.isPending && (
    <IconButton icon="stop" label={t('chat.stop')} size={52} onPress={turn.cancel} />
  );

  return (
    <Screen
      scroll={false}
      header={props.renderHeader(newChatButton)}
      footer={
        <>
          <RequestStatus
            error={turn.error}
            onRetry={draft.trim() ? () => askQuestion(draft.trim()) : undefined}
          />
          <ChatComposer
            label={t('chat.inputLabel')}
            placeholder={t('chat.placeholder')}
            value={turn.isPending ? '' : draft}
            onChangeText={(text) => !turn.isPending && setDraft(text)}
            maxCharacters={MAX_ASSISTANT_TEXT_LENGTH}
            onSend={askQuestion}
            isSendDisabled={!isOnline}
            action={stopButton}
          />
        </>
      }
    >
      {props.isNew && !hasMessages && !turn.isPending ? (
        <ChatStarters onAsk={askQuestion} />
      ) : (
        <MessageList
          thread={thread}
          renderMessage={(message) => <ChatMessage message={message} />}
          pendingTurn={pendingTurn}
        />
      )}
    </Screen>
  );
}
