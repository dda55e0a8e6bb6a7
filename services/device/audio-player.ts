import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { enablePlayback } from './audio-session';
import { createPlayback } from './playback';
import type { AudioPlayer } from './types';

const PROGRESS_INTERVAL_MS = 100;
/** A range is one syllable, about 250 ms, and its end is found by polling. */
const RANGE_INTERVAL_MS = 20;
const LOAD_TIMEOUT_MS = 15_000;

export const audioPlayer: AudioPlayer = {
  play: (uri, { rate = 1, range, onProgress } = {}) =>
    createPlayback(async ({ signal, finish, fail }) => {
      await enablePlayback();
      if (signal.aborted) return;

      const player = createAudioPlayer(uri, {
        updateInterval: range ? RANGE_INTERVAL_MS : PROGRESS_INTERVAL_MS,
        // Otherwise iOS deactivates the session 100 ms after a pause, which ends a new recording.
        keepAudioSessionActive: true,
      });
      const loadTimer = setTimeout(
        () => fail(new Error(`Audio did not load within ${LOAD_TIMEOUT_MS} ms`)),
        LOAD_TIMEOUT_MS,
      );
      let isStarted = false;

      async function startPlayer() {
        isStarted = true;
        clearTimeout(loadTimer);
        player.setPlaybackRate(rate, 'high');
        // The default seek tolerance on iOS is unlimited.
        if (range) await player.seekTo(range.startMs / 1000, 0, 0);
        if (!signal.aborted) player.play();
      }

      function handleStatus(status: AudioStatus) {
        if (status.error) return fail(new Error(`Audio playback failed: ${status.error}`));
        if (!isStarted) {
          if (status.isLoaded) startPlayer().catch(fail);
          return;
        }
        const positionMs = status.currentTime * 1000;
        if (status.didJustFinish || (range && positionMs >= range.endMs)) return finish();
        onProgress?.({ positionMs, durationMs: status.duration * 1000 });
      }

      const subscription = player.addListener('playbackStatusUpdate', handleStatus);
      signal.addEventListener('abort', () => {
        clearTimeout(loadTimer);
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      });
      // A local file can load before the listener is attached.
      handleStatus(player.currentStatus);
    }),
};
