import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ExerciseRunner } from '@/components/exercises/exercise-runner';
import { buildErrorReply, type MockRoutes } from '@/test/mock-api';
import { DIALOGUE } from '@/test/open-exercises';
import { renderWithProviders } from '@/test/render';
import { pressButton } from '@/test/runner-actions';

const TURN_ROUTE = 'POST /ai/dialogue/turn';
const PARTNER_REPLY = { text: '好的。', isFinished: false, annotations: {} };

async function renderDialogue(routes: MockRoutes = { [TURN_ROUTE]: PARTNER_REPLY }) {
  const onFinish = jest.fn();
  const rendered = await renderWithProviders(
    <ExerciseRunner
      mode="homework"
      exercises={[DIALOGUE]}
      draftScope="lesson"
      submissionId="submission"
      onFinish={onFinish}
      onExit={jest.fn()}
    />,
    { routes },
  );
  return { ...rendered, onFinish };
}

async function sendTurn(text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Your reply'), text);
  await pressButton('Send');
}

beforeEach(() => onlineManager.setOnline(true));

it('hands in the conversation after End', async () => {
  const { onFinish } = await renderDialogue();
  await sendTurn(' 我要茶。');
  await screen.findByText('好的。');

  await pressButton('End');
  await pressButton('Submit');

  const turns = [
    { role: 'ai', text: '您喝什么？' },
    { role: 'user', text: '我要茶。' },
    { role: 'ai', text: '好的。' },
  ];
  await waitFor(() => expect(onFinish).toHaveBeenCalledWith({ dialogue: { turns } }));
});

it('cannot end before the first turn', async () => {
  await renderDialogue();

  expect(await screen.findByRole('button', { name: 'End' })).toBeDisabled();
});

it('ends after ten turns', async () => {
  await renderDialogue();

  for (let turnCount = 1; turnCount <= 10; turnCount += 1) {
    await sendTurn('茶');
    await waitFor(() => expect(screen.getAllByText('好的。')).toHaveLength(turnCount));
  }

  expect(screen.getByText('Conversation finished')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Keep talking' })).toBeNull();
}, 30_000);

it('keeps the turn when the reply fails, and retries it', async () => {
  const reply = jest
    .fn()
    .mockReturnValueOnce(buildErrorReply(503, 'ai_unavailable'))
    .mockReturnValue(PARTNER_REPLY);
  await renderDialogue({ [TURN_ROUTE]: reply });
  await sendTurn('我要茶。');

  await pressButton('Try again');

  expect(await screen.findByText('好的。')).toBeOnTheScreen();
  expect(screen.getAllByText('我要茶。')).toHaveLength(1);
});

it('says when the daily quota resets', async () => {
  const retryAt = new Date(2031, 2, 4, 12).toISOString();
  await renderDialogue({ [TURN_ROUTE]: buildErrorReply(429, 'ai_quota_exceeded', { retryAt }) });

  await sendTurn('我要茶。');

  expect(await screen.findByText(/It resets: Mar 4, 2031/)).toBeOnTheScreen();
});

it('shows a hint on request', async () => {
  const hint = { advice: 'Name a drink.', phrase: '我要…', annotations: {} };
  await renderDialogue({ 'POST /ai/dialogue/hint': hint });

  await pressButton('Hint');

  expect(await screen.findByText('Name a drink.')).toBeOnTheScreen();
});

it('restores the conversation and the unsent text after the student leaves', async () => {
  const { view } = await renderDialogue();
  await sendTurn('我要茶。');
  await screen.findByText('好的。');
  await fireEventAsync.changeText(screen.getByLabelText('Your reply'), '多少');
  await view.unmountAsync();

  await renderDialogue();

  expect(await screen.findByText('好的。')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('多少')).toBeOnTheScreen();
});

it('needs a connection to take a turn', async () => {
  await renderDialogue();
  await fireEventAsync.changeText(await screen.findByLabelText('Your reply'), '我要茶。');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
