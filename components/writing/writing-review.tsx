import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExerciseText } from '@/components/exercises/exercise-text';
import type { AnswerReviewProps } from '@/components/exercises/types';
import { LearnerText } from '@/components/feedback/corrected-text';
import { FeedbackSummary } from '@/components/feedback/feedback-summary';
import { SentenceCorrection } from '@/components/feedback/sentence-correction';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** A composition or free answer: as written until it is marked, then sentence by sentence. */
export function WritingReview({ exercise, answer }: AnswerReviewProps) {
  const { t } = useTranslation('marking');
  const { colors } = useTheme();
  const { feedback, response, annotations } = answer;

  if (!feedback?.sentences) {
    return response.text ? (
      <Card tone="panel">
        <LearnerText text={response.text} />
      </Card>
    ) : null;
  }
  return (
    <View style={styles.review}>
      <FeedbackSummary feedback={feedback} />
      {feedback.sentences.map((sentence, index) => (
        <View key={index} style={index > 0 && [styles.divided, { borderColor: colors.divider }]}>
          <SentenceCorrection
            label={t('feedback.sentence', { number: index + 1 })}
            sentence={sentence}
          />
        </View>
      ))}
      {!!feedback.modelAnswer && (
        <Card tone="panel">
          <Text variant="label" color="link">
            {t('feedback.modelAnswer')}
          </Text>
          <ExerciseText
            exercise={{ ...exercise, annotations }}
            text={feedback.modelAnswer}
            allowLookup
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.md },
  divided: { borderTopWidth: OUTLINE_WIDTH, paddingTop: spacing.md },
});
