import type { Page } from '@playwright/test';

/** The browser's stand-in recognizer reads a sample menu from any image that is not blank. */
async function drawPhoto(page: Page, content: 'menu' | 'blank'): Promise<Buffer> {
  const dataUrl = await page.evaluate((hasText) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 400 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = 'ivory';
    context.fillRect(0, 0, 400, 400);
    context.fillStyle = 'darkred';
    context.font = 'bold 120px sans-serif';
    if (hasText) context.fillText('MENU', 20, 240);
    return canvas.toDataURL();
  }, content === 'menu');
  return Buffer.from(dataUrl.split(',')[1] ?? '', 'base64');
}

/** Presses the button named `label` and chooses a generated photo. */
export async function pickGalleryPhoto(
  page: Page,
  content: 'menu' | 'blank',
  label = 'Choose from gallery',
) {
  const buffer = await drawPhoto(page, content);
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label }).click();
  await (await chooser).setFiles({ name: `${content}.png`, mimeType: 'image/png', buffer });
}
