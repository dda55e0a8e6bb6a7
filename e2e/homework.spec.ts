import type { Locator, Page } from '@playwright/test';

import { createHomework, createUser, getData, publishAssignment } from './support/api';
import { expect, test } from './support/fixtures';
import {
  answerOption,
  CHOICE,
  getResultSummary,
  MATCH,
  ORDER,
  pressButtons,
} from './support/runner';

test('a new student sees the empty state and Join class', async ({ openApp }) => {
  const page = await openApp({ user: await createUser('student') });

  await expect(page.getByText('No homework yet — join a class')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join class' })).toBeVisible();
});

test('the code of a new class leads a student to its assignment under To do', async ({
  openApp,
  openSecondApp,
}) => {
  const teacher = await createUser('teacher');
  const teacherPage = await openSecondApp({ user: teacher });
  await pressButtons(teacherPage, 'Create your first class');
  await teacherPage.getByLabel('Class name').fill('Chinese 1A');
  await pressButtons(teacherPage, 'Create class');
  const codeButton = teacherPage.getByRole('button', { name: /^Copy join code/ });
  const joinCode = (await codeButton.textContent()) ?? '';
  const classId = (await getData(teacher.api.GET('/classes'))).items[0]?.id ?? '';
  await publishAssignment(teacher, { classId, exercises: [CHOICE], title: 'Ordering drinks' });

  const page = await openApp({ user: await createUser('student') });
  await pressButtons(page, 'Join class');
  await page.getByLabel('Class code').fill(` ${joinCode.toLowerCase()} `);
  await pressButtons(page, 'Join');

  await expect(page.getByText('To do · 1')).toBeVisible();
  await expect(page.getByRole('button', { name: /Ordering drinks/ })).toBeVisible();
});

test('three of four choices give 75, marked', async ({ openApp }) => {
  const { teacher, student, assignmentId } = await createHomework(Array(4).fill(CHOICE));
  const page = await openApp({ user: student });
  await page.getByRole('button', { name: /At the restaurant/ }).click();

  for (let index = 0; index < 3; index++)
    await answerOption(page, 'I want a cup of coffee', 'Next');
  await answerOption(page, 'I want a cup of tea', 'Submit');

  await expect(getResultSummary(page)).toContainText('Marked');
  await expect(getResultSummary(page).getByLabel('Score: 75 out of 100')).toBeVisible();
  const { items } = await getData(
    teacher.api.GET('/assignments/{id}/submissions', { params: { path: { id: assignmentId } } }),
  );
  expect(items).toMatchObject([{ submission: { state: 'marked', totalScore: 75 } }]);
});

test('two of four pairs score 50', async ({ openApp }) => {
  const { student, assignmentId } = await createHomework([MATCH]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });

  await pressButtons(
    page,
    'dumplings',
    '饺子',
    'noodles',
    '面条',
    'rice',
    '茶',
    'tea',
    '米饭',
    'Check',
  );
  await expect(page.getByText('Partly right: 50 points')).toBeVisible();

  await pressButtons(page, 'Submit');
  await expect(getResultSummary(page)).toContainText('Marked');
  await expect(getResultSummary(page).getByLabel('Score: 50 out of 100')).toBeVisible();
});

/** Drops `chip` at `widthFraction` of the width of `target`. */
async function dragChip(page: Page, chip: Locator, target: Locator, widthFraction: number) {
  await chip.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('the drop target is not on screen');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * widthFraction, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
}

test('chips are placed and reordered by dragging', async ({ openApp }) => {
  const { student, assignmentId } = await createHomework([ORDER]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });
  const sentence = page.getByRole('group', { name: 'Your sentence' });
  const getChip = (name: string) => page.getByRole('button', { name, exact: true });

  await pressButtons(page, '明天', '北京', '我');
  await dragChip(page, getChip('去'), getChip('北京'), 0.1);
  await expect(sentence.getByRole('button')).toHaveText([/明/, /去/, /北/, /我/]);
  await dragChip(page, getChip('我'), getChip('明天'), 0.1);
  await expect(sentence.getByRole('button')).toHaveText([/我/, /明/, /去/, /北/]);

  await pressButtons(page, 'Check');
  await expect(page.getByText('Correct!')).toBeVisible();
});

test('going back from Ask why returns to the same feedback', async ({ openApp }) => {
  const { student, assignmentId } = await createHomework([CHOICE, CHOICE]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });
  await answerOption(page, 'I want a cup of tea', 'Ask why');
  await expect(page.getByText('My answer: I want a cup of tea')).toBeVisible();

  await pressButtons(page, 'Back');

  await expect(page.getByText('Not quite')).toBeVisible();
});

test('the feedback leaves the chosen answer in view on a small phone', async ({
  page,
  openApp,
}) => {
  const { student, assignmentId } = await createHomework([CHOICE]);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ user: student, path: `/assignments/${assignmentId}` });
  const option = page.getByRole('radio', { name: /I have a cup of coffee/ });

  await option.click();
  await pressButtons(page, 'Check');

  await expect(page.getByText('Not quite')).toBeVisible();
  await expect(option).toBeInViewport({ ratio: 1 });
});
