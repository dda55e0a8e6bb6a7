import type { Attempt } from './sync-state';

import type { Schemas } from '@/services/api/client';
import { computeTotalScore } from '@/utils/objective-scoring';

type ResultAnswer = Omit<Schemas['Answer'], 'id' | 'submissionId'>;

/** What the Result screen shows, from the server or, until it replies, from the device. */
export interface SubmissionResult {
  title: string;
  /** Absent until the server has accepted the submit. */
  submission?: Schemas['Submission'];
  /** The teacher's score if there is one. Absent until every answer is scored. */
  score: number | undefined;
  items: { exercise: Schemas['Exercise']; answer: ResultAnswer | undefined }[];
}

export function getDisplayScore(submission: Schemas['Submission']): number | undefined {
  return submission.teacherScore ?? submission.totalScore;
}

function buildItems(exercises: Schemas['Exercise'][], answers: ResultAnswer[]) {
  return exercises.map((exercise) => ({
    exercise,
    answer: answers.find((answer) => answer.exerciseId === exercise.id),
  }));
}

export function buildServerResult(detail: Schemas['SubmissionDetail']): SubmissionResult {
  const { submission, exercises, answers } = detail;
  return {
    title: submission.title,
    submission,
    score: getDisplayScore(submission),
    items: buildItems(exercises, answers),
  };
}

export function buildLocalResult(
  attempt: Attempt,
  source: Schemas['AssignmentDetail'] | Schemas['SubmissionDetail'],
): SubmissionResult {
  const localAnswers = Object.entries(attempt.answers).map(
    ([exerciseId, { response, score }]): ResultAnswer => ({
      exerciseId,
      response,
      autoScore: score ?? undefined,
      state: score === null ? 'pending' : 'scored',
      annotations: {},
    }),
  );
  const items = buildItems(source.exercises, [...localAnswers, ...source.answers]);
  const scores = items.map(({ answer }) => (answer ? answer.autoScore : 0));
  return {
    title: 'assignment' in source ? source.assignment.title : source.submission.title,
    score: scores.every((score) => score !== undefined) ? computeTotalScore(scores) : undefined,
    items,
  };
}
