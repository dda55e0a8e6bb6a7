import {
  createClass,
  createHomework,
  createUser,
  publishAssignment,
  submitAnswers,
  type Schemas,
} from '../support/api';
import {
  failRequests,
  stallRequests,
  type ScreenStates,
  type StateContext,
} from '../support/catalogue';
import { pressButton } from '../support/catalogue-steps';
import {
  COMPOSITION,
  COMPOSITION_TEXT,
  DIALOGUE,
  FREE,
  startOutage,
  waitForState,
} from '../support/open-exercises';

type Content = Schemas['ExerciseContent'];

const CHOICE: Content = {
  type: 'choice',
  skill: 'read',
  prompt: 'What does 茶 mean?',
  options: ['Tea', 'Coffee'],
  answer: { optionIndex: 0 },
};

const TURNS: Schemas['DialogueTurn'][] = [
  { role: 'ai', text: '欢迎光临！您想喝点儿什么？' },
  { role: 'user', text: '你好，我要一个茶。' },
  { role: 'ai', text: '好的。还有别的吗？' },
  { role: 'user', text: '不要了，多少钱？' },
];

async function openRunner({ openApp }: StateContext, exercise: Content) {
  const { student, assignmentId } = await createHomework([exercise]);
  await openApp({ user: student, path: `/assignments/${assignmentId}` });
}

async function sendTurn(context: StateContext, text: string) {
  await context.page.getByLabel(context.t('marking:dialogue.label'), { exact: true }).fill(text);
  await pressButton(context, context.t('marking:chat.send'));
}

async function openDialogueAfterTurn(context: StateContext) {
  await openRunner(context, DIALOGUE);
  await sendTurn(context, '你好，我要一个茶。');
  await context.page
    .getByText(context.t('marking:dialogue.turnCount', { number: 2, total: 10 }))
    .waitFor();
}

async function openResult(
  { openApp }: StateContext,
  exercise: Content,
  response: Schemas['AnswerResponse'],
  state: Schemas['SubmissionState'] = 'marked',
) {
  const { student, detail } = await createHomework([exercise], { title: 'My weekend' });
  const { submission } = await submitAnswers(student, detail, [response]);
  await waitForState(student, submission.id, state);
  await openApp({ user: student, path: `/results/${submission.id}` });
}

/** Two of four students have handed in; `text` is the first one's composition. */
async function openSubmissions(context: StateContext, text = COMPOSITION_TEXT) {
  const names = ['Diego Ramírez', 'Hana Sato', 'Isabella Fernández-Whitaker', 'Omar Haddad'];
  const teacher = await createUser('teacher');
  const students = await Promise.all(
    names.map((displayName) => createUser('student', { displayName })),
  );
  const { id: classId } = await createClass(teacher, students);
  const detail = await publishAssignment(teacher, {
    classId,
    title: 'My weekend',
    exercises: [CHOICE, COMPOSITION],
    dueAt: new Date(Date.now() - 60_000),
  });
  for (const [index, student] of students.slice(0, 2).entries()) {
    const written = index === 0 ? text : COMPOSITION_TEXT;
    const { submission } = await submitAnswers(student, detail, [
      { optionIndex: 0 },
      { text: written },
    ]);
    await waitForState(student, submission.id, written === COMPOSITION_TEXT ? 'marked' : 'failed');
  }
  await context.openApp({
    user: teacher,
    path: `/assignments/${detail.assignment.id}/submissions`,
  });
}

async function openReview(context: StateContext, text?: string) {
  await openSubmissions(context, text);
  await pressButton(context, context.t('submissions:list.startReview'));
}

async function openEditor(context: StateContext, type: 'composition' | 'dialogue') {
  const { page, t } = context;
  await context.openApp({ user: await createUser('teacher') });
  await page.getByRole('tab', { name: t('tabs.library') }).click();
  await page
    .getByRole('button', { name: t('editor:newExercise') })
    .first()
    .click();
  await page
    .getByText(t(`editor:types.${type}.name`), { exact: true })
    .last()
    .click();
}

export const states: ScreenStates = {
  async composition(context) {
    await openRunner(context, COMPOSITION);
    const field = context.page.getByLabel(context.t('marking:composition.label'));
    await field.fill(COMPOSITION_TEXT.slice(0, 35));
  },
  free: (context) => openRunner(context, FREE),
  'dialogue-start': (context) => openRunner(context, DIALOGUE),
  async 'dialogue-hint'(context) {
    await openDialogueAfterTurn(context);
    await pressButton(context, context.t('marking:dialogue.hint'));
  },
  async 'dialogue-reply-failed'(context) {
    await openRunner(context, DIALOGUE);
    await sendTurn(context, (await startOutage('我要茶')).failingText);
  },
  async 'dialogue-offline'(context) {
    await openDialogueAfterTurn(context);
    await context.page.context().setOffline(true);
  },
  async 'dialogue-ended'(context) {
    await openDialogueAfterTurn(context);
    await pressButton(context, context.t('marking:dialogue.end'));
  },
  'composition-result': (context) => openResult(context, COMPOSITION, { text: COMPOSITION_TEXT }),
  'free-result': (context) => openResult(context, FREE, { text: '我喜欢喝绿茶。我每天喝二杯。' }),
  'dialogue-result': (context) => openResult(context, DIALOGUE, { turns: TURNS }),
  async 'failed-result'(context) {
    const { failingText } = await startOutage(COMPOSITION_TEXT);
    await openResult(context, COMPOSITION, { text: failingText }, 'failed');
  },
  submissions: (context) => openSubmissions(context),
  async 'submissions-empty'({ openApp }) {
    const teacher = await createUser('teacher');
    const { id: classId } = await createClass(teacher);
    const { assignment } = await publishAssignment(teacher, { classId, exercises: [CHOICE] });
    await openApp({ user: teacher, path: `/assignments/${assignment.id}/submissions` });
  },
  review: (context) => openReview(context),
  async 'review-marking-failed'(context) {
    await openReview(context, (await startOutage(COMPOSITION_TEXT)).failingText);
  },
  async 'review-loading'(context) {
    await stallRequests(context.page, /^\/submissions\//);
    await openReview(context);
  },
  async 'review-error'(context) {
    await failRequests(context.page, /^\/submissions\//);
    await openReview(context);
    await context.page.getByText(context.t('states.errorTitle')).waitFor();
  },
  'composition-editor': (context) => openEditor(context, 'composition'),
  'dialogue-editor': (context) => openEditor(context, 'dialogue'),
};
