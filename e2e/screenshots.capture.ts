import { createTranslator, listScreenStates, waitUntilSettled } from './support/catalogue';
import { test } from './support/fixtures';

const {
  SCREENSHOT_VIEWPORT = '390x844',
  SCREENSHOT_THEME = 'light',
  SCREENSHOT_LANGUAGE = 'en',
} = process.env;
const [width = 390, height = 844] = SCREENSHOT_VIEWPORT.split('x').map(Number);
const outputDirectory = `screenshots/${SCREENSHOT_VIEWPORT}-${SCREENSHOT_THEME}-${SCREENSHOT_LANGUAGE}`;

test.use({
  viewport: { width, height },
  colorScheme: SCREENSHOT_THEME === 'dark' ? 'dark' : 'light',
  language: SCREENSHOT_LANGUAGE,
  deviceScaleFactor: 2,
});

for (const { name, open } of listScreenStates()) {
  test(name, async ({ page, openApp, language }) => {
    const context = { page, openApp, t: await createTranslator(language) };
    await open(context);
    await waitUntilSettled(context, name);
    await page.screenshot({ path: `${outputDirectory}/${name.replace('/', '-')}.png` });
  });
}
