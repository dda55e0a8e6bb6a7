import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionSheet } from '@/components/ui/action-sheet';
import { useConfirm } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useCloseAssignment, useDeleteAssignment } from '@/hooks/use-teacher-assignments';
import type { Schemas } from '@/services/api/client';
import { showErrorToast } from '@/services/toast';

import { CopyAssignmentSheet } from './copy-assignment-sheet';
import { DueDateSheet } from './due-date-sheet';
import { SendWordsSheet } from './send-words-sheet';

/** The header menu of an assignment in any state. */
export function AssignmentMenuButton({ assignment }: { assignment: Schemas['Assignment'] }) {
  const { t } = useTranslation(['teaching', 'common']);
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const closeAssignment = useCloseAssignment(assignment.id);
  const deleteAssignment = useDeleteAssignment(assignment.id);
  const [openSheet, setOpenSheet] = useState<'dueDate' | 'copy' | 'wordBooks'>();

  async function confirmClosing() {
    const isConfirmed = await confirm({
      title: t('assignment.closeTitle', { title: assignment.title }),
      message: t('assignment.closeMessage'),
      confirmLabel: t('assignment.close'),
      isDestructive: true,
    });
    if (isConfirmed) closeAssignment.mutate(undefined, { onError: showErrorToast });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('assignment.deleteTitle', { title: assignment.title }),
      message: t('assignment.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteAssignment.mutate(undefined, {
      onSuccess: () => navigation.goBack(),
      onError: showErrorToast,
    });
  }

  const preview = {
    label: t('assignment.preview'),
    onPress: () => navigation.navigate('AssignmentPreview', { assignmentId: assignment.id }),
  };
  const changeDueDate = { label: t('dueDate.change'), onPress: () => setOpenSheet('dueDate') };
  const copy = { label: t('copy.title'), onPress: () => setOpenSheet('copy') };
  const sendWords = { label: t('wordBooks.title'), onPress: () => setOpenSheet('wordBooks') };
  const close = {
    label: t('assignment.close'),
    isDestructive: true,
    onPress: () => void confirmClosing(),
  };
  const deleteDraft = {
    label: t('assignment.delete'),
    isDestructive: true,
    onPress: () => void confirmDeletion(),
  };
  const actionsByStatus = {
    draft: [copy, sendWords, deleteDraft],
    published: [preview, changeDueDate, copy, sendWords, close],
    closed: [preview, copy, sendWords],
  };

  const sheetProps = { assignment, onClose: () => setOpenSheet(undefined) };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('assignment.menu')}
        onPress={() =>
          showActionSheet({ title: assignment.title, actions: actionsByStatus[assignment.status] })
        }
      />
      {openSheet === 'dueDate' && <DueDateSheet {...sheetProps} />}
      {openSheet === 'copy' && <CopyAssignmentSheet {...sheetProps} />}
      {openSheet === 'wordBooks' && <SendWordsSheet {...sheetProps} />}
    </>
  );
}
