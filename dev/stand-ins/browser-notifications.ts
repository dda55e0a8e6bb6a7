import type { LocalNotification, Notifications } from '@/services/device/types';

/** Keeps the schedule in memory and delivers nothing. */
export function createNotifications(): Notifications {
  const scheduled = new Map<string, LocalNotification>();
  return {
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    listScheduledIds: async () => [...scheduled.keys()],
    subscribeToTaps: () => () => undefined,
  };
}
