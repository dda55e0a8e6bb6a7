import { createClass, createUser, getData, getSeedUser } from '../support/api';
import {
  failRequests,
  stallRequests,
  type ScreenStates,
  type StateContext,
} from '../support/catalogue';
import { openSeededClass, pressButton } from '../support/catalogue-steps';

const WORD_LIST =
  'Lesson 3\n苹果 píngguǒ apple\n银行 yínháo bank\n朋友\n一点儿 a little, a bit\n公共汽车\nsee page 12\n苹果';

async function openNewClass(context: StateContext) {
  const user = await createUser('teacher');
  const { id } = await createClass(user);
  await context.openApp({ user, path: `/classes/${id}` });
}

async function openNewAssignment(context: StateContext, start: 'words' | 'ai' | 'blank') {
  const { page, t } = context;
  await openNewClass(context);
  await pressButton(context, t('teaching:newAssignment'));
  await page.getByRole('tab', { name: t(`authoring:${start}.segment`) }).click();
}

async function openWordPreview(context: StateContext, text = WORD_LIST) {
  await openNewAssignment(context, 'words');
  await context.page.getByLabel(context.t('authoring:words.field'), { exact: true }).fill(text);
  await pressButton(context, context.t('actions.continue'));
}

async function openWordDraft(context: StateContext) {
  const user = await createUser('teacher');
  const { id } = await createClass(user);
  await createClass(user, [], 'HSK 3 evening group');
  const words = ['苹果', '银行', '朋友', '出租车'].map((text) => ({
    text,
    pinyin: '',
    meaning: '',
  }));
  const body = { title: 'Lesson 3', dueAt: new Date(Date.now() + 5e8).toISOString(), words };
  const { assignment } = await getData(
    user.api.POST('/classes/{id}/word-drafts', { params: { path: { id } }, body }),
  );
  await context.openApp({ user, path: `/drafts/${assignment.id}` });
}

async function openBlankDraft(context: StateContext) {
  await openNewAssignment(context, 'blank');
  await context.page.getByLabel(context.t('teaching:builder.titleField')).fill('Review');
  await pressButton(context, context.t('actions.continue'));
  await context.page.getByText(context.t('teaching:builder.empty')).waitFor();
}

async function openDraftMenuEntry(context: StateContext, name: string) {
  await openWordDraft(context);
  await pressButton(context, context.t('teaching:assignment.menu'));
  await pressButton(context, name);
}

async function openEditor(context: StateContext, type: 'choice' | 'truefalse' | 'match' | 'order') {
  const { page, t } = context;
  await context.openApp({ user: await createUser('teacher'), path: '/library' });
  await pressButton(context, t('editor:newExercise'));
  await page.getByRole('button', { name: t(`editor:types.${type}.name`) }).click();
}

export const states: ScreenStates = {
  classes: async ({ openApp }) => openApp({ user: await getSeedUser('teacher') }),
  'classes-empty': async ({ openApp }) => openApp({ user: await createUser('teacher') }),
  async 'classes-loading'({ page, openApp }) {
    await stallRequests(page, /^\/classes$/);
    await openApp({ user: await createUser('teacher') });
  },
  async 'classes-error'({ page, openApp, t }) {
    await failRequests(page, /^\/classes$/);
    await openApp({ user: await createUser('teacher') });
    await page.getByText(t('states.errorTitle')).waitFor();
  },
  async 'class-name'(context) {
    await context.openApp({ user: await createUser('teacher') });
    await pressButton(context, context.t('teaching:classes.new'));
  },
  class: openSeededClass,
  'class-first-run': openNewClass,
  async 'class-students'(context) {
    await openSeededClass(context);
    await context.page.getByRole('tab', { name: context.t('teaching:segments.students') }).click();
  },
  async 'class-qr-code'(context) {
    await openNewClass(context);
    await pressButton(context, context.t('teaching:joinCode.showQr'));
  },
  async 'class-closed'({ openApp }) {
    const user = await createUser('teacher');
    const { id } = await createClass(user);
    await getData(user.api.POST('/classes/{id}/close', { params: { path: { id } } }));
    await openApp({ user, path: `/classes/${id}` });
  },
  'new-from-words': (context) => openNewAssignment(context, 'words'),
  'new-from-ai': (context) => openNewAssignment(context, 'ai'),
  'new-by-hand': (context) => openNewAssignment(context, 'blank'),
  'word-preview': (context) => openWordPreview(context),
  async 'word-preview-problems'(context) {
    await openWordPreview(context);
    const name = context.t('authoring:preview.problems', { total: 3 });
    await context.page.getByRole('tab', { name }).click();
  },
  async 'word-preview-options'(context) {
    await openWordPreview(context);
    await pressButton(context, context.t('authoring:options.title'));
  },
  'word-preview-refused': (context) => openWordPreview(context, 'name,score\nAmara,92'),
  builder: openWordDraft,
  'builder-copy': (context) => openDraftMenuEntry(context, context.t('teaching:copy.title')),
  'builder-word-books': (context) =>
    openDraftMenuEntry(context, context.t('teaching:wordBooks.title')),
  async 'builder-ai'(context) {
    const { page, t } = context;
    await openNewAssignment(context, 'ai');
    await page.getByLabel(t('authoring:ai.material')).fill('Ordering food');
    await pressButton(context, t('authoring:ai.draft', { count: 6 }));
    await page.getByText(t('teaching:builder.aiNotice')).waitFor();
  },
  async 'builder-ai-loading'(context) {
    const { page, t } = context;
    await stallRequests(page, /ai-drafts$/);
    await openNewAssignment(context, 'ai');
    await page.getByLabel(t('authoring:ai.material')).fill('Ordering food');
    await pressButton(context, t('authoring:ai.draft', { count: 6 }));
  },
  'builder-empty': openBlankDraft,
  async 'builder-picker'(context) {
    await openWordDraft(context);
    await pressButton(context, context.t('teaching:builder.fromLibrary'));
  },
  library: async ({ openApp }) => openApp({ user: await getSeedUser('teacher'), path: '/library' }),
  'library-empty': async ({ openApp }) =>
    openApp({ user: await createUser('teacher'), path: '/library' }),
  async 'library-types'(context) {
    await context.openApp({ user: await createUser('teacher'), path: '/library' });
    await pressButton(context, context.t('editor:newExercise'));
  },
  async 'editor-choice-errors'(context) {
    await openEditor(context, 'choice');
    await pressButton(context, context.t('actions.save'));
  },
  'editor-true-false': (context) => openEditor(context, 'truefalse'),
  'editor-match': (context) => openEditor(context, 'match'),
  'editor-order': (context) => openEditor(context, 'order'),
  async 'editor-preview'(context) {
    await openWordDraft(context);
    await context.page.getByTestId('draft-exercise').nth(2).click();
    await context.page.getByTestId('exercise-preview').scrollIntoViewIfNeeded();
  },
};
