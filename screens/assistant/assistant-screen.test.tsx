import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { VoiceMessage } from '@/components/assistant/voice-message';
import { renderApp } from '@/test/render-app';
import { pressButton } from '@/test/runner-actions';

const openSegment = async (name: string) =>
  fireEventAsync.press(await screen.findByRole('tab', { name }));

it('keeps the corrected text of a photo across a switch of segment', async () => {
  const { device } = await renderApp({ path: 'assistant' });
  device.textRecognizer.recognizeLines.mockResolvedValue(['牛内面']);
  await openSegment('Photo');
  await pressButton(/gallery/i);
  await fireEventAsync.changeText(await screen.findByDisplayValue('牛内面'), '牛肉面');

  await openSegment('Chat');
  await openSegment('Photo');

  expect(await screen.findByDisplayValue('牛肉面')).toBeOnTheScreen();
});

it('turns autoplay off once a reply has started, so that a recycled row stays silent', async () => {
  const message = { id: 'opening', role: 'ai', text: '你好！', annotations: {} };
  const { device } = await renderApp({
    path: 'threads/voice/weekend',
    routes: { 'GET /chat-threads/weekend/messages': { items: [message] } },
  });

  await waitFor(() => expect(device.voice.speak).toHaveBeenCalledTimes(1));

  expect(screen.UNSAFE_getByType(VoiceMessage).props.autoPlay).toBe(false);
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});
