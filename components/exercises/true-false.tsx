import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerComparison } from './answer-line';
import { ExerciseFrame } from './exercise-frame';
import { getOptionState, OptionTile } from './option-tile';
import type { AnswerReviewProps, ExerciseViewProps } from './types';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { FULL_SCORE } from '@/utils/objective-scoring';

const OPTIONS = [
  { value: true, marker: '对', labelKey: 'true' },
  { value: false, marker: '错', labelKey: 'false' },
] as const;

export function TrueFalseView({ exercise, value, onChange, isChecked }: ExerciseViewProps) {
  const { t } = useTranslation('exercise');
  const selectedValue = value?.response.value;
  return (
    <ExerciseFrame canContinue={selectedValue !== undefined}>
      <View role="radiogroup" style={styles.options}>
        {OPTIONS.map((option) => (
          <OptionTile
            key={option.labelKey}
            marker={option.marker}
            label={t(option.labelKey)}
            state={getOptionState({
              isChecked,
              isSelected: option.value === selectedValue,
              isCorrect: option.value === exercise.answer?.value,
            })}
            onPress={() => onChange({ response: { value: option.value } })}
            renderText={(color) => (
              <Text variant="rowTitle" color={color}>
                {t(option.labelKey)}
              </Text>
            )}
          />
        ))}
      </View>
    </ExerciseFrame>
  );
}

export function TrueFalseReview({ exercise, answer, audience }: AnswerReviewProps) {
  const { t } = useTranslation('exercise');
  const renderValue = (value: boolean | undefined) =>
    value !== undefined && <Text variant="bodyStrong">{t(value ? 'true' : 'false')}</Text>;
  return (
    <AnswerComparison
      audience={audience}
      isCorrect={answer.autoScore === FULL_SCORE}
      given={renderValue(answer.response.value)}
      expected={renderValue(exercise.answer?.value)}
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
