import { useTranslation } from 'react-i18next';

import type { RenderHeader } from '@/components/assistant/assistant-header';
import { ChatView } from '@/components/assistant/chat-view';
import { VoiceView } from '@/components/assistant/voice-view';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/navigation/types';

/** Continues a thread from the history. */
export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>) {
  const { t } = useTranslation('assistant');
  const { threadId, mode } = route.params;
  const renderHeader: RenderHeader = (action) => (
    <ScreenHeader title={t(`segments.${mode}`)} headerEnd={action} />
  );
  if (mode === 'voice') {
    return (
      <VoiceView threadId={threadId} renderHeader={renderHeader} onClose={navigation.goBack} />
    );
  }
  return (
    <ChatView
      threadId={threadId}
      isNew={false}
      draftKey={`assistant:chat:${threadId}`}
      renderHeader={renderHeader}
    />
  );
}
