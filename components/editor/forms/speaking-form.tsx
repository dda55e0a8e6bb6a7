import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MaterialFields, PromptField } from '@/components/editor/question-fields';
import { MAX_LENGTHS } from '@/components/editor/rules';
import type {
  ExerciseContent,
  ExerciseFormDefinition,
  ExerciseFormProps,
} from '@/components/editor/types';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPEAKING_MODES } from '@/utils/exercise-content';
import { countSyllables, MAX_SPEAKING_SYLLABLES } from '@/utils/speaking-text';

function findTextError({ speakingMode, referenceText = '' }: ExerciseContent) {
  const syllableCount = countSyllables(referenceText);
  if (syllableCount === 0) return 'no_chinese';
  if (syllableCount > MAX_SPEAKING_SYLLABLES) return 'too_many_syllables';
  return speakingMode === 'char' && syllableCount > 1 ? 'not_one_character' : undefined;
}

const speakingSchema = z.custom<ExerciseContent>().superRefine((content, context) => {
  if (content.speakingMode === 'free') {
    const hasQuestion = content.prompt.trim() !== '' || content.promptKey !== undefined;
    if (!hasQuestion) context.addIssue({ code: 'custom', path: ['prompt'], message: 'required' });
    return;
  }
  const message = findTextError(content);
  if (message) context.addIssue({ code: 'custom', path: ['referenceText'], message });
});

function SpeakingForm(props: ExerciseFormProps) {
  const { t } = useTranslation('speaking');
  const { content, onChange, getError } = props;
  return (
    <>
      <SectionLabel label={t('editor.mode')} />
      <ChipRow wraps>
        {SPEAKING_MODES.map((speakingMode) => (
          <Chip
            key={speakingMode}
            label={t(`modes.${speakingMode}`)}
            selected={content.speakingMode === speakingMode}
            onPress={() => onChange({ speakingMode })}
          />
        ))}
      </ChipRow>
      {content.speakingMode === 'free' ? (
        <>
          <Text variant="caption" color="textSecondary">
            {t('editor.freeHint')}
          </Text>
          <PromptField {...props} label={t('editor.question')} />
          <MaterialFields {...props} />
        </>
      ) : (
        <>
          <TextField
            label={t('editor.text')}
            isChinese
            multiline={content.speakingMode === 'passage'}
            value={content.referenceText ?? ''}
            onChangeText={(referenceText) => onChange({ referenceText })}
            error={getError('referenceText')}
            maxCharacters={MAX_LENGTHS.referenceText}
          />
          <PromptField {...props} label={t('editor.instruction')} />
        </>
      )}
    </>
  );
}

export const speakingForm: ExerciseFormDefinition = {
  Form: SpeakingForm,
  skills: ['speak'],
  initialContent: { speakingMode: 'sentence' },
  schema: speakingSchema,
};
