import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ExerciseRunner } from '@/components/exercises/exercise-runner';
import type { Exercise, RunnerMode } from '@/components/exercises/types';
import { createFakeDevice, FAKE_RECORDING_URI } from '@/test/fake-device';
import { buildErrorReply } from '@/test/mock-api';
import { recordFor } from '@/test/record-actions';
import { renderWithProviders } from '@/test/render';
import { pressButton } from '@/test/runner-actions';
import { buildSpeechResult } from '@/test/speech-results';

const READ_ALOUD: Exercise = {
  id: 'exercise-1',
  type: 'speaking',
  skill: 'speak',
  speakingMode: 'word',
  prompt: '',
  referenceText: '喝茶',
  maxScore: 100,
  annotations: {},
};

async function renderSpeaking({
  exercise = READ_ALOUD,
  mode = 'homework' as RunnerMode,
  device = createFakeDevice(),
  reply = buildSpeechResult() as object,
} = {}) {
  const onAnswer = jest.fn();
  const { requests } = await renderWithProviders(
    <ExerciseRunner
      mode={mode}
      exercises={[exercise]}
      onAnswer={onAnswer}
      onFinish={jest.fn()}
      onExit={jest.fn()}
    />,
    { device, routes: { 'POST /ai/speech': reply } },
  );
  const readAnswer = async () => {
    await waitFor(() => expect(onAnswer).toHaveBeenCalled());
    return onAnswer.mock.lastCall[1];
  };
  return { device, requests, readAnswer };
}

function createDeviceWithoutMicrophone() {
  const device = createFakeDevice();
  device.permissions.setStatus('microphone', 'denied');
  return device;
}

afterEach(() => onlineManager.setOnline(true));

it('names the worst problem and how to fix it', async () => {
  const { device } = await renderSpeaking();
  await recordFor(device, 2000);
  expect(
    await screen.findByText(/茶 fell like tone 4\. Start in the middle and rise/),
  ).toBeOnTheScreen();
});

it('plays a tapped syllable from the recording', async () => {
  const { device } = await renderSpeaking();
  await recordFor(device, 2000);
  await pressButton(/Hear 茶/);
  expect(device.audioPlayer.play).toHaveBeenCalledWith(FAKE_RECORDING_URI, {
    range: { startMs: 460, endMs: 840 },
  });
});

it('returns to the previous result when a retake is abandoned', async () => {
  const { device } = await renderSpeaking();
  await recordFor(device, 2000);
  await pressButton('Try again');
  await pressButton('Keep the previous recording');
  expect(await screen.findByText('Nearly there')).toBeOnTheScreen();
});

it('asks for a new recording when the server heard no speech', async () => {
  const { device } = await renderSpeaking({ reply: buildErrorReply(400, 'no_speech') });
  await recordFor(device, 2000);
  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t hear any speech/);
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});

it('hands in a recording made offline', async () => {
  const { device, readAnswer } = await renderSpeaking();
  await act(async () => onlineManager.setOnline(false));
  await recordFor(device, 2000);
  await pressButton('Submit');
  expect(await readAnswer()).toEqual({ response: {}, audioUri: FAKE_RECORDING_URI });
});

it('shows the feedback by itself after reconnecting', async () => {
  const { device } = await renderSpeaking();
  await act(async () => onlineManager.setOnline(false));
  await recordFor(device, 2000);
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();

  await act(async () => onlineManager.setOnline(true));
  expect(await screen.findByText('Nearly there')).toBeOnTheScreen();
});

it('requests no feedback in placement', async () => {
  const { device, requests } = await renderSpeaking({ mode: 'placement' });
  await recordFor(device, 2000);
  expect(await screen.findByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it('lets a student without a microphone skip the exercise', async () => {
  const { readAnswer } = await renderSpeaking({ device: createDeviceWithoutMicrophone() });
  await pressButton('Skip this one');
  expect(await readAnswer()).toEqual({ response: { skipped: 'no_microphone' } });
});

describe('free expression', () => {
  const exercise: Exercise = { ...READ_ALOUD, type: 'free', prompt: 'What do you drink?' };
  const chooseMethod = async (name: string) =>
    fireEventAsync.press(await screen.findByRole('tab', { name }));
  const typeAnswer = (text: string) =>
    fireEventAsync.changeText(screen.getByLabelText('Your answer'), text);

  it('offers typing when the microphone is denied', async () => {
    const device = createDeviceWithoutMicrophone();
    const { readAnswer } = await renderSpeaking({ exercise, device });
    await pressButton('Type instead');
    await typeAnswer('我喝茶。');
    await pressButton('Submit');
    expect(await readAnswer()).toEqual({ response: { text: '我喝茶。' } });
  });

  it('leaves the recording out of a typed answer', async () => {
    const { device, readAnswer } = await renderSpeaking({ exercise });
    await chooseMethod('Type');
    await typeAnswer('我喝茶。');
    await chooseMethod('Speak');
    await recordFor(device, 2000);
    await chooseMethod('Type');
    await pressButton('Submit');
    expect(await readAnswer()).toEqual({ response: { text: '我喝茶。' } });
  });

  it('keeps the recording across a switch to typing and back', async () => {
    const { device, readAnswer } = await renderSpeaking({ exercise });
    await recordFor(device, 2000);
    await chooseMethod('Type');
    await chooseMethod('Speak');
    await pressButton('Submit');
    expect((await readAnswer()).audioUri).toBe(FAKE_RECORDING_URI);
  });
});
