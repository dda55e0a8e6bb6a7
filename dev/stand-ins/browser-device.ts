import { captureRef } from 'react-native-view-shot';

import { clipboard } from '@/services/device/clipboard';
import { documentPicker } from '@/services/device/document-picker';
import { imagePicker } from '@/services/device/image-picker';
import { createRecorder } from '@/services/device/recorder';
import type { Device, Network, SecureStore, Sharing } from '@/services/device/types';

import { audioPlayer, openMicrophone, voice } from './browser-audio';
import { CameraView } from './browser-camera-view';
import { DateTimePicker } from './browser-date-time-picker';
import { files, getTemporaryFileName } from './browser-files';
import { declareBrowserFonts } from './browser-fonts';
import { createNotifications } from './browser-notifications';
import { permissions } from './browser-permissions';
import { textRecognizer } from './sample-text-recognizer';

const secureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const sharing: Sharing = {
  shareText: (text) => clipboard.setText(text),
  async shareFile(uri, { title }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = getTemporaryFileName(uri) ?? title;
    link.click();
  },
};

const network: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** The pickers and the clipboard are the production adapters, whose libraries support browsers. */
export function createBrowserDevice(): Device {
  declareBrowserFonts();
  return {
    secureStore,
    permissions,
    recorder: createRecorder(openMicrophone, files),
    audioPlayer,
    voice,
    CameraView,
    imagePicker,
    textRecognizer,
    documentPicker,
    files,
    sharing,
    viewCapture: { capture: (view) => captureRef(view, { format: 'png', result: 'data-uri' }) },
    clipboard,
    notifications: createNotifications(),
    DateTimePicker,
    network,
  };
}
