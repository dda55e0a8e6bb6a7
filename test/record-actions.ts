import { act } from '@testing-library/react-native';

import type { FakeDevice } from './fake-device';
import { pressButton } from './runner-actions';

export async function startRecording(device: FakeDevice, durationMs: number): Promise<void> {
  await pressButton('Record');
  await act(async () => device.recorder.advance(durationMs));
}

export async function recordFor(device: FakeDevice, durationMs: number): Promise<void> {
  await startRecording(device, durationMs);
  await pressButton('Stop recording');
}
