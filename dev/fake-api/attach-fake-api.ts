import { createFakeApi } from './fake-api';

import { configureApi, resolveApiUrl } from '@/services/api/client';
import type { Device } from '@/services/device/types';

/**
 * Points the API client at a new in-memory API and returns the device to use with it. That API
 * forgets everything on reload, so the device forgets the session too.
 */
export function attachFakeApi(device: Device): Device {
  configureApi({ baseUrl: resolveApiUrl('/'), fetch: createFakeApi().fetch });
  return {
    ...device,
    secureStore: {
      getItem: async () => null,
      setItem: async () => undefined,
      removeItem: async () => undefined,
    },
    network: {
      subscribe(listener) {
        listener(true);
        return () => undefined;
      },
    },
  };
}
