import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { configureApi, resolveApiUrl } from '@/services/api/client';
import { createNativeDevice } from '@/services/device/native-device';

import { App } from './App';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
configureApi({ baseUrl });

const device = createNativeDevice({ healthUrl: resolveApiUrl('/health') });

registerRootComponent(() => createElement(App, { device }));
