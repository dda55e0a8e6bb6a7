import { screen, waitFor } from '@testing-library/react-native';

import { ExercisePreview } from './exercise-preview';
import { ExerciseRunner, type ExerciseRunnerProps } from './exercise-runner';

import { SAMPLE_EXERCISES } from '@/dev/fake-api/sample-homework';
import { renderWithProviders } from '@/test/render';
import { chooseAndCheck, chooseOption, pressButton } from '@/test/runner-actions';

const { choice, truefalse } = SAMPLE_EXERCISES;
const withheldChoice = { ...choice, answer: undefined, isKeyWithheld: true };

async function renderRunner(props: Pick<ExerciseRunnerProps, 'mode' | 'exercises' | 'onAnswer'>) {
  const onFinish = jest.fn();
  const { navigate } = await renderWithProviders(
    <ExerciseRunner {...props} onFinish={onFinish} onExit={jest.fn()} />,
  );
  return { onFinish, navigate };
}

it('moves on without feedback in placement', async () => {
  await renderRunner({ mode: 'placement', exercises: [withheldChoice, truefalse] });
  await chooseOption('I want tea');
  await pressButton('Next');

  expect(await screen.findByText('The speaker drinks water.')).toBeOnTheScreen();
  expect(screen.queryByText('Not quite')).toBeNull();
});

it('records "I don’t know" as a skipped answer in placement', async () => {
  const { onFinish } = await renderRunner({ mode: 'placement', exercises: [withheldChoice] });
  await pressButton('I don’t know');

  await waitFor(() =>
    expect(onFinish).toHaveBeenCalledWith({ [choice.id]: { skipped: 'unknown' } }),
  );
});

it('reports the local score of a checked answer', async () => {
  const onAnswer = jest.fn();
  await renderRunner({ mode: 'review', exercises: [truefalse], onAnswer });
  await chooseAndCheck('False');

  await waitFor(() =>
    expect(onAnswer).toHaveBeenCalledWith(truefalse, { response: { value: false } }, 100),
  );
});

it('asks the tutor about a wrong answer from its feedback', async () => {
  const { navigate } = await renderRunner({ mode: 'homework', exercises: [choice] });
  await chooseAndCheck('I want tea');
  await pressButton('Ask why');

  expect(navigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'AskWhy',
      params: { question: expect.stringContaining('My answer: I want tea') },
    }),
  );
});

it('offers no "Ask why" after a correct answer', async () => {
  await renderRunner({ mode: 'homework', exercises: [choice] });
  await chooseAndCheck('I want coffee');

  expect(screen.queryByRole('button', { name: 'Ask why' })).toBeNull();
});

it('stays on an answer that could not be saved', async () => {
  const onAnswer = jest.fn().mockRejectedValue(new Error('disk full'));
  const { onFinish } = await renderRunner({
    mode: 'placement',
    exercises: [withheldChoice],
    onAnswer,
  });
  await chooseOption('I want tea');
  await pressButton('Finish');

  expect(screen.getByRole('radio', { name: 'I want tea' })).toBeChecked();
  expect(onFinish).not.toHaveBeenCalled();
});

it('hides the text of the audio until Check', async () => {
  await renderRunner({ mode: 'preview', exercises: [{ ...truefalse, audioText: '你好' }] });
  await chooseOption('False');
  expect(screen.queryByText('你好')).toBeNull();

  await pressButton('Check');
  expect(screen.getByText('你好')).toBeOnTheScreen();
});

it('sends nothing from the inline preview', async () => {
  const { requests } = await renderWithProviders(<ExercisePreview exercise={choice} />);
  await chooseAndCheck('I want coffee');

  expect(screen.getByText('Correct!')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
