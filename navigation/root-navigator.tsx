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

  if (!session) return <StackNavigator />;
  return (
    <SyncProvider key={session.profile.id} userId={session.profile.id}>
      <StackNavigator pendingLink={pendingLink} onLinkHandled={clearPendingLink}>
        <SessionEffects />
      </StackNavigator>
    </SyncProvider>
  );
}
