import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';

import { MAX_LENGTHS } from './rules';
import type { ExerciseFormProps } from './types';

interface PromptFieldProps extends ExerciseFormProps {
  label: string;
  placeholder?: string;
}

export function PromptField({ content, onChange, getError, label, placeholder }: PromptFieldProps) {
  const { t } = useTranslation('editor');
  return (
    <TextField
      label={label}
      placeholder={content.promptKey ? t('fields.builtInPrompt') : placeholder}
      value={content.prompt}
      onChangeText={(prompt) => onChange({ prompt })}
      error={getError('prompt')}
      maxCharacters={MAX_LENGTHS.prompt}
    />
  );
}

/** The text to read and, for a listening exercise, the text to hear. */
export function MaterialFields({
  content,
  onChange,
  getError,
  label,
}: ExerciseFormProps & { label?: string }) {
  const { t } = useTranslation('editor');
  const isListening = content.skill === 'listen';
  return (
    <>
      {(isListening || !!content.audioText) && (
        <TextField
          label={t('fields.audioText')}
          hint={t('fields.audioTextHint')}
          isChinese
          value={content.audioText ?? ''}
          onChangeText={(audioText) => onChange({ audioText })}
          error={getError('audioText')}
          maxCharacters={MAX_LENGTHS.audioText}
        />
      )}
      {(!isListening || !!content.referenceText) && (
        <TextField
          label={label ?? t('fields.referenceText')}
          multiline
          value={content.referenceText ?? ''}
          onChangeText={(referenceText) => onChange({ referenceText })}
          error={getError('referenceText')}
          maxCharacters={MAX_LENGTHS.referenceText}
        />
      )}
    </>
  );
}
