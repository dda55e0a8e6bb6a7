import { resources } from '@/locales/resources';

import { listViolations } from './support/audits';
import { listScreenStates, openScreenState } from './support/catalogue';
import { expect, test } from './support/fixtures';
import { listLayoutProblems } from './support/layout-audit';
import { switchFontScale, switchLanguage, switchTheme, switchViewport } from './support/variants';

const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

// With reduced motion every animation is at its last frame when it is measured.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

// A page load costs more than any check, so one load serves every theme and language.
for (const state of listScreenStates()) {
  test(`${state.name} passes axe and fits 320 points`, async ({ page, openApp }) => {
    await openScreenState(state, { page, openApp });
    await expect.poll(() => listViolations(page), 'violations in the light theme').toEqual([]);

    // The theme changes nothing but colors.
    await switchTheme(page, 'dark');
    await expect
      .poll(() => listViolations(page, COLOR_RULES), 'violations in the dark theme')
      .toEqual([]);

    await switchViewport(page, '320x568');
    await switchFontScale(page, 2);
    await expect.poll(() => listLayoutProblems(page, 'en'), 'layout at 200%').toEqual([]);

    await switchFontScale(page, 1);
    for (const language of Object.keys(resources)) {
      await switchLanguage(page, language);
      await expect
        .poll(() => listLayoutProblems(page, language), `layout in ${language}`)
        .toEqual([]);
    }
  });
}
