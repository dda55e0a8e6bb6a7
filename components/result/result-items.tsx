import { useTranslation } from 'react-i18next';

import { AnswerReview } from '@/components/exercises/answer-review';
import { ExercisePrompt } from '@/components/exercises/exercise-prompt';
import { SampleLabel } from '@/components/feedback/sample-label';
import { SentenceCorrection } from '@/components/feedback/sentence-correction';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import type { SubmissionResult } from '@/services/sync/submission-result';

import { ResultSummary } from './result-summary';
import { TeacherComment } from './teacher-comment';

/** Returns the marked composition that is the whole result, unless the teacher has overridden its score. */
function findSoleComposition({ items, submission }: SubmissionResult) {
  const [item] = items;
  const isSole = items.length === 1 && item?.exercise.type === 'composition';
  const feedback = item?.answer?.feedback;
  if (!isSole || !feedback || submission?.teacherScore !== undefined) return undefined;
  return { exercise: item.exercise, feedback };
}

/** The summary, then a card per answer, or a card per sentence when the work is one composition. */
interface ResultItemsProps {
  result: SubmissionResult;
  onRefresh?: () => unknown;
}

export function ResultItems({ result, onRefresh }: ResultItemsProps) {
  const { t } = useTranslation('marking');
  const composition = findSoleComposition(result);
  const header = (
    <>
      <ResultSummary result={result} verdict={composition?.feedback} />
      {result.submission && <TeacherComment submission={result.submission} />}
    </>
  );

  if (!composition) {
    return (
      <List
        key="answers"
        onRefresh={onRefresh}
        data={result.items}
        keyExtractor={({ exercise }) => exercise.id}
        renderItem={({ item, index }) => (
          <AnswerReview key={item.exercise.id} index={index} audience="student" {...item} />
        )}
        header={header}
      />
    );
  }
  const { exercise, feedback } = composition;
  return (
    <List
      key="sentences"
      onRefresh={onRefresh}
      data={feedback.sentences}
      renderItem={({ item, index }) => (
        <Card>
          <SentenceCorrection
            label={t('feedback.sentence', { number: index + 1 })}
            sentence={item}
          />
        </Card>
      )}
      header={
        <>
          {header}
          <SampleLabel />
          <ExercisePrompt exercise={exercise} isCompact isRevealed allowLookup />
        </>
      }
      footer={
        !!exercise.explanation && <Notice icon="bulb-outline" message={exercise.explanation} />
      }
    />
  );
}
