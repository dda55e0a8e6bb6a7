import { APP_URL } from './environment';

/** Builds the bundle once, so that the first test does not spend its timeout on Metro. */
export default async function warmBundle(): Promise<void> {
  const html = await (await fetch(APP_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${APP_URL} serves no script`);
  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the app: ${body.slice(0, 2000)}`);
}
