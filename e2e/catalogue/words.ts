import { createHomework, createUser, getSeedUser } from '../support/api';
import {
  failRequests,
  stallRequests,
  type ScreenStates,
  type StateContext,
} from '../support/catalogue';

async function searchDictionary({ page, openApp, t }: StateContext, query: string) {
  await openApp({ user: await getSeedUser('student'), path: '/dictionary' });
  await page.getByLabel(t('words:dictionary.search')).fill(query);
}

async function openWord(context: StateContext, word: string) {
  await searchDictionary(context, word);
  await context.page
    .getByRole('button', { name: new RegExp(`^${word},`) })
    .first()
    .click();
}

async function openStrokes(context: StateContext) {
  await openWord(context, '朋友');
  await context.page
    .getByRole('button', { name: context.t('words:strokes.title'), exact: true })
    .click();
}

async function typeSentence({ page, openApp, t }: StateContext) {
  await openApp({ user: await createUser('teacher'), path: '/library' });
  await page
    .getByRole('button', { name: t('editor:newExercise') })
    .first()
    .click();
  await page.getByRole('button', { name: t('editor:types.order.name') }).click();
  await page.getByLabel(t('editor:order.sentence')).fill('你得先去图书馆还书。');
  await page.getByRole('button', { name: t('words:chips.edit', { word: '图书馆' }) }).waitFor();
}

export const states: ScreenStates = {
  'word-book': async ({ openApp }) =>
    openApp({ user: await getSeedUser('student'), path: '/words' }),
  'word-book-empty': async ({ openApp }) =>
    openApp({ user: await getSeedUser('newcomer'), path: '/words' }),
  async 'word-book-error'({ page, openApp }) {
    await failRequests(page, /saved-words/);
    await openApp({ user: await getSeedUser('student'), path: '/words' });
  },
  dictionary: (context) => searchDictionary(context, ''),
  async 'dictionary-results'(context) {
    await searchDictionary(context, 'shijian');
    await context.page.getByRole('button', { name: /^时间,/ }).waitFor();
  },
  sheet: (context) => openWord(context, '朋友'),
  'sheet-saved': (context) => openWord(context, '图书馆'),
  async 'sheet-other-entries'(context) {
    await openWord(context, '长');
    await context.page
      .getByRole('button', { name: context.t('words:sheet.otherEntries', { count: 1 }) })
      .click();
  },
  async 'sheet-loading'(context) {
    await stallRequests(context.page, /dictionary\/word/);
    await openWord(context, '一模一样');
  },
  async 'sheet-offline'(context) {
    await searchDictionary(context, '朋友');
    const row = context.page.getByRole('button', { name: /^朋友,/ });
    await row.waitFor();
    await context.page.context().setOffline(true);
    await row.click();
  },
  async strokes(context) {
    await openStrokes(context);
    await context.page.waitForTimeout(2000);
  },
  async 'strokes-tracing'(context) {
    await openStrokes(context);
    await context.page.getByRole('button', { name: context.t('words:strokes.trace') }).click();
  },
  async passage({ openApp }) {
    const referenceText =
      '我叫王小明，今年20岁。他高兴地说：“我有iPhone和3个App😀！”\n去看《摔跤吧！爸爸》好吗？庄先生得先去银行还钱，再给孩子们买一点儿水果。';
    const { student, assignmentId } = await createHomework([
      {
        type: 'free',
        skill: 'write',
        prompt: 'Read the text. What does 还钱 mean?',
        referenceText,
      },
    ]);
    await openApp({ user: student, path: `/assignments/${assignmentId}` });
  },
  'editor-chips': typeSentence,
  async 'editor-pinyin'(context) {
    await typeSentence(context);
    await context.page.getByRole('button', { name: '还 huán' }).click();
    await context.page.getByRole('radio', { name: /hái/ }).click();
    await context.page.getByRole('button', { name: '还 hái' }).waitFor();
  },
  async 'editor-readings'(context) {
    await typeSentence(context);
    await context.page.getByRole('button', { name: '得 děi' }).click();
  },
};
