import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useConfirm } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { useDraftAnnotations } from '@/hooks/use-draft-annotations';
import type { Schemas } from '@/services/api/client';
import { showErrorToast, showToast } from '@/services/toast';

import { EditorPreview } from './editor-preview';
import { PromptAudioField } from './prompt-audio-field';
import { PinyinSection } from './pinyin-section';
import { MAX_LENGTHS } from './rules';
import type { ExerciseContent, ExerciseFormDefinition } from './types';
import { useExerciseForm } from './use-exercise-form';

interface ExerciseEditorProps {
  form: ExerciseFormDefinition;
  savedContent: ExerciseContent;
  annotations?: Schemas['Annotations'];
  draftKey: string;
  isSaving: boolean;
  /** Rejects if the exercise was not saved. */
  onSave: (content: ExerciseContent) => Promise<void>;
  onSaved: () => void;
  /** Called after the stored draft is removed; the caller remounts the editor. */
  onDiscard: () => void;
}

export function ExerciseEditor(props: ExerciseEditorProps) {
  const { t } = useTranslation(['editor', 'common']);
  const confirm = useConfirm();
  const { Form, skills } = props.form;
  const state = useExerciseForm(props.form, props.savedContent, props.draftKey);
  const { content, onChange, getError } = state.fieldProps;
  const annotations = useDraftAnnotations(content).data ?? props.annotations;
  const skillOptions = [...new Set([...skills, props.savedContent.skill])];

  async function saveExercise() {
    state.showErrors();
    if (!state.isValid) return showToast(t('fixErrors'), 'warning');
    try {
      await props.onSave(content);
    } catch (error) {
      state.showServerErrors(error);
      return showErrorToast(error);
    }
    state.discardDraft();
    props.onSaved();
  }

  async function discardChanges() {
    const isConfirmed = await confirm({
      title: t('restored.confirmTitle'),
      message: t('restored.confirmMessage'),
      confirmLabel: t('restored.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    state.discardDraft();
    props.onDiscard();
  }

  return (
    <Screen
      title={t(`types.${content.type}.name`)}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={props.isSaving}
          onPress={() => void saveExercise()}
        />
      }
    >
      {state.isRestored && (
        <Notice
          tone="info"
          icon="time-outline"
          message={t('restored.message')}
          action={{ label: t('restored.discard'), onPress: () => void discardChanges() }}
        />
      )}
      {skillOptions.length > 1 && (
        <SegmentedControl
          accessibilityLabel={t('fields.skill')}
          options={skillOptions.map((value) => ({ value, label: t(`common:skills.${value}`) }))}
          value={content.skill}
          onChange={(skill) => onChange({ skill })}
        />
      )}
      <Form {...state.fieldProps} />
      <PromptAudioField {...state.fieldProps} />
      <TextField
        label={t('fields.explanation')}
        placeholder={t('fields.explanationHint')}
        value={content.explanation ?? ''}
        onChangeText={(explanation) => onChange({ explanation })}
        error={getError('explanation')}
        maxCharacters={MAX_LENGTHS.explanation}
      />
      <PinyinSection content={content} onChange={onChange} annotations={annotations} />
      <RowGroup>
        <SwitchRow
          title={t('fields.showPinyin')}
          value={!content.hidePinyin}
          onValueChange={(isOn) => onChange({ hidePinyin: !isOn })}
        />
        <SwitchRow
          title={t('fields.allowLookup')}
          value={!content.disableLookup}
          onValueChange={(isOn) => onChange({ disableLookup: !isOn })}
        />
      </RowGroup>
      <EditorPreview content={state.isValid ? content : undefined} annotations={annotations} />
    </Screen>
  );
}
