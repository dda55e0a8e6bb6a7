import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import {
  anonymousApi,
  createEmail,
  createHomework,
  createUser,
  submitAnswers,
} from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { TRUE_FALSE } from './support/runner';

const NEW_PASSWORD = 'a brand new password';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();
const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function getLogInStatus(email: string, password: string): Promise<number> {
  return (await anonymousApi.POST('/auth/login', { body: { email, password } })).response.status;
}

async function readResetCode(email: string): Promise<string> {
  const readMail = async () => (await fetch(`${API_URL}/dev/mail/${email}`)).text();
  await expect.poll(readMail).toMatch(/\d{8}/);
  return /\d{8}/.exec(await readMail())?.[0] ?? '';
}

async function requestResetCode(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
}

async function submitResetCode(page: Page, code: string): Promise<void> {
  await fillField(page, '8-digit code', code);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Set password and sign in');
}

async function submitDeletion(page: Page, password: string): Promise<void> {
  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', password);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
}

test('a teacher signs up, signs out and signs in with the address in another case', async ({
  page,
  openApp,
}) => {
  const email = createEmail();
  await openApp();
  await pressButton(page, 'Create account');
  await page.getByRole('radio', { name: 'Teacher' }).click();
  await fillField(page, 'Your name', '王老师');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Create account');
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton(page, 'Sign out');

  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', ` ${email.toUpperCase()} `);
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('a forgotten password is replaced with the mailed code', async ({ page, openApp }) => {
  const { email, password } = await createUser('student');
  await openApp();
  await requestResetCode(page, email);

  await submitResetCode(page, await readResetCode(email));

  await expect(page.getByRole('tab', { name: 'Homework' })).toBeVisible();
  expect([
    await getLogInStatus(email, password),
    await getLogInStatus(email, NEW_PASSWORD),
  ]).toEqual([400, 200]);
});

test('an unknown address gets the same steps and the same refusal as a wrong code', async ({
  page,
  openApp,
}) => {
  await openApp();
  await requestResetCode(page, createEmail());

  await submitResetCode(page, '12345678');

  await expect(page.getByText('This code is wrong or no longer works.')).toBeVisible();
});

test('changing the password signs another phone out', async ({ page, openApp, openSecondApp }) => {
  const user = await createUser('student');
  const otherSession = await anonymousApi.POST('/auth/login', {
    body: { email: user.email, password: user.password },
  });
  await openApp({ user, path: '/me/password' });
  await fillField(page, 'Current password', user.password);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save');
  await expect(page.getByText('Password changed')).toBeVisible();

  const otherPage = await openSecondApp({ user: { ...user, ...otherSession.data } });

  await expect(otherPage.getByText('Please sign in again.')).toBeVisible();
});

test('deleting an account removes it from the server and from the phone', async ({
  page,
  openApp,
}) => {
  const { student } = await createHomework([TRUE_FALSE]);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp({ user: student, path: '/me' });
  await expect.poll(readStorage).toContain('At the restaurant');

  await submitDeletion(page, student.password);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect(await getLogInStatus(student.email, student.password)).toBe(400);
  expect(await readStorage()).not.toContain(student.profile.id);
});

test('a wrong password deletes nothing', async ({ page, openApp }) => {
  const user = await createUser('teacher');
  await openApp({ user, path: '/me' });

  await submitDeletion(page, 'not the password');

  await expect(page.getByText('That isn’t your current password.')).toBeVisible();
  expect(await getLogInStatus(user.email, user.password)).toBe(200);
});

test('a student opens a result after the teacher deleted the account', async ({
  page,
  openApp,
}) => {
  const { teacher, student, detail } = await createHomework([TRUE_FALSE]);
  await submitAnswers(student, detail, [{ value: true }]);
  await teacher.api.DELETE('/account', { body: { password: teacher.password } });
  await openApp({ user: student, path: '/me' });

  await pressButton(page, 'My results');
  await pressButton(page, 'At the restaurant');

  await expect(page.getByText(TRUE_FALSE.prompt)).toBeVisible();
});

test('the export is a ZIP archive of the account', async ({ page, openApp }) => {
  await openApp({ user: await createUser('student'), path: '/me' });
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export my data');

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(
    /^PK[^]*data\/users\.json/,
  );
});

test('a new language reaches the interface and the server', async ({ page, openApp }) => {
  const user = await createUser('student');
  await openApp({ user, path: '/me' });

  await pressButton(page, 'Language');
  await page.getByRole('radio', { name: '简体中文' }).click();

  await expect(page.getByRole('tab', { name: '我的' })).toBeVisible();
  await expect.poll(async () => (await user.api.GET('/me')).data?.uiLanguage).toBe('zh');
});
