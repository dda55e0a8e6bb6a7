import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { AnswerReview } from '@/components/exercises/answer-review';
import { ExerciseRunner } from '@/components/exercises/exercise-runner';
import type { Exercise, ReviewedAnswer, RunnerMode } from '@/components/exercises/types';
import { COMPOSITION, CORRECTED_FEEDBACK, FREE } from '@/test/open-exercises';
import { renderWithProviders, type RenderOptions } from '@/test/render';
import { pressButton } from '@/test/runner-actions';

async function renderRunner(exercise: Exercise, mode: RunnerMode, options?: RenderOptions) {
  const onFinish = jest.fn();
  const rendered = await renderWithProviders(
    <ExerciseRunner
      mode={mode}
      exercises={[exercise]}
      draftScope="lesson"
      onFinish={onFinish}
      onExit={jest.fn()}
    />,
    options,
  );
  return { ...rendered, onFinish };
}

async function writeComposition(text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Your composition'), text);
}

function renderReview(answer: Partial<ReviewedAnswer>, options?: RenderOptions) {
  const written = { response: { text: '我要一个茶。' }, state: 'scored', annotations: {} } as const;
  return renderWithProviders(
    <AnswerReview
      index={0}
      exercise={COMPOSITION}
      answer={{ ...written, ...answer }}
      audience="student"
    />,
    options,
  );
}

describe('composition', () => {
  it.each([
    ['49 characters', '好'.repeat(49), true],
    ['49 characters and spaces', ` ${'好'.repeat(49)}\n`, true],
    ['50 characters', '好'.repeat(50), false],
    ['2,000 characters outside the BMP', '𠮷'.repeat(2000), false],
    ['2,001 characters', '好'.repeat(2001), true],
  ])('enables Submit only within the limits: %s', async (_, text, disabled) => {
    await renderRunner(COMPOSITION, 'homework');

    await writeComposition(text);

    expect(screen.getByRole('button', { name: 'Submit', disabled })).toBeOnTheScreen();
  });

  it('says how many characters are missing', async () => {
    await renderRunner(COMPOSITION, 'homework');

    await writeComposition('好'.repeat(42));

    expect(screen.getByText('8 more characters to go')).toBeOnTheScreen();
  });

  it('restores the draft after the student leaves', async () => {
    const { view } = await renderRunner(COMPOSITION, 'homework');
    await writeComposition('这个周末');
    await view.unmountAsync();

    await renderRunner(COMPOSITION, 'homework');

    expect(await screen.findByDisplayValue('这个周末')).toBeOnTheScreen();
  });

  it('shows a previewing teacher how the AI marks it', async () => {
    const routes = { 'POST /ai/mark': { feedback: CORRECTED_FEEDBACK, annotations: {} } };
    await renderRunner(COMPOSITION, 'preview', { routes, profile: { role: 'teacher' } });
    await writeComposition('好'.repeat(50));

    await pressButton('See how the AI marks this');

    expect(await screen.findByText('Easy to follow')).toBeOnTheScreen();
  });
});

describe('free expression', () => {
  it('hands in the typed answer', async () => {
    const { onFinish } = await renderRunner(FREE, 'homework');
    await fireEventAsync.changeText(await screen.findByLabelText('Your answer'), '我喝茶。');

    await pressButton('Submit');

    await waitFor(() => expect(onFinish).toHaveBeenCalledWith({ free: { text: '我喝茶。' } }));
  });
});

describe('review of written work', () => {
  it('shows the original, the suggestion and the reason', async () => {
    await renderReview({ autoScore: 84, feedback: CORRECTED_FEEDBACK });

    expect(await screen.findByLabelText('Original: 我要一个茶。')).toBeOnTheScreen();
    expect(screen.getByLabelText('Suggestion: 我要一杯茶。')).toBeOnTheScreen();
    expect(screen.getByText('Drinks are counted in cups.')).toBeOnTheScreen();
  });

  it('keeps the text on screen when marking has failed', async () => {
    await renderReview({ state: 'error' });

    expect(await screen.findByText('我要一个茶。')).toBeOnTheScreen();
  });

  it('labels feedback from the sample provider', async () => {
    const routes = { 'GET /info': { sampleAi: true } };
    await renderReview({ autoScore: 84, feedback: CORRECTED_FEEDBACK }, { routes });

    expect(await screen.findByText('Sample reply, not real AI')).toBeOnTheScreen();
  });
});
