let stopOwner: (() => void) | undefined;

/**
 * Makes the caller the only source or recorder of sound. `stop` is called when another caller takes
 * over, and must do nothing if the sound has already ended.
 */
export function acquireAudioFocus(stop: () => void): void {
  const stopPrevious = stopOwner;
  stopOwner = stop;
  stopPrevious?.();
}
