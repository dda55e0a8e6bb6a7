import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useDraft } from '@/hooks/use-draft';
import { translateError } from '@/services/api/errors';
import { MAX_CLASS_NAME_LENGTH } from '@/utils/assignment-rules';
import { countCodePoints } from '@/utils/text';

interface ClassNameSheetProps {
  /** The class to rename; absent for a new class. */
  classroom?: { id: string; name: string };
  mutation: {
    isPending: boolean;
    error: unknown;
    mutate: (name: string, options: { onSuccess: (classroom: { id: string }) => void }) => void;
  };
  onSaved?: (classId: string) => void;
  onClose: () => void;
}

export function ClassNameSheet({ classroom, mutation, onSaved, onClose }: ClassNameSheetProps) {
  const { t } = useTranslation(['teaching', 'common']);
  const [draft, setDraft, discardDraft] = useDraft(
    `class-name/${classroom?.id ?? 'new'}`,
    z.string(),
  );
  const name = draft ?? classroom?.name ?? '';
  const isValid = name.trim() !== '' && countCodePoints(name.trim()) <= MAX_CLASS_NAME_LENGTH;

  function saveName() {
    if (!isValid || mutation.isPending) return;
    mutation.mutate(name.trim(), {
      onSuccess: ({ id }) => {
        discardDraft();
        onClose();
        onSaved?.(id);
      },
    });
  }

  return (
    <Sheet
      visible
      title={t(classroom ? 'class.rename' : 'classes.new')}
      onClose={onClose}
      footer={
        <Button
          label={classroom ? t('common:actions.save') : t('classes.create')}
          disabled={!isValid}
          loading={mutation.isPending}
          onPress={saveName}
        />
      }
    >
      <TextField
        label={t('classes.name')}
        placeholder={t('classes.nameExample')}
        autoFocus
        returnKeyType="done"
        value={name}
        onChangeText={setDraft}
        onSubmitEditing={saveName}
        maxCharacters={MAX_CLASS_NAME_LENGTH}
        error={mutation.error ? translateError(mutation.error) : undefined}
      />
    </Sheet>
  );
}
