import type { Page } from '@playwright/test';

import { createHomework, createUser, getData, submitAnswers, type Schemas } from './support/api';
import { expect, test } from './support/fixtures';
import { allowMicrophone, recordFor } from './support/microphone';
import { COMPOSITION_TEXT } from './support/open-exercises';
import { createPlacementAttempt, loadPlacementItems } from './support/placement';
import {
  answerOption,
  CHOICE,
  enterAirplaneMode,
  getResultSummary,
  leaveAirplaneMode,
  pressButtons,
} from './support/runner';

type Content = Schemas['ExerciseContent'];

async function openControls(page: Page, ...titles: string[]) {
  for (const title of titles) await page.getByText(title, { exact: true }).click();
}

/** Presses the controls that `titles` label, and returns the set that the last one starts. */
async function startSet(page: Page, ...titles: string[]): Promise<Content[]> {
  const reply = page.waitForResponse(
    (response) =>
      response.request().method() === 'GET' && /\/submissions\/[\w-]+$/.test(response.url()),
  );
  await openControls(page, ...titles);
  const { exercises }: Schemas['SubmissionDetail'] = await (await reply).json();
  return exercises;
}

async function enterCorrectAnswer(page: Page, { type, answer, options = [], pairs = [] }: Content) {
  if (type === 'choice') {
    await page.getByRole('radio', { name: options[answer?.optionIndex ?? 0], exact: true }).click();
  }
  if (type === 'order') await pressButtons(page, ...(answer?.orders?.[0] ?? []));
  for (const [index, { left, right }] of pairs.entries()) {
    await pressButtons(page, left || `Picture ${index + 1}`, right);
  }
}

function swapFirstTwoPairs(content: Content): Content {
  const [first, second, ...others] = content.pairs ?? [];
  if (!first || !second) throw new Error('content needs two pairs');
  const swapped = [
    { ...first, right: second.right },
    { ...second, right: first.right },
  ];
  return { ...content, pairs: [...swapped, ...others] };
}

async function completeObjectiveSet(page: Page, exercises: Content[]) {
  for (const [index, content] of exercises.entries()) {
    await enterCorrectAnswer(page, content);
    await pressButtons(page, 'Check', index < exercises.length - 1 ? 'Next' : 'Submit');
  }
}

test('a placement with a mean of 60 gives level 4, four axes and no retake for 7 days', async ({
  page,
  openApp,
}) => {
  test.slow();
  const student = await createUser('student');
  await allowMicrophone(page);
  await openApp({ user: student, path: '/practice' });
  await openControls(page, 'Placement assessment');
  await pressButtons(page, 'Start');
  await expect(page.getByText('Listen, then answer the question')).toBeVisible();

  // 12 items of 100 points and 3 matches of 60 make a mean of 60 over 23 items.
  const items = (await loadPlacementItems(student)).map(({ content }) => content);
  const answered = items.filter(({ answer, pairs }) => answer ?? pairs).slice(0, 15);
  const partlyCorrect = answered.filter(({ pairs }) => pairs).slice(0, 3);
  for (const [index, item] of items.entries()) {
    await expect(page.getByText(`${index + 1}/23`, { exact: true })).toBeVisible();
    if (answered.includes(item)) {
      await enterCorrectAnswer(page, partlyCorrect.includes(item) ? swapFirstTwoPairs(item) : item);
    }
    await pressButtons(page, answered.includes(item) ? 'Next' : 'I don’t know');
  }

  await expect(page.getByRole('heading', { name: 'Level 4' })).toBeVisible();
  await expect(page.getByText('average score 60')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Skill scores out of 100' })).toHaveText(
    /Listening\d+Writing\d+Speaking0Reading\d+/,
  );
  await expect(page.getByText(/You can take it again on/)).toBeVisible();
  expect((await student.api.POST('/ai/placement')).error?.code).toBe('retake_too_soon');
  await pressButtons(page, 'Back');
  await expect(page.getByText('Retake in 7 days')).toBeVisible();
  await expect(page.getByText('Level 4', { exact: true })).toBeVisible();
});

test('a placement resumes, and a denied microphone is left out of the report', async ({
  openApp,
}) => {
  const { student } = await createPlacementAttempt(18);
  const page = await openApp({ user: student, path: '/practice' });

  await openControls(page, 'Continue · 18 of 23 done');
  await pressButtons(page, 'Skip this one');
  for (const position of [20, 21, 22, 23]) {
    await expect(page.getByText(`${position}/23`, { exact: true })).toBeVisible();
    await pressButtons(page, 'I don’t know');
  }

  await expect(page.getByText(/speaking is left out of your level/)).toBeVisible();
  await expect(page.getByText('average score 70')).toBeVisible();
});

