import { File, Paths } from 'expo-file-system';

import { viewCapture } from './view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw==' }));

it('writes the picture to the cache', async () => {
  const uri = await viewCapture.capture({ current: null });

  expect(uri.startsWith(Paths.cache.uri)).toBe(true);
  expect([...(await new File(uri).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});
