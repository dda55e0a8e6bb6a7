import { createUser, getSeedUser } from '../support/api';
import {
  failRequests,
  stallRequests,
  type ScreenStates,
  type StateContext,
} from '../support/catalogue';

/** Opens the tab as a new student and presses the controls that `names` label, in order. */
async function openFromTab({ page, openApp }: StateContext, ...names: string[]) {
  await openApp({ user: await createUser('student'), path: '/practice' });
  for (const name of names) await page.getByText(name, { exact: true }).click();
}

async function openRunner(context: StateContext, ...names: string[]) {
  await openFromTab(context, ...names);
  await context.page.getByRole('button', { name: context.t('exercise:skip') }).waitFor();
}

export const states: ScreenStates = {
  tab: async ({ openApp }) => openApp({ user: await getSeedUser('student'), path: '/practice' }),
  'tab-new-learner': (context) => openFromTab(context),
  async 'tab-offline'({ page, openApp }) {
    await openApp({ user: await getSeedUser('student'), path: '/practice' });
    await page.context().setOffline(true);
  },
  'speaking-modes': (context) => openFromTab(context, context.t('practice:modes.speaking.title')),
  async 'own-text-error'(context) {
    const { page, t } = context;
    const speakingTitle = t('practice:modes.speaking.title');
    await openFromTab(context, speakingTitle, t('practice:speakingModes.ownText'));
    await page.getByLabel(t('practice:ownText.label')).fill('Good morning');
    await page.getByRole('button', { name: t('actions.start') }).click();
  },
  scenarios: (context) => openFromTab(context, context.t('practice:modes.dialogue.title')),
  async 'start-loading'(context) {
    await stallRequests(context.page, /^\/ai\/practice$/);
    await openFromTab(context, context.t('practice:modes.vocabulary.title'));
  },
  async 'start-error'(context) {
    await failRequests(context.page, /^\/ai\/practice$/);
    await openFromTab(context, context.t('practice:modes.vocabulary.title'));
  },
  vocabulary: (context) => openRunner(context, context.t('practice:modes.vocabulary.title')),
  tones: (context) => openRunner(context, context.t('practice:modes.tones.title')),
  writing: (context) => openRunner(context, context.t('practice:modes.writing.title')),
  dialogue: ({ t, ...context }) =>
    openRunner(
      { t, ...context },
      t('practice:modes.dialogue.title'),
      t('practice:scenarios.restaurant'),
    ),
};
