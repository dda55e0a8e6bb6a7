import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatBubble } from '@/components/chat/chat-bubble';
import type { AnswerReviewProps } from '@/components/exercises/types';
import { FeedbackSummary } from '@/components/feedback/feedback-summary';
import { SentenceCorrection } from '@/components/feedback/sentence-correction';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

import { SpokenTurnReview } from './spoken-turn-review';
import { TurnBubble } from './turn-bubble';

/** The conversation, with the correction of each student turn in its bubble once it is marked. */
export function DialogueReview({ exercise, answer }: AnswerReviewProps) {
  const { t } = useTranslation('marking');
  const { feedback, annotations } = answer;
  const turns = answer.response.turns ?? [];
  const studentTurns = turns.filter(({ role }) => role === 'user');

  return (
    <View style={styles.review}>
      <Text color="textSecondary">
        {t('feedback.goal', { goal: exercise.dialogue?.goal ?? '' })}
      </Text>
      {feedback && <FeedbackSummary feedback={feedback} />}
      {turns.map((turn, index) => {
        const studentTurnIndex = studentTurns.indexOf(turn);
        const sentence = feedback?.sentences?.[studentTurnIndex];
        return sentence ? (
          <ChatBubble key={index} sender="user" style={styles.corrected}>
            <SentenceCorrection
              label={t('feedback.turn', { number: studentTurnIndex + 1 })}
              sentence={sentence}
            />
            {!!turn.audioUrl && (
              <SpokenTurnReview audioUrl={turn.audioUrl} result={sentence.speech} />
            )}
          </ChatBubble>
        ) : (
          <TurnBubble key={index} exercise={exercise} turn={turn} annotations={annotations} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.md },
  corrected: { width: '100%' },
});
