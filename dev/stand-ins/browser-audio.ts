import { createPlayback } from '@/services/device/playback';
import { RECORDING_SAMPLE_RATE, type OpenMicrophone } from '@/services/device/recorder';
import type { AudioPlayer, Voice } from '@/services/device/types';

const POLL_INTERVAL_MS = 30;
const SILENT_MS_PER_CHARACTER = 250;

/** Posts 16-bit samples in 96 ms batches, close to a phone's buffer size. */
const CAPTURE_WORKLET = `
registerProcessor('capture', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    for (const sample of channel) this.samples.push(Math.max(-1, Math.min(1, sample)) * 32767);
    if (this.samples.length >= 1536) this.port.postMessage(Int16Array.from(this.samples.splice(0)));
    return true;
  }
});`;

export const openMicrophone: OpenMicrophone = async (onSamples) => {
  const context = new AudioContext({ sampleRate: RECORDING_SAMPLE_RATE });
  const worklet = new Blob([CAPTURE_WORKLET], { type: 'text/javascript' });
  await context.audioWorklet.addModule(URL.createObjectURL(worklet));
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const node = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  node.port.onmessage = (event: MessageEvent<Int16Array>) => {
    onSamples(event.data, context.sampleRate);
  };
  context.createMediaStreamSource(stream).connect(node);
  return async () => {
    stream.getTracks().forEach((track) => track.stop());
    await context.close();
  };
};

export const audioPlayer: AudioPlayer = {
  play: (uri, { rate = 1, range, onProgress } = {}) =>
    createPlayback(async ({ signal, finish, fail }) => {
      const audio = new Audio(uri);
      audio.playbackRate = rate;
      audio.currentTime = (range?.startMs ?? 0) / 1000;
      audio.onended = finish;
      audio.onerror = () => fail(new Error(`Audio playback failed: ${audio.error?.message}`));
      const timer = setInterval(() => {
        const positionMs = audio.currentTime * 1000;
        if (range && positionMs >= range.endMs) finish();
        else if (audio.duration) onProgress?.({ positionMs, durationMs: audio.duration * 1000 });
      }, POLL_INTERVAL_MS);
      signal.addEventListener('abort', () => {
        clearInterval(timer);
        audio.pause();
      });
      await audio.play();
    }),
};

/** A browser without voices, such as headless Chromium, stays silent for a plausible duration. */
export const voice: Voice = {
  speak: (text, { rate = 1 } = {}) =>
    createPlayback(async ({ signal, finish }) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = 'zh-CN';
      utterance.rate = rate;
      utterance.onend = finish;
      utterance.onerror = () => setTimeout(finish, (text.length * SILENT_MS_PER_CHARACTER) / rate);
      signal.addEventListener('abort', () => speechSynthesis.cancel());
      speechSynthesis.speak(utterance);
    }),
};
