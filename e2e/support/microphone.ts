import type { Locator, Page } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** The headless shell opens a page with half the CPU time of the full browser. */
const CHROMIUM_PATHS = ['/usr/bin/chromium-headless-shell', '/usr/bin/chromium'];

/** See server/test/recordings for what each one says. */
type RecordingName = 'tea' | 'tea-falling-tone' | 'study';

export function getRecordingPath(name: RecordingName): string {
  return join(__dirname, '../../server/test/recordings', `${name}.wav`);
}

/** Chromium plays the recording once into each microphone stream that a page opens. */
export function buildLaunchOptions(name: RecordingName) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find((path) => existsSync(path)),
    args: [
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-audio-capture=${getRecordingPath(name)}%noloop`,
    ],
  };
}

/** Without this call, the page's microphone request is denied. */
export function allowMicrophone(page: Page): Promise<void> {
  return page.context().grantPermissions(['microphone']);
}

/** Waits until the running recording holds `seconds` of audio, from 1 to 9. */
export async function waitForRecording(page: Page | Locator, seconds: number): Promise<void> {
  const reached = new RegExp(`0:(0[${seconds}-9]|[1-5]\\d)`);
  await page.getByTestId('recording-timer').filter({ hasText: reached }).waitFor();
}

export async function recordFor(
  page: Page | Locator,
  seconds: number,
  labels = { start: 'Record', stop: 'Stop recording' },
): Promise<void> {
  await page.getByRole('button', { name: labels.start, exact: true }).click();
  await waitForRecording(page, seconds);
  await page.getByRole('button', { name: labels.stop }).click();
}