test('the ability report is shared as an image', async ({ openApp }) => {
  const { student, submissionId, submit } = await createPlacementAttempt(10);
  await submit();
  const page = await openApp({ user: student, path: `/reports/${submissionId}` });
  const download = page.waitForEvent('download');

  await pressButtons(page, 'Share as an image');

  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});

test('a new learner picks a starting level', async ({ openApp }) => {
  const student = await createUser('student');
  const page = await openApp({ user: student, path: '/practice' });

  await pressButtons(page, 'Pick a level');
  await page.getByRole('radio', { name: /Level 3/ }).click();
  await pressButtons(page, 'Save');

  await expect(page.getByText('Find your level')).toBeHidden();
  expect((await getData(student.api.GET('/me'))).level).toBe(3);
});

test('a round of vocabulary matching', async ({ openApp }) => {
  const page = await openApp({ user: await createUser('student'), path: '/practice' });

  await completeObjectiveSet(page, await startSet(page, 'Vocabulary'));

  await expect(getResultSummary(page).getByLabel('Score: 100 out of 100')).toBeVisible();
});

test('a round of tone listening', async ({ openApp }) => {
  const page = await openApp({ user: await createUser('student'), path: '/practice' });

  const exercises = await startSet(page, 'Tone listening');
  await expect(page.getByText('Which tones do you hear?')).toBeVisible();
  await completeObjectiveSet(page, exercises);

  await expect(getResultSummary(page).getByLabel('Score: 100 out of 100')).toBeVisible();
});

test('a round of free writing', async ({ openApp }) => {
  const page = await openApp({ user: await createUser('student'), path: '/practice' });

  await startSet(page, 'Free writing');
  await page.getByLabel('Your composition').fill(COMPOSITION_TEXT);
  await pressButtons(page, 'Submit');

  await expect(page.getByTestId('sentence-correction')).toHaveCount(3);
});

test('a round of a dialogue scenario', async ({ openApp }) => {
  const page = await openApp({ user: await createUser('student'), path: '/practice' });

  await startSet(page, 'Dialogues', 'Order a meal');
  await page.getByRole('textbox', { name: 'Your reply' }).fill('我要一个茶。');
  await pressButtons(page, 'Send');
  await expect(page.getByText('Turn 2 of 10')).toBeVisible();
  await pressButtons(page, 'End', 'Submit');

  await expect(page.getByTestId('sentence-correction')).toContainText('我要一杯茶。');
});

test('a round of speaking on the learner’s own text', async ({ page, openApp }) => {
  await allowMicrophone(page);
  await openApp({ user: await createUser('student'), path: '/practice' });
  await openControls(page, 'Speaking drill', 'My own text');
  await page.getByLabel('Chinese text to say').fill('我想喝茶。');
  await pressButtons(page, 'Start');

  await recordFor(page, 3);
  await pressButtons(page, 'Submit');

  await expect(getResultSummary(page)).toContainText('Marked');
  await pressButtons(page, 'Show syllable scores');
  await expect(page.getByRole('rowheader')).toHaveText(['我wǒ', '想xiǎng', '喝hē', '茶chá']);
});

test('a speaking drill that is left can be continued', async ({ page, openApp }) => {
  await allowMicrophone(page);
  await openApp({ user: await createUser('student'), path: '/practice' });
  await startSet(page, 'Speaking drill', 'Sentences');

  await pressButtons(page, 'Leave');
  await openControls(page, 'Speaking: Sentences');

  await expect(page.getByText('Read this aloud')).toBeVisible();
  await expect(page.getByText('1/5', { exact: true })).toBeVisible();
});

test('a homework mistake returns in the review, which works offline', async ({ page, openApp }) => {
  const { student, detail } = await createHomework([CHOICE]);
  await submitAnswers(student, detail, [{ optionIndex: 1 }]);
  await openApp({ user: student, path: '/practice' });
  await expect(page.getByText('1 card is due')).toBeVisible();
  await enterAirplaneMode(page);

  await pressButtons(page, 'Start review');
  await answerOption(page, 'I want a cup of coffee', 'Finish');
  await expect(page.getByText('1 of 1 right')).toBeVisible();
  await pressButtons(page, 'Done');

  await expect(page.getByText('Today’s review is done')).toBeVisible();
  await leaveAirplaneMode(page);
  await expect
    .poll(
      async () => (await getData(student.api.GET('/review-cards'))).items[0]?.schedule?.reviewCount,
    )
    .toBe(1);
});
