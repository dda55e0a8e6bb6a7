import { AudioModule, setAudioModeAsync } from 'expo-audio';

import { openMicrophone } from './microphone';

const mockStream = {
  start: jest.fn(async () => undefined),
  stop: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn((_event: string, _listener: (buffer: object) => void) => ({
    remove: jest.fn(),
  })),
};
jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn(() => mockStream) },
  setAudioModeAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

it('requests mono 16-bit samples at 16 kHz', async () => {
  await openMicrophone(jest.fn());
  expect(AudioModule.AudioStream).toHaveBeenCalledWith({
    sampleRate: 16_000,
    channels: 1,
    encoding: 'int16',
  });
});

it('passes on the sample rate of each buffer', async () => {
  const onSamples = jest.fn();
  await openMicrophone(onSamples);
  const buffer = { data: Int16Array.of(7).buffer, sampleRate: 44_100 };
  mockStream.addListener.mock.lastCall?.[1](buffer);
  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(7), 44_100);
});

it('restores the playback session after closing', async () => {
  const closeMicrophone = await openMicrophone(jest.fn());
  await closeMicrophone();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: 'doNotMix',
  });
});

it('releases the stream when it fails to start', async () => {
  mockStream.start.mockRejectedValueOnce(new Error('microphone is busy'));
  await expect(openMicrophone(jest.fn())).rejects.toThrow('microphone is busy');
  expect(mockStream.release).toHaveBeenCalled();
});
