import { useRef, useState } from 'react';

import { useDraft } from '@/hooks/use-draft';
import { ApiError, translateFieldError } from '@/services/api/errors';
import { exerciseDraftSchema } from '@/utils/exercise-content';
import { followEditedText } from '@/utils/exercise-readings';

import { findErrorCodes } from './rules';
import type { ContentChange, ExerciseContent, ExerciseFormDefinition } from './types';

/** Holds an exercise being edited. Each change is saved on the device under `draftKey`. */
export function useExerciseForm(
  form: ExerciseFormDefinition,
  savedContent: ExerciseContent,
  draftKey: string,
) {
  const [draft, setDraft, discardDraft] = useDraft<ExerciseContent>(draftKey, exerciseDraftSchema);
  const [isRestored] = useState(draft !== undefined);
  const [showsErrors, setShowsErrors] = useState(false);
  const [serverErrorCodes, setServerErrorCodes] = useState<Record<string, string>>({});
  const latestDraft = useRef(draft);

  const content = draft ?? savedContent;
  const errorCodes = findErrorCodes(form, content);
  const isValid = Object.keys(errorCodes).length === 0;

  function changeContent(change: ContentChange) {
    const latest = latestDraft.current ?? savedContent;
    const changed = { ...latest, ...(typeof change === 'function' ? change(latest) : change) };
    latestDraft.current = { ...changed, readings: followEditedText(latest, changed) };
    setDraft(latestDraft.current);
    setServerErrorCodes({});
  }

  function getError(field: string): string | undefined {
    const code = showsErrors ? (errorCodes[field] ?? serverErrorCodes[field]) : undefined;
    return code && translateFieldError({ code, message: code });
  }

  function showServerErrors(error: unknown) {
    const fields = error instanceof ApiError ? error.fields : [];
    setServerErrorCodes(Object.fromEntries(fields.map(({ field, code }) => [field, code])));
  }

  return {
    fieldProps: { content, onChange: changeContent, getError },
    isValid,
    isRestored,
    showErrors: () => setShowsErrors(true),
    showServerErrors,
    discardDraft,
  };
}
