import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useScreenLeave } from './use-screen-leave';

import { useDevice } from '@/contexts/device-context';
import { acquireAudioFocus } from '@/services/audio-focus';
import { createPlayback } from '@/services/device/playback';
import type { Device, Playback, PlaybackOptions } from '@/services/device/types';
import { showToast } from '@/services/toast';

/** The device voice speaks `text` when `uri` is absent or cannot be played. */
export interface AudioSource {
  uri?: string;
  text?: string;
}

function playSource(device: Device, { uri, text }: AudioSource, options: PlaybackOptions) {
  return createPlayback(async ({ signal, finish }) => {
    async function waitUntilFinished(playback: Playback) {
      signal.addEventListener('abort', () => playback.stop());
      await playback.finished;
      finish();
    }
    if (uri) {
      try {
        return await waitUntilFinished(device.audioPlayer.play(uri, options));
      } catch (error) {
        if (!text || signal.aborted) throw error;
      }
    }
    await waitUntilFinished(device.voice.speak(text ?? '', { rate: options.rate }));
  });
}

/** Plays one sound at a time across the app, and stops it when the user leaves the screen. */
export function usePlayback() {
  const { t } = useTranslation('audio');
  const device = useDevice();
  const playbackRef = useRef<Playback>(null);
  const [isPlaying, setIsPlaying] = useState(false);

  const stop = useCallback(() => playbackRef.current?.stop(), []);

  /** Resolves to true if the sound played to its end. */
  const play = useCallback(
    async (source: AudioSource, options: PlaybackOptions = {}): Promise<boolean> => {
      let isStopped = false;
      acquireAudioFocus(() => handle.stop());
      const playback = playSource(device, source, options);
      const handle: Playback = {
        finished: playback.finished,
        stop() {
          isStopped = true;
          playback.stop();
        },
      };
      playbackRef.current = handle;
      setIsPlaying(true);
      try {
        await playback.finished;
        return !isStopped;
      } catch {
        showToast(t(source.uri ? 'playback.failed' : 'playback.noVoice'), 'danger');
        return false;
      } finally {
        if (playbackRef.current === handle) setIsPlaying(false);
      }
    },
    [device, t],
  );

  useScreenLeave(stop);
  useEffect(() => {
    if (!isPlaying) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') stop();
    });
    return () => subscription.remove();
  }, [isPlaying, stop]);

  return { isPlaying, play, stop };
}
