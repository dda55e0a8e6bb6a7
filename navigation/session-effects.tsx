import { useProfileRefresh } from '@/hooks/use-account';

/** Background work that runs for as long as a user is signed in. */
export function SessionEffects() {
  useProfileRefresh();
  return null;
}
