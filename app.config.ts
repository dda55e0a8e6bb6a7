import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import embeddedFonts from './constants/embedded-fonts.json';
import permissionPrompts from './locales/permission-prompts.json';

const APP_ID = 'app.tongzhuo.mobile';
const BRAND_COLOR = '#5C94FC';
const STORAGE_SIZE_KEY = 'AsyncStorage_db_size_in_MB';

/** Expo's `locales` option, which iOS reads. Android words its own permission prompts. */
const locales = Object.fromEntries(
  Object.entries(permissionPrompts).map(([language, prompts]) => [
    language === 'zh' ? 'zh-Hans' : language,
    {
      ios: {
        NSMicrophoneUsageDescription: prompts.microphone,
        NSCameraUsageDescription: prompts.camera,
        NSPhotoLibraryUsageDescription: prompts.photos,
      },
    },
  ]),
);
const { microphone, camera, photos } = permissionPrompts.en;

const config: ExpoConfig = {
  name: 'Tongzhuo',
  slug: 'tongzhuo',
  version: '1.0.0',
  scheme: 'tongzhuo',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    // Embedded fonts are there at the first frame. Loading the 10 MB Chinese one would delay it.
    [
      'expo-font',
      {
        ios: { fonts: embeddedFonts.map(({ path }) => path) },
        android: {
          fonts: embeddedFonts.map(({ fontFamily, path, weight }) => ({
            fontFamily,
            fontDefinitions: [{ path, weight }],
          })),
        },
      },
    ],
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
        microphonePermission: microphone,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    // `microphonePermission: false` on either plugin would strip RECORD_AUDIO from the whole app.
    ['expo-camera', { cameraPermission: camera, microphonePermission: microphone }],
    [
      'expo-image-picker',
      {
        photosPermission: photos,
        cameraPermission: camera,
        microphonePermission: microphone,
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
