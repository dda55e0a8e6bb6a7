import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import { resources } from '@/locales/resources';

import { API_URL } from './environment';
import { expect, type OpenOptions } from './fixtures';

type Namespace = keyof (typeof resources)['en'];

export interface StateContext {
  page: Page;
  openApp: (options?: OpenOptions) => Promise<Page>;
  /** Finds controls in any language: `t('auth:signIn')`. */
  t: TFunction<['common', ...Namespace[]]>;
}

/** Maps each state's name to the steps that bring it on screen. */
export type ScreenStates = Record<string, (context: StateContext) => Promise<unknown>>;

const CATALOGUE_DIRECTORY = join(__dirname, '../catalogue');

/** Lists the `states` of every file in e2e/catalogue, named `FILE/STATE`. */
export function listScreenStates() {
  const loadModule = createRequire(__filename);
  return readdirSync(CATALOGUE_DIRECTORY).flatMap((fileName) => {
    const { states }: { states: ScreenStates } = loadModule(join(CATALOGUE_DIRECTORY, fileName));
    const feature = basename(fileName, '.ts');
    return Object.entries(states).map(([name, open]) => ({ name: `${feature}/${name}`, open }));
  });
}

export async function createTranslator(language: string): Promise<StateContext['t']> {
  const options = { resources, lng: language, fallbackLng: 'en', defaultNS: 'common' };
  return createInstance().init({ ...options, interpolation: { escapeValue: false } });
}

/** Waits until no skeleton is on screen, unless the state's name says that it is loading. */
export async function waitUntilSettled({ page, t }: StateContext, stateName: string) {
  if (!stateName.includes('loading')) {
    await expect(page.getByRole('progressbar', { name: t('loading'), exact: true })).toHaveCount(0);
  }
  // Lets scores count up and sheets slide in.
  await page.waitForTimeout(600);
}

function matchApiPath(path: RegExp) {
  return (url: URL) => url.origin === API_URL && path.test(url.pathname);
}

/** Leaves matching API requests unanswered, for a loading state. */
export async function stallRequests(page: Page, path: RegExp): Promise<void> {
  await page.route(matchApiPath(path), () => undefined);
}

/** Answers matching API requests with a server error. */
export async function failRequests(page: Page, path: RegExp): Promise<void> {
  const json = { code: 'internal', message: 'injected failure' };
  await page.route(matchApiPath(path), (route) => route.fulfill({ status: 500, json }));
}
