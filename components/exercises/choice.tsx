import { StyleSheet, View } from 'react-native';

import { AnswerComparison } from './answer-line';
import { ExerciseFrame } from './exercise-frame';
import { ExerciseText } from './exercise-text';
import { getOptionState, OptionTile } from './option-tile';
import type { AnswerReviewProps, ExerciseViewProps } from './types';

import { spacing } from '@/constants/theme';
import { FULL_SCORE } from '@/utils/objective-scoring';

const OPTION_MARKERS = 'ABCDEF';

export function ChoiceView({ exercise, value, onChange, isChecked }: ExerciseViewProps) {
  const selectedIndex = value?.response.optionIndex;
  return (
    <ExerciseFrame canContinue={selectedIndex !== undefined}>
      <View role="radiogroup" style={styles.options}>
        {exercise.options?.map((option, optionIndex) => (
          <OptionTile
            key={optionIndex}
            marker={OPTION_MARKERS.charAt(optionIndex)}
            label={option}
            state={getOptionState({
              isChecked,
              isSelected: optionIndex === selectedIndex,
              isCorrect: optionIndex === exercise.answer?.optionIndex,
            })}
            onPress={() => onChange({ response: { optionIndex } })}
            renderText={(color) => (
              <ExerciseText exercise={exercise} text={option} size="option" color={color} />
            )}
          />
        ))}
      </View>
    </ExerciseFrame>
  );
}

export function ChoiceReview({ exercise, answer, audience }: AnswerReviewProps) {
  function renderOption(optionIndex: number | undefined) {
    const text = optionIndex === undefined ? undefined : exercise.options?.[optionIndex];
    return text && <ExerciseText exercise={exercise} text={text} allowLookup />;
  }
  return (
    <AnswerComparison
      audience={audience}
      isCorrect={answer.autoScore === FULL_SCORE}
      given={renderOption(answer.response.optionIndex)}
      expected={renderOption(exercise.answer?.optionIndex)}
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
