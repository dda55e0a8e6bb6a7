import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VoiceBubble } from '@/components/audio/voice-bubble';
import { ChatBubble } from '@/components/chat/chat-bubble';
import { AnnotatedText } from '@/components/chinese/annotated-text';
import { SampleLabel } from '@/components/feedback/sample-label';
import { MarkedText } from '@/components/speaking/marked-text';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/services/api/client';
import { listSoundProblems } from '@/utils/voice-summary';

import { ProblemButton, useDrillSyllable } from './problem-button';

const TEXT_SIZE = 22;
const MAX_PROBLEMS_PER_TURN = 2;

interface VoiceMessageProps {
  message: Schemas['ChatMessage'];
  autoPlay?: boolean;
  onAutoPlay?(): void;
}

export function VoiceMessage({ message, autoPlay, onAutoPlay }: VoiceMessageProps) {
  const { t } = useTranslation('assistant');
  const drillSyllable = useDrillSyllable();
  const { text, corrections, translation } = message;
  const words = message.annotations[text];

  if (!corrections) {
    return (
      <ChatBubble sender="ai" style={styles.reply}>
        <AnnotatedText text={text} words={words} size={TEXT_SIZE} />
        {!!translation && (
          <Text variant="caption" color="textSecondary">
            {translation}
          </Text>
        )}
        <VoiceBubble
          key={message.id}
          uri={message.audioUrl}
          text={text}
          autoPlay={autoPlay}
          onAutoPlay={onAutoPlay}
          hasSlowReplay
          isBare
        />
        {!!translation && <SampleLabel />}
      </ChatBubble>
    );
  }

  const problems = listSoundProblems([corrections]);
  return (
    <ChatBubble sender="user">
      <MarkedText
        result={corrections}
        words={words}
        size={TEXT_SIZE}
        onPressCharacter={(index) => {
          const syllable = corrections.syllables.find((candidate) => candidate.index === index);
          if (syllable) drillSyllable(syllable);
        }}
      />
      {problems.slice(0, MAX_PROBLEMS_PER_TURN).map((problem) => (
        <ProblemButton key={problem.syllable.index} problem={problem} />
      ))}
      {problems.length === 0 && (
        <Badge tone="success" icon="checkmark" label={t('voice.clear')} style={styles.badge} />
      )}
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  reply: { minWidth: '75%' },
  badge: { alignSelf: 'flex-end' },
});
