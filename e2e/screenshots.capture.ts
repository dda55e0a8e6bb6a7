import { listScreenStates, openScreenState } from './support/catalogue';
import { test } from './support/fixtures';
import { switchFontScale, switchLanguage, switchTheme, switchViewport } from './support/variants';

const viewports = (process.env.SCREENSHOT_VIEWPORT ?? '390x844,320x568').split(',');
const themes = (process.env.SCREENSHOT_THEME ?? 'light,dark').split(',');
const languages = (process.env.SCREENSHOT_LANGUAGE ?? 'en,de,ar').split(',');
const fontScale = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);
const directorySuffix = fontScale === 1 ? '' : `-x${fontScale}`;

test.use({
  contextOptions: { reducedMotion: 'reduce' },
  deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
});

for (const state of listScreenStates()) {
  test(state.name, async ({ page, openApp }) => {
    await openScreenState(state, { page, openApp });
    await switchFontScale(page, fontScale);
    const fileName = `${state.name.replace('/', '-')}.png`;
    for (const language of languages) {
      await switchLanguage(page, language);
      for (const theme of themes) {
        await switchTheme(page, theme);
        for (const viewport of viewports) {
          await switchViewport(page, viewport);
          const path = `screenshots/${viewport}-${theme}-${language}${directorySuffix}/${fileName}`;
          await page.screenshot({ path });
        }
      }
    }
  });
}
