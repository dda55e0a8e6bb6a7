import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import type { Language } from '@/constants/languages';
import { useDevice } from '@/contexts/device-context';
import { useSession } from '@/contexts/session-context';
import type { SignInValues, SignUpValues } from '@/services/account-forms';
import { api, createFetch, unwrap, unwrapFile, type Schemas } from '@/services/api/client';
import { resolveLanguage } from '@/services/i18n';
import { preferencesStore, updatePreferences } from '@/services/preferences';
import type { Session } from '@/services/session-storage';

import { useLanguage } from './use-language';
import { useSync } from './use-sync';

/** Invalidate this key after a change to the profile on the server, such as a new level. */
export const PROFILE_KEY = ['profile'];

const EXPORT_FILE_NAME = 'tongzhuo-data.zip';
const EXPORT_TIMEOUT_MS = 300_000;
const DELETION_TIMEOUT_MS = 60_000;
/** Passwords are checked in turn, so the last of a school's 500 sign-ins waits longer than the default timeout. */
const SIGN_IN_TIMEOUT_MS = 60_000;

const signInFetch = createFetch({ timeoutMs: SIGN_IN_TIMEOUT_MS });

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
      await enterSession(await unwrap(api.POST('/auth/signup', { body, fetch: signInFetch })));
    },
    async signIn(body: SignInValues) {
      await enterSession(await unwrap(api.POST('/auth/login', { body, fetch: signInFetch })));
    },
    requestResetCode: (email: string) =>
      unwrap(api.POST('/auth/password-reset', { body: { email } })),
    async resetPassword(body: Schemas['PasswordResetConfirmation']) {
      await enterSession(await unwrap(api.POST('/auth/password-reset/confirm', { body })));
    },
  };
}

export function useAccount() {
  const { setProfile, endSession } = useSession();
  const { files, sharing } = useDevice();
  const { eraseLocalData, queryClient } = useSync();

  return {
    async changeDisplayName(body: { displayName: string }) {
      await setProfile(await unwrap(api.PATCH('/me', { body })));
    },
    /** Applies at once, even offline; the next profile refresh tells the server. */
    async changeLanguage(language: Language) {
      await updatePreferences({ language });
      await queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
    },
    changePassword: (body: Schemas['PasswordChange']) =>
      unwrap(api.PUT('/account/password', { body })),
    async exportData(title: string) {
      const fetch = createFetch({ timeoutMs: EXPORT_TIMEOUT_MS });
      const archive = await unwrapFile(
        api.GET('/account/export', { parseAs: 'arrayBuffer', fetch }),
      );
      const uri = await files.writeTemporary(EXPORT_FILE_NAME, archive);
      await sharing.shareFile(uri, { mimeType: 'application/zip', title });
    },
    /** Works offline: the token leaves the device whether or not the server hears of it. */
    async signOut() {
      api.POST('/auth/logout').catch(() => undefined);
      await endSession();
    },
    async deleteAccount(body: Schemas['AccountDeletion']) {
      const fetch = createFetch({ timeoutMs: DELETION_TIMEOUT_MS });
      await unwrap(api.DELETE('/account', { body, fetch }));
      await Promise.all([eraseLocalData(), endSession()]);
    },
  };
}

/** Keeps the stored profile current, and the server's language and time zone equal to the device's. */
export function useProfileRefresh(): void {
  const { setProfile } = useSession();
  useQuery({
    queryKey: PROFILE_KEY,
    meta: { persist: false },
    async queryFn({ signal }) {
      const profile = await unwrap(api.GET('/me', { signal }));
      await setProfile(profile);
      const body = {
        uiLanguage: resolveLanguage(preferencesStore.get().language, profile.uiLanguage),
        timeZone: getDeviceTimeZone() ?? profile.timeZone,
      };
      if (body.uiLanguage !== profile.uiLanguage || body.timeZone !== profile.timeZone) {
        await setProfile(await unwrap(api.PATCH('/me', { body, signal })));
      }
      return profile;
    },
  });
}
