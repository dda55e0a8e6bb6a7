import { createUser, getSeedUser, type TestUser } from '../support/api';
import {
  failRequests,
  stallRequests,
  type ScreenStates,
  type StateContext,
} from '../support/catalogue';
import { allowMicrophone, recordFor } from '../support/microphone';
import { pickGalleryPhoto } from '../support/photos';

type Segment = 'chat' | 'translate' | 'photo' | 'voice';

async function openSegment({ page, openApp, t }: StateContext, segment: Segment) {
  await openApp({ user: await createUser('student'), path: '/assistant' });
  await page.getByRole('tab', { name: t(`assistant:segments.${segment}`), exact: true }).click();
}

async function askStarter(context: StateContext) {
  await openSegment(context, 'chat');
  await context.page
    .getByRole('button', { name: context.t('assistant:chat.starters.two') })
    .click();
}

async function translateText(context: StateContext, text: string) {
  const { page, t } = context;
  await openSegment(context, 'translate');
  await page.getByLabel(t('assistant:translate.inputLabel')).fill(text);
  await page.getByRole('button', { name: t('assistant:translate.action'), exact: true }).click();
  await page.getByTestId('translation').waitFor();
}

async function pickPhoto(context: StateContext, content: 'menu' | 'blank') {
  await openSegment(context, 'photo');
  await pickGalleryPhoto(context.page, content, context.t('assistant:photo.gallery'));
}

async function openPath({ openApp }: StateContext, path: string, user?: TestUser) {
  await openApp({ user: user ?? (await getSeedUser('student')), path });
}

async function speakTurn(context: StateContext) {
  const { page, t } = context;
  await allowMicrophone(page);
  await openSegment(context, 'voice');
  await page.getByRole('button', { name: t('assistant:voice.topics.food') }).click();
  await recordFor(page, 3, { start: t('audio:record.hold'), stop: t('audio:record.stop') });
  await page.getByText('Why do you like it?').waitFor();
}

export const states: ScreenStates = {
  'chat-empty': (context) => openSegment(context, 'chat'),
  async 'chat-answer'(context) {
    await askStarter(context);
    await context.page.getByText('I have two friends.').waitFor();
  },
  async 'chat-loading'(context) {
    await stallRequests(context.page, /ai\/chat/);
    await askStarter(context);
  },
  async 'chat-error'(context) {
    await failRequests(context.page, /ai\/chat/);
    await askStarter(context);
    await context.page.getByRole('alert').waitFor();
  },
  async 'chat-offline'(context) {
    await openSegment(context, 'chat');
    await context.page.context().setOffline(true);
  },
  'chat-history': (context) => openPath(context, '/threads/chat'),
  'chat-history-empty': async (context) =>
    openPath(context, '/threads/chat', await createUser('student')),
  'translate-empty': (context) => openSegment(context, 'translate'),
  'translate-result': (context) => translateText(context, 'Where is the subway station?'),
  'translate-chinese': (context) => translateText(context, '牛肉面 28元\n饺子 22元'),
  'translate-history': (context) => openPath(context, '/translations'),
  'photo-camera-denied': (context) => openSegment(context, 'photo'),
  async 'photo-camera'(context) {
    await context.page.context().grantPermissions(['camera']);
    await openSegment(context, 'photo');
    await context.page.getByRole('button', { name: context.t('assistant:photo.take') }).waitFor();
  },
  'photo-text': (context) => pickPhoto(context, 'menu'),
  'photo-no-text': (context) => pickPhoto(context, 'blank'),
  'voice-microphone-denied': (context) => openSegment(context, 'voice'),
  async 'voice-topics'(context) {
    await allowMicrophone(context.page);
    await openSegment(context, 'voice');
  },
  'voice-turn': speakTurn,
  async 'voice-summary'(context) {
    await speakTurn(context);
    await context.page
      .getByRole('button', { name: context.t('assistant:voice.end'), exact: true })
      .click();
  },
  teacher: async (context) => openPath(context, '/teacher-assistant', await getSeedUser('teacher')),
};
