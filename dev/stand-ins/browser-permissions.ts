import type { Permissions, PermissionStatus } from '@/services/device/types';

const STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

export const permissions: Permissions = {
  async getStatus(name) {
    if (name === 'notifications') return 'granted';
    const { state } = await navigator.permissions.query({ name });
    return STATUSES[state];
  },

  async request(name) {
    if (name === 'notifications') return 'granted';
    if ((await permissions.getStatus(name)) === 'denied') return 'denied';
    try {
      const constraints = name === 'microphone' ? { audio: true } : { video: true };
      const stream = await navigator.mediaDevices.getUserMedia(constraints);
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch {
      return 'denied';
    }
  },

  async openSettings() {
    window.alert('A phone opens its Settings app here. In a browser, use the site settings.');
  },
};
