import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { ExercisePrompt } from '@/components/exercises/exercise-prompt';
import { KeySheet } from '@/components/insights/key-sheet';
import { StudentAnswerCard } from '@/components/insights/student-answer-card';
import { WrongAnswerLine } from '@/components/insights/wrong-answer-line';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAssignmentInsights, useExerciseAnswers } from '@/hooks/use-insights';
import { listRecordingUrls, useRecordingSequence } from '@/hooks/use-recording-sequence';
import type { ScreenProps } from '@/navigation/types';
import type { Schemas } from '@/services/api/client';
import { isObjectiveType } from '@/utils/objective-scoring';
import { describeResponse, getKeyResponse } from '@/utils/response-text';

export function QuestionAnswersScreen({ route }: ScreenProps<'QuestionAnswers'>) {
  const { assignmentId, exerciseId } = route.params;
  const { t } = useTranslation('insights');
  const { t: translateAnswer } = useTranslation('assistant');
  const insights = useAssignmentInsights(assignmentId);
  const answers = useExerciseAnswers(assignmentId, exerciseId);
  const animated = !useReducedMotion();
  const list = useRef<FlashListRef<Schemas['StudentAnswer']>>(null);
  const sequence = useRecordingSequence(
    answers,
    (index) => void list.current?.scrollToIndex({ index, animated }),
  );
  const [isCorrectingKey, setIsCorrectingKey] = useState(false);

  const index = insights.data?.items.findIndex(({ exercise }) => exercise.id === exerciseId) ?? -1;
  const item = insights.data?.items[index];
  if (!item) {
    return (
      <Screen title={t('questions.title')}>
        <QueryFallback query={insights} />
      </Screen>
    );
  }

  const { exercise } = item;
  const hasKey = isObjectiveType(exercise.type);
  const keyButton = hasKey && (
    <Button
      variant="secondary"
      icon="create-outline"
      label={t('key.title')}
      onPress={() => setIsCorrectingKey(true)}
    />
  );
  const playButton = answers.data?.some((answer) => listRecordingUrls(answer).length > 0) && (
    <Button
      icon={sequence.current ? 'stop' : 'play'}
      label={t(sequence.current ? 'questions.stop' : 'questions.playAll')}
      onPress={sequence.current ? sequence.stop : sequence.start}
    />
  );
  const keyTexts = exercise.answer?.orders?.map((words) => words.join('')) ?? [
    describeResponse(translateAnswer, exercise, getKeyResponse(exercise)),
  ];

  return (
    <Screen
      title={t('questions.number', { number: index + 1 })}
      scroll={false}
      footer={keyButton || playButton}
    >
      <List
        ref={list}
        query={answers}
        data={answers.data}
        extraData={[sequence.current, exercise]}
        keyExtractor={({ answer }) => answer.id}
        renderItem={({ item: studentAnswer }) => (
          <StudentAnswerCard
            exercise={exercise}
            studentAnswer={studentAnswer}
            isPlaying={studentAnswer.answer.id === sequence.current?.answer.id}
          />
        )}
        header={
          <Card tone="panel">
            <ExercisePrompt exercise={exercise} isCompact isRevealed allowLookup />
            {hasKey && (
              <Text variant="captionStrong" color="success">
                {t('questions.key', { answer: keyTexts.join(' / ') })}
              </Text>
            )}
            <WrongAnswerLine item={item} />
          </Card>
        }
        empty={<EmptyState title={t('questions.noAnswers')} />}
      />
      {isCorrectingKey && (
        <KeySheet
          assignmentId={assignmentId}
          item={item}
          onClose={() => setIsCorrectingKey(false)}
        />
      )}
    </Screen>
  );
}
