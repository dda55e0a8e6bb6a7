import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredText } from '@/components/editor/rules';
import type { ExerciseFormDefinition, ExerciseFormProps } from '@/components/editor/types';
import { TextField } from '@/components/ui/text-field';
import { EMPTY_SETUP } from '@/hooks/use-dialogue';

const MAX_SCENARIO_LENGTH = 500;
const MAX_SETUP_LENGTHS = { studentRole: 100, partnerRole: 100, goal: 300, openingLine: 200 };
const SETUP_FIELDS = ['studentRole', 'partnerRole', 'goal', 'openingLine'] as const;

function DialogueForm({ content, onChange, getError }: ExerciseFormProps) {
  const { t } = useTranslation('marking');
  const setup = content.dialogue ?? EMPTY_SETUP;
  return (
    <>
      <TextField
        label={t('editor.scenario')}
        placeholder={t('editor.scenarioPlaceholder')}
        multiline
        value={content.scenario ?? ''}
        onChangeText={(scenario) => onChange({ scenario })}
        error={getError('scenario')}
        maxCharacters={MAX_SCENARIO_LENGTH}
      />
      {SETUP_FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`editor.${field}`)}
          placeholder={t(`editor.${field}Placeholder`)}
          isChinese={field === 'openingLine'}
          value={setup[field]}
          onChangeText={(text) => onChange({ dialogue: { ...setup, [field]: text } })}
          error={getError(`dialogue.${field}`)}
          maxCharacters={MAX_SETUP_LENGTHS[field]}
        />
      ))}
    </>
  );
}

export const dialogueForm: ExerciseFormDefinition = {
  Form: DialogueForm,
  skills: ['speak', 'write'],
  initialContent: { scenario: '', dialogue: EMPTY_SETUP },
  schema: z.object({
    scenario: requiredText(MAX_SCENARIO_LENGTH),
    dialogue: z.object(
      Object.fromEntries(
        SETUP_FIELDS.map((field) => [field, requiredText(MAX_SETUP_LENGTHS[field])]),
      ),
    ),
  }),
};
