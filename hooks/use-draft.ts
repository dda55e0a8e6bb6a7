import { useCallback, useState } from 'react';
import type { z } from 'zod';

import { useSync } from '@/contexts/sync-context';
import { readDraft, writeDraft } from '@/services/sync/drafts';
import { showErrorToast } from '@/services/toast';

/**
 * State that is saved on the device at each change and restored under the same `key`, which must
 * not change while the component is mounted. With a `key` of undefined nothing is saved.
 */
export function useDraft<Value>(key: string | undefined, schema: z.ZodType<Value>) {
  const sync = useSync();
  const [value, setValue] = useState(() =>
    key === undefined ? undefined : readDraft(sync.drafts.getState(), key, schema),
  );

  const storeValue = useCallback(
    (nextValue: Value | undefined) => {
      if (key !== undefined) writeDraft(sync, key, nextValue).catch(showErrorToast);
    },
    [sync, key],
  );
  const changeValue = useCallback(
    (nextValue: Value | undefined) => {
      setValue(nextValue);
      storeValue(nextValue);
    },
    [storeValue],
  );
  /** Removes the saved copy and leaves the value on screen. */
  const discardDraft = useCallback(() => storeValue(undefined), [storeValue]);

  return [value, changeValue, discardDraft] as const;
}
