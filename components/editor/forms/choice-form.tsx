import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FieldError } from '@/components/editor/field-error';
import { MaterialFields, PromptField } from '@/components/editor/question-fields';
import { MAX_LENGTHS, requiredText } from '@/components/editor/rules';
import type { ExerciseFormDefinition, ExerciseFormProps } from '@/components/editor/types';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { FieldButton, TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { removeAt, replaceAt } from '@/utils/arrays';

const OPTION_LETTERS = 'ABCDEF';
const MIN_OPTIONS = 2;

function ChoiceForm(props: ExerciseFormProps) {
  const { t } = useTranslation('editor');
  const { content, onChange, getError } = props;
  const options = content.options ?? [];
  const correctIndex = content.answer?.optionIndex;

  function removeOption(index: number) {
    const keepsAnswer = correctIndex !== undefined && correctIndex !== index;
    const optionIndex = keepsAnswer ? correctIndex - Number(index < correctIndex) : undefined;
    onChange({ options: removeAt(options, index), answer: { optionIndex } });
  }

  return (
    <>
      <PromptField
        {...props}
        label={t('choice.question')}
        placeholder={t('choice.questionExample')}
      />
      <MaterialFields {...props} />
      <SectionLabel label={t('choice.options')} />
      <Text variant="caption" color="textSecondary">
        {t('choice.optionsHint')}
      </Text>
      {options.map((option, index) => {
        const letter = OPTION_LETTERS.charAt(index);
        const isCorrect = index === correctIndex;
        return (
          <View key={letter} style={styles.option}>
            <IconButton
              role="radio"
              aria-checked={isCorrect}
              label={t('choice.markCorrect', { letter })}
              variant={isCorrect ? 'primary' : 'plain'}
              icon={isCorrect ? 'checkmark' : undefined}
              onPress={() => onChange({ answer: { optionIndex: index } })}
              style={styles.marker}
            >
              <Text variant="rowTitle">{letter}</Text>
            </IconButton>
            <TextField
              label={t('choice.option', { letter })}
              placeholder={t('choice.option', { letter })}
              hidesLabel
              value={option}
              onChangeText={(text) => onChange({ options: replaceAt(options, index, text) })}
              error={getError(`options.${index}`)}
              maxCharacters={MAX_LENGTHS.option}
              containerStyle={styles.field}
              trailing={
                options.length > MIN_OPTIONS && (
                  <FieldButton
                    icon="close"
                    label={t('choice.removeOption', { letter })}
                    onPress={() => removeOption(index)}
                  />
                )
              }
            />
          </View>
        );
      })}
      <FieldError message={getError('answer.optionIndex')} />
      {options.length < OPTION_LETTERS.length && (
        <Button
          variant="text"
          icon="add"
          label={t('choice.addOption')}
          onPress={() => onChange({ options: [...options, ''] })}
        />
      )}
    </>
  );
}

const optionsSchema = z.array(requiredText(MAX_LENGTHS.option)).superRefine((options, context) =>
  options.forEach((option, index) => {
    if (options.indexOf(option) < index) {
      context.addIssue({ code: 'custom', path: [index], message: 'duplicate' });
    }
  }),
);

export const choiceForm: ExerciseFormDefinition = {
  Form: ChoiceForm,
  skills: ['read', 'listen', 'write'],
  initialContent: { options: ['', '', ''], answer: {} },
  schema: z.object({
    options: optionsSchema,
    answer: z.object({ optionIndex: z.number('no_correct_option') }),
  }),
  needsQuestion: true,
};

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  marker: { marginTop: spacing.xs },
  field: { flex: 1 },
});
