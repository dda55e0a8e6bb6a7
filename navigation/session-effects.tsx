import { useProfileRefresh } from '@/hooks/use-account';
import { useLiveUpdates } from '@/hooks/use-live-updates';

/** Background work that runs for as long as a user is signed in. */
export function SessionEffects() {
  useProfileRefresh();
  useLiveUpdates();
  return null;
}
