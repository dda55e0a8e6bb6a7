import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useUpdateAssignment } from '@/hooks/use-teacher-assignments';
import type { Schemas } from '@/services/api/client';
import { showErrorToast, showToast } from '@/services/toast';

import { DueDateField } from './due-date-field';

export interface AssignmentSheetProps {
  assignment: Schemas['Assignment'];
  onClose: () => void;
}

export function DueDateSheet({ assignment, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation(['teaching', 'common']);
  const updateAssignment = useUpdateAssignment(assignment.id);
  const [dueAt, setDueAt] = useState(new Date(assignment.dueAt));

  const saveDueDate = () =>
    updateAssignment.mutate(
      { dueAt: dueAt.toISOString() },
      {
        onSuccess: () => {
          onClose();
          showToast(t('common:saved'));
        },
        onError: showErrorToast,
      },
    );

  return (
    <Sheet
      visible
      title={t('dueDate.change')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={updateAssignment.isPending}
          onPress={saveDueDate}
        />
      }
    >
      <DueDateField value={dueAt} onChange={setDueAt} />
    </Sheet>
  );
}
