import type { Page } from '@playwright/test';
import { join } from 'node:path';

import {
  createClass,
  createHomework,
  createUser,
  getData,
  type Schemas,
  type TestUser,
} from './support/api';
import { expect, test } from './support/fixtures';

const PHOTO_PATH = join(__dirname, '../assets/icon.png');

const buildStatement = (prompt: string): Schemas['ExerciseContent'] => ({
  type: 'truefalse',
  skill: 'read',
  prompt,
  answer: { value: true },
});

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

const listLibrary = async (teacher: TestUser) =>
  (await getData(teacher.api.GET('/exercises'))).items;

test('saves a matching exercise with an uploaded photo', async ({ page, openApp }) => {
  const teacher = await createUser('teacher');
  await openApp({ user: teacher, path: '/library' });
  await pressButton(page, 'New exercise');
  await pressButton(page, /^Matching/);
  await pressButton(page, 'Remove pair 4');
  await pressButton(page, 'Remove pair 3');

  await pressButton(page, 'Add a photo to pair 1');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByLabel('Pair 1, second side').fill('熊猫');
  await page.getByLabel('Pair 2, first side').fill('tea');
  await page.getByLabel('Pair 2, second side').fill('茶');
  await expect(page.getByTestId('exercise-preview')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByText('熊猫 · tea')).toBeVisible();
  expect((await listLibrary(teacher))[0]?.pairs).toMatchObject([
    { leftImageUrl: expect.stringContaining('/media/'), right: '熊猫' },
    { left: 'tea', right: '茶' },
  ]);
});

test('accepts a second order for a sentence', async ({ page, openApp }) => {
  const teacher = await createUser('teacher');
  const orders = [['我', '今天', '休息']];
  const body: Schemas['ExerciseContent'] = {
    type: 'order',
    skill: 'write',
    prompt: '',
    answer: { orders },
  };
  await getData(teacher.api.POST('/exercises', { body }));
  await openApp({ user: teacher, path: '/library' });
  await pressButton(page, /^Sentence building/);

  await pressButton(page, 'Accept another order');
  for (const word of ['今天', '我', '休息']) {
    await page.getByRole('dialog').getByRole('button', { name: word }).click();
  }
  await pressButton(page, 'Accept this order');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await listLibrary(teacher))[0]?.answer?.orders)
    .toEqual([...orders, ['今天', '我', '休息']]);
});

test('builds an assignment from the Library in the chosen order', async ({ page, openApp }) => {
  const [teacher, student] = await Promise.all([createUser('teacher'), createUser('student')]);
  const { id: classId } = await createClass(teacher, [student]);
  for (const prompt of ['Tea is hot.', 'Milk is white.']) {
    await getData(teacher.api.POST('/exercises', { body: buildStatement(prompt) }));
  }
  await openApp({ user: teacher, path: `/classes/${classId}` });
  await pressButton(page, 'New assignment');
  await page.getByRole('tab', { name: 'By hand' }).click();
  await page.getByLabel('Title').fill('Drinks');
  await pressButton(page, 'Continue');

  await pressButton(page, 'From Library');
  await page.getByRole('checkbox', { name: /Tea is hot/ }).click();
  await page.getByRole('checkbox', { name: /Milk is white/ }).click();
  await pressButton(page, 'Add 2 exercises');
  await pressButton(page, 'Options for exercise 2');
  await pressButton(page, 'Move up');
  await page.getByLabel('Due date').fill('2099-03-01');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');

  await expect(page.getByText('0 of 1 handed in')).toBeVisible();
  const id = (await getData(student.api.GET('/assignments'))).items[0]?.assignment.id ?? '';
  const detail = await getData(student.api.GET('/assignments/{id}', { params: { path: { id } } }));
  expect(detail.exercises.map(({ prompt }) => prompt)).toEqual(['Milk is white.', 'Tea is hot.']);
  expect(new Date(detail.assignment.dueAt).getFullYear()).toBe(2099);
});

test('replaces a leaked join code', async ({ page, openApp }) => {
  const [teacher, outsider] = await Promise.all([createUser('teacher'), createUser('student')]);
  const { id, joinCode: code = '' } = await createClass(teacher);
  await openApp({ user: teacher, path: `/classes/${id}` });

  await pressButton(page, 'Class options');
  await pressButton(page, 'Replace join code');
  await page.getByText('Replace the join code?').waitFor();
  await pressButton(page, 'Replace join code');

  await expect(page.getByTestId('join-code')).not.toHaveText(code);
  const { error } = await outsider.api.POST('/classes/join', { body: { code } });
  expect(error?.code).toBe('invalid_join_code');
});

test('removes a student from the roster', async ({ page, openApp }) => {
  const { teacher, classId } = await createHomework([buildStatement('Tea is hot.')]);
  await openApp({ user: teacher, path: `/classes/${classId}` });
  await page.getByRole('tab', { name: 'Students' }).click();

  await pressButton(page, 'Remove Test Student');
  await pressButton(page, 'Remove');

  await expect(page.getByText('No students yet')).toBeVisible();
});

test('searches the Library', async ({ page, openApp }) => {
  const { teacher } = await createHomework(['Tea is hot.', 'Milk is white.'].map(buildStatement));
  await openApp({ user: teacher, path: '/library' });
  await expect(page.getByText('Tea is hot.')).toBeVisible();

  await page.getByLabel('Search exercises').fill('milk');

  await expect(page.getByText('Tea is hot.')).toBeHidden();
  await expect(page.getByText('Milk is white.')).toBeVisible();
});
