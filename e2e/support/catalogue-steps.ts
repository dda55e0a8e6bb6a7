import { getSeedUser } from './api';
import type { StateContext } from './catalogue';

export function pressButton({ page }: StateContext, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export async function openSeededClass(context: StateContext): Promise<void> {
  await context.openApp({ user: await getSeedUser('teacher') });
  await pressButton(context, /Chinese 2B/);
}
