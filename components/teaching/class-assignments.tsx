import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReteachHint } from '@/components/insights/reteach-hint';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/states';
import { useClassAssignments } from '@/hooks/use-teacher-assignments';
import type { Schemas } from '@/services/api/client';

import { AssignmentProgressRow } from './assignment-progress-row';
import type { ClassSegmentProps } from './class-segments';
import { FirstRunSteps } from './first-run-steps';

export function ClassAssignments({ classroom, header }: ClassSegmentProps) {
  const { t } = useTranslation('teaching');
  const navigation = useNavigation();
  const query = useClassAssignments(classroom.id);
  const hasPublished = query.data?.some(({ assignment }) => assignment.status !== 'draft');

  function openAssignment({ id: assignmentId, status }: Schemas['Assignment']) {
    if (status === 'draft') navigation.navigate('AssignmentBuilder', { assignmentId });
    else navigation.navigate('AssignmentSubmissions', { assignmentId });
  }

  return (
    <List
      query={query}
      data={query.data}
      keyExtractor={({ assignment }) => assignment.id}
      renderItem={({ item }) => (
        <AssignmentProgressRow progress={item} onPress={() => openAssignment(item.assignment)} />
      )}
      header={header}
      empty={classroom.isClosed && <EmptyState title={t('class.noAssignments')} />}
      footer={
        <>
          {hasPublished && <ReteachHint classId={classroom.id} />}
          {hasPublished !== undefined && !classroom.isClosed && (
            <FirstRunSteps
              isDone={{
                createClass: true,
                publish: hasPublished,
                invite: classroom.studentCount > 0,
              }}
            />
          )}
        </>
      }
    />
  );
}

export function NewAssignmentButton({ classroom }: { classroom: Schemas['Class'] }) {
  const { t } = useTranslation('teaching');
  const navigation = useNavigation();
  return (
    <Button
      icon="add"
      label={t('newAssignment')}
      onPress={() => navigation.navigate('NewAssignment', { classId: classroom.id })}
    />
  );
}
