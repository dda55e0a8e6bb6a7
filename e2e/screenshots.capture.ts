import { createTranslator, listScreenStates, waitUntilSettled } from './support/catalogue';
import { test } from './support/fixtures';

const viewport = process.env.SCREENSHOT_VIEWPORT ?? '390x844';
const colorScheme = process.env.SCREENSHOT_THEME === 'dark' ? 'dark' : 'light';
const language = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const [width = 390, height = 844] = viewport.split('x').map(Number);
const outputDirectory = `screenshots/${viewport}-${colorScheme}-${language}`;

test.use({
  viewport: { width, height },
  colorScheme,
  language,
  deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
});

for (const { name, open } of listScreenStates()) {
  test(name, async ({ page, openApp }) => {
    const context = { page, openApp, t: await createTranslator(language) };
    await open(context);
    await waitUntilSettled(context, name);
    await page.screenshot({ path: `${outputDirectory}/${name.replace('/', '-')}.png` });
  });
}
