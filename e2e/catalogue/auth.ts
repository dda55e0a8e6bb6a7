import { createEmail } from '../support/api';
import type { ScreenStates, StateContext } from '../support/catalogue';

async function openForm({ page, openApp }: StateContext, name: string) {
  await openApp();
  await page.getByRole('button', { name }).click();
}

async function openForgotPassword(context: StateContext) {
  await openForm(context, context.t('auth:signIn'));
  await context.page.getByLabel(context.t('auth:email')).fill(createEmail());
  await context.page.getByRole('button', { name: context.t('auth:reset.link') }).click();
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
  'forgot-password': openForgotPassword,
  async 'reset-password'(context) {
    await openForgotPassword(context);
    await context.page.getByRole('button', { name: context.t('auth:reset.sendCode') }).click();
    await context.page.getByText(context.t('auth:reset.confirmTitle')).waitFor();
  },
};
