import type { LocalNotification, Notifications } from '@/services/device/types';
import type { HomeworkEntry } from '@/services/sync/homework-entries';

const ID_PREFIX = 'due:';
const HOUR_MS = 60 * 60 * 1000;
const LEAD_HOURS = [24, 2];
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  id: string;
  url: string;
  date: Date;
  leadHours: number;
  assignment: HomeworkEntry['assignment'];
}

/** Returns the future reminders of the assignments that are still to do, earliest first. */
export function planReminders(entries: HomeworkEntry[], now: Date): Reminder[] {
  return entries
    .filter((entry) => entry.status === 'open')
    .flatMap(({ assignment }) =>
      LEAD_HOURS.map((leadHours) => ({
        id: `${ID_PREFIX}${assignment.id}:${leadHours}`,
        url: `tongzhuo://assignments/${assignment.id}`,
        date: new Date(Date.parse(assignment.dueAt) - leadHours * HOUR_MS),
        leadHours,
        assignment,
      })),
    )
    .filter((reminder) => reminder.date > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

let lastReplacement: Promise<unknown> = Promise.resolve();

/** Makes `reminders` the only scheduled ones. Calls run in order, so the last call wins. */
export function replaceReminders(
  notifications: Notifications,
  reminders: LocalNotification[],
): Promise<void> {
  const replacement = lastReplacement.then(async () => {
    const staleIds = (await notifications.listScheduledIds()).filter(
      (id) => id.startsWith(ID_PREFIX) && !reminders.some((reminder) => reminder.id === id),
    );
    await Promise.all(staleIds.map((id) => notifications.cancel(id)));
    await Promise.all(reminders.map((reminder) => notifications.schedule(reminder)));
  });
  lastReplacement = replacement.catch(() => undefined);
  return replacement;
}
