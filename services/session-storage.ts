import { z } from 'zod';

import { LANGUAGE_NAMES, type Language } from '@/constants/languages';
import type { Schemas } from '@/services/api/client';
import type { SecureStore } from '@/services/device/types';

export type Session = Schemas['Session'];
export type Profile = Schemas['Profile'];

const STORAGE_KEY = 'session.v1';

/** The profile is stored with the token so that the app can start without a network. */
const sessionSchema = z.object({
  token: z.string(),
  profile: z.looseObject({
    id: z.string(),
    email: z.string(),
    role: z.enum(['student', 'teacher']),
    displayName: z.string(),
    uiLanguage: z.enum(Object.keys(LANGUAGE_NAMES) as Language[]),
    timeZone: z.string(),
    level: z.number().optional(),
    createdAt: z.string(),
  }),
});

/** Resolves to null if no session is stored or the stored one is unreadable. */
export async function loadSession(secureStore: SecureStore): Promise<Session | null> {
  try {
    return sessionSchema.parse(JSON.parse((await secureStore.getItem(STORAGE_KEY)) ?? 'null'));
  } catch {
    return null;
  }
}

export function saveSession(secureStore: SecureStore, session: Session | null): Promise<void> {
  if (!session) return secureStore.removeItem(STORAGE_KEY);
  return secureStore.setItem(STORAGE_KEY, JSON.stringify(session));
}
