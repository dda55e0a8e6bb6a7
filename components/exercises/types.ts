import type { ComponentType } from 'react';

import type { Schemas } from '@/services/api/client';
import type { AnswerDraft } from '@/services/sync/attempts';

export type { AnswerDraft };
export type Exercise = Schemas['Exercise'];
export type AnswerResponse = Schemas['AnswerResponse'];

/** Placement gives no feedback and no word lookup, and offers "I don't know". */
export type RunnerMode = 'homework' | 'practice' | 'preview' | 'review' | 'placement';

/** A view renders its content inside one `ExerciseFrame`. It is remounted for each exercise. */
export interface ExerciseViewProps {
  exercise: Exercise;
  mode: RunnerMode;
  /** The answer so far. A saved draft is restored here. */
  value: AnswerDraft | undefined;
  onChange(value: AnswerDraft | undefined): void;
  /** True after Check: the answer is final and the view shows the solution. */
  isChecked: boolean;
  /** The server may not know this id yet. Absent where nothing is stored. */
  submissionId?: string;
}

/** An answer from the server, or one that is still on the device and has no feedback. */
export type ReviewedAnswer = Omit<Schemas['Answer'], 'id' | 'submissionId' | 'exerciseId'>;

export interface AnswerReviewProps {
  exercise: Exercise;
  answer: ReviewedAnswer;
  audience: 'student' | 'teacher';
}

export interface ExerciseTypeDefinition {
  View: ComponentType<ExerciseViewProps>;
  /** For an unanswered exercise, only the objective types' `Review` is rendered. */
  Review: ComponentType<AnswerReviewProps>;
}
