import type { Page } from '@playwright/test';

import { createHomework, createUser, submitAnswers } from './support/api';
import { failRequests, stallRequests } from './support/catalogue';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { allowMicrophone, recordFor } from './support/microphone';
import { pickGalleryPhoto } from './support/photos';
import { holdRepliesAfterFirstLine } from './support/streams';

const QUESTION = 'When do I use 两 and not 二?';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const openSegment = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

async function askQuestion(page: Page, question: string) {
  await page.getByLabel('Your question').filter({ visible: true }).fill(question);
  await getButton(page, 'Send').click();
}

test.describe('a student', () => {
  test.beforeEach(async ({ openApp }) => {
    await openApp({ user: await createUser('student'), path: '/assistant' });
  });

  test('sees an answer appear before it is complete', async ({ page }) => {
    const releaseReplies = await holdRepliesAfterFirstLine(page);
    await askQuestion(page, QUESTION);

    await expect(page.getByText(/^U(?!.*phone numbers)/)).toBeVisible();
    await releaseReplies();
    await expect(page.getByText('I have two friends.')).toBeVisible();
    await expect(page.getByText('péng', { exact: true })).toBeVisible();
  });

  test('gets a polite refusal for an off-topic request', async ({ page }) => {
    await askQuestion(page, 'How do I fix my bicycle?');

    await expect(page.getByText(/I can only help with learning Chinese/)).toBeVisible();
  });

  test('can edit and retry a question that failed', async ({ page }) => {
    await failRequests(page, /ai\/chat/);
    await askQuestion(page, QUESTION);
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByLabel('Your question')).toHaveValue(QUESTION);
    await page.unrouteAll();

    await getButton(page, 'Try again').click();

    await expect(page.getByText('I have two friends.')).toBeVisible();
  });

  test('gets the question back after Stop', async ({ page }) => {
    await stallRequests(page, /ai\/chat/);
    await askQuestion(page, QUESTION);

    await getButton(page, 'Stop answering').click();

    await expect(page.getByLabel('Your question')).toHaveValue(QUESTION);
  });

  test('continues and deletes a chat from the history', async ({ page }) => {
    await askQuestion(page, 'What does 茶 mean?');
    await getButton(page, 'New chat').click();
    await getButton(page, 'History').click();
    await page.getByRole('button', { name: /^What does 茶 mean/ }).click();
    await askQuestion(page, QUESTION);
    await expect(page.getByText('I have two friends.')).toBeVisible();
    await getButton(page, 'Back').click();

    await page.getByRole('button', { name: /^Delete What does/ }).click();
    await getButton(page, 'Delete').click();

    await expect(page.getByText('No chats yet')).toBeVisible();
  });

  test('copies a translation', async ({ page }) => {
    await openSegment(page, 'Translate');
    await page.getByLabel('Text to translate').fill('Thank you');
    await getButton(page, 'Translate').click();
    await expect(page.getByText('Detected: English')).toBeVisible();

    await getButton(page, 'Copy').click();

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('谢谢');
  });

  test('check 8: edits and translates the text of a photographed menu', async ({ page }) => {
    await openSegment(page, 'Photo');
    await pickGalleryPhoto(page, 'menu');
    await page.getByRole('checkbox', { name: 'Latin (A–Z)' }).click();
    await expect(page.getByLabel('Text in the photo')).toHaveValue(/Beef noodles/);

    await page.getByLabel('Text in the photo').fill('Green tea');
    await getButton(page, 'Translate').click();

    await expect(page.getByTestId('translation').getByText('chá', { exact: true })).toBeVisible();
    await getButton(page, 'History').click();
    await expect(page.getByRole('button', { name: /^绿茶\s*Green tea/ })).toBeVisible();
  });

  test('sends no image bytes in the photo flow', async ({ page }) => {
    const sent: unknown[] = [];
    page.on('request', (request) => {
      if (request.method() !== 'GET') sent.push([request.url(), request.postDataJSON()]);
    });
    await openSegment(page, 'Photo');
    await pickGalleryPhoto(page, 'menu');
    const text = await page.getByLabel('Text in the photo').inputValue();

    await getButton(page, 'Translate').click();

    await expect(page.getByTestId('translation')).toBeVisible();
    expect(sent).toEqual([[`${API_URL}/ai/translate`, { text, fromPhoto: true }]]);
  });

  test('is told when a photo has no text', async ({ page }) => {
    await openSegment(page, 'Photo');

    await pickGalleryPhoto(page, 'blank');

    await expect(page.getByText('No text found, try again closer')).toBeVisible();
  });

  test('check 12: sees "Microphone needed" in voice chat when it is denied', async ({ page }) => {
    await openSegment(page, 'Voice');

    await expect(page.getByText('Microphone needed')).toBeVisible();
    await expect(getButton(page, 'Open settings')).toBeVisible();
  });
});

test('Ask why opens a chat that knows the exercise', async ({ page, openApp }) => {
  const { student, detail } = await createHomework([
    {
      type: 'choice',
      skill: 'read',
      prompt: '一＿书',
      options: ['本', '个'],
      answer: { optionIndex: 0 },
    },
  ]);
  const { submission } = await submitAnswers(student, detail, [{ optionIndex: 1 }]);
  await openApp({ user: student, path: `/results/${submission.id}` });

  await getButton(page, 'Ask why').click();

  await expect(page.getByText(/My answer: 个\s+Correct answer: 本/)).toBeVisible();
  await expect(page.getByText('I practise speaking Chinese every day.')).toBeVisible();
});

test('a teacher reaches the assistant from Classes', async ({ page, openApp }) => {
  await openApp({ user: await createUser('teacher') });

  await getButton(page, 'Assistant').click();
  await askQuestion(page, QUESTION);

  await expect(page.getByText('I have two friends.')).toBeVisible();
});

test('a voice turn shows its corrected syllable before the reply, and End lists it', async ({
  page,
  openApp,
}) => {
  await allowMicrophone(page);
  await openApp({ user: await createUser('student'), path: '/assistant' });
  await openSegment(page, 'Voice');
  await page.getByRole('button', { name: 'Food and drink' }).click();
  const releaseReplies = await holdRepliesAfterFirstLine(page);
  const correction = getButton(page, '茶 fell like tone 4.');

  await recordFor(page, 3, { start: 'Hold to talk', stop: 'Stop recording' });

  await expect(correction).toBeVisible();
  await releaseReplies();
  await expect(page.getByText('Why do you like it?')).toBeVisible();
  await getButton(page, 'End').click();
  await expect(page.getByText('Sounds to work on')).toBeVisible();
  await correction.click();
  await expect(page.getByRole('heading', { name: 'Say it' })).toBeVisible();
});
