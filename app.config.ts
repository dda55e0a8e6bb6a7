import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'app.tongzhuo.mobile';
const BRAND_COLOR = '#5C94FC';
const STORAGE_SIZE_KEY = 'AsyncStorage_db_size_in_MB';
const MICROPHONE_TEXT = 'Tongzhuo records your voice to give feedback on your pronunciation.';
const CAMERA_TEXT = 'Tongzhuo uses the camera to read text, scan class codes and add pictures.';
const PHOTOS_TEXT =
  'Tongzhuo opens the photo you choose to read its text or add it to an exercise.';

const config: ExpoConfig = {
  name: 'Tongzhuo',
  slug: 'tongzhuo',
  version: '1.0.0',
  scheme: 'tongzhuo',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_TEXT,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    // `microphonePermission: false` on either plugin would strip RECORD_AUDIO from the whole app.
    ['expo-camera', { cameraPermission: CAMERA_TEXT, microphonePermission: MICROPHONE_TEXT }],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_TEXT,
        cameraPermission: CAMERA_TEXT,
        microphonePermission: MICROPHONE_TEXT,
      },
    ],
  ],
};

// The default of 6 MB is less than the caches of a few users who share a phone.
export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter((item) => !('key' in item) || item.key !== STORAGE_SIZE_KEY),
    { type: 'property', key: STORAGE_SIZE_KEY, value: '100' },
  ];
  return gradleConfig;
});
