import type { Page } from '@playwright/test';

import {
  createHomework,
  createUser,
  getData,
  publishAssignment,
  submitAnswers,
} from './support/api';
import { expect, test } from './support/fixtures';
import {
  COMPOSITION,
  COMPOSITION_TEXT,
  DIALOGUE,
  FREE,
  startOutage,
  waitForState,
} from './support/open-exercises';
import { pressButtons } from './support/runner';

async function submitComposition(page: Page, text: string) {
  await page.getByLabel('Your composition').fill(text);
  await pressButtons(page, 'Submit');
}

test('a composition of three sentences gets three rows of corrections', async ({ openApp }) => {
  const { student, assignmentId } = await createHomework([COMPOSITION]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });

  await submitComposition(page, COMPOSITION_TEXT);

  const rows = page.getByTestId('sentence-correction');
  await expect(rows).toHaveCount(3);
  await expect(rows.nth(0)).toContainText('我去了公园星期六。');
  await expect(rows.nth(0)).toContainText('我星期六去了公园。');
  await expect(rows.nth(0)).toContainText('A time word comes before the verb.');
  await expect(rows.nth(1)).toContainText('Nothing to change.');
  await expect(rows.nth(2)).toContainText('一本书');
  await expect(page.getByText('Sample reply, not real AI')).toBeVisible();
});

test('a drafted composition survives a restart', async ({ openApp }) => {
  const { student, assignmentId } = await createHomework([COMPOSITION]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });
  await page.getByLabel('Your composition').fill('这个周末我去了');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('这个周末我去了'), null, {
    timeout: 5_000,
  });

  await page.reload();

  await expect(page.getByLabel('Your composition')).toHaveValue('这个周末我去了');
});

test('three AI failures fail the submission, and Retry marking works after recovery', async ({
  openApp,
}) => {
  const { student, assignmentId } = await createHomework([COMPOSITION]);
  const { failingText, endOutage } = await startOutage(COMPOSITION_TEXT.slice(0, -1));
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });

  await submitComposition(page, failingText);

  await expect(page.getByRole('button', { name: 'Retry marking' })).toBeVisible({
    timeout: 30_000,
  });
  await expect(page.getByText(failingText)).toBeVisible();
  const failed = await getData(
    student.api.GET('/assignments/{id}', { params: { path: { id: assignmentId } } }),
  );
  expect([failed.submission?.state, failed.answers[0]?.state]).toEqual(['failed', 'error']);

  await endOutage();
  await pressButtons(page, 'Retry marking');

  await expect(page.getByTestId('sentence-correction')).toHaveCount(3);
  await expect(page.getByTestId('result-summary')).toContainText('Marked');
});

test('the student sees the teacher’s score of 90 and the comment at once', async ({
  openApp,
  openSecondApp,
}) => {
  const { teacher, student, assignmentId, detail } = await createHomework([COMPOSITION]);
  const { submission } = await submitAnswers(student, detail, [{ text: COMPOSITION_TEXT }]);
  await waitForState(student, submission.id, 'marked');
  const studentPage = await openSecondApp({ user: student, path: `/results/${submission.id}` });
  await expect(studentPage.getByTestId('result-summary')).toContainText('Marked');
  const page = await openApp({ user: teacher, path: `/assignments/${assignmentId}/submissions` });

  await pressButtons(page, 'Start reviewing');
  await page.getByLabel('Final score').fill('90');
  await page.getByLabel('Comment', { exact: true }).fill('Much clearer this week!');
  await pressButtons(page, 'Return');

  const summary = studentPage.getByTestId('result-summary');
  await expect(summary).toContainText('Returned');
  await expect(summary.getByLabel('Score: 90 out of 100')).toBeVisible();
  await expect(studentPage.getByText('Much clearer this week!')).toBeVisible();
});

test('a dialogue takes turns, gives a hint and ends with feedback per turn', async ({
  openApp,
}) => {
  const { student, assignmentId } = await createHomework([DIALOGUE]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });

  await pressButtons(page, 'Hint');
  await expect(page.getByText(/Say what you would like/)).toBeVisible();
  for (const [index, text] of ['我要一个茶。', '多少钱？'].entries()) {
    await page.getByLabel('Your reply', { exact: true }).fill(text);
    await pressButtons(page, 'Send');
    await expect(page.getByText(`Turn ${index + 2} of 10`)).toBeVisible();
  }
  await pressButtons(page, 'End');
  await pressButtons(page, 'Submit');

  const rows = page.getByTestId('sentence-correction');
  await expect(rows).toHaveCount(2);
  await expect(rows.first()).toContainText('我要一杯茶。');
});

test('the teacher sees work come in, and reopens it for another attempt', async ({ openApp }) => {
  const { teacher, student, assignmentId, detail } = await createHomework([FREE]);
  const page = await openApp({ user: teacher, path: `/assignments/${assignmentId}/submissions` });
  await expect(page.getByText('0 of 1 handed in')).toBeVisible();

  await submitAnswers(student, detail, [{ text: '我喜欢喝茶。' }]);
  await pressButtons(page, 'Start reviewing');
  await pressButtons(page, 'More');
  await page.getByText('Reopen for another attempt').click();
  await pressButtons(page, 'Reopen');

  await expect(page.getByText('Reopened', { exact: true })).toBeVisible();
  await expect(page.getByText('0 of 1 handed in')).toBeVisible();
});

test('published homework appears without a refresh', async ({ openApp }) => {
  const { teacher, student, classId } = await createHomework([FREE], { title: 'Drinks' });
  const page = await openApp({ user: student });
  await expect(page.getByText('Drinks')).toBeVisible();

  await publishAssignment(teacher, { classId, exercises: [COMPOSITION], title: 'My weekend' });

  await expect(page.getByText('My weekend')).toBeVisible();
});

test('the teacher writes a dialogue exercise', async ({ openApp }) => {
  const teacher = await createUser('teacher');
  const page = await openApp({ user: teacher });
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: 'New exercise' }).first().click();
  await page.getByText('Dialogue', { exact: true }).last().click();

  await page.getByLabel('Situation').fill('A tea house');
  await page.getByLabel('The student plays').fill('A guest');
  await page.getByLabel('The AI plays').fill('The waiter');
  await page.getByLabel('The student’s goal').fill('Order tea');
  await page.getByLabel('The AI’s first line, in Chinese').fill('您喝什么？');
  await pressButtons(page, 'Save');

  const getSavedSetup = async () =>
    (await getData(teacher.api.GET('/exercises'))).items[0]?.dialogue;
  await expect.poll(getSavedSetup).toEqual({
    studentRole: 'A guest',
    partnerRole: 'The waiter',
    goal: 'Order tea',
    openingLine: '您喝什么？',
  });
});
