import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';

import { useSession } from '@/contexts/session-context';
import { useConnectivity } from '@/hooks/use-connectivity';

import { usePendingLink } from './deep-links';
import { SessionEffects } from './session-effects';
import { StackNavigator } from './stack-navigator';

function UserQueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Each user gets a tree of their own, so no screen or cache outlives a sign-out. */
export function RootNavigator() {
  const { session } = useSession();
  const [pendingLink, clearPendingLink] = usePendingLink();
  useConnectivity();

  if (!session) return <StackNavigator />;
  return (
    <UserQueryProvider key={session.profile.id}>
      <StackNavigator pendingLink={pendingLink} onLinkHandled={clearPendingLink}>
        <SessionEffects />
      </StackNavigator>
    </UserQueryProvider>
  );
}
