import { useTranslation } from 'react-i18next';

import { TypingBubble } from '@/components/chat/typing-bubble';
import { AnnotatedText } from '@/components/chinese/annotated-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Dialogue } from '@/hooks/use-dialogue';
import { useIsOnline } from '@/hooks/use-sync';
import { translateError } from '@/services/api/errors';

/** What follows the last turn: the end, a wait, a failure or a hint. */
export function DialogueStatus({ dialogue }: { dialogue: Dialogue }) {
  const { t } = useTranslation(['marking', 'common']);
  const isOnline = useIsOnline();
  const { reply, hint } = dialogue;

  if (dialogue.isEnded) {
    return (
      <Notice
        tone="success"
        pose="cheer"
        title={t('dialogue.finishedTitle')}
        message={t('dialogue.finishedMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common:needsConnection')}
        message={t('dialogue.offline')}
      />
    );
  }
  if (reply.isPending) return <TypingBubble />;
  if (dialogue.isAwaitingReply) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={t('dialogue.replyFailed')}
        message={reply.error ? translateError(reply.error) : undefined}
        action={{ label: t('common:actions.retry'), onPress: dialogue.retryReply }}
      />
    );
  }
  if (hint.error) {
    return <Notice tone="danger" icon="alert-circle" message={translateError(hint.error)} />;
  }
  if (!hint.data) return null;
  const { advice, phrase, annotations } = hint.data;
  return (
    <Card tone="warning" aria-live="polite">
      <Text variant="label" color="warning">
        {t('dialogue.hint')}
      </Text>
      <Text>{advice}</Text>
      <AnnotatedText text={phrase} words={annotations[phrase]} size={22} />
    </Card>
  );
}
