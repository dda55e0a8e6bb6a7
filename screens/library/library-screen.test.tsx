import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildExercise } from '@/dev/fake-api/sample-homework';
import { renderApp } from '@/test/render-app';
import { chooseMenuAction, pressButton } from '@/test/runner-actions';

const ESSAY = buildExercise({
  id: 'essay',
  type: 'composition',
  skill: 'write',
  prompt: 'Weekend',
});
const TALK = buildExercise({ id: 'talk', type: 'free', skill: 'speak', prompt: 'Drinks' });

async function openLibrary() {
  let exercises = [ESSAY, TALK];
  await renderApp({
    path: 'library',
    profile: { role: 'teacher' },
    routes: {
      'GET /classes': { items: [] },
      'GET /exercises': ({ query }) => ({
        items: exercises.filter(
          ({ type, skill, prompt }) =>
            type === (query.get('type') ?? type) &&
            skill === (query.get('skill') ?? skill) &&
            prompt.includes(query.get('query') ?? ''),
        ),
      }),
      'POST /exercises/essay/duplicate': () => {
        const copy = { ...ESSAY, id: 'copy' };
        exercises = [copy, ...exercises];
        return copy;
      },
      'DELETE /exercises/essay': () => {
        exercises = [TALK];
        return null;
      },
    },
  });
  await screen.findByText('Weekend');
}

function waitForPrompts(expected: string[]) {
  const listPrompts = () =>
    screen.queryAllByText(/^(Weekend|Drinks)$/).map((text) => text.children.join(''));
  return waitFor(() => expect(listPrompts().sort()).toEqual(expected));
}

it('filters by skill', async () => {
  await openLibrary();
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Speaking' }));
  await waitForPrompts(['Drinks']);
});

it('filters by type', async () => {
  await openLibrary();
  await chooseMenuAction('Type', 'Composition');
  await waitForPrompts(['Weekend']);
});

it('searches by text', async () => {
  await openLibrary();
  await fireEventAsync.changeText(screen.getByLabelText('Search exercises'), ' Drinks ');
  await waitForPrompts(['Drinks']);
});

it('clears filters that match nothing', async () => {
  await openLibrary();
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Listening' }));
  await pressButton('Clear filters');
  await waitForPrompts(['Drinks', 'Weekend']);
});

it('lists a duplicate', async () => {
  await openLibrary();
  await chooseMenuAction('Options for Weekend', 'Duplicate');
  await waitForPrompts(['Drinks', 'Weekend', 'Weekend']);
});

it('deletes an exercise after a confirmation', async () => {
  await openLibrary();
  await chooseMenuAction('Options for Weekend', 'Delete');
  await screen.findByText('Delete this exercise?');
  await pressButton('Delete');
  await waitForPrompts(['Drinks']);
});
