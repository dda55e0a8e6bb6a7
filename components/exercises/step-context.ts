import { createContext, use, type ReactNode } from 'react';

import type { AnswerDraft, AnswerResponse, Exercise, RunnerMode } from './types';

export interface ExerciseActions {
  /** Makes `answer`, or else the view's current value, the answer to this exercise. */
  commit(answer?: AnswerDraft): void;
  /** Without `reason` the exercise is offered again before Submit; placement stores "unknown". */
  skip(reason?: 'no_microphone'): void;
  isSaving: boolean;
}

/** What `ExerciseFrame` needs from the step that contains it. */
export interface StepContextValue extends ExerciseActions {
  exercise: Exercise;
  mode: RunnerMode;
  /** The runner's header. Absent in the editor's inline preview. */
  header?: ReactNode;
  /** True if the app scores this exercise at Check. */
  isCheckable: boolean;
  /** The score after Check. */
  score: number | undefined;
  /** The answer so far. */
  response: AnswerResponse | undefined;
  nextLabel: string;
  advance(): void;
}

export const StepContext = createContext<StepContextValue | null>(null);

export function useStep(): StepContextValue {
  const step = use(StepContext);
  if (!step) throw new Error('an exercise view requires an ExerciseStep ancestor');
  return step;
}
