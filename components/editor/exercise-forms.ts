import { choiceForm } from './forms/choice-form';
import { matchForm } from './forms/match-form';
import { orderForm } from './forms/order-form';
import { trueFalseForm } from './forms/true-false-form';
import type { ExerciseFormDefinition } from './types';

import type { Schemas } from '@/services/api/client';

export const EXERCISE_FORMS: Partial<Record<Schemas['ExerciseType'], ExerciseFormDefinition>> = {
  choice: choiceForm,
  truefalse: trueFalseForm,
  match: matchForm,
  order: orderForm,
};
