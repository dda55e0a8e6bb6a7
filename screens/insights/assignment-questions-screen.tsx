import { useTranslation } from 'react-i18next';

import { WrongAnswerLine } from '@/components/insights/wrong-answer-line';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { ScoreRing } from '@/components/ui/score-ring';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAssignmentInsights } from '@/hooks/use-insights';
import type { ScreenProps } from '@/navigation/types';
import { getExerciseHeadline } from '@/utils/exercise-content';

export function AssignmentQuestionsScreen({
  route,
  navigation,
}: ScreenProps<'AssignmentQuestions'>) {
  const { assignmentId } = route.params;
  const { t } = useTranslation(['insights', 'exercise']);
  const query = useAssignmentInsights(assignmentId);
  return (
    <Screen title={t('questions.title')} scroll={false}>
      <List
        query={query}
        data={query.data?.items}
        keyExtractor={({ exercise }) => exercise.id}
        header={<Text color="textSecondary">{t('questions.explanation')}</Text>}
        renderItem={({ item, index }) => {
          const label = t('exercise:review.item', {
            number: index + 1,
            type: t(`exercise:types.${item.exercise.type}`),
          });
          return (
            <Row
              title={getExerciseHeadline(item.exercise) || label}
              subtitle={label}
              trailing={
                item.meanScore !== undefined && <ScoreRing score={item.meanScore} size={44} />
              }
              onPress={() =>
                navigation.navigate('QuestionAnswers', {
                  assignmentId,
                  exerciseId: item.exercise.id,
                })
              }
            >
              <WrongAnswerLine item={item} />
            </Row>
          );
        }}
      />
    </Screen>
  );
}
