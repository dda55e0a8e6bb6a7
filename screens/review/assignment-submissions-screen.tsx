import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ByQuestionRow } from '@/components/insights/by-question-row';
import { HandInSummary } from '@/components/review/hand-in-summary';
import { ReturnAllButton } from '@/components/review/return-all-button';
import { StudentSubmissionRow } from '@/components/review/student-submission-row';
import { AssignmentMenuButton } from '@/components/teaching/assignment-menu-button';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { EmptyState } from '@/components/ui/states';
import { useStudentSubmissions } from '@/hooks/use-review';
import type { ScreenProps } from '@/navigation/types';
import { buildAssignmentQuery } from '@/services/sync/homework-queries';
import { groupByReviewState } from '@/utils/review';

const GROUP_ORDER = ['toReview', 'missing', 'returned'] as const;

export function AssignmentSubmissionsScreen(props: ScreenProps<'AssignmentSubmissions'>) {
  const { assignmentId } = props.route.params;
  const { t } = useTranslation('submissions');
  const assignment = useQuery(buildAssignmentQuery(assignmentId)).data?.assignment;
  const query = useStudentSubmissions(assignmentId);
  const students = query.data ?? [];
  const groups = groupByReviewState(students);
  const rows = GROUP_ORDER.flatMap((group) =>
    groups[group].length > 0 ? [group, ...groups[group]] : [],
  );
  const toReview = groups.toReview.flatMap(({ submission }) => submission ?? []);
  const reviewIds = toReview.map(({ id }) => id);
  const [firstReviewId] = reviewIds;
  const markedCount = toReview.filter(({ state }) => state === 'marked').length;

  function openSubmission(submissionId: string) {
    // The sequence starts at the chosen student and wraps around, so nobody is left out.
    const index = reviewIds.indexOf(submissionId);
    const sequence =
      index < 0 ? undefined : [...reviewIds.slice(index), ...reviewIds.slice(0, index)];
    props.navigation.navigate('SubmissionReview', { submissionId, sequence });
  }

  return (
    <Screen
      title={assignment?.title ?? t('list.title')}
      scroll={false}
      headerEnd={assignment && <AssignmentMenuButton assignment={assignment} />}
      footer={
        firstReviewId && (
          <>
            {markedCount > 0 && (
              <ReturnAllButton assignmentId={assignmentId} markedCount={markedCount} />
            )}
            <Button label={t('list.startReview')} onPress={() => openSubmission(firstReviewId)} />
          </>
        )
      }
    >
      <List
        query={query}
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.studentId)}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionLabel label={t(`groups.${row}`)} count={groups[row].length} />
          ) : (
            <StudentSubmissionRow
              studentName={row.studentName}
              submission={row.submission}
              exerciseCount={assignment?.exerciseCount ?? 0}
              onOpen={openSubmission}
            />
          )
        }
        header={
          assignment &&
          students.length > 0 && (
            <>
              <HandInSummary
                assignment={assignment}
                handedInCount={students.length - groups.missing.length}
                studentCount={students.length}
              />
              {groups.missing.length < students.length && (
                <ByQuestionRow assignmentId={assignmentId} />
              )}
            </>
          )
        }
        empty={
          <EmptyState
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={
              assignment && {
                label: t('list.showJoinCode'),
                onPress: () =>
                  props.navigation.popTo('ClassDetail', { classId: assignment.classId }),
              }
            }
          />
        }
      />
    </Screen>
  );
}
