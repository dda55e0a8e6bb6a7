import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { readSheet } from 'read-excel-file/node';

import {
  createClass,
  createHomework,
  createUser,
  getData,
  submitAnswers,
  type Schemas,
  type TestUser,
} from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { allowMicrophone, recordFor } from './support/microphone';

const WORDS =
  '苹果 香蕉 西瓜 米饭 面条 饺子 咖啡 牛奶 茶 水 商店 银行 医院 学校 朋友 老师 喜欢 便宜 出租车 一点儿'.split(
    ' ',
  );
const ORDER_OF_TIME: Schemas['ExerciseContent'] = {
  type: 'order',
  skill: 'write',
  prompt: 'I am going tomorrow.',
  answer: { orders: [['我', '明天', '去']] },
};
const WORD_LIST_DIRECTORY = join(__dirname, '../server/internal/wordlist/testdata');

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function loadOnlyHomework(student: TestUser) {
  const { items } = await getData(student.api.GET('/assignments'));
  expect(items).toHaveLength(1);
  const params = { path: { id: items[0]?.assignment.id ?? '' } };
  return getData(student.api.GET('/assignments/{id}', { params }));
}

async function createSchool() {
  const [teacher, student] = await Promise.all([createUser('teacher'), createUser('student')]);
  const classroom = await createClass(teacher, [student]);
  return { teacher, student, classPath: `/classes/${classroom.id}` };
}

test.describe('authoring', () => {
  test('publishes four skills from 20 pasted words in at most 8 taps, with the AI down', async ({
    page,
    openApp,
    request,
  }) => {
    const { teacher, student } = await createSchool();
    // An outage applies to the AI requests that contain its text, so parallel tests are unaffected.
    const outageUrl = `${API_URL}/dev/provider/outages/${encodeURIComponent('出租车')}`;
    await request.put(outageUrl);
    await openApp({ user: teacher });
    await page.evaluate((text) => navigator.clipboard.writeText(text), WORDS.join('\n'));
    let tapCount = 0;
    const tap = (target: Locator) => {
      tapCount += 1;
      return target.click();
    };

    await tap(getButton(page, /Chinese 2B/));
    await tap(getButton(page, 'New assignment'));
    await tap(getButton(page, 'Paste'));
    await tap(getButton(page, 'Continue'));
    await tap(getButton(page, 'Make homework from 20 words'));
    await tap(getButton(page, 'Publish'));
    await tap(getButton(page, 'Publish now'));

    await expect(page.getByText('0 of 1 handed in')).toBeVisible();
    await request.delete(outageUrl);
    const { exercises } = await loadOnlyHomework(student);
    expect(tapCount).toBeLessThanOrEqual(8);
    expect(new Set(exercises.map(({ skill }) => skill))).toEqual(
      new Set(['listen', 'speak', 'read', 'write']),
    );
    expect(exercises.flatMap(({ pairs = [] }) => pairs.map(({ left }) => left))).toEqual(WORDS);
  });

  test('imports a GB18030 file and reassigns a column', async ({ page, openApp }) => {
    const { teacher, classPath } = await createSchool();
    await openApp({ user: teacher, path: classPath });
    await getButton(page, 'New assignment').click();
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'File').click();
    await (await fileChooser).setFiles(join(WORD_LIST_DIRECTORY, 'excel-gb18030.csv'));
    await expect(page.getByRole('checkbox', { name: /一点儿.*a little, a bit/ })).toBeChecked();

    await getButton(page, 'Adjust import').click();
    const thirdColumn = page.getByRole('group', { name: 'Column 3' });
    await thirdColumn.getByRole('checkbox', { name: 'Skip' }).click();
    await getButton(page, 'Done').click();

    // The dictionary's meaning replaces that of the skipped column.
    await expect(page.getByRole('checkbox', { name: /一点儿/ })).not.toContainText(
      'a little, a bit',
    );
  });

  test('regenerates and drops exercises of an AI draft before publishing', async ({
    page,
    openApp,
  }) => {
    const { teacher, student, classPath } = await createSchool();
    await openApp({ user: teacher, path: classPath });
    await getButton(page, 'New assignment').click();
    await page.getByRole('tab', { name: 'AI draft' }).click();
    await page.getByLabel('Topic or lesson text').fill('Ordering food');
    await getButton(page, 'Draft 6 exercises').click();
    const firstExercise = page.getByTestId('draft-exercise').first();
    const originalText = await firstExercise.innerText();

    await getButton(page, 'Options for exercise 1').click();
    await getButton(page, 'Regenerate').click();
    await expect(firstExercise).not.toHaveText(originalText, { useInnerText: true });
    await getButton(page, 'Options for exercise 2').click();
    await getButton(page, 'Drop').click();
    await page
      .getByRole('dialog', { name: 'Drop this exercise?' })
      .getByText('Drop', { exact: true })
      .click();
    await expect(page.getByText('Exercises · 5')).toBeVisible();
    await getButton(page, 'Publish').click();
    await getButton(page, 'Publish now').click();

    await expect(page.getByText('0 of 1 handed in')).toBeVisible();
    expect((await loadOnlyHomework(student)).exercises).toHaveLength(5);
  });

  test('keeps the topic when the AI is down', async ({ page, openApp, request }) => {
    const { teacher, classPath } = await createSchool();
    const topic = randomUUID();
    await request.put(`${API_URL}/dev/provider/outages/${topic}`);
    await openApp({ user: teacher, path: classPath });
    await getButton(page, 'New assignment').click();
    await page.getByRole('tab', { name: 'AI draft' }).click();
    await page.getByLabel('Topic or lesson text').fill(topic);

    await getButton(page, 'Draft 6 exercises').click();

    await expect(page.getByText('Word list makes homework without AI')).toBeVisible();
    await expect(page.getByLabel('Topic or lesson text')).toHaveValue(topic);
  });

  test('copies a published assignment to another class', async ({ page, openApp }) => {
    const { teacher, classId } = await createHomework([
      { type: 'truefalse', skill: 'read', prompt: '茶 means tea.', answer: { value: true } },
    ]);
    const otherStudent = await createUser('student');
    await createClass(teacher, [otherStudent], 'Chinese 2C');
    await openApp({ user: teacher, path: `/classes/${classId}` });

    await getButton(page, /At the restaurant/).click();
    await getButton(page, 'Assignment options').click();
    await getButton(page, 'Copy to other classes').click();
    await page.getByRole('checkbox', { name: /Chinese 2C/ }).click();
    await getButton(page, 'Copy').click();

    await expect(page.getByText('Copied to 1 class')).toBeVisible();
    expect((await loadOnlyHomework(otherStudent)).assignment.title).toBe('At the restaurant');
  });
});

