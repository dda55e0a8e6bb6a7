import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExerciseFrame } from '@/components/exercises/exercise-frame';
import type { ExerciseViewProps } from '@/components/exercises/types';
import { TrialMarking } from '@/components/feedback/trial-marking';
import { TextField } from '@/components/ui/text-field';
import { countCodePoints } from '@/utils/text';

import { WritingReview } from './writing-review';

const MAX_LENGTH = 1000;

export function FreeView({
  exercise,
  mode,
  value,
  onChange,
  children,
}: PropsWithChildren<ExerciseViewProps>) {
  const { t } = useTranslation('marking');
  const text = value?.response.text ?? '';
  const isTooLong = countCodePoints(text) > MAX_LENGTH;
  const isValid = text.trim() !== '' && !isTooLong;

  return (
    <ExerciseFrame canContinue={isValid}>
      {children}
      <TextField
        label={t('free.label')}
        hidesLabel
        placeholder={t('free.placeholder')}
        multiline
        isChinese
        value={text}
        onChangeText={(nextText) => onChange({ response: { text: nextText } })}
        maxCharacters={MAX_LENGTH}
        error={isTooLong ? t('fieldErrors.too_long', { ns: 'common' }) : undefined}
        style={styles.input}
      />
      {mode === 'preview' && isValid && (
        <TrialMarking exercise={exercise} response={{ text }} Review={WritingReview} />
      )}
    </ExerciseFrame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 160, lineHeight: 30 },
});
