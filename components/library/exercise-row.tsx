import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getExerciseIllustration } from '@/components/exercises/type-illustrations';
import { IllustrationTile } from '@/components/ui/illustration';
import { RaisedPressable, type RaisedPressableProps } from '@/components/ui/raised-pressable';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-display';
import type { Schemas } from '@/services/api/client';
import { getExerciseHeadline } from '@/utils/exercise-content';

interface ExerciseRowProps extends RaisedPressableProps {
  exercise: Schemas['Exercise'];
  /** The 1-based number in an assignment. A numbered row also shows the question and the answer. */
  number?: number;
  /** Drawn over the row's end, outside its pressable area, so that it may be a control. */
  accessory?: ReactNode;
}

export function ExerciseRow({ exercise, number, accessory, ...pressableProps }: ExerciseRowProps) {
  const { t } = useTranslation(['editor', 'common']);
  const typeName = t(`types.${exercise.type}.name`);
  const skillName = t(`common:skills.${exercise.skill}`);
  const headline = getExerciseHeadline(exercise) || typeName;

  const { answer, options, prompt } = exercise;
  const answerText =
    answer?.value === undefined
      ? options
          ?.map((option, index) => (index === answer?.optionIndex ? `✓ ${option}` : option))
          .join('  ·  ')
      : `✓ ${t(answer.value ? 'trueFalse.true' : 'trueFalse.false')}`;
  const lineCount = Math.max(2, Math.round(2 * useFontScale()));
  const details = [prompt !== headline && prompt, number !== undefined && answerText];

  return (
    <View>
      <RaisedPressable {...pressableProps} faceStyle={styles.face}>
        <IllustrationTile name={getExerciseIllustration(exercise.type, exercise.skill)} size={44} />
        <View style={styles.texts}>
          <Text variant="captionStrong" color="textSecondary">
            {[...new Set([number, typeName, skillName])].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="rowTitle" numberOfLines={lineCount}>
            {headline}
          </Text>
          {details.filter(Boolean).map((detail, index) => (
            <Text key={index} color="textSecondary" numberOfLines={lineCount}>
              {detail}
            </Text>
          ))}
        </View>
      </RaisedPressable>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    paddingEnd: MIN_TOUCH_SIZE + spacing.xs,
  },
  texts: { flex: 1 },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: spacing.xs,
    end: spacing.xs,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
