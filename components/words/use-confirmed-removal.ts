import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/dialog';
import { useRemoveSavedWord } from '@/hooks/use-word-book';
import type { Schemas } from '@/services/api/client';

/** Removes a word from the word book once the user has confirmed. */
export function useConfirmedRemoval() {
  const { t } = useTranslation(['words', 'common']);
  const confirm = useConfirm();
  const { mutate, isPending } = useRemoveSavedWord();

  async function removeWord(word: Schemas['SavedWord']) {
    const isConfirmed = await confirm({
      title: t('book.removeTitle', { word: word.text }),
      message: t('book.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(word.id);
  }
  return { removeWord, isPending };
}
