import { createClass, createUser } from '../support/api';
import { failRequests, type ScreenStates, type StateContext } from '../support/catalogue';
import { openSeededClass, pressButton } from '../support/catalogue-steps';

function openInsightsTab({ page, t }: StateContext) {
  return page.getByRole('tab', { name: t('teaching:segments.insights') }).click();
}

async function openInsights(context: StateContext) {
  await openSeededClass(context);
  await openInsightsTab(context);
}

async function openGradebook(context: StateContext) {
  await openInsights(context);
  await context.page.getByText(context.t('insights:class.missedWords')).waitFor();
  await context.page
    .getByText(context.t('insights:gradebook.title'), { exact: true })
    .evaluate((label) => label.scrollIntoView());
}

async function openAssignment(context: StateContext) {
  await openSeededClass(context);
  await pressButton(context, /At the restaurant/);
}

async function openQuestions(context: StateContext) {
  await openAssignment(context);
  await pressButton(context, new RegExp(context.t('insights:questions.title')));
}

async function openAnswers(context: StateContext) {
  await openQuestions(context);
  await pressButton(context, /甜/);
}

async function openReviewTool(context: StateContext, label: string) {
  await openAssignment(context);
  await pressButton(context, context.t('submissions:list.startReview'));
  await pressButton(context, label);
}

export const states: ScreenStates = {
  class: openInsights,
  async 'class-empty'(context) {
    const user = await createUser('teacher');
    await context.openApp({ user, path: `/classes/${(await createClass(user)).id}` });
    await openInsightsTab(context);
  },
  async 'class-error'(context) {
    await failRequests(context.page, /gradebook/);
    await openInsights(context);
  },
  gradebook: openGradebook,
  async 'student-trend'(context) {
    await openGradebook(context);
    await pressButton(context, /Amara/);
  },
  questions: openQuestions,
  answers: openAnswers,
  async 'key-sheet'(context) {
    await openAnswers(context);
    await pressButton(context, context.t('insights:key.title'));
  },
  'saved-comments': (context) => openReviewTool(context, context.t('insights:comments.title')),
  async 'voice-comment'(context) {
    await context.page.context().grantPermissions(['microphone']);
    await openReviewTool(context, context.t('insights:voiceComment.record'));
  },
};
