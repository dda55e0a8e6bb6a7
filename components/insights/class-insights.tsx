import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSegmentProps } from '@/components/teaching/class-segments';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useClassInsights, useExportGradebook, useGradebook } from '@/hooks/use-insights';
import { useIsNarrow, useIsVeryNarrow } from '@/hooks/use-is-narrow';
import { useNow } from '@/hooks/use-now';
import type { Schemas } from '@/services/api/client';

import { FindingList } from './finding-list';
import { GradebookHeader, GradebookRow } from './gradebook';

function Findings({ insights }: { insights: Schemas['ClassInsights'] }) {
  const { t } = useTranslation('insights');
  const { studentCount, missedWords, confusions, errorCategories } = insights;
  if (insights.assignmentCount === 0) return <Notice pose="idle" message={t('class.noWork')} />;
  if (missedWords.length + confusions.length + errorCategories.length === 0) {
    return <Notice tone="success" pose="cheer" message={t('class.noMistakes')} />;
  }
  return (
    <>
      <FindingList
        label={t('class.missedWords')}
        findings={missedWords}
        studentCount={studentCount}
      />
      <FindingList
        label={t('class.confusions')}
        findings={confusions}
        studentCount={studentCount}
      />
      <FindingList
        label={t('class.errorCategories')}
        findings={errorCategories}
        studentCount={studentCount}
      />
      <Text variant="caption" color="textSecondary">
        {t('class.basis', { count: insights.assignmentCount })}
      </Text>
    </>
  );
}

export function ClassInsights({ classroom, header }: ClassSegmentProps) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const insights = useClassInsights(classroom.id);
  const gradebook = useGradebook(classroom.id);
  const [chosenStart, setChosenStart] = useState<number>();
  const now = useNow();
  const narrowColumnCount = useIsVeryNarrow() ? 2 : 3;
  const columnCount = useIsNarrow() ? narrowColumnCount : 4;

  const assignments = gradebook.data?.assignments ?? [];
  const students = assignments.length > 0 ? (gradebook.data?.students ?? []) : [];
  // The gradebook opens at the latest assignments that are already due.
  const dueCount = assignments.filter(({ dueAt }) => new Date(dueAt) <= now).length;
  const start = Math.max(
    0,
    Math.min(chosenStart ?? dueCount - columnCount, assignments.length - columnCount),
  );
  const range = { start, end: start + columnCount };

  return (
    <List
      query={gradebook}
      onRefresh={() => Promise.all([insights.refetch(), gradebook.refetch()])}
      data={students}
      extraData={start}
      keyExtractor={(student) => student.studentId}
      ItemSeparatorComponent={null}
      renderItem={({ item }) => (
        <GradebookRow
          student={item}
          range={range}
          onPress={() =>
            navigation.navigate('StudentTrend', {
              classId: classroom.id,
              studentId: item.studentId,
            })
          }
        />
      )}
      header={
        <>
          {header}
          {students.length > 0 && (
            <>
              <QueryState query={insights}>{(data) => <Findings insights={data} />}</QueryState>
              <GradebookHeader
                assignments={assignments}
                range={range}
                onMove={(direction) => setChosenStart(start + direction * columnCount)}
              />
            </>
          )}
        </>
      }
      empty={<EmptyState title={t('class.emptyTitle')} message={t('class.noWork')} />}
    />
  );
}

export function MakeHomeworkButton({ classroom }: { classroom: Schemas['Class'] }) {
  const { t } = useTranslation(['insights', 'teaching']);
  const navigation = useNavigation();
  const insights = useClassInsights(classroom.id).data;
  const findings = insights ? [...insights.missedWords, ...insights.confusions] : [];
  const words = [...new Set(findings.flatMap((finding) => finding.words))];
  // The findings are on screen only once the gradebook has loaded.
  const hasWords = useGradebook(classroom.id).data !== undefined && words.length > 0;
  return (
    <Button
      label={t(hasWords ? 'class.makeHomework' : 'teaching:newAssignment')}
      onPress={() =>
        navigation.navigate('NewAssignment', {
          classId: classroom.id,
          words: hasWords ? words : undefined,
        })
      }
    />
  );
}

export function ExportGradebookButton({ classroom }: { classroom: Schemas['Class'] }) {
  const { t } = useTranslation('insights');
  const exportGradebook = useExportGradebook(classroom);
  return (
    <IconButton
      icon="download-outline"
      label={t('gradebook.export')}
      disabled={exportGradebook.isPending}
      onPress={() => exportGradebook.mutate()}
    />
  );
}
