import type { ScreenStates, StateContext } from '../support/catalogue';

async function openForm({ page, openApp }: StateContext, name: string) {
  await openApp();
  await page.getByRole('button', { name }).click();
}

export const states: ScreenStates = {
  welcome: ({ openApp }) => openApp(),
  'sign-up': (context) => openForm(context, context.t('auth:createAccount')),
  async 'sign-up-errors'(context) {
    const { page, t } = context;
    await openForm(context, t('auth:createAccount'));
    await page.getByLabel(t('auth:email')).fill('mei@');
    await page.getByLabel(t('auth:password'), { exact: true }).fill('short');
    await page.getByRole('button', { name: t('auth:createAccount') }).click();
  },
  async 'language-sheet'(context) {
    await openForm(context, context.t('auth:createAccount'));
    await context.page.getByRole('button', { name: context.t('auth:language') }).click();
  },
  'sign-in': (context) => openForm(context, context.t('auth:signIn')),
};
