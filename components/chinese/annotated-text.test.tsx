import { fireEvent, screen } from '@testing-library/react-native';

import { WordLookupContext } from '@/contexts/word-lookup-context';
import { renderWithProviders } from '@/test/render';

import { AnnotatedText, type AnnotatedTextProps } from './annotated-text';
import { PinyinToggle } from './pinyin-toggle';

const WORDS = [
  { text: '去', pinyin: ['qù'] },
  { text: '西安', pinyin: ['xī', 'ān'] },
  { text: '。' },
];

async function renderText(props: Partial<AnnotatedTextProps> = {}) {
  const openWord = jest.fn();
  await renderWithProviders(
    <WordLookupContext value={openWord}>
      <PinyinToggle />
      <AnnotatedText text="去西安。" words={WORDS} {...props} />
    </WordLookupContext>,
  );
  return openWord;
}

it('opens a pressed word with its reading', async () => {
  const openWord = await renderText();
  fireEvent.press(screen.getByLabelText('西安'));
  expect(openWord).toHaveBeenCalledWith({ text: '西安', pinyin: "xī'ān" });
});

it('offers a screen reader the lookups as actions of the whole text', async () => {
  const openWord = await renderText();
  fireEvent(screen.getByLabelText('去西安。'), 'accessibilityAction', {
    nativeEvent: { actionName: '去' },
  });
  expect(openWord).toHaveBeenCalledWith({ text: '去', pinyin: 'qù' });
});

it('has no lookup when it is not allowed', async () => {
  await renderText({ allowLookup: false });
  expect(screen.queryByLabelText('西安')).toBeNull();
  expect(screen.getByLabelText('去西安。')).toHaveProp('accessibilityActions', []);
});

it('hides pinyin when the toggle is turned off', async () => {
  await renderText();
  expect(screen.getByText('qù')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('switch', { name: 'Show pinyin' }));
  expect(screen.queryByText('qù')).toBeNull();
});

it('shows plain text when it has no words', async () => {
  await renderText({ words: undefined });
  expect(screen.getByText('去西安。')).toBeOnTheScreen();
});

it('mounts all of a long text over several frames', async () => {
  const words = [...Array.from({ length: 320 }, () => ({ text: '好' })), { text: '完' }];
  await renderText({ text: words.map((word) => word.text).join(''), words, allowLookup: false });
  expect(await screen.findByText('完', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
