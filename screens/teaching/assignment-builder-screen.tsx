import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentMenuButton } from '@/components/teaching/assignment-menu-button';
import { ClassSelectRow } from '@/components/teaching/class-select-row';
import { DraftExerciseList } from '@/components/teaching/draft-exercise-list';
import { DueDateField } from '@/components/teaching/due-date-field';
import { useAssignmentDetails } from '@/components/teaching/use-assignment-details';
import { Button, ButtonRow } from '@/components/ui/button';
import { useConfirm } from '@/components/ui/dialog';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useFormatters } from '@/hooks/use-formatters';
import { useAssignmentDetail } from '@/hooks/use-homework';
import { usePublishAssignment } from '@/hooks/use-teacher-assignments';
import type { ScreenProps } from '@/navigation/types';
import type { Schemas } from '@/services/api/client';
import { triggerHaptic } from '@/services/haptics';
import { showErrorToast, showToast } from '@/services/toast';
import { MAX_TITLE_LENGTH } from '@/utils/assignment-rules';

export function AssignmentBuilderScreen({ route }: ScreenProps<'AssignmentBuilder'>) {
  const { t } = useTranslation('teaching');
  const query = useAssignmentDetail(route.params.assignmentId);
  if (query.data) return <AssignmentBuilder detail={query.data} />;
  return (
    <Screen title={t('builder.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function AssignmentBuilder({ detail }: { detail: Schemas['AssignmentDetail'] }) {
  const { assignment, exercises } = detail;
  const { t } = useTranslation('teaching');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const details = useAssignmentDetails(assignment);
  const publishAssignment = usePublishAssignment(assignment.id);
  const [isPublishing, setIsPublishing] = useState(false);

  async function confirmPublishing() {
    const isConfirmed = await confirm({
      title: t('builder.publishTitle', { className: assignment.className }),
      message: t('builder.publishMessage', { date: formatDateTime(details.dueAt) }),
      confirmLabel: t('builder.publishNow'),
    });
    if (!isConfirmed) return;
    setIsPublishing(true);
    try {
      await details.saveNow();
      await publishAssignment.mutateAsync();
      triggerHaptic('success');
      showToast(t('builder.published', { className: assignment.className }));
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
      setIsPublishing(false);
    }
  }

  return (
    <Screen
      title={t('builder.title')}
      scroll={false}
      headerEnd={<AssignmentMenuButton assignment={assignment} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('builder.preview')}
            disabled={exercises.length === 0}
            onPress={() =>
              navigation.navigate('AssignmentPreview', { assignmentId: assignment.id })
            }
          />
          <Button
            label={t('builder.publish')}
            disabled={exercises.length === 0 || !!details.titleError}
            loading={isPublishing}
            onPress={() => void confirmPublishing()}
          />
        </ButtonRow>
      }
    >
      <DraftExerciseList
        detail={detail}
        header={
          <>
            <TextField
              label={t('builder.titleField')}
              value={details.title}
              onChangeText={details.setTitle}
              error={details.titleError}
              maxCharacters={MAX_TITLE_LENGTH}
              returnKeyType="done"
            />
            <DueDateField value={details.dueAt} onChange={details.setDueAt} />
            <ClassSelectRow assignment={assignment} />
          </>
        }
      />
    </Screen>
  );
}
