import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExerciseFrame } from '@/components/exercises/exercise-frame';
import type { ExerciseViewProps } from '@/components/exercises/types';
import { TrialMarking } from '@/components/feedback/trial-marking';
import { TextField } from '@/components/ui/text-field';
import { countCodePoints } from '@/utils/text';

import { WritingReview } from './writing-review';

const MIN_LENGTH = 50;
const MAX_LENGTH = 2000;

export function CompositionView({ exercise, mode, value, onChange }: ExerciseViewProps) {
  const { t } = useTranslation('marking');
  const text = value?.response.text ?? '';
  // The server trims the text before it counts, so spaces at either end do not reach the minimum.
  const missingLength = MIN_LENGTH - countCodePoints(text.trim());
  const isTooLong = countCodePoints(text) > MAX_LENGTH;
  const isValid = missingLength <= 0 && !isTooLong;

  return (
    <ExerciseFrame canContinue={isValid}>
      <TextField
        label={t('composition.label')}
        hidesLabel
        placeholder={t('composition.placeholder')}
        multiline
        isChinese
        value={text}
        onChangeText={(nextText) => onChange({ response: { text: nextText } })}
        maxCharacters={MAX_LENGTH}
        hint={
          missingLength > 0
            ? t('composition.missingLength', { count: missingLength })
            : t('composition.longEnough')
        }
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
  input: { minHeight: 260, lineHeight: 30 },
});
