import { AppState } from 'react-native';

import { createRecorder, type SampleListener } from './recorder';

async function startRecording(maxDurationMs = 120_000) {
  let emitSamples: SampleListener = () => undefined;
  const closeMicrophone = jest.fn(async () => undefined);
  const writeRecording = jest.fn(async (_wav: Uint8Array) => 'file:///a');
  const callbacks = { onProgress: jest.fn(), onInterruption: jest.fn() };
  const recorder = createRecorder(
    async (onSamples) => {
      emitSamples = onSamples;
      return closeMicrophone;
    },
    { writeRecording },
  );
  const session = await recorder.start({ maxDurationMs, ...callbacks });
  const readWav = () => Buffer.from(writeRecording.mock.lastCall?.[0] ?? []);
  return { session, emitSamples, closeMicrophone, writeRecording, readWav, ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('writes the samples in order after a mono 16-bit WAV header', async () => {
  const { session, emitSamples, readWav } = await startRecording();
  emitSamples(Int16Array.of(1, -2), 16_000);
  emitSamples(Int16Array.of(3), 16_000);
  await session.stop();

  expect(readWav().toString('hex')).toBe(
    ['52494646', '2a000000', '57415645', '666d7420', '10000000', '0100', '0100', '803e0000']
      .concat(['007d0000', '0200', '1000', '64617461', '06000000', '0100', 'feff', '0300'])
      .join(''),
  );
});

it('uses the delivered sample rate rather than the requested one', async () => {
  const { session, emitSamples, readWav } = await startRecording();
  emitSamples(new Int16Array(48_000), 48_000);

  expect((await session.stop())?.durationMs).toBe(1000);
  expect(readWav().readUInt32LE(24)).toBe(48_000);
});

it('returns null when the microphone delivered nothing', async () => {
  const { session } = await startRecording();
  expect(await session.stop()).toBeNull();
});

it('discards audio past the maximum duration', async () => {
  const { session, emitSamples } = await startRecording(1500);
  for (let second = 0; second < 3; second++) emitSamples(new Int16Array(16_000), 16_000);
  expect((await session.stop())?.durationMs).toBe(1500);
});

it('reports level 0 for silence and 1 for a loud buffer', async () => {
  const { emitSamples, onProgress } = await startRecording();
  emitSamples(new Int16Array(1600), 16_000);
  emitSamples(new Int16Array(1600).fill(20_000), 16_000);

  expect(onProgress.mock.calls).toEqual([
    [{ level: 0, durationMs: 100 }],
    [{ level: 1, durationMs: 200 }],
  ]);
});

it('reports a stalled stream as an interruption and keeps the audio', async () => {
  const { session, emitSamples, onInterruption } = await startRecording();
  emitSamples(new Int16Array(32_000), 16_000);
  jest.advanceTimersByTime(2000);

  expect(onInterruption).toHaveBeenCalledTimes(1);
  expect((await session.stop())?.durationMs).toBe(2000);
});

it('reports a move to the background as an interruption', async () => {
  const { onInterruption } = await startRecording();
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  expect(onInterruption).toHaveBeenCalledTimes(1);
});

it('releases the microphone and writes no file on cancel', async () => {
  const { session, emitSamples, closeMicrophone, writeRecording } = await startRecording();
  emitSamples(new Int16Array(16_000), 16_000);
  await session.cancel();

  expect(closeMicrophone).toHaveBeenCalledTimes(1);
  expect(writeRecording).not.toHaveBeenCalled();
});
