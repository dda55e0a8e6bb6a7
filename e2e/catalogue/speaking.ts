import { createHomework, createUser, getSeedUser, type Schemas } from '../support/api';
import {
  failRequests,
  stallRequests,
  type ScreenStates,
  type StateContext,
} from '../support/catalogue';
import { pressButton } from '../support/catalogue-steps';
import { allowMicrophone, recordFor, waitForRecording } from '../support/microphone';
import { DIALOGUE, FREE_EXPRESSION, READ_ALOUD, LISTENING } from '../support/speaking';

const SPEECH_ROUTE = /^\/ai\/speech$/;
const PASSAGE: Schemas['ExerciseContent'] = {
  ...READ_ALOUD,
  speakingMode: 'passage',
  referenceText:
    '星期六早上，我和朋友一起去公园跑步。中午我们在学校旁边的饭馆吃了饺子，还喝了两杯绿茶。下午下雨了，所以我在家看书。',
};

async function openExercise({ openApp }: StateContext, exercise = READ_ALOUD) {
  const { student, assignmentId } = await createHomework([exercise, LISTENING]);
  await openApp({ user: student, path: `/assignments/${assignmentId}` });
}

async function openWithMicrophone(context: StateContext, exercise = READ_ALOUD) {
  await allowMicrophone(context.page);
  await openExercise(context, exercise);
}

function recordAnswer({ page, t }: StateContext, seconds = 3) {
  return recordFor(page, seconds, { start: t('audio:record.start'), stop: t('audio:record.stop') });
}

async function openEditor(context: StateContext) {
  const { page, t } = context;
  await allowMicrophone(page);
  await context.openApp({ user: await createUser('teacher'), path: '/library' });
  await pressButton(context, t('editor:newExercise'));
  await page.getByRole('button', { name: t('editor:types.speaking.name') }).click();
  await page.getByLabel(t('speaking:editor.text'), { exact: true }).fill('我想喝茶。');
}

export const states: ScreenStates = {
  sentence: openWithMicrophone,
  passage: (context) => openWithMicrophone(context, PASSAGE),
  async recording(context) {
    await openWithMicrophone(context);
    await pressButton(context, context.t('audio:record.start'));
    await waitForRecording(context.page, 1);
  },
  async interrupted(context) {
    const { page, t } = context;
    await openWithMicrophone(context);
    await pressButton(context, t('audio:record.start'));
    await waitForRecording(page, 2);
    // react-native-web reports a hidden page as an app in the background.
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
      Reflect.deleteProperty(document, 'visibilityState');
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await page.getByText(t('audio:record.interrupted')).waitFor();
  },
  async 'too-short'(context) {
    await openWithMicrophone(context);
    await pressButton(context, context.t('audio:record.start'));
    await pressButton(context, context.t('audio:record.stop'));
  },
  async 'score-loading'(context) {
    await stallRequests(context.page, SPEECH_ROUTE);
    await openWithMicrophone(context);
    await recordAnswer(context, 1);
  },
  async 'score-error'(context) {
    await failRequests(context.page, SPEECH_ROUTE);
    await openWithMicrophone(context);
    await recordAnswer(context, 1);
  },
  async offline(context) {
    await openWithMicrophone(context);
    await context.page.getByText(context.t('audio:record.tapToStart')).waitFor();
    await context.page.context().setOffline(true);
    await recordAnswer(context, 1);
  },
  async feedback(context) {
    await openWithMicrophone(context);
    await recordAnswer(context);
    await context.page.getByRole('table').waitFor();
  },
  async 'microphone-denied'(context) {
    await context.page.context().grantPermissions([]);
    await openExercise(context);
  },
  async 'passage-feedback'(context) {
    // The recording is the first sentence only, so most syllables are skipped.
    const referenceText = `${READ_ALOUD.referenceText}${PASSAGE.referenceText}`;
    await openWithMicrophone(context, { ...PASSAGE, referenceText });
    await recordAnswer(context);
    await context.page.getByRole('table').waitFor();
  },
  async result({ page, openApp, t }) {
    await openApp({ user: await getSeedUser('student') });
    await page.getByRole('button', { name: /Rising tones/ }).click();
    await page
      .getByRole('button', { name: t('speaking:showDetails') })
      .first()
      .waitFor();
  },
  async review({ page, openApp, t }) {
    await openApp({ user: await getSeedUser('teacher') });
    for (const name of [/Chinese 2B/, /Rising tones/, /Diego/, t('speaking:showDetails')]) {
      await page.getByRole('button', { name }).first().click();
    }
  },
  'free-expression': (context) => openWithMicrophone(context, FREE_EXPRESSION),
  async 'dialogue-turn'(context) {
    await openWithMicrophone(context, DIALOGUE);
    await pressButton(context, context.t('speaking:speakTurn'));
  },
  async 'dialogue-result'(context) {
    const { page, t } = context;
    const { student, assignmentId } = await createHomework([DIALOGUE]);
    await allowMicrophone(page);
    await context.openApp({ user: student, path: `/assignments/${assignmentId}` });
    await pressButton(context, t('speaking:speakTurn'));
    await recordFor(page, 3, { start: t('audio:record.hold'), stop: t('audio:record.stop') });
    await page.getByText(t('marking:dialogue.turnCount', { number: 2, total: 10 })).waitFor();
    await pressButton(context, t('marking:dialogue.end'));
    await pressButton(context, t('exercise:submit'));
    const finding = t('speaking:finding.heardTone4', { hanzi: '茶' });
    await page.getByText(finding).scrollIntoViewIfNeeded();
  },
  listening: (context) => openExercise(context, LISTENING),
  async 'say-it'({ page, openApp }) {
    await allowMicrophone(page);
    await openApp({ user: await createUser('student'), path: '/say/朋友' });
  },
  async 'say-it-feedback'(context) {
    await allowMicrophone(context.page);
    // The recording stops after the first clause, so the result has skipped syllables.
    await context.openApp({ user: await createUser('student'), path: '/say/我想喝茶，好吗？' });
    await recordAnswer(context);
    await context.page.getByRole('table').waitFor();
  },
  editor: openEditor,
  async 'editor-recorder'(context) {
    await openEditor(context);
    await pressButton(context, context.t('speaking:editor.record'));
  },
};
