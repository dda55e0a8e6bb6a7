import type { Locator } from '@playwright/test';

import { resources } from '@/locales/resources';

import { createHomework, createUser } from './support/api';
import { createTranslator, type StateContext } from './support/catalogue';
import { pressButton } from './support/catalogue-steps';
import { expect, test } from './support/fixtures';
import { listLayoutProblems } from './support/layout-audit';
import { switchLanguage } from './support/variants';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

/** An overlay keeps the text that it opened with, so each language opens it anew. */
async function runInEachLanguage(
  { page, openApp }: Omit<StateContext, 't'>,
  steps: (context: StateContext, expectToFit: (overlay: Locator) => Promise<void>) => Promise<void>,
) {
  for (const language of Object.keys(resources)) {
    await switchLanguage(page, language);
    await steps({ page, openApp, t: await createTranslator(language) }, async (overlay) => {
      await expect(overlay).toBeInViewport();
      await expect.poll(() => listLayoutProblems(page, language), language).toEqual([]);
    });
  }
}

async function closeOverlay(context: StateContext) {
  await pressButton(context, context.t('actions.cancel'));
  await expect(context.page.getByRole('dialog')).toHaveCount(0);
}

function createPublishedHomework() {
  return createHomework([
    { type: 'truefalse', skill: 'read', prompt: '你好', answer: { value: true } },
  ]);
}

test('the assignment menu and its confirmation fit in every language', async ({
  page,
  openApp,
}) => {
  const { teacher, assignmentId } = await createPublishedHomework();
  await openApp({ user: teacher, path: `/assignments/${assignmentId}/submissions` });

  await runInEachLanguage({ page, openApp }, async (context, expectToFit) => {
    const { t } = context;
    await pressButton(context, t('teaching:assignment.menu'));
    await expectToFit(page.getByTestId('action-sheet'));
    await pressButton(context, t('teaching:assignment.close'));
    await expectToFit(page.getByText(t('teaching:assignment.closeMessage')));
    await closeOverlay(context);
  });
});

test('the class menu and its confirmation fit in every language', async ({ page, openApp }) => {
  const { teacher, classId } = await createPublishedHomework();
  await openApp({ user: teacher, path: `/classes/${classId}` });

  await runInEachLanguage({ page, openApp }, async (context, expectToFit) => {
    const { t } = context;
    await pressButton(context, t('teaching:class.menu'));
    await expectToFit(page.getByTestId('action-sheet'));
    await pressButton(context, t('teaching:class.close'));
    await expectToFit(page.getByText(t('teaching:class.closeMessage')));
    await closeOverlay(context);
  });
});

test('the speaking mode picker fits in every language', async ({ page, openApp }) => {
  await openApp({ user: await createUser('student'), path: '/practice' });

  await runInEachLanguage({ page, openApp }, async (context, expectToFit) => {
    await page.getByText(context.t('practice:modes.speaking.title'), { exact: true }).click();
    await expectToFit(page.getByTestId('action-sheet'));
    await closeOverlay(context);
  });
});

test('a long toast fits in every language', async ({ page, openApp }) => {
  await openApp({ user: await createUser('teacher'), path: '/library' });
  await page.getByRole('button', { name: 'New exercise' }).first().click();
  await page.getByRole('button', { name: 'Multiple choice' }).click();

  await runInEachLanguage({ page, openApp }, async (context, expectToFit) => {
    await pressButton(context, context.t('actions.save'));
    await expectToFit(page.getByText(context.t('editor:fixErrors')));
  });
});
