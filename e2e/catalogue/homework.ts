import { createHomework, getData, getSeedUser, submitAnswers, type Schemas } from '../support/api';
import {
  failRequests,
  stallRequests,
  type ScreenStates,
  type StateContext,
} from '../support/catalogue';
import { COMPOSITION, COMPOSITION_TEXT } from '../support/open-exercises';
import {
  CHOICE,
  enterAirplaneMode,
  leaveAirplaneMode,
  MATCH,
  ORDER,
  pressButtons,
  TRUE_FALSE,
} from '../support/runner';

const ALL_TYPES = [CHOICE, MATCH, ORDER, TRUE_FALSE];
const RESPONSES: Schemas['AnswerResponse'][] = [
  { optionIndex: 1 },
  { matches: ['饺子', '面条', '茶', '米饭'] },
  { words: ['我', '明天', '去', '北京'] },
  { value: true },
];

async function openAsSeedStudent({ openApp }: StateContext, path?: string) {
  return openApp({ user: await getSeedUser('student'), path });
}

async function openRunner(
  { page, openApp, t }: StateContext,
  exercises: Schemas['ExerciseContent'][],
) {
  const homework = await createHomework(exercises);
  await openApp({ user: homework.student, path: `/assignments/${homework.assignmentId}` });
  await page.getByRole('button', { name: t('exercise:skip') }).waitFor();
  return homework;
}

async function submitOffline(context: StateContext) {
  const { page, t } = context;
  const homework = await openRunner(context, [TRUE_FALSE]);
  await enterAirplaneMode(page);
  await page.getByRole('radio').first().click();
  await pressButtons(page, t('exercise:check'), t('exercise:submit'));
  await page.getByTestId('result-summary').waitFor();
  return homework;
}

async function openResult({ openApp }: StateContext, review?: Schemas['Review']) {
  const dueAt = new Date(Date.now() + (review ? 1 : -1) * 3_600_000);
  const { teacher, student, detail } = await createHomework(ALL_TYPES, { dueAt });
  const { id } = (await submitAnswers(student, detail, RESPONSES)).submission;
  if (review) {
    await getData(
      teacher.api.PUT('/submissions/{id}/review', { params: { path: { id } }, body: review }),
    );
  }
  const page = await openApp({ user: student, path: `/results/${id}` });
  await page.getByTestId('result-summary').waitFor();
}

export const states: ScreenStates = {
  list: (context) => openAsSeedStudent(context),
  'list-empty': async ({ openApp }) => openApp({ user: await getSeedUser('newcomer') }),
  async 'list-loading'(context) {
    await stallRequests(context.page, /^\/assignments$/);
    await openAsSeedStudent(context);
  },
  async 'list-error'(context) {
    await failRequests(context.page, /^\/assignments$/);
    await openAsSeedStudent(context);
  },
  async 'list-queued'(context) {
    await submitOffline(context);
    await pressButtons(context.page, context.t('actions.done'));
  },
  'join-class': (context) => openAsSeedStudent(context, '/join/K7M2QX'),
  async 'join-class-error'(context) {
    const page = await openAsSeedStudent(context, '/join/K7M');
    await pressButtons(page, context.t('homework:join.submit'));
  },
  async 'join-class-scanner'(context) {
    await context.page.context().grantPermissions(['camera']);
    const page = await openAsSeedStudent(context, '/join');
    await pressButtons(page, context.t('homework:join.scan'));
  },
  'my-classes': (context) => openAsSeedStudent(context, '/my-classes'),
  async 'choice-wrong'(context) {
    await openRunner(context, ALL_TYPES);
    await context.page.getByRole('radio').nth(1).click();
    await pressButtons(context.page, context.t('exercise:check'));
  },
  async 'ask-why'(context) {
    const { page, t } = context;
    await openRunner(context, ALL_TYPES);
    await page.getByRole('radio').nth(1).click();
    await pressButtons(page, t('exercise:check'), t('assistant:askWhy.action'));
    await page.getByText(t('marking:sample')).waitFor();
  },
  async 'true-false-listening'(context) {
    await openRunner(context, [
      { ...TRUE_FALSE, skill: 'listen', referenceText: '', audioText: TRUE_FALSE.referenceText },
      CHOICE,
    ]);
    await context.page.getByRole('radio').first().click();
  },
  async match(context) {
    await openRunner(context, [MATCH, CHOICE]);
    await pressButtons(context.page, 'dumplings', '饺子', 'noodles', '面条', 'rice');
  },
  async 'match-checked'(context) {
    await openRunner(context, [MATCH, CHOICE]);
    await pressButtons(
      context.page,
      'dumplings',
      '饺子',
      'noodles',
      '面条',
      'rice',
      '茶',
      'tea',
      '米饭',
    );
    await pressButtons(context.page, context.t('exercise:check'));
  },
  async order(context) {
    await openRunner(context, [ORDER, CHOICE]);
    await pressButtons(context.page, '我', '明天');
  },
  async 'order-wrong'(context) {
    await openRunner(context, [ORDER, CHOICE]);
    await pressButtons(context.page, '我', '去', '北京', '明天', context.t('exercise:check'));
  },
  async skipped(context) {
    await openRunner(context, [CHOICE]);
    await pressButtons(context.page, context.t('exercise:skip'));
  },
  'result-late': (context) => openResult(context),
  'result-returned': (context) =>
    openResult(context, { teacherScore: 90, teacherComment: 'Good word order. Revise 要 and 有.' }),
  'result-queued': submitOffline,
  async 'list-refused'(context) {
    const { page, t } = context;
    const { teacher, assignmentId: id } = await submitOffline(context);
    await pressButtons(page, t('actions.done'));
    await getData(teacher.api.POST('/assignments/{id}/close', { params: { path: { id } } }));
    await leaveAirplaneMode(page);
    await page.getByRole('button', { name: t('homework:refused.open') }).waitFor();
  },
  async 'refused-composition'(context) {
    const { page, t } = context;
    const { teacher, assignmentId: id } = await openRunner(context, [COMPOSITION]);
    await page.getByRole('textbox').fill(COMPOSITION_TEXT);
    await getData(teacher.api.POST('/assignments/{id}/close', { params: { path: { id } } }));
    await pressButtons(page, t('exercise:submit'));
    await page.getByRole('button', { name: t('homework:refused.copy') }).waitFor();
    await pressButtons(page, t('actions.done'), t('homework:refused.open'));
  },
  async 'teacher-preview'({ page, openApp, t }) {
    const { teacher, assignmentId } = await createHomework(ALL_TYPES);
    await openApp({ user: teacher, path: `/assignments/${assignmentId}/preview` });
    await page.getByRole('button', { name: t('exercise:skip') }).waitFor();
  },
  async closed({ page, openApp, t }) {
    const { teacher, student, assignmentId: id } = await createHomework([CHOICE]);
    await getData(teacher.api.POST('/assignments/{id}/close', { params: { path: { id } } }));
    await openApp({ user: student, path: `/assignments/${id}` });
    await page.getByText(t('homework:closed.title')).waitFor();
  },
};
