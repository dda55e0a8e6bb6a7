import type { Page } from '@playwright/test';

import { createHomework, createUser, getData, type TestUser } from './support/api';
import { expect, test, type OpenOptions } from './support/fixtures';
import { allowMicrophone, recordFor } from './support/microphone';
import { COMPOSITION, COMPOSITION_TEXT } from './support/open-exercises';
import {
  answerOption,
  enterAirplaneMode,
  getResultSummary,
  leaveAirplaneMode,
  pressButtons,
  TRUE_FALSE,
  waitUntilCached,
} from './support/runner';
import { READ_ALOUD } from './support/speaking';

type OpenApp = (options: OpenOptions) => Promise<Page>;

/** Opens the homework list, then goes offline and opens the assignment for the first time. */
async function openOffline(openApp: OpenApp, exercises = [TRUE_FALSE, TRUE_FALSE]) {
  const homework = await createHomework(exercises);
  const page = await openApp({ user: homework.student });
  await waitUntilCached(page, homework.detail.exercises[0]?.id);
  await enterAirplaneMode(page);
  await page.getByRole('button', { name: /At the restaurant/ }).click();
  return { page, ...homework };
}

async function answerOneOfTwoCorrectly(page: Page) {
  await answerOption(page, 'True', 'Next');
  await answerOption(page, 'False', 'Submit');
}

async function listSubmissions(teacher: TestUser, id: string) {
  const path = { id };
  const { items } = await getData(
    teacher.api.GET('/assignments/{id}/submissions', { params: { path } }),
  );
  return items.map((item) => item.submission);
}

async function signIn(page: Page, user: TestUser) {
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await pressButtons(page, 'Sign in');
}

const MARKED_ONCE = [{ state: 'marked', totalScore: 50, answeredCount: 2, attemptNumber: 1 }];

test('work done in airplane mode is queued, then synced and scored', async ({ openApp }) => {
  const { page, teacher, assignmentId } = await openOffline(openApp);
  await answerOneOfTwoCorrectly(page);
  await expect(getResultSummary(page)).toContainText('Queued');
  expect(await listSubmissions(teacher, assignmentId)).toEqual([undefined]);

  await leaveAirplaneMode(page);

  await expect(getResultSummary(page)).toContainText('Marked');
  expect(await listSubmissions(teacher, assignmentId)).toMatchObject(MARKED_ONCE);
});

test('progress and the queue survive restarts while offline', async ({ openApp }) => {
  const { page, teacher, assignmentId } = await openOffline(openApp);
  await answerOption(page, 'True', 'Next');
  await page.reload();
  await page.getByRole('button', { name: /Continue.*1 of 2 answered/ }).click();
  await answerOption(page, 'False', 'Submit');
  await expect(getResultSummary(page)).toContainText('Queued');
  await page.reload();
  await expect(page.getByRole('button', { name: /At the restaurant.*Queued/ })).toBeVisible();

  await leaveAirplaneMode(page);

  await expect(page.getByLabel('Score: 50 out of 100')).toBeVisible();
  expect(await listSubmissions(teacher, assignmentId)).toMatchObject(MARKED_ONCE);
});

test('a recording that is not yet handed in survives a restart', async ({ page, openApp }) => {
  const { student, assignmentId } = await createHomework([READ_ALOUD]);
  await allowMicrophone(page);
  await openApp({ user: student, path: `/assignments/${assignmentId}` });
  await recordFor(page, 4);
  await expect(page.getByRole('table')).toBeVisible();

  await page.reload();

  await expect(page.getByText('茶 fell like tone 4.')).toBeVisible();
});

test('a write whose reply is lost takes effect once', async ({ openApp }) => {
  const { teacher, student, assignmentId } = await createHomework([TRUE_FALSE, TRUE_FALSE]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });
  const committedUrls = new Set<string>();
  await page.route(/\/(submissions|answers\/.+|submit)$/, async (route) => {
    const url = route.request().url();
    if (committedUrls.has(url)) return route.continue();
    committedUrls.add(url);
    await route.fetch();
    await route.abort('connectionreset');
  });

  await answerOneOfTwoCorrectly(page);

  await expect(getResultSummary(page)).toContainText('Marked');
  expect(committedUrls.size).toBe(4);
  expect(await listSubmissions(teacher, assignmentId)).toMatchObject(MARKED_ONCE);
});

test('a write with no reply in 10 seconds is queued and sent again', async ({ openApp }) => {
  const { student, assignmentId } = await createHomework([TRUE_FALSE, TRUE_FALSE]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });
  await page.route(/\/submit$/, () => undefined);
  await answerOneOfTwoCorrectly(page);
  await expect(getResultSummary(page)).toContainText('Queued');

  await page.unroute(/\/submit$/);

  await expect(getResultSummary(page)).toContainText('Marked');
});

/** Queues a submit, ends the session on the server and reconnects, which leads to Sign in. */
async function expireSessionWhileQueued(openApp: OpenApp) {
  const homework = await openOffline(openApp);
  await answerOneOfTwoCorrectly(homework.page);
  await expect(getResultSummary(homework.page)).toContainText('Queued');
  await getData(homework.student.api.POST('/auth/logout'));
  await leaveAirplaneMode(homework.page);
  return homework;
}

test('work queued under an expired session is sent after the next sign-in', async ({ openApp }) => {
  const { page, teacher, student, assignmentId } = await expireSessionWhileQueued(openApp);

  await signIn(page, student);

  await expect(page.getByLabel('Score: 50 out of 100')).toBeVisible();
  expect(await listSubmissions(teacher, assignmentId)).toMatchObject(MARKED_ONCE);
});

test('another user of the phone neither sees nor sends the queued work', async ({ openApp }) => {
  const { page } = await expireSessionWhileQueued(openApp);
  await page.getByLabel('Password', { exact: true }).waitFor();
  const writeUrls: string[] = [];
  page.on('request', (request) => {
    if (/\/(submissions|answers)/.test(request.url())) writeUrls.push(request.url());
  });

  await signIn(page, await createUser('student'));

  await expect(page.getByText('No homework yet — join a class')).toBeVisible();
  expect(writeUrls).toEqual([]);
});

test('a composition for an assignment that closed meanwhile can be copied', async ({ openApp }) => {
  const { page, teacher, assignmentId } = await openOffline(openApp, [COMPOSITION]);
  await page.getByRole('textbox').fill(COMPOSITION_TEXT);
  await pressButtons(page, 'Submit');
  await expect(getResultSummary(page)).toContainText('Queued');
  const path = { id: assignmentId };
  await getData(teacher.api.POST('/assignments/{id}/close', { params: { path } }));

  await leaveAirplaneMode(page);

  await pressButtons(page, 'Copy text');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(COMPOSITION_TEXT);
  await expect(
    page.getByRole('alert').filter({ hasText: 'has closed this homework' }),
  ).toBeVisible();
});
