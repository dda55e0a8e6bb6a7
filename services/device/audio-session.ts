import { setAudioModeAsync } from 'expo-audio';

/**
 * The PCM stream leaves the iOS session record-only and in measurement mode, which is quiet.
 * expo-audio resets the mode only for `doNotMix`.
 */
export function enablePlayback(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: 'doNotMix',
  });
}
