import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerLine } from './answer-line';
import { ExerciseText } from './exercise-text';
import type { AnswerReviewProps, Exercise } from './types';

import { Icon } from '@/components/ui/icon';
import { Illustration, isIllustrationName } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import { useMediaUri } from '@/hooks/use-media-uri';
import type { Schemas } from '@/services/api/client';

interface PairProps {
  exercise: Exercise;
  pair: Schemas['Pair'];
}

/** The left half of a pair: its photo, its bundled picture or its text. */
export function PairStart({ exercise, pair, isLarge }: PairProps & { isLarge?: boolean }) {
  const photoUri = useMediaUri(pair.leftImageUrl);
  if (pair.leftImageUrl) {
    return (
      <Image
        source={photoUri}
        alt={pair.left}
        contentFit="contain"
        style={isLarge ? styles.largePhoto : styles.smallPhoto}
      />
    );
  }
  if (pair.leftPicture && isIllustrationName(pair.leftPicture)) {
    return <Illustration name={pair.leftPicture} size={isLarge ? 60 : 40} />;
  }
  return (
    <ExerciseText
      exercise={exercise}
      text={pair.left}
      size={isLarge ? 'tile' : 'body'}
      allowLookup={!isLarge}
    />
  );
}

/** A pair as it should be, with the student's `match` under it if that differs. */
export function PairLine({ exercise, pair, match }: PairProps & { match: string | undefined }) {
  const { t } = useTranslation('exercise');
  const isCorrect = match === pair.right;
  return (
    <AnswerLine isCorrect={isCorrect}>
      <View style={styles.pair}>
        <View style={styles.half}>
          <PairStart exercise={exercise} pair={pair} />
        </View>
        <Icon name="link" size={18} color="textSecondary" />
        <View style={styles.half}>
          <ExerciseText exercise={exercise} text={pair.right} allowLookup />
        </View>
      </View>
      {!isCorrect && match ? (
        <Text variant="caption" color="danger">
          {t('match.chosen', { answer: match })}
        </Text>
      ) : null}
    </AnswerLine>
  );
}

export function MatchReview({ exercise, answer }: AnswerReviewProps) {
  // The pairs of such an exercise are rearranged and would read as the solution.
  if (exercise.isKeyWithheld) return null;
  return exercise.pairs?.map((pair, index) => (
    <PairLine
      key={index}
      exercise={exercise}
      pair={pair}
      match={answer.response.matches?.[index]}
    />
  ));
}

const styles = StyleSheet.create({
  largePhoto: { alignSelf: 'stretch', height: 88, borderRadius: radius.badge },
  smallPhoto: { width: 56, height: 44, borderRadius: radius.badge },
  pair: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  half: { flexShrink: 1 },
});
