import { viewCapture } from './view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/capture.png' }));

it('turns the bare path that iOS returns into a file URI', async () => {
  expect(await viewCapture.capture({ current: null })).toBe('file:///tmp/capture.png');
});
