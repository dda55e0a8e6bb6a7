import type { ComponentType } from 'react';
import type { z } from 'zod';

import type { Schemas } from '@/services/api/client';

export type ExerciseContent = Schemas['ExerciseContent'];

/** The fields to replace. After an `await`, use the function form, which sees the latest content. */
export type ContentChange =
  Partial<ExerciseContent> | ((content: ExerciseContent) => Partial<ExerciseContent>);

export interface ExerciseFormProps {
  content: ExerciseContent;
  onChange: (change: ContentChange) => void;
  /** Returns the translated error of a dotted field path, such as `pairs.2.right`. */
  getError: (field: string) => string | undefined;
}

export interface ExerciseFormDefinition {
  /** Renders the type's own fields. The editor adds the skill, explanation and display options. */
  Form: ComponentType<ExerciseFormProps>;
  /** The skills that the type can train; the first is the default. */
  skills: readonly [Schemas['Skill'], ...Schemas['Skill'][]];
  initialContent: Partial<ExerciseContent>;
  /** The type's own rules for saving. Each issue's message is a key of `fieldErrors` in any namespace. */
  schema?: z.ZodType;
  /** Refuses an exercise with no prompt, text or audio. */
  needsQuestion?: boolean;
}
