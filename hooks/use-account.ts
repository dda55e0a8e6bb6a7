import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { useDevice } from '@/contexts/device-context';
import { useSession } from '@/contexts/session-context';
import type { SignInValues, SignUpValues } from '@/services/account-forms';
import { api, unwrap } from '@/services/api/client';
import { updatePreferences } from '@/services/preferences';
import type { Session } from '@/services/session-storage';

import { useLanguage } from './use-language';

/** Invalidate this key after a change to the profile on the server, such as a new level. */
export const PROFILE_KEY = ['profile'];

function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

export function useAuthentication() {
  const { startSession } = useSession();
  const uiLanguage = useLanguage();

  async function enterSession(session: Session): Promise<void> {
    await updatePreferences({ language: session.profile.uiLanguage });
    await startSession(session);
  }

  return {
    async signUp(values: SignUpValues) {
      const body = { ...values, uiLanguage, timeZone: getDeviceTimeZone() };
      await enterSession(await unwrap(api.POST('/auth/signup', { body })));
    },
    async signIn(body: SignInValues) {
      await enterSession(await unwrap(api.POST('/auth/login', { body })));
    },
  };
}

export function useSignOut(): () => Promise<void> {
  const { endSession } = useSession();
  const { notifications } = useDevice();
  return async () => {
    // Signing out works offline: the token leaves the device whether or not the server hears.
    api.POST('/auth/logout').catch(() => undefined);
    await Promise.all([endSession(), notifications.cancelAll()]);
  };
}

/** Keeps the stored profile current, and the server's time zone equal to the device's. */
export function useProfileRefresh(): void {
  const { setProfile } = useSession();
  useQuery({
    queryKey: PROFILE_KEY,
    meta: { persist: false },
    async queryFn({ signal }) {
      const profile = await unwrap(api.GET('/me', { signal }));
      await setProfile(profile);
      const timeZone = getDeviceTimeZone();
      if (timeZone && timeZone !== profile.timeZone) {
        await setProfile(await unwrap(api.PATCH('/me', { body: { timeZone }, signal })));
      }
      return profile;
    },
  });
}
