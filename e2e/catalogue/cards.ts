import { createUser, getSeedUser } from '../support/api';
import { failRequests, type ScreenStates, type StateContext } from '../support/catalogue';

async function openSeeded({ openApp }: StateContext, path: string) {
  await openApp({ user: await getSeedUser('student'), path });
}

async function openEmpty({ openApp }: StateContext, path: string) {
  await openApp({ user: await createUser('student'), path });
}

export const states: ScreenStates = {
  review: (context) => openSeeded(context, '/daily-review'),
  'review-done': (context) => openEmpty(context, '/daily-review'),
  notebook: (context) => openSeeded(context, '/mistakes'),
  'notebook-empty': (context) => openEmpty(context, '/mistakes'),
  async 'notebook-error'(context) {
    await failRequests(context.page, /mistakes/);
    await openEmpty(context, '/mistakes');
  },
  pronunciation: (context) => openSeeded(context, '/pronunciation'),
  'pronunciation-empty': (context) => openEmpty(context, '/pronunciation'),
};
