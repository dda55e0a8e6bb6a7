import { AppState } from 'react-native';

import { encodeWav } from '@/utils/wav';

import type { FileStore, Recorder } from './types';

export const RECORDING_SAMPLE_RATE = 16_000;

/** Buffers arrive every 100 ms. The stream emits no event when a phone call stops it. */
const STALL_TIMEOUT_MS = 2_000;
const METER_FLOOR_DB = -60;
const METER_CEILING_DB = -12;
const FULL_SCALE = 32_768;

export type SampleListener = (samples: Int16Array, sampleRate: number) => void;

/** Starts delivering mono samples and resolves to a function that releases the microphone. */
export type OpenMicrophone = (onSamples: SampleListener) => Promise<() => Promise<void>>;

function measureLevel(samples: Int16Array): number {
  const energy = samples.reduce((total, sample) => total + sample * sample, 0);
  const decibels = 20 * Math.log10(Math.sqrt(energy / samples.length) / FULL_SCALE);
  const level = (decibels - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB);
  return Math.min(1, Math.max(0, level));
}

/** Builds WAV recordings from a PCM stream, since Android has no WAV recorder. */
export function createRecorder(
  openMicrophone: OpenMicrophone,
  files: Pick<FileStore, 'writeRecording'>,
): Recorder {
  return {
    async start({ maxDurationMs, onProgress, onInterruption }) {
      const chunks: Int16Array[] = [];
      let sampleCount = 0;
      let sampleRate = RECORDING_SAMPLE_RATE;
      let isCapturing = true;
      let stallTimer: ReturnType<typeof setTimeout> | undefined;
      let closing: Promise<void> | undefined;

      const getDurationMs = () => Math.floor((sampleCount * 1000) / sampleRate);

      function interruptCapture() {
        if (!isCapturing) return;
        isCapturing = false;
        onInterruption();
      }

      function restartStallTimer() {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(interruptCapture, STALL_TIMEOUT_MS);
      }

      const closeMicrophone = await openMicrophone((samples, deliveredRate) => {
        if (!isCapturing) return;
        restartStallTimer();
        sampleRate = deliveredRate;
        const remainingCount = Math.floor((maxDurationMs * sampleRate) / 1000) - sampleCount;
        const chunk = samples.slice(0, remainingCount);
        if (chunk.length === 0) return;
        chunks.push(chunk);
        sampleCount += chunk.length;
        onProgress({ level: measureLevel(chunk), durationMs: getDurationMs() });
      });
      restartStallTimer();

      // Android keeps the stream open in the background but fills it with silence.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') interruptCapture();
      });

      function endCapture() {
        isCapturing = false;
        clearTimeout(stallTimer);
        appStateSubscription.remove();
        closing ??= closeMicrophone();
        return closing;
      }

      return {
        cancel: endCapture,
        async stop() {
          await endCapture();
          if (sampleCount === 0) return null;
          const uri = await files.writeRecording(encodeWav(chunks, sampleRate));
          return { uri, durationMs: getDurationMs() };
        },
      };
    },
  };
}
