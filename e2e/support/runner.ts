import type { Locator, Page } from '@playwright/test';

import type { Schemas } from './api';
import { APP_URL } from './environment';

type Content = Schemas['ExerciseContent'];

export const CHOICE: Content = {
  type: 'choice',
  skill: 'read',
  prompt: 'What does this sentence mean?',
  referenceText: '我要一杯咖啡。',
  options: ['I want a cup of coffee', 'I have a cup of coffee', 'I want a cup of tea'],
  answer: { optionIndex: 0 },
  explanation: '要 yào means “want”. “Have” is 有 yǒu.',
};

export const TRUE_FALSE: Content = {
  type: 'truefalse',
  skill: 'read',
  prompt: 'The speaker drinks tea every day.',
  referenceText: '我每天都喝茶。',
  answer: { value: true },
};

export const MATCH: Content = {
  type: 'match',
  skill: 'read',
  prompt: '',
  pairs: [
    { left: 'dumplings', leftPicture: 'dumpling', right: '饺子' },
    { left: 'noodles', leftPicture: 'steaming-bowl', right: '面条' },
    { left: 'rice', right: '米饭' },
    { left: 'tea', right: '茶' },
  ],
};

export const ORDER: Content = {
  type: 'order',
  skill: 'write',
  prompt: 'Say “I am going to Beijing tomorrow.”',
  answer: { orders: [['我', '明天', '去', '北京']] },
};

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

/** Chooses `option`, presses Check, then presses `nextButton`. */
export async function answerOption(page: Page, option: string, nextButton: string): Promise<void> {
  await page.getByRole('radio', { name: option, exact: true }).click();
  await pressButtons(page, 'Check', nextButton);
}

export function getResultSummary(page: Page): Locator {
  return page.getByTestId('result-summary');
}

/** Cuts the network. The app itself still loads, because on a phone it is installed. */
export async function enterAirplaneMode(page: Page): Promise<void> {
  // A page that Playwright serves has no local address, so it needs this to call the local API.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

export async function leaveAirplaneMode(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** Waits until the stored cache holds the exercise with `exerciseId`. */
export async function waitUntilCached(page: Page, exerciseId: string | undefined): Promise<void> {
  await page.waitForFunction(
    (id) => Object.values(localStorage).some((value) => value.includes(id)),
    exerciseId ?? 'missing exercise',
  );
}
