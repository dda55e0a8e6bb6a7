import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { randomUUID } from 'expo-crypto';
import { useContext, useState } from 'react';

import {
  AssistantHeader,
  type AssistantSegment,
  type RenderHeader,
} from '@/components/assistant/assistant-header';
import { ChatView } from '@/components/assistant/chat-view';
import { PhotoCapture } from '@/components/assistant/photo-capture';
import { PhotoText, type PhotoDraft } from '@/components/assistant/photo-text';
import { TranslateView } from '@/components/assistant/translate-view';
import { VoiceTopics } from '@/components/assistant/voice-topics';
import { VoiceView } from '@/components/assistant/voice-view';

/** A tab for students and a pushed screen for teachers. Each segment keeps its state across a switch. */
export function AssistantScreen() {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [segment, setSegment] = useState<AssistantSegment>('chat');
  const [chatThreadId, setChatThreadId] = useState(randomUUID);
  const [voiceThreadId, setVoiceThreadId] = useState<string>();
  const [photoDraft, setPhotoDraft] = useState<PhotoDraft>();

  const renderHeader: RenderHeader = (action) => (
    <AssistantHeader
      variant={isTab ? 'tab' : 'stack'}
      segment={segment}
      onChangeSegment={setSegment}
      action={action}
    />
  );

  switch (segment) {
    case 'chat':
      return (
        <ChatView
          key={chatThreadId}
          threadId={chatThreadId}
          isNew
          draftKey="assistant:chat"
          renderHeader={renderHeader}
          onStartNewChat={() => setChatThreadId(randomUUID())}
        />
      );
    case 'translate':
      return <TranslateView renderHeader={renderHeader} />;
    case 'photo':
      if (!photoDraft)
        return (
          <PhotoCapture header={renderHeader()} onCaptured={(photo) => setPhotoDraft({ photo })} />
        );
      return (
        <PhotoText
          draft={photoDraft}
          onChange={setPhotoDraft}
          renderHeader={renderHeader}
          onRetake={() => setPhotoDraft(undefined)}
        />
      );
    case 'voice':
      if (!voiceThreadId)
        return <VoiceTopics header={renderHeader()} onStarted={setVoiceThreadId} />;
      return (
        <VoiceView
          threadId={voiceThreadId}
          renderHeader={renderHeader}
          onClose={() => setVoiceThreadId(undefined)}
        />
      );
  }
}
