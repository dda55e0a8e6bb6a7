import { waitFor } from '@testing-library/react-native';

import { ListenButton } from './listen-button';

import { createFakeDevice } from '@/test/fake-device';
import { renderWithProviders } from '@/test/render';
import { pressButton } from '@/test/runner-actions';

it('plays the server audio when there is some', async () => {
  const { device } = await renderWithProviders(
    <ListenButton url="/media/a.wav" text="茶" autoPlay />,
  );
  await waitFor(() =>
    expect(device.audioPlayer.play).toHaveBeenCalledWith('http://api.test/media/a.wav', {
      rate: 1,
    }),
  );
  expect(device.voice.speak).not.toHaveBeenCalled();
});

it('speaks slowly with the device voice when there is no audio', async () => {
  const { device } = await renderWithProviders(<ListenButton text="茶" slow />);
  await pressButton('Listen slowly');
  expect(device.voice.speak).toHaveBeenCalledWith('茶', { rate: 0.75 });
});

it('falls back to the device voice when the audio fails', async () => {
  const device = createFakeDevice();
  device.audioPlayer.play.mockImplementation(() => ({
    finished: Promise.reject(new Error('offline')),
    stop: jest.fn(),
  }));
  await renderWithProviders(<ListenButton url="file:///a.wav" text="茶" />, { device });
  await pressButton('Listen');
  expect(device.voice.speak).toHaveBeenCalledWith('茶', { rate: 1 });
});

it('stops one sound when another starts', async () => {
  const { device } = await renderWithProviders(
    <>
      <ListenButton text="茶" />
      <ListenButton text="茶" slow />
    </>,
  );
  await pressButton('Listen');
  await pressButton('Listen slowly');
  expect(device.voice.speak.mock.results[0]?.value.stop).toHaveBeenCalled();
});

it('stops when its screen is left', async () => {
  const { view, device } = await renderWithProviders(<ListenButton text="茶" />);
  await pressButton('Listen');
  await view.unmountAsync();
  expect(device.voice.speak.mock.results[0]?.value.stop).toHaveBeenCalled();
});
