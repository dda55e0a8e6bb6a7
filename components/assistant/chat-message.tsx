import { StyleSheet, View } from 'react-native';

import { ListenButton } from '@/components/audio/listen-button';
import { ChatBubble } from '@/components/chat/chat-bubble';
import { AnnotatedText } from '@/components/chinese/annotated-text';
import { SampleLabel } from '@/components/feedback/sample-label';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';

export function TextBubble({ sender, text }: { sender: 'user' | 'ai'; text: string }) {
  return (
    <ChatBubble sender={sender}>
      <Text selectable>{text}</Text>
    </ChatBubble>
  );
}

export function ChatMessage({ message }: { message: Schemas['ChatMessage'] }) {
  const { text, annotations, examples } = message;
  if (message.role === 'user') return <TextBubble sender="user" text={text} />;
  return (
    <ChatBubble sender="ai">
      <AnnotatedText text={text} words={annotations[text]} size={18} variant="body" />
      {examples.map(({ chinese, translation }, index) => (
        <Card key={index} tone="panel" style={styles.example}>
          <View style={styles.sentence}>
            <AnnotatedText text={chinese} words={annotations[chinese]} size={22} />
            <Text variant="caption" color="textSecondary">
              {translation}
            </Text>
          </View>
          <ListenButton text={chinese} size={36} variant="plain" />
        </Card>
      ))}
      <SampleLabel />
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 10 },
  sentence: { flexGrow: 1, flexShrink: 1 },
});
