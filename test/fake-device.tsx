import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { getDownloadName } from '@/services/device/file-names';
import { createPlayback } from '@/services/device/playback';
import type {
  CameraViewProps,
  DateTimePickerProps,
  Device,
  LocalNotification,
  PermissionName,
  PermissionStatus,
  Photo,
  PickedDocument,
  Playback,
  PlaybackOptions,
  RecordingOptions,
  TextScript,
} from '@/services/device/types';

export const FAKE_PHOTO: Photo = { uri: 'file:///temporary/photo.jpg', width: 800, height: 600 };
export const FAKE_RECORDING_URI = 'file:///temporary/recording.wav';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeSecureStore() {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: jest.fn(async (key: string) => void items.delete(key)),
  };
}

/** Everything is granted at first. Requesting an undetermined permission grants it. */
function createFakePermissions() {
  const statuses = new Map<PermissionName, PermissionStatus>();
  return {
    getStatus: jest.fn(async (name: PermissionName) => statuses.get(name) ?? 'granted'),
    request: jest.fn(async (name: PermissionName): Promise<PermissionStatus> => {
      if (statuses.get(name) === 'denied') return 'denied';
      statuses.set(name, 'granted');
      return 'granted';
    }),
    openSettings: jest.fn(async () => undefined),
    setStatus: (name: PermissionName, status: PermissionStatus) => void statuses.set(name, status),
  };
}

function createFakeRecorder() {
  let activeOptions: RecordingOptions | undefined;
  let durationMs = 0;
  return {
    start: jest.fn(async (options: RecordingOptions) => {
      activeOptions = options;
      durationMs = 0;
      return {
        async stop() {
          activeOptions = undefined;
          return durationMs > 0 ? { uri: FAKE_RECORDING_URI, durationMs } : null;
        },
        async cancel() {
          activeOptions = undefined;
        },
      };
    }),
    advance(elapsedMs: number) {
      if (!activeOptions) throw new Error('advance requires an active recording');
      durationMs = Math.min(durationMs + elapsedMs, activeOptions.maxDurationMs);
      activeOptions.onProgress({ level: 0.5, durationMs });
    },
    interrupt: () => activeOptions?.onInterruption(),
    isRecording: () => activeOptions !== undefined,
  };
}

/** Plays until it is stopped. */
function startFakePlayback(_source: string, _options?: PlaybackOptions): Playback {
  const playback = createPlayback(async () => undefined);
  return { finished: playback.finished, stop: jest.fn(playback.stop) };
}

function createFakeFiles() {
  const keys = new Set<string>();
  let savedCount = 0;
  const findUri = (key: string) => (keys.has(key) ? `file:///${key}` : null);
  return {
    save: jest.fn(async (userId: string, _uri: string) => {
      const key = `users/${userId}/${++savedCount}`;
      keys.add(key);
      return key;
    }),
    getUri: jest.fn(async (key: string) => findUri(key)),
    remove: jest.fn(async (key: string) => void keys.delete(key)),
    download: jest.fn(async (userId: string, url: string) => {
      const key = `users/${userId}/${getDownloadName(url)}`;
      keys.add(key);
      return `file:///${key}`;
    }),
    findDownload: jest.fn(async (userId: string, url: string) =>
      findUri(`users/${userId}/${getDownloadName(url)}`),
    ),
    removeAll: jest.fn(async (userId: string) => {
      keys.forEach((key) => key.startsWith(`users/${userId}/`) && keys.delete(key));
    }),
    writeTemporary: jest.fn(
      async (fileName: string, _content: Uint8Array | string) => `file:///temporary/${fileName}`,
    ),
    clearCache: jest.fn(async () => undefined),
    writeRecording: jest.fn(async (_wav: Uint8Array) => 'file:///recordings/recording.wav'),
    findRecording: jest.fn(async (uri: string): Promise<string | null> => uri),
    removeRecordingsExcept: jest.fn(async (_keptUris: string[]) => undefined),
    getUploadPart: jest.fn(async (uri: string) => new Blob([uri])),
    listKeys: () => [...keys],
  };
}

function createFakeNotifications() {
  const scheduled = new Map<string, LocalNotification>();
  const taps = createEmitter<string>();
  return {
    schedule: jest.fn(async (item: LocalNotification) => void scheduled.set(item.id, item)),
    cancel: jest.fn(async (id: string) => void scheduled.delete(id)),
    listScheduledIds: jest.fn(async () => [...scheduled.keys()]),
    subscribeToTaps: taps.subscribe,
    tap: taps.emit,
  };
}

function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

function createFakeClipboard() {
  let content = '';
  return {
    getText: jest.fn(async () => content),
    setText: jest.fn(async (text: string) => void (content = text)),
  };
}

/** Drive it with `fireEvent(screen.getByTestId('camera'), 'qrCode', text)`, `'ready'` or `'error'`. */
function FakeCameraView({ ref }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => FAKE_PHOTO }));
  return <View testID="camera" />;
}

/** Drive it with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function FakeDateTimePicker({ accessibilityLabel, formattedValue }: DateTimePickerProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} accessibilityValue={{ text: formattedValue }} />
  );
}

export function createFakeDevice() {
  return {
    secureStore: createFakeSecureStore(),
    permissions: createFakePermissions(),
    recorder: createFakeRecorder(),
    audioPlayer: { play: jest.fn(startFakePlayback) },
    voice: { speak: jest.fn(startFakePlayback) },
    CameraView: FakeCameraView,
    imagePicker: { pick: jest.fn(async (_source: string): Promise<Photo | null> => FAKE_PHOTO) },
    textRecognizer: {
      recognizeLines: jest.fn(async (_uri: string, _script: TextScript): Promise<string[]> => []),
    },
    documentPicker: { pick: jest.fn(async (): Promise<PickedDocument | null> => null) },
    files: createFakeFiles(),
    sharing: {
      shareText: jest.fn(async (_text: string) => undefined),
      shareFile: jest.fn(async (_uri: string, _options: object) => undefined),
    },
    viewCapture: { capture: jest.fn(async () => 'file:///temporary/capture.png') },
    clipboard: createFakeClipboard(),
    notifications: createFakeNotifications(),
    DateTimePicker: FakeDateTimePicker,
    network: createFakeNetwork(),
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
