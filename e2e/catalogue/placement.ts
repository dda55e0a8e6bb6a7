import { createUser, getData, getSeedUser } from '../support/api';
import {
  failRequests,
  stallRequests,
  type ScreenStates,
  type StateContext,
} from '../support/catalogue';
import { allowMicrophone } from '../support/microphone';
import { createPlacementAttempt } from '../support/placement';

const REPORT_ROUTE = /^\/ai\/placement\/.+\/report$/;

async function openItem({ page, openApp, t }: StateContext, index: number) {
  const { student } = await createPlacementAttempt(index);
  await allowMicrophone(page);
  await openApp({ user: student, path: '/placement' });
  await page.getByRole('button', { name: t('actions.continue') }).click();
  await page.getByText(t('exercise:dontKnow')).waitFor();
}

async function openNewReport({ openApp }: StateContext) {
  const { student, submissionId, submit } = await createPlacementAttempt(19);
  await submit();
  await openApp({ user: student, path: `/reports/${submissionId}` });
}

export const states: ScreenStates = {
  intro: async ({ openApp }) => openApp({ user: await createUser('student'), path: '/placement' }),
  'retake-blocked': async ({ openApp }) =>
    openApp({ user: await getSeedUser('student'), path: '/placement' }),
  'starting-level': async ({ openApp }) =>
    openApp({ user: await createUser('student'), path: '/starting-level' }),
  'item-listening': (context) => openItem(context, 0),
  'item-pictures': (context) => openItem(context, 1),
  'item-gap': (context) => openItem(context, 3),
  'item-replies': (context) => openItem(context, 4),
  'item-speaking': (context) => openItem(context, 6),
  'item-clauses': (context) => openItem(context, 13),
  'item-writing': (context) => openItem(context, 17),
  'item-idioms': (context) => openItem(context, 21),
  async report({ page, openApp, t }) {
    const user = await getSeedUser('student');
    const { report } = await getData(user.api.GET('/ai/placement'));
    await openApp({ user, path: `/reports/${report?.submissionId}` });
    await page.getByText(t('placement:report.strengths')).waitFor();
  },
  async 'report-without-microphone'(context) {
    await openNewReport(context);
    await context.page.getByText(context.t('placement:report.noMicrophone')).waitFor();
  },
  async 'report-loading'(context) {
    await stallRequests(context.page, REPORT_ROUTE);
    await openNewReport(context);
    await context.page.getByText(context.t('placement:report.writingTitle')).waitFor();
  },
  async 'report-error'(context) {
    await failRequests(context.page, REPORT_ROUTE);
    await openNewReport(context);
    await context.page.getByText(context.t('states.errorTitle')).waitFor();
  },
};
