import { useTranslation } from 'react-i18next';

import { useActionSheet } from '@/components/ui/action-sheet';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useOtherOpenClasses } from '@/hooks/use-classes';
import { useUpdateAssignment } from '@/hooks/use-teacher-assignments';
import type { Schemas } from '@/services/api/client';
import { showErrorToast } from '@/services/toast';

/** Shows a draft's class and moves the draft to another open class. */
export function ClassSelectRow({ assignment }: { assignment: Schemas['Assignment'] }) {
  const { t } = useTranslation('teaching');
  const showActionSheet = useActionSheet();
  const updateAssignment = useUpdateAssignment(assignment.id);
  const actions = (useOtherOpenClasses(assignment.classId).data ?? []).map(({ id, name }) => ({
    label: name,
    onPress: () => updateAssignment.mutate({ classId: id }, { onError: showErrorToast }),
  }));

  return (
    <RowGroup>
      <GroupRow
        icon="people-outline"
        title={t('builder.class')}
        value={assignment.className}
        onPress={
          actions.length > 0
            ? () => showActionSheet({ title: t('builder.moveToClass'), actions })
            : undefined
        }
      />
    </RowGroup>
  );
}
