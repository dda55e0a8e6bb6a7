import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from './types';

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

const calls: Record<PermissionName, { get: PermissionCall; request: PermissionCall }> = {
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

export const permissions: Permissions = {
  // Android reports "denied" for an expired one-time grant, although it would prompt again.
  async getStatus(name): Promise<PermissionStatus> {
    const { granted, canAskAgain } = await calls[name].get();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async request(name) {
    const { granted } = await calls[name].request();
    return granted ? 'granted' : 'denied';
  },
  openSettings: () => Linking.openSettings(),
};
