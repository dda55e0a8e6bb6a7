import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply, type MockRoutes } from '@/test/mock-api';
import { renderApp } from '@/test/render-app';

const SAVED_EXERCISE = {
  id: 'exercise-1',
  type: 'choice',
  skill: 'read',
  prompt: '',
  annotations: {},
};

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function chooseType(typeName: RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name: 'New exercise' }))[0]!);
  await press(typeName);
  await screen.findByRole('button', { name: 'Save' });
}

async function openEditor(typeName: RegExp, routes: MockRoutes = {}) {
  const rendered = await renderApp({
    path: 'library',
    profile: { role: 'teacher' },
    routes: { 'GET /exercises': { items: [] }, 'POST /exercises': SAVED_EXERCISE, ...routes },
  });
  await chooseType(typeName);
  const listSavedBodies = () =>
    rendered.requests.filter(({ route }) => route === 'POST /exercises').map(({ body }) => body);
  return { ...rendered, listSavedBodies };
}

function fillChoice(...options: string[]) {
  fireEvent.changeText(screen.getByLabelText('Question'), 'Which is tea?');
  options.forEach((option, index) =>
    fireEvent.changeText(screen.getByLabelText(`Option ${'ABC'.charAt(index)}`), option),
  );
}

it('sends nothing until a correct option is marked', async () => {
  const { listSavedBodies } = await openEditor(/Multiple choice/);
  fillChoice('tea', 'milk', 'water');

  await press('Save');

  expect(await screen.findByText('Mark the correct option.')).toBeOnTheScreen();
  expect(listSavedBodies()).toEqual([]);
});

it('keeps the correct option when one above it is removed', async () => {
  const { listSavedBodies } = await openEditor(/Multiple choice/);
  fillChoice('milk', 'water', 'tea');
  await press('C is correct', 'radio');

  await press('Remove option A');
  await press('Save');

  await waitFor(() =>
    expect(listSavedBodies()).toMatchObject([
      { options: ['water', 'tea'], answer: { optionIndex: 1 } },
    ]),
  );
});

it('restores what was typed before the editor was left', async () => {
  await openEditor(/Multiple choice/);
  fillChoice('tea');

  await press('Back');
  await chooseType(/Multiple choice/);

  expect(screen.getByLabelText('Option A')).toHaveDisplayValue('tea');
});

it('shows a server refusal beside its field and keeps the text', async () => {
  const fields = [{ field: 'options.1', code: 'too_long', message: 'options.1 is too long' }];
  await openEditor(/Multiple choice/, {
    'POST /exercises': buildErrorReply(400, 'invalid_request', { fields }),
  });
  fillChoice('tea', 'milk', 'water');
  await press('A is correct', 'radio');

  await press('Save');

  expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Option B')).toHaveDisplayValue('milk');
});
