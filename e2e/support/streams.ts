import type { Page } from '@playwright/test';

/**
 * Delays everything after the first line of each streamed reply, as a slow model does.
 * Resolves to the function that lets the rest through.
 */
export async function holdRepliesAfterFirstLine(page: Page) {
  await page.evaluate(() => {
    const released = new Promise((resolve) => window.addEventListener('release-replies', resolve));
    const originalFetch = window.fetch;
    window.fetch = async (...parameters) => {
      const response = await originalFetch(...parameters);
      if (response.headers.get('content-type') !== 'application/x-ndjson') return response;
      const text = await response.text();
      const firstLineEnd = text.indexOf('\n') + 1;
      const lines = new ReadableStream<string>({
        async start(controller) {
          controller.enqueue(text.slice(0, firstLineEnd));
          await released;
          controller.enqueue(text.slice(firstLineEnd));
          controller.close();
        },
      });
      return new Response(lines.pipeThrough(new TextEncoderStream()), response);
    };
  });
  return () => page.evaluate(() => window.dispatchEvent(new Event('release-replies')));
}
