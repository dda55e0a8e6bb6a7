import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { DisplayContext } from '@/hooks/use-display';
import { configureApi, resolveApiUrl } from '@/services/api/client';
import type { Device } from '@/services/device/types';
import { applyLanguage } from '@/services/i18n';

import { attachFakeApi } from './fake-api/attach-fake-api';

/** On a phone `localhost` is the phone itself, so the API is looked for on Metro's host. */
function getDevelopmentApiUrl(): string {
  const metroHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${metroHost ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
}

/* eslint-disable @typescript-eslint/no-require-imports -- A browser cannot evaluate native modules. */
function createDevice(): Device {
  if (Platform.OS === 'web') return require('./stand-ins/browser-device').createBrowserDevice();
  const { createNativeDevice } = require('@/services/device/native-device');
  return createNativeDevice({ healthUrl: resolveApiUrl('/health') });
}

function createRoot(device: Device): ReactElement {
  const app = createElement(App, { device });
  if (Platform.OS !== 'web') return app;
  const { browserDisplay, fontScaleStore } = require('./stand-ins/browser-display');
  // Browser tests switch these on an open screen, which saves a page load per variant.
  Object.assign(globalThis, { applyLanguage, setFontScale: fontScaleStore.set });
  return createElement(DisplayContext, { value: browserDisplay }, app);
}
/* eslint-enable @typescript-eslint/no-require-imports */

configureApi({ baseUrl: process.env.EXPO_PUBLIC_API_URL ?? getDevelopmentApiUrl() });

const device = process.env.EXPO_PUBLIC_FAKE_API ? attachFakeApi(createDevice()) : createDevice();
const root = createRoot(device);

registerRootComponent(() => root);
