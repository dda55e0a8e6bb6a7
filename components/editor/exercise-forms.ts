import { choiceForm } from './forms/choice-form';
import { dialogueForm } from './forms/dialogue-form';
import { matchForm } from './forms/match-form';
import { orderForm } from './forms/order-form';
import { speakingForm } from './forms/speaking-form';
import { trueFalseForm } from './forms/true-false-form';
import { compositionForm, freeForm } from './forms/writing-forms';
import type { ExerciseFormDefinition } from './types';

import type { Schemas } from '@/services/api/client';

export const EXERCISE_FORMS: Partial<Record<Schemas['ExerciseType'], ExerciseFormDefinition>> = {
  choice: choiceForm,
  truefalse: trueFalseForm,
  match: matchForm,
  order: orderForm,
  free: freeForm,
  composition: compositionForm,
  dialogue: dialogueForm,
  speaking: speakingForm,
};
