import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerStatus } from '@/components/exercises/answer-review';
import { EXERCISE_TYPES } from '@/components/exercises/exercise-types';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';
import { FULL_SCORE, isObjectiveType } from '@/utils/objective-scoring';

interface StudentAnswerCardProps {
  exercise: Schemas['Exercise'];
  studentAnswer: Schemas['StudentAnswer'];
  isPlaying: boolean;
}

export function StudentAnswerCard({ exercise, studentAnswer, isPlaying }: StudentAnswerCardProps) {
  const { t } = useTranslation('exercise');
  const { studentName, answer } = studentAnswer;
  const { skipped } = answer.response;
  const Review = EXERCISE_TYPES[exercise.type]?.Review;
  // A right objective answer equals the key, which stands at the top of the screen.
  const isKey = isObjectiveType(exercise.type) && answer.autoScore === FULL_SCORE;
  return (
    <Card>
      <View style={styles.heading}>
        <Avatar name={studentName} size={32} />
        <Text variant="rowTitle" style={styles.name}>
          {studentName}
        </Text>
        {isPlaying && <Icon name="volume-high" color="link" />}
        <AnswerStatus answer={answer} audience="teacher" />
      </View>
      {skipped && <Text color="textSecondary">{t(`review.skipped.${skipped}`)}</Text>}
      {Review && !skipped && !isKey && (
        <Review key={answer.id} exercise={exercise} answer={answer} audience="teacher" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
