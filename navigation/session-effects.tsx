import { useProfile } from '@/contexts/session-context';
import { useProfileRefresh } from '@/hooks/use-account';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useReminderSchedule } from '@/hooks/use-reminders';

/** Background work that runs for as long as a user is signed in. */
export function SessionEffects() {
  useProfileRefresh();
  useLiveUpdates();
  return useProfile().role === 'student' ? <StudentEffects /> : null;
}

function StudentEffects() {
  useReminderSchedule();
  return null;
}
