import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExercisePrompt } from './exercise-prompt';
import { EXERCISE_TYPES } from './exercise-types';
import type { AnswerReviewProps, Exercise, ReviewedAnswer } from './types';

import { AskWhyAboutAnswer } from '@/components/assistant/ask-why-button';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getScoreTone, spacing } from '@/constants/theme';
import { isObjectiveType } from '@/utils/objective-scoring';

const MISSING_ANSWER: ReviewedAnswer = {
  response: { skipped: 'unanswered' },
  state: 'scored',
  autoScore: 0,
  annotations: {},
};

export function AnswerStatus({ answer, audience }: Omit<AnswerReviewProps, 'exercise'>) {
  const { t } = useTranslation(['exercise', 'marking']);
  if (answer.state === 'error') {
    return <Badge label={t('review.error')} tone="danger" icon="alert-circle" />;
  }
  if (answer.autoScore === undefined) {
    return <Badge label={t('review.pending')} tone="info" icon="hourglass-outline" />;
  }
  const score = answer.autoScore;
  const isAiScore = audience === 'teacher' && answer.feedback !== undefined;
  const label = isAiScore ? t('marking:feedback.aiScore', { score }) : t('review.score', { score });
  return <Badge label={label} tone={getScoreTone(score)} />;
}

interface Props extends Pick<AnswerReviewProps, 'audience'> {
  /** The exercise's index in the assignment, from 0. */
  index: number;
  exercise: Exercise;
  answer?: ReviewedAnswer;
}

/** One exercise with its answer, score and explanation, for the student or the teacher. */
export function AnswerReview({ index, exercise, answer = MISSING_ANSWER, audience }: Props) {
  const { t } = useTranslation('exercise');
  const Review = EXERCISE_TYPES[exercise.type]?.Review;
  const { skipped } = answer.response;
  const hasReview = !skipped || isObjectiveType(exercise.type);
  // A speech result shows the text that was read aloud, and offers its model audio, by itself.
  const isTextMarked =
    exercise.type === 'speaking' && exercise.speakingMode !== 'free' && !!answer.feedback?.speech;
  const promptExercise = isTextMarked
    ? { ...exercise, referenceText: undefined, promptAudioUrl: undefined }
    : exercise;

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="label" color="textSecondary" role="heading" style={styles.label}>
          {t('review.item', { number: index + 1, type: t(`types.${exercise.type}`) })}
        </Text>
        <AnswerStatus answer={answer} audience={audience} />
      </View>
      <ExercisePrompt exercise={promptExercise} isCompact isRevealed allowLookup />
      {skipped && <Text color="textSecondary">{t(`review.skipped.${skipped}`)}</Text>}
      {Review && hasReview && <Review exercise={exercise} answer={answer} audience={audience} />}
      {exercise.explanation ? (
        <View style={styles.explanation}>
          <Icon name="bulb-outline" size={20} color="link" />
          <Text style={styles.fill}>{exercise.explanation}</Text>
        </View>
      ) : null}
      {audience === 'student' && answer.autoScore !== undefined && (
        <AskWhyAboutAnswer
          exercise={exercise}
          response={answer.response}
          score={answer.autoScore}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  explanation: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
