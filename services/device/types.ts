import type { ComponentType, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PermissionName = 'microphone' | 'camera' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** A mono WAV file: 16 kHz, unless the hardware only offers another rate. */
export interface Recording {
  uri: string;
  durationMs: number;
}

export interface RecordingProgress {
  /** Loudness from 0 to 1. */
  level: number;
  durationMs: number;
}

export interface RecordingOptions {
  /** Audio past this duration is discarded. */
  maxDurationMs: number;
  onProgress(progress: RecordingProgress): void;
  /** Called once if the system takes the microphone. `stop` still returns the audio so far. */
  onInterruption(): void;
}

export interface RecordingSession {
  /** Resolves to null if the microphone delivered no audio. */
  stop(): Promise<Recording | null>;
  cancel(): Promise<void>;
}

export interface Recorder {
  start(options: RecordingOptions): Promise<RecordingSession>;
}

export interface Playback {
  /** Resolves when the audio ends or is stopped; rejects if it cannot be played. */
  finished: Promise<void>;
  stop(): void;
}

export interface PlaybackProgress {
  positionMs: number;
  durationMs: number;
}

export interface PlaybackOptions {
  /** 1 is normal speed. The pitch is preserved. */
  rate?: number;
  range?: { startMs: number; endMs: number };
  onProgress?(progress: PlaybackProgress): void;
}

export interface AudioPlayer {
  play(uri: string, options?: PlaybackOptions): Playback;
}

/** The system's Mandarin text-to-speech voice. */
export interface Voice {
  speak(text: string, options?: { rate?: number }): Playback;
}

/** A JPEG file in temporary storage. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  torch?: boolean;
  /** Turns scanning on. Called once per distinct code. */
  onQrCode?(text: string): void;
  onReady?(): void;
  onError?(error: Error): void;
}

export interface ImagePicker {
  /** Resolves to null if cancelled. `camera` needs the camera permission; `gallery` needs none. */
  pick(source: 'camera' | 'gallery', options?: { maxDimension?: number }): Promise<Photo | null>;
}

export const TEXT_SCRIPTS = ['chinese', 'latin', 'japanese', 'korean', 'devanagari'] as const;
export type TextScript = (typeof TEXT_SCRIPTS)[number];

export interface TextRecognizer {
  /** Resolves to the lines in reading order, or to an empty array if there is no text. */
  recognizeLines(imageUri: string, script: TextScript): Promise<string[]>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to null if cancelled. */
  pick(): Promise<PickedDocument | null>;
}

/**
 * Persist the key that `save` returns, never a URI: iOS moves the app's directory on each update.
 */
export interface FileStore {
  /** Copies a temporary file into the user's persistent directory and returns its key. */
  save(userId: string, uri: string): Promise<string>;
  getUri(key: string): Promise<string | null>;
  remove(key: string): Promise<void>;
  /** Returns the local copy of `url`, downloading it first if needed. The query is ignored. */
  download(userId: string, url: string): Promise<string>;
  findDownload(userId: string, url: string): Promise<string | null>;
  /** Removes the user's saved files and downloads. */
  removeAll(userId: string): Promise<void>;
  writeTemporary(fileName: string, content: Uint8Array | string): Promise<string>;
  /** Removes every user's downloads and all temporary files, those of the pickers included. */
  clearCache(): Promise<void>;
  /** Stores a new recording where the system does not purge it, and returns its URI. */
  writeRecording(wav: Uint8Array): Promise<string>;
  /** Returns the current URI of a recording that an earlier run of the app knew as `uri`. */
  findRecording(uri: string): Promise<string | null>;
  removeRecordingsExcept(keptUris: string[]): Promise<void>;
  /** Returns a value for `FormData.append`. */
  getUploadPart(uri: string): Promise<Blob>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, options: { mimeType: string; title: string }): Promise<void>;
}

export interface ViewCapture {
  /** Returns the URI of a PNG file. The view needs `collapsable={false}` and a background. */
  capture(view: RefObject<View | null>): Promise<string>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface LocalNotification {
  /** Scheduling an existing id replaces that notification. */
  id: string;
  title: string;
  body: string;
  date: Date;
  /** The deep link that a tap opens. */
  url: string;
  /** The translated category name in Android's notification settings. */
  channelName: string;
}

export interface Notifications {
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The value as text, for platforms where the picker opens from a button. */
  formattedValue: string;
  onChange(value: Date): void;
  minimumDate?: Date;
  accessibilityLabel: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  colors: { text: string; background: string; accent: string };
}

export interface Network {
  /** Reports whether the API server is reachable: once on subscription, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Device {
  secureStore: SecureStore;
  permissions: Permissions;
  recorder: Recorder;
  audioPlayer: AudioPlayer;
  voice: Voice;
  CameraView: ComponentType<CameraViewProps>;
  imagePicker: ImagePicker;
  textRecognizer: TextRecognizer;
  documentPicker: DocumentPicker;
  files: FileStore;
  sharing: Sharing;
  viewCapture: ViewCapture;
  clipboard: Clipboard;
  notifications: Notifications;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  network: Network;
}
