import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import { resources } from '@/locales/resources';

import { API_URL } from './environment';
import { expect, type OpenOptions } from './fixtures';
import { waitUntilStable } from './variants';

type Namespace = keyof (typeof resources)['en'];

export interface StateContext {
  page: Page;
  openApp: (options?: OpenOptions) => Promise<Page>;
  /** Finds controls by translation key: `t('auth:signIn')`. */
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

export function createTranslator(language: string): Promise<StateContext['t']> {
  const options = { resources, lng: language, defaultNS: 'common' };
  return createInstance().init({ ...options, interpolation: { escapeValue: false } });
}

/** Brings `state` on screen in English and waits until only a "loading" state has a skeleton. */
export async function openScreenState(
  { name, open }: ReturnType<typeof listScreenStates>[number],
  { page, openApp }: Omit<StateContext, 't'>,
): Promise<void> {
  const t = await createTranslator('en');
  // Metro's sockets carry hot reloads, and warnings that it is slow to symbolicate.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await open({ page, openApp, t });
  if (!name.includes('loading')) {
    await expect(page.getByRole('progressbar', { name: t('loading'), exact: true })).toHaveCount(0);
  }
  await waitUntilStable(page);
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
