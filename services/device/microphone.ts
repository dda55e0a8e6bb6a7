import { AudioModule } from 'expo-audio';

import { enablePlayback } from './audio-session';
import { RECORDING_SAMPLE_RATE, type OpenMicrophone } from './recorder';

export const openMicrophone: OpenMicrophone = async (onSamples) => {
  const stream = new AudioModule.AudioStream({
    sampleRate: RECORDING_SAMPLE_RATE,
    channels: 1,
    encoding: 'int16',
  });
  const subscription = stream.addListener('audioStreamBuffer', (buffer) => {
    onSamples(new Int16Array(buffer.data), buffer.sampleRate);
  });

  async function closeMicrophone() {
    subscription.remove();
    stream.stop();
    stream.release();
    // A failure here must not lose the recording; each playback sets the mode again.
    await enablePlayback().catch(() => undefined);
  }

  try {
    await stream.start();
  } catch (error) {
    await closeMicrophone();
    throw error;
  }
  return closeMicrophone;
};
