import { getRecordingPermissionsAsync, type PermissionResponse } from 'expo-audio';

import { permissions } from './permissions';

jest.mock('expo-audio', () => ({ getRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('expo-notifications', () => ({}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps %j to %s', async (response, expected) => {
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValue(response as PermissionResponse);
  expect(await permissions.getStatus('microphone')).toBe(expected);
});
