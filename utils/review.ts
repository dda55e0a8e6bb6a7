import type { components } from '@/services/api/schema';

import { FULL_SCORE } from './objective-scoring';

type Schemas = components['schemas'];
type StudentSubmission = Schemas['StudentSubmission'];

const SCORE_STEP = 5;
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export interface ReviewItem {
  /** The exercise's index in the assignment. */
  index: number;
  exercise: Schemas['Exercise'];
  answer?: Schemas['Answer'];
}

/** An answer without a score sorts before every scored one, because only the teacher can judge it. */
function getSortScore({ answer }: ReviewItem): number {
  return answer ? (answer.autoScore ?? -1) : 0;
}

/** Splits off the answers with full marks, and orders the others from the weakest up. */
export function splitReviewItems(
  detail: Pick<Schemas['SubmissionDetail'], 'exercises' | 'answers'>,
) {
  const answers = new Map(detail.answers.map((answer) => [answer.exerciseId, answer]));
  const items = detail.exercises.map((exercise, index): ReviewItem => ({
    index,
    exercise,
    answer: answers.get(exercise.id),
  }));
  return {
    problems: items
      .filter((item) => getSortScore(item) < FULL_SCORE)
      .sort((first, second) => getSortScore(first) - getSortScore(second)),
    correct: items.filter((item) => getSortScore(item) === FULL_SCORE),
  };
}

export function groupByReviewState(students: StudentSubmission[]) {
  const getGroup = ({ submission }: StudentSubmission) => {
    if (!submission || submission.state === 'in_progress') return 'missing';
    return submission.state === 'returned' ? 'returned' : 'toReview';
  };
  return {
    toReview: students.filter((student) => getGroup(student) === 'toReview'),
    missing: students.filter((student) => getGroup(student) === 'missing'),
    returned: students.filter((student) => getGroup(student) === 'returned'),
  };
}

/** Returns undefined unless `text` is a whole number from 0 to 100. Full-width and Arabic digits count. */
export function parseScore(text: string): number | undefined {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)));
  return /^\d{1,3}$/.test(digits) && Number(digits) <= FULL_SCORE ? Number(digits) : undefined;
}

/** Moves to the next multiple of five in `direction`, within 0 to 100. */
export function stepScore(score: number, direction: 1 | -1): number {
  const round = direction > 0 ? Math.floor : Math.ceil;
  const stepped = (round(score / SCORE_STEP) + direction) * SCORE_STEP;
  return Math.min(FULL_SCORE, Math.max(0, stepped));
}
