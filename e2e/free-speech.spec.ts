import { createHomework } from './support/api';
import { expect, test } from './support/fixtures';
import {
  allowMicrophone,
  buildLaunchOptions,
  recordFor,
  waitForRecording,
} from './support/microphone';
import { DIALOGUE, FREE_EXPRESSION } from './support/speaking';

/** What the `study` recording says, and what the sample provider transcribes. */
const TRANSCRIPT = '我喜欢学习中文。';
const SPOKEN_SECONDS = 5;

test.use({ launchOptions: buildLaunchOptions('study') });

test('a recorded free answer is marked for content and pronunciation', async ({
  page,
  openApp,
}) => {
  const { student, assignmentId } = await createHomework([FREE_EXPRESSION]);
  await allowMicrophone(page);
  await openApp({ user: student, path: `/assignments/${assignmentId}` });

  await recordFor(page, SPOKEN_SECONDS);
  await expect(page.getByLabel(TRANSCRIPT)).toBeVisible();
  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByText('Sentence 1')).toBeVisible();
  await page.getByRole('button', { name: 'Show syllable scores' }).click();
  await expect(page.getByRole('rowheader')).toHaveCount(7);
});

test('holding the button speaks a dialogue turn', async ({ page, openApp }) => {
  const { student, assignmentId } = await createHomework([DIALOGUE]);
  await allowMicrophone(page);
  await openApp({ user: student, path: `/assignments/${assignmentId}` });
  await page.getByRole('button', { name: 'Speak your reply' }).click();

  await page.getByRole('button', { name: 'Hold to talk' }).hover();
  await page.mouse.down();
  await waitForRecording(page, SPOKEN_SECONDS);
  await page.mouse.up();

  await expect(page.getByRole('log')).toContainText(TRANSCRIPT);
  await expect(page.getByRole('button', { name: 'Play recording' })).toBeVisible();
  await expect(page.getByText('Turn 2 of 10')).toBeVisible();
});

test('the recorder leaves the partner’s line in view on a small phone', async ({
  page,
  openApp,
}) => {
  const { student, assignmentId } = await createHomework([DIALOGUE]);
  await allowMicrophone(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ user: student, path: `/assignments/${assignmentId}` });

  await page.getByRole('button', { name: 'Speak your reply' }).click();

  await expect(page.getByRole('log')).toBeInViewport({ ratio: 1 });
});
