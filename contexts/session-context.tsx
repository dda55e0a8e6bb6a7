import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { setApiCredentials } from '@/services/api/client';
import type { SecureStore } from '@/services/device/types';
import { saveSession, type Profile, type Session } from '@/services/session-storage';
import { removeSignedOutFiles } from '@/services/sync/local-files';
import { createStore } from '@/utils/store';

import { useDevice } from './device-context';

interface SessionState {
  session: Session | null;
  /** The address of the user whose session the server ended, until the next sign-in. */
  expiredEmail?: string;
}

function createSessionController(secureStore: SecureStore, initialSession: Session | null) {
  const store = createStore<SessionState>({ session: initialSession });

  function applyCredentials(session: Session | null): void {
    const expiredEmail = session?.profile.email;
    const onUnauthorized = () => void replaceState({ session: null, expiredEmail });
    setApiCredentials(session && { token: session.token, onUnauthorized });
  }

  async function replaceState(state: SessionState): Promise<void> {
    if (state.session?.token !== store.get().session?.token) applyCredentials(state.session);
    store.set(state);
    await saveSession(secureStore, state.session);
  }

  const actions = {
    startSession: (session: Session) => replaceState({ session }),
    /** Forgets the session on this device; it does not call the server. */
    endSession: () => replaceState({ session: null }),
    async setProfile(profile: Profile) {
      const { session } = store.get();
      if (session?.profile.id === profile.id)
        await replaceState({ session: { ...session, profile } });
    },
  };

  return { store, actions, attachToApi: () => applyCredentials(store.get().session) };
}

type SessionValue = SessionState & ReturnType<typeof createSessionController>['actions'];

const SessionContext = createContext<SessionValue | null>(null);

export function SessionProvider({
  initialSession,
  children,
}: PropsWithChildren<{ initialSession: Session | null }>) {
  const { secureStore, files } = useDevice();
  const [{ store, actions, attachToApi }] = useState(() =>
    createSessionController(secureStore, initialSession),
  );
  // A layout effect runs before the effects in which children send their first requests.
  useLayoutEffect(attachToApi, [attachToApi]);
  const state = useSyncExternalStore(store.subscribe, store.get);
  const isSignedOut = state.session === null;
  useEffect(() => {
    // This runs at a signed-out start too, which repeats a clean-up that failed or was interrupted.
    if (isSignedOut) removeSignedOutFiles(files).catch(() => undefined);
  }, [isSignedOut, files]);
  const value = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error('useSession requires a SessionProvider ancestor');
  return value;
}

export function useProfile(): Profile {
  const { session } = useSession();
  if (!session) throw new Error('useProfile requires a signed-in user');
  return session.profile;
}
