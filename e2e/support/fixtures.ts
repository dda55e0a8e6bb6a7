import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { TestUser } from './api';

export { expect };

/** Messages from the browser and from libraries, which the app's code does not cause. */
const IGNORED_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /Disconnected from Metro/,
  // react-native-actionsheet
  /componentWillReceiveProps has been renamed/,
  /`useNativeDriver`/,
  // Reanimated
  /Reduced motion setting is enabled/,
  // React Navigation
  /props\.pointerEvents is deprecated/,
];

export interface OpenOptions {
  /** Starts signed in as this user. */
  user?: TestUser;
  /** A deep link, such as `/me`. */
  path?: string;
}

interface Fixtures {
  /** The interface language; an option for `test.use`. */
  language: string;
  consoleProblems: string[];
  /** Opens the app in the test's `page`. */
  openApp: (options?: OpenOptions) => Promise<Page>;
  /** Opens the app with storage of its own, as on another phone. */
  openSecondApp: (options?: OpenOptions) => Promise<Page>;
}

function collectProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text().slice(0, 1000));
    }
  });
}

async function loadApp(page: Page, language: string, { user, path = '/' }: OpenOptions) {
  const entries = {
    'preferences:v1': JSON.stringify({ language }),
    ...(user && { 'session.v1': JSON.stringify({ token: user.token, profile: user.profile }) }),
  };
  // Storage is written from a page of the same origin, once, so that a reload keeps a sign-out.
  await page.goto('/status');
  await page.evaluate((values) => Object.assign(localStorage, values), entries);
  await page.goto(path);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor({ timeout: 60_000 });
  return page;
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  consoleProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      collectProblems(context, problems);
      await use(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
  async openApp({ page, language }, use) {
    await use((options = {}) => loadApp(page, language, options));
  },
  async openSecondApp({ browser, language, consoleProblems }, use) {
    const context = await browser.newContext();
    collectProblems(context, consoleProblems);
    await use(async (options = {}) => loadApp(await context.newPage(), language, options));
    await context.close();
  },
});
