import { useTranslation } from 'react-i18next';

import { MaterialFields, PromptField } from '@/components/editor/question-fields';
import type { ExerciseFormDefinition, ExerciseFormProps } from '@/components/editor/types';
import { Text } from '@/components/ui/text';

function WritingForm({ type, ...props }: ExerciseFormProps & { type: 'composition' | 'free' }) {
  const { t } = useTranslation('marking');
  return (
    <>
      <PromptField
        {...props}
        label={t(`editor.${type}Prompt`)}
        placeholder={t(`editor.${type}Placeholder`)}
      />
      <Text variant="caption" color="textSecondary">
        {t(`editor.${type}Hint`)}
      </Text>
      <MaterialFields {...props} label={t('editor.material')} />
    </>
  );
}

export const compositionForm: ExerciseFormDefinition = {
  Form: (props) => <WritingForm {...props} type="composition" />,
  skills: ['write'],
  initialContent: {},
  needsQuestion: true,
};

export const freeForm: ExerciseFormDefinition = {
  Form: (props) => <WritingForm {...props} type="free" />,
  skills: ['write', 'speak', 'listen', 'read'],
  initialContent: {},
  needsQuestion: true,
};
