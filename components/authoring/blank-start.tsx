import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useDraft } from '@/hooks/use-draft';
import { useCreateAssignment } from '@/hooks/use-teacher-assignments';
import { showErrorToast } from '@/services/toast';
import { getDefaultDueDate, MAX_TITLE_LENGTH } from '@/utils/assignment-rules';
import { countCodePoints } from '@/utils/text';

import type { StartingPointProps } from './types';

export function BlankStart({ classId, switcher, onCreated }: StartingPointProps) {
  const { t } = useTranslation(['authoring', 'teaching', 'common']);
  const createAssignment = useCreateAssignment();
  const [title = '', setTitle, discardTitle] = useDraft(`blank-title/${classId}`, z.string());

  const createDraft = () =>
    createAssignment.mutate(
      { classId, title, exerciseIds: [], dueAt: getDefaultDueDate(new Date()).toISOString() },
      {
        onSuccess: ({ assignment }) => {
          discardTitle();
          onCreated(assignment.id);
        },
        onError: showErrorToast,
      },
    );

  return (
    <Screen
      title={t('teaching:newAssignment')}
      footer={
        <Button
          label={t('common:actions.continue')}
          disabled={title.trim() === '' || countCodePoints(title) > MAX_TITLE_LENGTH}
          loading={createAssignment.isPending}
          onPress={createDraft}
        />
      }
    >
      {switcher}
      <Notice pose="idle" title={t('blank.title')} message={t('blank.message')} />
      <TextField
        label={t('teaching:builder.titleField')}
        placeholder={t('blank.titleExample')}
        value={title}
        onChangeText={setTitle}
        maxCharacters={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
    </Screen>
  );
}
