import type { Page } from '@playwright/test';

import { createEmail } from './support/api';
import { expect, test } from './support/fixtures';
import { pressButtons } from './support/runner';

async function signUp(page: Page, role: 'Student' | 'Teacher'): Promise<void> {
  await pressButtons(page, 'Create account');
  await page.getByRole('radio', { name: role }).click();
  await page.getByLabel('Your name').fill(`New ${role}`);
  await page.getByLabel('E-mail').fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await pressButtons(page, 'Create account');
}

test('first run takes a teacher to published homework and a student to its first exercise', async ({
  openApp,
  openSecondApp,
}) => {
  const teacherPage = await openSecondApp();
  await signUp(teacherPage, 'Teacher');
  await pressButtons(teacherPage, 'Create your first class');
  await teacherPage.getByLabel('Class name').fill('Chinese 1A');
  await pressButtons(teacherPage, 'Create class', 'New assignment');
  await teacherPage.getByLabel('Words', { exact: true }).fill('苹果\n银行\n朋友\n老师');
  await pressButtons(teacherPage, 'Continue', 'Make homework from 4 words');
  await pressButtons(teacherPage, 'Publish', 'Publish now');
  await expect(teacherPage.getByText('Share the join code, or show its QR code')).toBeVisible();
  const joinCode = await teacherPage.getByTestId('join-code').textContent();

  const page = await openApp();
  await signUp(page, 'Student');
  await pressButtons(page, 'Join class');
  await page.getByLabel('Class code').fill(joinCode ?? '');
  await pressButtons(page, 'Join');
  await page.getByRole('button', { name: /New words/ }).click();

  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
});

test('first run takes a student without a class to the placement assessment', async ({
  openApp,
}) => {
  const page = await openApp();
  await signUp(page, 'Student');
  await pressButtons(page, 'Find my level', 'Start');

  await expect(page.getByText('1/23')).toBeVisible();
});
