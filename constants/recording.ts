export const MIN_RECORDING_MS = 1_000;
export const MAX_RECORDING_MS = 120_000;
export const SLOW_PLAYBACK_RATE = 0.75;
