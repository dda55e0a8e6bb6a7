import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { audioPlayer } from './audio-player';
import type { PlaybackOptions } from './types';

const mockPlayer = {
  currentStatus: { isLoaded: true },
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  seekTo: jest.fn(async () => undefined),
  setPlaybackRate: jest.fn(),
  addListener: jest.fn((_event: string, _listener: (status: Partial<AudioStatus>) => void) => ({
    remove: jest.fn(),
  })),
};
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(async () => undefined),
}));

const emitStatus = (status: Partial<AudioStatus>) =>
  mockPlayer.addListener.mock.lastCall?.[1](status);

async function startPlayback(options?: PlaybackOptions) {
  const playback = audioPlayer.play('file:///a.wav', options);
  await jest.advanceTimersByTimeAsync(0);
  return playback;
}

beforeEach(() => jest.clearAllMocks().useFakeTimers());
afterEach(() => jest.useRealTimers());

it('releases the player when the audio ends', async () => {
  const playback = await startPlayback();
  emitStatus({ didJustFinish: true });
  await playback.finished;
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

it('seeks to the start of a range with no tolerance', async () => {
  await startPlayback({ range: { startMs: 500, endMs: 800 } });
  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0.5, 0, 0);
});

it('stops at the end of a range', async () => {
  await startPlayback({ range: { startMs: 500, endMs: 800 } });
  emitStatus({ currentTime: 0.81 });
  expect(mockPlayer.pause).toHaveBeenCalled();
});

it('keeps the audio session active for a recording that follows', async () => {
  await startPlayback();
  expect(jest.mocked(createAudioPlayer).mock.lastCall?.[1]?.keepAudioSessionActive).toBe(true);
});

it('rejects when the player reports an error', async () => {
  const playback = await startPlayback();
  emitStatus({ error: 'not found' });
  await expect(playback.finished).rejects.toThrow('not found');
});

it('creates no player when stopped at once', async () => {
  audioPlayer.play('file:///a.wav').stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(createAudioPlayer).not.toHaveBeenCalled();
});
