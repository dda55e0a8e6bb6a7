import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useDraft } from '@/hooks/use-draft';
import { useUpdateAssignment } from '@/hooks/use-teacher-assignments';
import type { Schemas } from '@/services/api/client';
import { showErrorToast } from '@/services/toast';
import { MAX_TITLE_LENGTH } from '@/utils/assignment-rules';
import { countCodePoints } from '@/utils/text';

const SAVE_DELAY_MS = 600;
const changesSchema = z.object({ title: z.string().optional(), dueAt: z.string().optional() });

function findTitleError(title: string) {
  if (title.trim() === '') return 'required';
  return countCodePoints(title) > MAX_TITLE_LENGTH ? 'too_long' : undefined;
}

/**
 * The title and due date of a draft. A change is kept on the device at once and sent after a pause;
 * one that could not be sent is sent when the draft is next opened.
 */
export function useAssignmentDetails(assignment: Schemas['Assignment']) {
  const { t } = useTranslation();
  const { mutate, mutateAsync } = useUpdateAssignment(assignment.id);
  const [changes, setChanges, discardChanges] = useDraft(
    `assignment-details/${assignment.id}`,
    changesSchema,
  );
  const title = changes?.title ?? assignment.title;
  const dueAt = changes?.dueAt ?? assignment.dueAt;
  const titleError = findTitleError(title);

  const settledChanges = useDebouncedValue(changes, SAVE_DELAY_MS);
  useEffect(() => {
    if (!changes || changes !== settledChanges || titleError) return;
    let isLatest = true;
    mutate(changes, { onSuccess: () => isLatest && discardChanges(), onError: showErrorToast });
    return () => {
      isLatest = false;
    };
  }, [changes, settledChanges, titleError, mutate, discardChanges]);

  return {
    title,
    titleError: titleError && t(`fieldErrors.${titleError}`),
    dueAt: new Date(dueAt),
    setTitle: (nextTitle: string) => setChanges({ ...changes, title: nextTitle }),
    setDueAt: (date: Date) => setChanges({ ...changes, dueAt: date.toISOString() }),
    /** Sends any change without waiting for the pause. */
    async saveNow() {
      if (changes) await mutateAsync(changes);
      discardChanges();
    },
  };
}
