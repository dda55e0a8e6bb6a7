import { audioPlayer } from './audio-player';
import { CameraView } from './camera-view';
import { clipboard } from './clipboard';
import { DateTimePicker } from './date-time-picker';
import { documentPicker } from './document-picker';
import { files } from './files';
import { imagePicker } from './image-picker';
import { openMicrophone } from './microphone';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { createRecorder } from './recorder';
import { secureStore } from './secure-store';
import { sharing } from './sharing';
import { textRecognizer } from './text-recognizer';
import type { Device } from './types';
import { viewCapture } from './view-capture';
import { voice } from './voice';

export function createNativeDevice({ healthUrl }: { healthUrl: string }): Device {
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
    viewCapture,
    clipboard,
    notifications: createNotifications(),
    DateTimePicker,
    network: createNetwork(healthUrl),
  };
}
