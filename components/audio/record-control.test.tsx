import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { RecordControl } from './record-control';

import { FooterScrollLock } from '@/components/ui/footer-content';
import { createFakeDevice, FAKE_RECORDING_URI } from '@/test/fake-device';
import { recordFor, startRecording } from '@/test/record-actions';
import { renderWithProviders } from '@/test/render';
import { pressButton } from '@/test/runner-actions';

async function renderControl(mode: 'tap' | 'hold' = 'tap', device = createFakeDevice()) {
  const onRecorded = jest.fn();
  const { view } = await renderWithProviders(
    <RecordControl mode={mode} onRecorded={onRecorded} />,
    { device },
  );
  return { view, device, onRecorded };
}

async function touchButton(event: string, { pageX = 0, timestamp = 0 } = {}) {
  const button = screen.getByRole('button', { name: /Hold to talk|Stop recording/ });
  await fireEventAsync(button, event, { nativeEvent: { pageX, pageY: 0, timestamp } });
}

it('delivers a recording of one second', async () => {
  const { device, onRecorded } = await renderControl();
  await recordFor(device, 1000);
  expect(onRecorded).toHaveBeenCalledWith({ uri: FAKE_RECORDING_URI, durationMs: 1000 });
});

it.each([0, 999])('refuses a recording of %i ms as too short', async (durationMs) => {
  const { device, onRecorded } = await renderControl();
  await recordFor(device, durationMs);
  expect(screen.getByRole('alert')).toHaveTextContent(/Too short/);
  expect(onRecorded).not.toHaveBeenCalled();
});

it('stops by itself at 120 seconds', async () => {
  const { device, onRecorded } = await renderControl();
  await startRecording(device, 121_000);
  expect(onRecorded).toHaveBeenCalledWith(expect.objectContaining({ durationMs: 120_000 }));
});

it('offers to keep an interrupted recording', async () => {
  const { device, onRecorded } = await renderControl();
  await startRecording(device, 5000);
  await act(async () => device.recorder.interrupt());
  expect(onRecorded).not.toHaveBeenCalled();

  await pressButton('Keep it');
  expect(onRecorded).toHaveBeenCalledWith(expect.objectContaining({ durationMs: 5000 }));
});

it('can record again after the microphone failed to open', async () => {
  const { device, onRecorded } = await renderControl();
  device.recorder.start.mockRejectedValueOnce(new Error('microphone is busy'));
  await pressButton('Record');
  expect(await screen.findByRole('alert')).toHaveTextContent(/microphone stopped/);

  await recordFor(device, 2000);
  expect(onRecorded).toHaveBeenCalledTimes(1);
});

it('releases the microphone on unmount', async () => {
  const { view, device } = await renderControl();
  await startRecording(device, 2000);
  await view.unmountAsync();
  expect(device.recorder.isRecording()).toBe(false);
});

it('links to the settings when the microphone is denied', async () => {
  const device = createFakeDevice();
  device.permissions.setStatus('microphone', 'denied');
  await renderControl('tap', device);
  await pressButton('Open settings');
  expect(device.permissions.openSettings).toHaveBeenCalled();
});

describe('hold mode', () => {
  it('sends on release', async () => {
    const { device, onRecorded } = await renderControl('hold');
    await touchButton('responderGrant');
    await act(async () => device.recorder.advance(2000));
    await touchButton('responderRelease', { timestamp: 2000 });
    expect(onRecorded).toHaveBeenCalledTimes(1);
  });

  it('cancels on release after a slide', async () => {
    const { device, onRecorded } = await renderControl('hold');
    await touchButton('responderGrant');
    await act(async () => device.recorder.advance(2000));
    await touchButton('responderRelease', { pageX: -120, timestamp: 2000 });
    expect(device.recorder.isRecording()).toBe(false);
    expect(onRecorded).not.toHaveBeenCalled();
  });

  it('keeps recording after a short tap', async () => {
    const { device } = await renderControl('hold');
    await touchButton('responderGrant');
    await touchButton('responderRelease', { timestamp: 100 });
    expect(device.recorder.isRecording()).toBe(true);
  });

  it('locks the footer’s scrolling for as long as it is held', async () => {
    const setScrollLock = jest.fn();
    await renderWithProviders(
      <FooterScrollLock value={setScrollLock}>
        <RecordControl mode="hold" onRecorded={jest.fn()} />
      </FooterScrollLock>,
    );
    await touchButton('responderGrant');
    expect(setScrollLock).toHaveBeenLastCalledWith(true);

    await touchButton('responderRelease', { timestamp: 100 });
    expect(setScrollLock).toHaveBeenLastCalledWith(false);
  });

  it('starts on a screen reader’s activation', async () => {
    const { device } = await renderControl('hold');
    await touchButton('accessibilityAction');
    expect(device.recorder.isRecording()).toBe(true);
  });
});
