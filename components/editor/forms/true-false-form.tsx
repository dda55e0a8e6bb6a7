import { useTranslation } from 'react-i18next';

import { MaterialFields, PromptField } from '@/components/editor/question-fields';
import type { ExerciseFormDefinition, ExerciseFormProps } from '@/components/editor/types';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';

function TrueFalseForm(props: ExerciseFormProps) {
  const { t } = useTranslation('editor');
  return (
    <>
      <MaterialFields {...props} />
      <PromptField
        {...props}
        label={t('trueFalse.statement')}
        placeholder={t('trueFalse.statementExample')}
      />
      <SectionLabel label={t('trueFalse.answer')} />
      <SegmentedControl
        accessibilityLabel={t('trueFalse.answer')}
        options={[
          { value: 'true', label: t('trueFalse.true') },
          { value: 'false', label: t('trueFalse.false') },
        ]}
        value={props.content.answer?.value ? 'true' : 'false'}
        onChange={(value) => props.onChange({ answer: { value: value === 'true' } })}
      />
    </>
  );
}

export const trueFalseForm: ExerciseFormDefinition = {
  Form: TrueFalseForm,
  skills: ['read', 'listen'],
  initialContent: { answer: { value: true } },
  needsQuestion: true,
};
