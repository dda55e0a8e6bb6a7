import type { Playback } from './types';

export interface PlaybackControl {
  /** Aborted when the playback ends for any reason. Release resources on its `abort` event. */
  signal: AbortSignal;
  finish(): void;
  fail(error: unknown): void;
}

/** Gives an asynchronous `start` function a handle that can stop it at any step. */
export function createPlayback(start: (control: PlaybackControl) => Promise<void>): Playback {
  const controller = new AbortController();
  const finish = () => controller.abort();
  const finished = new Promise<void>((resolve, reject) => {
    const fail = (error: unknown) => {
      reject(error);
      finish();
    };
    controller.signal.addEventListener('abort', () => resolve());
    start({ signal: controller.signal, finish, fail }).catch(fail);
  });
  return { finished, stop: finish };
}
