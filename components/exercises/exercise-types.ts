import { ChoiceReview, ChoiceView } from './choice';
import { MatchReview } from './match-review';
import { MatchView } from './match-view';
import { OrderReview } from './order-review';
import { OrderView } from './order-view';
import { TrueFalseReview, TrueFalseView } from './true-false';
import type { Exercise, ExerciseTypeDefinition } from './types';

import { OpenAnswerView } from '@/components/speaking/open-answer-view';
import { SpeakingView } from '@/components/speaking/speaking-view';
import { SpokenAnswerReview } from '@/components/speaking/spoken-answer-review';
import { DialogueReview } from '@/components/dialogue/dialogue-review';
import { DialogueView } from '@/components/dialogue/dialogue-view';
import { CompositionView } from '@/components/writing/composition-view';
import { WritingReview } from '@/components/writing/writing-review';

/** Partial, because a newer server can send a type that this build does not know. */
export const EXERCISE_TYPES: Partial<Record<Exercise['type'], ExerciseTypeDefinition>> = {
  truefalse: { View: TrueFalseView, Review: TrueFalseReview },
  choice: { View: ChoiceView, Review: ChoiceReview },
  free: { View: OpenAnswerView, Review: SpokenAnswerReview },
  composition: { View: CompositionView, Review: WritingReview },
  dialogue: { View: DialogueView, Review: DialogueReview },
  match: { View: MatchView, Review: MatchReview },
  order: { View: OrderView, Review: OrderReview },
  speaking: { View: SpeakingView, Review: SpokenAnswerReview },
};
