import { screen, userEvent } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';

import exerciseStrings from '@/locales/en/exercise.json';
import { buildErrorReply } from '@/test/mock-api';
import { renderApp } from '@/test/render-app';

it('names the weakest sound on the speaking tile', async () => {
  const weakSounds = [{ kind: 'tone', value: '2' }];
  await renderApp({ path: 'practice', routes: { 'GET /ai/practice': { weakSounds } } });

  expect(await screen.findByText('Your weak spot: tone 2')).toBeOnTheScreen();
});

it('keeps the learner’s own scenario when the set cannot be started', async () => {
  const routes = { 'POST /ai/practice': buildErrorReply(503, 'ai_unavailable') };
  await renderApp({ path: 'practice/dialogues', routes });
  await userEvent.press(await screen.findByText('My own scenario'));
  await userEvent.paste(await screen.findByLabelText('What is the situation?'), 'Returning shoes');

  await userEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(await screen.findByText(/AI/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Returning shoes')).toBeOnTheScreen();
});

it('translates every instruction of the placement bank', () => {
  const directory = 'server/internal/placement/bank';
  const bank = readdirSync(directory).map((name) => readFileSync(`${directory}/${name}`, 'utf8'));
  const promptKeys = bank.join('').match(/(?<=promptKey: )\w+/g) ?? ['no key found'];

  expect(Object.keys(exerciseStrings.prompts)).toEqual(expect.arrayContaining(promptKeys));
});
