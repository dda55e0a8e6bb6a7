import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createStore } from '@/utils/store';

const STORAGE_KEY = 'preferences:v1';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** The last language chosen on this device; it applies while nobody is signed in. */
  language: z.string().optional().catch(undefined),
  areRemindersEnabled: z.boolean().catch(false),
  isPinyinShown: z.boolean().catch(true),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Settings of the device, shared by everyone who signs in on it. */
export const preferencesStore = createStore<Preferences>(preferencesSchema.parse({}));

export async function loadPreferences(): Promise<void> {
  try {
    const stored = await AsyncStorage.getItem(STORAGE_KEY);
    preferencesStore.set(preferencesSchema.parse(JSON.parse(stored ?? '{}')));
  } catch (error) {
    console.warn('Stored preferences are unreadable; using the defaults', error);
  }
}

export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  preferencesStore.set({ ...preferencesStore.get(), ...changes });
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferencesStore.get()));
}
