import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { url: 'tongzhuo://assignments/1' } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

it('reports the tap that launched the app and then clears it', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('tongzhuo://assignments/1');
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
