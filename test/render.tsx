import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { useLayoutEffect, type ReactElement } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import { SyncProvider } from '@/contexts/sync-context';
import { configureApi, type Fetch } from '@/services/api/client';
import { loadPreferences } from '@/services/preferences';
import type { Profile } from '@/services/session-storage';
import { toastStore } from '@/services/toast';

import { createFakeDevice } from './fake-device';
import { createMockApi, type MockRoutes } from './mock-api';

export interface RenderOptions {
  /** Overrides of the signed-in profile, or null for a signed-out user. */
  profile?: Partial<Profile> | null;
  device?: ReturnType<typeof createFakeDevice>;
  routes?: MockRoutes;
  /** Replaces `routes`, for example with the in-memory API of dev/. */
  fetch?: Fetch;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'student@example.com',
    role: 'student',
    displayName: 'Test Student',
    uiLanguage: 'en',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadPreferences();
  toastStore.set(null);
});

/** Renders `element` directly under the app's providers, with a fake device and a mock API. */
export async function renderInApp(
  element: ReactElement,
  { profile, device = createFakeDevice(), routes, fetch }: RenderOptions = {},
) {
  const mockApi = createMockApi(routes);
  configureApi({ baseUrl: 'http://api.test', fetch: fetch ?? mockApi.fetch });
  const session = profile === null ? null : { token: 'test-token', profile: buildProfile(profile) };
  const view = await renderAsync(
    <AppProviders device={device} initialSession={session}>
      {element}
    </AppProviders>,
  );
  return { view, device, requests: mockApi.requests };
}

function DisableQueryRetries() {
  const queryClient = useQueryClient();
  useLayoutEffect(() => queryClient.setQueryDefaults([], { retry: false }), [queryClient]);
  return null;
}

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of a navigator. `navigate` records where it tries to go. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const navigate = jest.fn();
  const navigationRef = createNavigationContainerRef();
  const result = await renderInApp(
    <SyncProvider userId={buildProfile(options.profile ?? {}).id}>
      <DisableQueryRetries />
      <NavigationContainer
        ref={navigationRef}
        onUnhandledAction={({ type, payload }) => navigate({ type, ...payload })}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </SyncProvider>,
    options,
  );
  return { ...result, navigate };
}
