import { createHomework, createUser, getData, type Schemas } from './support/api';
import { expect, test } from './support/fixtures';

const EXERCISE: Schemas['ExerciseContent'] = {
  type: 'choice',
  skill: 'read',
  prompt: 'What does this sentence mean?',
  referenceText: '我明天还你钱。',
  options: ['I will pay you back tomorrow', 'I still have money'],
  answer: { optionIndex: 0 },
};

test('a word looked up in an exercise is saved to the word book with its reading there', async ({
  openApp,
  openSecondApp,
}) => {
  const { student, assignmentId } = await createHomework([EXERCISE]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });
  const word = page.getByRole('button', { name: '还', exact: true });
  await page.getByText('I will pay you back tomorrow').click();
  await expect(word).toHaveCount(0);
  await page.getByRole('button', { name: 'Check' }).click();

  await word.click();
  await expect(page.getByText(/to give back/)).toBeVisible();
  await page.getByRole('button', { name: 'Save word' }).click();
  await expect(page.getByRole('button', { name: /^Saved/ })).toBeVisible();

  const wordBook = await openSecondApp({ user: student, path: '/words' });
  await wordBook.getByLabel('Search your words').fill('huan');
  await expect(wordBook.getByRole('button', { name: '还, huán, to give back' })).toBeVisible();
});

test('hidden pinyin stays hidden after a restart', async ({ openApp }) => {
  const { student, assignmentId } = await createHomework([EXERCISE]);
  const page = await openApp({ user: student, path: `/assignments/${assignmentId}` });
  await expect(page.getByText('huán')).toBeVisible();

  await page.getByRole('switch', { name: 'Show pinyin' }).click();
  await page.reload();

  await expect(page.getByLabel('我明天还你钱。')).toBeVisible();
  await expect(page.getByText('huán')).toHaveCount(0);
});

test('a word found in the dictionary is saved and then removed', async ({ openApp }) => {
  const page = await openApp({ user: await createUser('student'), path: '/words' });
  await page.getByRole('button', { name: 'Search the dictionary' }).click();
  await page.getByLabel('Characters, pinyin or English').fill('library');
  await page.getByRole('button', { name: /^图书馆,/ }).click();
  await page.getByRole('button', { name: 'Save word' }).click();
  await expect(page.getByRole('button', { name: /^Saved/ })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).last().click();

  await page.getByRole('button', { name: 'Remove 图书馆' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No saved words yet')).toBeVisible();
});

test('tracing accepts the strokes of a character only in their order', async ({ openApp }) => {
  const student = await createUser('student');
  const params = { path: { character: '友' } };
  const { medians } = await getData(student.api.GET('/characters/{character}/strokes', { params }));
  const page = await openApp({ user: student, path: '/dictionary' });
  await page.getByLabel('Characters, pinyin or English').fill('友');
  await page.getByRole('button', { name: /^友,/ }).click();
  await page.getByRole('button', { name: 'Stroke order', exact: true }).click();
  await page.getByRole('button', { name: 'Trace it' }).click();
  const canvas = (await page.getByTestId('stroke-canvas').boundingBox()) ?? { x: 0, y: 0 };

  /** Follows a stroke where the canvas draws it: 260 points for 1024 units, inside a margin of 20. */
  async function traceStroke(median: number[][] = []) {
    for (const [index, [x = 0, y = 0]] of median.entries()) {
      const point = [
        canvas.x + 20 + (x * 260) / 1024,
        canvas.y + 20 + ((900 - y) * 260) / 1024,
      ] as const;
      await page.mouse.move(...point, { steps: 6 });
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }

  await traceStroke(medians[3]);
  await expect(page.getByText('Not quite. Try stroke 1 of 4 again')).toBeVisible();
  for (const median of medians) {
    // The previous stroke has to fade out first.
    await page.waitForTimeout(400);
    await traceStroke(median);
  }
  await expect(page.getByText('Well written!')).toBeVisible();
});

test('a teacher’s chips and chosen reading are saved with the exercise', async ({ openApp }) => {
  const teacher = await createUser('teacher');
  const page = await openApp({ user: teacher, path: '/library' });
  await page.getByRole('button', { name: 'New exercise' }).first().click();
  await page.getByRole('button', { name: 'Sentence building' }).click();
  await page.getByLabel('Correct sentence').fill('我明天还你钱。');
  await page.getByRole('button', { name: 'Join or split 明天' }).waitFor();

  await page.getByRole('button', { name: 'Join or split 钱' }).click();
  await page.getByText('Join into 你钱').click();
  await page.getByRole('button', { name: '还 huán' }).click();
  await page.getByRole('radio', { name: /hái/ }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByLabel('Correct sentence')).toHaveCount(0);

  const [exercise] = (await getData(teacher.api.GET('/exercises'))).items;
  expect(exercise?.answer?.orders).toEqual([['我', '明天', '还', '你钱']]);
  expect(exercise?.annotations['还']).toEqual([{ text: '还', pinyin: ['hái'] }]);
});
