import { createUser, getSeedUser } from '../support/api';
import {
  failRequests,
  stallRequests,
  type ScreenStates,
  type StateContext,
} from '../support/catalogue';

async function openAsStudent({ openApp }: StateContext, path: string) {
  await openApp({ user: await getSeedUser('student'), path });
}

export const states: ScreenStates = {
  me: (context) => openAsStudent(context, '/me'),
  async 'me-settings'(context) {
    await openAsStudent(context, '/me');
    await context.page.getByText(context.t('account:trends.title')).waitFor();
    await context.page
      .getByRole('button', { name: context.t('account:signOut.title') })
      .scrollIntoViewIfNeeded();
  },
  async 'me-new-with-long-name'({ openApp }) {
    const displayName = 'Maria-Magdalena Wolfeschlegelsteinhausen de la Cruz 欧阳';
    await openApp({ user: await createUser('student', { displayName }), path: '/me' });
  },
  async 'me-loading'(context) {
    await stallRequests(context.page, /^\/me\/progress/);
    await openAsStudent(context, '/me');
  },
  async 'me-error'(context) {
    await failRequests(context.page, /^\/me\/progress/);
    await openAsStudent(context, '/me');
  },
  'me-teacher': async ({ openApp }) => openApp({ user: await getSeedUser('teacher'), path: '/me' }),
  async 'theme-choice'(context) {
    await openAsStudent(context, '/me');
    await context.page.getByRole('button', { name: context.t('account:theme.title') }).click();
  },
  results: (context) => openAsStudent(context, '/me/results'),
  'results-empty': async ({ openApp }) =>
    openApp({ user: await createUser('student'), path: '/me/results' }),
  async 'results-offline'(context) {
    await openAsStudent(context, '/me');
    await context.page.getByText(context.t('account:trends.title')).waitFor();
    await context.page.context().setOffline(true);
    await context.page.getByRole('button', { name: context.t('account:results.title') }).click();
  },
  'change-name': (context) => openAsStudent(context, '/me/name'),
  'change-password': (context) => openAsStudent(context, '/me/password'),
  about: (context) => openAsStudent(context, '/me/about'),
  deletion: (context) => openAsStudent(context, '/me/delete'),
  async 'deletion-confirmation'(context) {
    const { page, t } = context;
    await openAsStudent(context, '/me/delete');
    await page.getByLabel(t('auth:password'), { exact: true }).fill('any password');
    await page.getByRole('button', { name: t('account:deletion.submit') }).click();
  },
};
