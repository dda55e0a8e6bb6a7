// Renders the app icon, the splash image and the notification icon from assets/mascot.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

const BRAND_COLOR = '#5C94FC';
const mascot = readFileSync('assets/mascot.svg', 'utf8');

/** `scale` is the mascot's share of the image; Android crops an adaptive icon to its middle. */
const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.8, background: BRAND_COLOR },
  { name: 'adaptive-icon', size: 1024, scale: 0.5 },
  { name: 'splash-icon', size: 768, scale: 0.82 },
  { name: 'notification-icon', size: 96, scale: 1, filter: 'brightness(0) invert(1)' },
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
for (const { name, size, scale, background = 'none', filter = 'none' } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${size * scale}px; height: ${size * scale}px; filter: ${filter} }
    </style>${mascot}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
}
await browser.close();
