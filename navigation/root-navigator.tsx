import { useEffect } from 'react';

import { useOverlayState } from '@/contexts/overlay-context';
import { useSession } from '@/contexts/session-context';
import { SyncProvider } from '@/contexts/sync-context';
import { useConnectivity } from '@/hooks/use-connectivity';
import { useReminderCleanup } from '@/hooks/use-reminders';

import { usePendingLink } from './deep-links';
import { SessionEffects } from './session-effects';
import { StackNavigator } from './stack-navigator';

/** Each user gets a tree of their own, so no screen or cache outlives a sign-out. */
export function RootNavigator() {
  const { session } = useSession();
  const [pendingLink, clearPendingLink] = usePendingLink();
  useConnectivity();
  useReminderCleanup();

  // Dialogs are drawn above the navigator, and one that is open when a session expires names its data.
  const { setOverlay } = useOverlayState();
  const userId = session?.profile.id;
  useEffect(() => () => setOverlay(null), [userId, setOverlay]);

  if (!session) return <StackNavigator />;
  return (
    <SyncProvider key={session.profile.id} userId={session.profile.id}>
      <StackNavigator pendingLink={pendingLink} onLinkHandled={clearPendingLink}>
        <SessionEffects />
      </StackNavigator>
    </SyncProvider>
  );
}