test.describe('insight', () => {
  async function createWrongAnswer(displayName = 'Amara') {
    const homework = await createHomework([ORDER_OF_TIME]);
    await getData(homework.student.api.PATCH('/me', { body: { displayName } }));
    const { submission } = await submitAnswers(homework.student, homework.detail, [
      { words: ['明天', '我', '去'] },
    ]);
    return { ...homework, submissionId: submission.id };
  }

  test('accepting another word order changes the student’s total', async ({
    page,
    openApp,
    openSecondApp,
  }) => {
    const { teacher, student, assignmentId, submissionId } = await createWrongAnswer();
    const studentPage = await openSecondApp({ user: student, path: `/results/${submissionId}` });
    await expect(studentPage.getByRole('img', { name: 'Score: 0 out of 100' })).toBeVisible();
    await openApp({ user: teacher, path: `/assignments/${assignmentId}/submissions` });
    await getButton(page, /By question/).click();
    await getButton(page, /1 of 1 answered: 明天我去/).click();

    await getButton(page, 'Change the right answer').click();
    await getButton(page, 'Save and regrade').click();

    await expect(page.getByText('Right answer: 我明天去 / 明天我去')).toBeVisible();
    await expect(studentPage.getByRole('img', { name: 'Score: 100 out of 100' })).toBeVisible();
  });

  test('the exported gradebook keeps Chinese and formula-like names as text', async ({
    page,
    openApp,
  }) => {
    const { teacher, classId } = await createWrongAnswer('=1+1');
    const { joinCode = '' } = await getData(
      teacher.api.GET('/classes/{id}', { params: { path: { id: classId } } }),
    );
    const classmate = await createUser('student', { displayName: '王小明' });
    await getData(classmate.api.POST('/classes/join', { body: { code: joinCode } }));
    await openApp({ user: teacher, path: `/classes/${classId}` });
    await page.getByRole('tab', { name: 'Insights' }).click();

    const download = page.waitForEvent('download');
    await getButton(page, 'Export gradebook').click();

    expect(await readSheet(await (await download).path())).toEqual([
      ['Student', 'Mean', 'At the restaurant'],
      ['=1+1', 0, 0],
      ['王小明', null, null],
    ]);
  });

  test('missed words become a new draft', async ({ page, openApp }) => {
    const { teacher, student, classId, detail } = await createHomework([
      {
        type: 'choice',
        skill: 'read',
        prompt: '',
        referenceText: '咖啡',
        options: ['coffee', 'tea'],
        answer: { optionIndex: 0 },
      },
    ]);
    await submitAnswers(student, detail, [{ optionIndex: 1 }]);
    await openApp({ user: teacher, path: `/classes/${classId}` });
    await page.getByRole('tab', { name: 'Insights' }).click();

    await getButton(page, 'Make homework from these').click();

    await expect(page.getByRole('textbox').last()).toHaveValue(/咖啡/);
  });

  test('a review carries a saved comment and a voice comment', async ({ page, openApp }) => {
    const { teacher, student, assignmentId, submissionId } = await createWrongAnswer();
    await getData(teacher.api.POST('/saved-comments', { body: { text: 'Check the word order.' } }));
    await allowMicrophone(page);
    await openApp({ user: teacher, path: `/assignments/${assignmentId}/submissions` });
    await getButton(page, /Amara/).click();

    await getButton(page, 'Saved comments').click();
    await getButton(page, 'Check the word order.').click();
    await getButton(page, 'Record a voice comment').click();
    await recordFor(page, 2);
    await getButton(page, 'Done').click();
    await getButton(page, /^Return/)
      .last()
      .click();

    const params = { path: { id: submissionId } };
    await expect
      .poll(
        async () => (await getData(student.api.GET('/submissions/{id}', { params }))).submission,
      )
      .toMatchObject({
        teacherComment: 'Check the word order.',
        teacherAudioUrl: expect.stringContaining('.wav'),
      });
  });
});
