import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreCell } from '@/components/insights/gradebook';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { ScoreRing } from '@/components/ui/score-ring';
import { Screen } from '@/components/ui/screen';
import { Sparkline } from '@/components/ui/sparkline';
import { EmptyState } from '@/components/ui/states';
import { SummaryLine } from '@/components/ui/summary-line';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useGradebook } from '@/hooks/use-insights';
import type { ScreenProps } from '@/navigation/types';

export function StudentTrendScreen({ route, navigation }: ScreenProps<'StudentTrend'>) {
  const { t } = useTranslation('insights');
  const { formatDate } = useFormatters();
  const query = useGradebook(route.params.classId);
  const student = query.data?.students.find(
    ({ studentId }) => studentId === route.params.studentId,
  );
  const results = student
    ? (query.data?.assignments ?? []).map((assignment, index) => ({
        ...assignment,
        score: student.scores[index],
      }))
    : [];
  const scores = student?.scores.filter((score) => score !== null) ?? [];

  return (
    <Screen title={student?.studentName} scroll={false}>
      <List
        query={query}
        data={results.reverse()}
        keyExtractor={({ id }) => id}
        header={
          student?.meanScore !== undefined && (
            <Card tone="panel">
              <SummaryLine figure={<ScoreRing score={student.meanScore} size={64} />}>
                <Text variant="rowTitle">{t('trend.mean')}</Text>
                <Text color="textSecondary">
                  {t('trend.scored', { part: scores.length, total: results.length })}
                </Text>
              </SummaryLine>
              <View aria-hidden>
                <Sparkline scores={scores} />
              </View>
            </Card>
          )
        }
        renderItem={({ item }) => (
          <Row
            title={item.title}
            subtitle={formatDate(item.dueAt)}
            trailing={<ScoreCell score={item.score} />}
            onPress={() => navigation.navigate('AssignmentSubmissions', { assignmentId: item.id })}
          />
        )}
        empty={<EmptyState title={t('trend.empty')} />}
      />
    </Screen>
  );
}
