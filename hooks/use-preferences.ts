import { useSyncExternalStore } from 'react';

import { preferencesStore, type Preferences } from '@/services/preferences';

export function usePreferences(): Preferences {
  return useSyncExternalStore(preferencesStore.subscribe, preferencesStore.get);
}
