import { createHomework, createUser, getData } from './support/api';
import { expect, test } from './support/fixtures';
import { allowMicrophone, recordFor } from './support/microphone';
import { pressButtons } from './support/runner';
import { READ_ALOUD, LISTENING } from './support/speaking';

const SPOKEN_SECONDS = 4;

test('half a second is too short, and four seconds give a score for each tone', async ({
  page,
  openApp,
}) => {
  const { student, assignmentId } = await createHomework([READ_ALOUD]);
  await allowMicrophone(page);
  await openApp({ user: student, path: `/assignments/${assignmentId}` });

  // The page times the press itself, since a busy test runner could overshoot one second.
  await page
    .getByRole('button', { name: 'Record', exact: true })
    .evaluate((button: HTMLElement) => {
      button.click();
      setTimeout(() => button.click(), 500);
    });
  await expect(page.getByRole('alert')).toContainText('Too short');

  await recordFor(page, SPOKEN_SECONDS);
  const rows = page.getByRole('table').getByRole('row');
  await expect(rows.getByRole('rowheader')).toHaveText(['我wǒ', '想xiǎng', '喝hē', '茶chá']);
  await expect(rows.getByRole('cell', { name: /^Tone \d+$/ })).toHaveCount(4);
  await expect(page.getByText('茶 fell like tone 4.')).toBeVisible();
});

test('a recording made offline is scored later, and the teacher hears it', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const { teacher, student, assignmentId } = await createHomework([READ_ALOUD]);
  await allowMicrophone(page);
  await openApp({ user: student, path: `/assignments/${assignmentId}` });
  await expect(page.getByText('Tap to record')).toBeVisible();

  await page.context().setOffline(true);
  await recordFor(page, SPOKEN_SECONDS);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await pressButtons(page, 'Submit');
  await expect(page.getByText('Queued').filter({ visible: true }).first()).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('茶 fell like tone 4.')).toBeVisible();

  const teacherPage = await openSecondApp({
    user: teacher,
    path: `/assignments/${assignmentId}/submissions`,
  });
  await pressButtons(teacherPage, /Test Student/);
  await expect(teacherPage.getByText('茶 fell like tone 4.')).toBeVisible();
  await pressButtons(teacherPage, 'Play recording');
  await expect(teacherPage.getByText('0:01')).toBeVisible();
});

test('a student without a microphone hands in the rest', async ({ page, openApp }) => {
  const { student, assignmentId } = await createHomework([READ_ALOUD, LISTENING]);
  await page.context().grantPermissions([]);
  await openApp({ user: student, path: `/assignments/${assignmentId}` });

  await expect(page.getByText('Microphone needed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await pressButtons(page, 'Skip this one');
  await page.getByRole('radio', { name: 'True' }).click();
  await pressButtons(page, 'Check');
  await pressButtons(page, 'Submit');

  await expect(page.getByRole('img', { name: 'Score: 50 out of 100' })).toBeVisible();
});

test('a teacher records the audio of a speaking exercise', async ({ page, openApp }) => {
  const teacher = await createUser('teacher');
  await allowMicrophone(page);
  await openApp({ user: teacher, path: '/library' });
  await page.getByRole('button', { name: 'New exercise' }).first().click();
  await pressButtons(page, /Read aloud/);
  await page.getByLabel('Text to say', { exact: true }).fill('我想喝茶。');

  await pressButtons(page, 'Record');
  await recordFor(page.getByRole('dialog'), 2);
  await expect(page.getByRole('button', { name: 'Remove audio' })).toBeVisible();
  await pressButtons(page, 'Save');

  await expect
    .poll(async () => (await getData(teacher.api.GET('/exercises'))).items[0]?.promptAudioUrl)
    .toMatch(/^\/media\/.+\.wav/);
});
