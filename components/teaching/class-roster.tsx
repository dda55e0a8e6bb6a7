import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { useConfirm } from '@/components/ui/dialog';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { EmptyState } from '@/components/ui/states';
import { FieldButton } from '@/components/ui/text-field';
import { useFormatters } from '@/hooks/use-formatters';
import { useRemoveStudent, useRoster } from '@/hooks/use-teacher-classes';
import type { Schemas } from '@/services/api/client';
import { showErrorToast } from '@/services/toast';

import type { ClassSegmentProps } from './class-segments';

export function ClassRoster({ classroom, header }: ClassSegmentProps) {
  const { t } = useTranslation(['teaching', 'common']);
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const query = useRoster(classroom.id);
  const removeStudent = useRemoveStudent(classroom.id);
  const students = query.data?.items ?? [];

  async function confirmRemoval({ id, displayName: name }: Schemas['RosterStudent']) {
    const isConfirmed = await confirm({
      title: t('roster.removeTitle', { name }),
      message: t('roster.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeStudent.mutate(id, { onError: showErrorToast });
  }

  function describeStudent({ level, joinedAt }: Schemas['RosterStudent']) {
    const joined = t('roster.joined', { date: formatDate(joinedAt) });
    return level ? `${t('level', { level })} · ${joined}` : joined;
  }

  return (
    <List
      query={query}
      data={students}
      keyExtractor={(student) => student.id}
      header={
        <>
          {header}
          {students.length > 0 && (
            <SectionLabel label={t('segments.students')} count={students.length} />
          )}
        </>
      }
      renderItem={({ item: student }) => (
        <Row
          leading={<Avatar name={student.displayName} />}
          title={student.displayName}
          subtitle={describeStudent(student)}
          trailing={
            <FieldButton
              icon="person-remove-outline"
              label={t('roster.remove', { name: student.displayName })}
              onPress={() => void confirmRemoval(student)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          title={t('roster.emptyTitle')}
          message={classroom.isClosed ? undefined : t('firstRun.invite.hint')}
        />
      }
    />
  );
}
