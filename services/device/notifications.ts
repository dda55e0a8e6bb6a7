import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from './types';

const CHANNEL_ID = 'reminders';

export function createNotifications(): Notifications {
  // Without a handler, a notification that fires in the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule({ id, title, body, date, url, channelName }) {
      if (Platform.OS === 'android') {
        await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: ExpoNotifications.AndroidImportance.DEFAULT,
        });
      }
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
        const url = response?.notification.request.content.data?.url;
        if (typeof url !== 'string') return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(url);
      }
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
