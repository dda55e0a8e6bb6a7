import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionSheet } from '@/components/ui/action-sheet';
import { useConfirm } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useCloseClass, useRenameClass, useReplaceJoinCode } from '@/hooks/use-teacher-classes';
import type { Schemas } from '@/services/api/client';
import { showErrorToast, showToast } from '@/services/toast';

import { ClassNameSheet } from './class-name-sheet';

export function ClassMenuButton({ classroom }: { classroom: Schemas['Class'] }) {
  const { t } = useTranslation('teaching');
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const renameClass = useRenameClass(classroom.id);
  const replaceJoinCode = useReplaceJoinCode(classroom.id);
  const closeClass = useCloseClass(classroom.id);
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmReplacement() {
    const isConfirmed = await confirm({
      title: t('joinCode.replaceTitle'),
      message: t('joinCode.replaceMessage', { code: classroom.joinCode }),
      confirmLabel: t('joinCode.replace'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    replaceJoinCode.mutate(undefined, {
      onSuccess: () => showToast(t('joinCode.replaced')),
      onError: showErrorToast,
    });
  }

  async function confirmClosing() {
    const isConfirmed = await confirm({
      title: t('class.closeTitle', { name: classroom.name }),
      message: t('class.closeMessage'),
      confirmLabel: t('class.close'),
      isDestructive: true,
    });
    if (isConfirmed) closeClass.mutate(undefined, { onError: showErrorToast });
  }

  const renameAction = {
    label: t('class.rename'),
    onPress: () => {
      renameClass.reset();
      setIsRenaming(true);
    },
  };
  const openClassActions = [
    { label: t('joinCode.replace'), onPress: () => void confirmReplacement() },
    { label: t('class.close'), isDestructive: true, onPress: () => void confirmClosing() },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('class.menu')}
        onPress={() =>
          showActionSheet({
            title: classroom.name,
            actions: classroom.isClosed ? [renameAction] : [renameAction, ...openClassActions],
          })
        }
      />
      {isRenaming && (
        <ClassNameSheet
          classroom={classroom}
          mutation={renameClass}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
