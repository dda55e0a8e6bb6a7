import { useEffect, useEffectEvent } from 'react';

import { useMediaUri } from './use-media-uri';
import { usePlayback } from './use-playback';

import type { PlaybackOptions } from '@/services/device/types';

export interface AudioToggleOptions extends Omit<PlaybackOptions, 'range'> {
  /** A server file's signed path, or a local URI. */
  url?: string;
  /** Spoken by the device voice when `url` is absent or fails. */
  text?: string;
  /** Starts playing on mount, or when it turns true. */
  autoPlay?: boolean;
  /** Called when `autoPlay` starts the audio. */
  onAutoPlay?(): void;
  /** Called when the audio has played to its end. */
  onEnded?(): void;
}

/** The state and action of a control that plays one sound. */
export function useAudioToggle({
  url,
  text,
  autoPlay,
  onAutoPlay,
  onEnded,
  ...options
}: AudioToggleOptions) {
  const uri = useMediaUri(url);
  const { isPlaying, play, stop } = usePlayback();

  async function start(overrides?: PlaybackOptions) {
    if (await play({ uri, text }, { ...options, ...overrides })) onEnded?.();
  }

  const startAutomatically = useEffectEvent(() => {
    onAutoPlay?.();
    void start();
  });
  const shouldStart = Boolean(autoPlay) && (url === undefined || uri !== undefined);
  useEffect(() => {
    if (shouldStart) startAutomatically();
  }, [shouldStart]);

  return { isPlaying, start, toggle: () => (isPlaying ? stop() : void start()) };
}
