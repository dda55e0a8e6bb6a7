import { isPast } from 'date-fns/isPast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useOtherOpenClasses } from '@/hooks/use-classes';
import { useCopyAssignment } from '@/hooks/use-teacher-assignments';
import { showErrorToast, showToast } from '@/services/toast';
import { toggleItem } from '@/utils/arrays';
import { getDefaultDueDate } from '@/utils/assignment-rules';

import { DueDateField } from './due-date-field';
import type { AssignmentSheetProps } from './due-date-sheet';

export function CopyAssignmentSheet({ assignment, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation(['teaching', 'common']);
  const classesQuery = useOtherOpenClasses(assignment.classId);
  const copyAssignment = useCopyAssignment(assignment.id);
  const [classIds, setClassIds] = useState<string[]>([]);
  const [publish, setPublish] = useState(assignment.status === 'published');
  const [dueAt, setDueAt] = useState(() =>
    isPast(assignment.dueAt) ? getDefaultDueDate(new Date()) : new Date(assignment.dueAt),
  );

  const sendCopies = () =>
    copyAssignment.mutate(
      { classIds, publish, dueAt: dueAt.toISOString() },
      {
        onSuccess: () => {
          onClose();
          showToast(t('copy.done', { count: classIds.length }));
        },
        onError: showErrorToast,
      },
    );

  return (
    <Sheet
      visible
      title={t('copy.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.copy')}
          disabled={classIds.length === 0}
          loading={copyAssignment.isPending}
          onPress={sendCopies}
        />
      }
    >
      <QueryState query={classesQuery}>
        {(targets) => {
          if (targets.length === 0) return <Notice pose="think" message={t('copy.noOtherClass')} />;
          return (
            <>
              <RowGroup>
                {targets.map(({ id, name, studentCount }) => (
                  <GroupRow
                    key={id}
                    role="checkbox"
                    aria-checked={classIds.includes(id)}
                    title={name}
                    subtitle={t('studentCount', { count: studentCount })}
                    trailing={
                      <Icon
                        name={classIds.includes(id) ? 'checkmark-circle' : 'ellipse-outline'}
                        size={26}
                      />
                    }
                    onPress={() => setClassIds(toggleItem(classIds, id))}
                  />
                ))}
              </RowGroup>
              <DueDateField value={dueAt} onChange={setDueAt} />
              <RowGroup>
                <SwitchRow
                  title={t('builder.publishNow')}
                  subtitle={t('copy.publishHint')}
                  value={publish}
                  onValueChange={setPublish}
                />
              </RowGroup>
            </>
          );
        }}
      </QueryState>
    </Sheet>
  );
}
