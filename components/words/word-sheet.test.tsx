import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/client';
import { updatePreferences } from '@/services/preferences';
import { buildErrorReply } from '@/test/mock-api';
import { renderWithProviders, type RenderOptions } from '@/test/render';

import { WordSheet } from './word-sheet';

const DETAIL: Schemas['WordDetail'] = {
  text: '朋友',
  pinyin: 'péngyou',
  syllables: ['péng', 'you'],
  isPhrase: false,
  entries: [
    {
      key: 'friend',
      simplified: '朋友',
      traditional: '朋友',
      pinyin: 'péngyou',
      meanings: ['friend'],
      measureWords: [{ text: '个', pinyin: 'gè' }],
    },
  ],
};

function renderSheet({ routes, ...options }: RenderOptions = {}) {
  return renderWithProviders(
    <WordSheet word={{ text: '朋友', pinyin: 'péngyou' }} onClose={jest.fn()} />,
    {
      ...options,
      routes: { 'GET /dictionary/word': DETAIL, ...routes },
    },
  );
}

it('shows the meanings and measure words', async () => {
  await renderSheet();
  expect(await screen.findByText('friend')).toBeOnTheScreen();
  expect(screen.getByText('Measure words: 个 gè')).toBeOnTheScreen();
});

it('keeps the pinyin on screen when the lookup fails', async () => {
  await renderSheet({ routes: { 'GET /dictionary/word': buildErrorReply(403, 'forbidden') } });
  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByText('péngyou')).toBeOnTheScreen();
});

it('says so when a character has no stroke data', async () => {
  await renderSheet({
    routes: {
      [`GET /characters/${encodeURIComponent('友')}/strokes`]: buildErrorReply(404, 'not_found'),
    },
  });
  await screen.findByText('friend');
  fireEvent.press(screen.getByLabelText('Stroke order of 友'));
  expect(await screen.findByText('No stroke order for this rare character')).toBeOnTheScreen();
});

it('shows the meanings in the interface language', async () => {
  await updatePreferences({ language: 'zh' });
  await renderSheet({
    routes: { 'GET /dictionary/translation': { meanings: { friend: ['有交情的人'] } } },
  });
  expect(await screen.findByText('有交情的人')).toBeOnTheScreen();
});

it('falls back to English when the translation fails', async () => {
  await updatePreferences({ language: 'zh' });
  await renderSheet({
    routes: { 'GET /dictionary/translation': buildErrorReply(503, 'ai_unavailable') },
  });
  expect(await screen.findByText('暂时只有英文释义。')).toBeOnTheScreen();
  expect(screen.getByText('friend')).toBeOnTheScreen();
});
