import type { Page } from '@playwright/test';

declare global {
  /** Exposed by dev/index.ts. */
  function applyLanguage(language: string): void;
  function setFontScale(fontScale: number): void;
}

const MAX_STABILITY_FRAMES = 15;

/** Waits for two frames without a DOM change. A screen that keeps moving gets a frame limit. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async (maxFrames) => {
    await document.fonts.ready;
    let stableFrames = 0;
    const observer = new MutationObserver(() => (stableFrames = -1));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < maxFrames && stableFrames < 2; frame++) {
      await new Promise(requestAnimationFrame);
      // A deferred React render changes nothing until it commits, but it keeps the thread busy.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 250 }));
      stableFrames++;
    }
    observer.disconnect();
  }, MAX_STABILITY_FRAMES);
}

/** `viewport` is `WIDTHxHEIGHT` in points. */
export async function switchViewport(page: Page, viewport: string): Promise<void> {
  const [width = 0, height = 0] = viewport.split('x').map(Number);
  await page.setViewportSize({ width, height });
  await waitUntilStable(page);
}

export async function switchTheme(page: Page, theme: string): Promise<void> {
  await page.emulateMedia({ colorScheme: theme === 'dark' ? 'dark' : 'light' });
  await waitUntilStable(page);
}

export async function switchLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate((code) => applyLanguage(code), language);
  await waitUntilStable(page);
}

export async function switchFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => setFontScale(scale), fontScale);
  await waitUntilStable(page);
}
