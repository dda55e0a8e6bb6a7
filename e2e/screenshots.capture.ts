import { listScreenStates, openScreenState } from './support/catalogue';
import { test } from './support/fixtures';
import { switchLanguage, switchTheme, switchViewport } from './support/variants';

const viewports = (process.env.SCREENSHOT_VIEWPORT ?? '390x844,320x568').split(',');
const themes = (process.env.SCREENSHOT_THEME ?? 'light,dark').split(',');
const languages = (process.env.SCREENSHOT_LANGUAGE ?? 'en,de,ar').split(',');

test.use({
  contextOptions: { reducedMotion: 'reduce' },
  deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
});

for (const state of listScreenStates()) {
  test(state.name, async ({ page, openApp }) => {
    await openScreenState(state, { page, openApp });
    const fileName = `${state.name.replace('/', '-')}.png`;
    for (const language of languages) {
      await switchLanguage(page, language);
      for (const theme of themes) {
        await switchTheme(page, theme);
        for (const viewport of viewports) {
          await switchViewport(page, viewport);
          const path = `screenshots/${viewport}-${theme}-${language}/${fileName}`;
          await page.screenshot({ path });
        }
      }
    }
  });
}
