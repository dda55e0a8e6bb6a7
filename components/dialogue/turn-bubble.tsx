import { StyleSheet, View } from 'react-native';

import { ListenButton } from '@/components/audio/listen-button';
import { VoiceBubble } from '@/components/audio/voice-bubble';
import { ChatBubble } from '@/components/chat/chat-bubble';
import { ExerciseText } from '@/components/exercises/exercise-text';
import type { Exercise } from '@/components/exercises/types';
import { LearnerText } from '@/components/feedback/corrected-text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';

interface TurnBubbleProps {
  exercise: Exercise;
  turn: Schemas['DialogueTurn'];
  annotations: Schemas['Annotations'] | undefined;
}

export function TurnBubble({ exercise, turn, annotations }: TurnBubbleProps) {
  if (turn.role === 'user') {
    return (
      <ChatBubble sender="user">
        <LearnerText text={turn.text} />
        {!!turn.audioUrl && <VoiceBubble uri={turn.audioUrl} isBare />}
      </ChatBubble>
    );
  }
  return (
    <ChatBubble sender="ai" style={styles.partner}>
      <View style={styles.text}>
        <ExerciseText
          exercise={{ ...exercise, annotations: { ...annotations, ...exercise.annotations } }}
          text={turn.text}
          size="passage"
          allowLookup
        />
      </View>
      <ListenButton text={turn.text} size={36} variant="panel" />
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  partner: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  text: { flexShrink: 1 },
});
