import { Linking } from 'react-native';

import { RootNavigator } from '@/navigation/root-navigator';

import { renderInApp, type RenderOptions } from './render';

/** Renders the whole app, opened at the deep link `path` if one is given. */
export function renderApp({ path, ...options }: RenderOptions & { path?: string } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `tongzhuo://${path}` : null);
  return renderInApp(<RootNavigator />, options);
}
