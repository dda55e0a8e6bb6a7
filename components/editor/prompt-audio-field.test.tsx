import { screen, waitFor } from '@testing-library/react-native';

import { PromptAudioField } from './prompt-audio-field';

import { buildErrorReply, type MockRoutes } from '@/test/mock-api';
import { renderWithProviders } from '@/test/render';
import { pressButton } from '@/test/runner-actions';

const FILE = { id: 'file-1', kind: 'audio', url: '/media/file-1.wav' };

async function generateAudio(routes: MockRoutes) {
  const onChange = jest.fn();
  const content = {
    type: 'choice',
    skill: 'listen',
    prompt: '',
    audioText: '你好',
    referenceText: '再见',
  } as const;
  const { requests } = await renderWithProviders(
    <PromptAudioField content={content} onChange={onChange} getError={() => undefined} />,
    { routes },
  );
  await pressButton('Generate');
  return { onChange, requests };
}

it('attaches audio generated from the text to hear', async () => {
  const { onChange, requests } = await generateAudio({ 'POST /ai/synthesis': FILE });

  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith({ promptAudioId: FILE.id, promptAudioUrl: FILE.url }),
  );
  expect(requests[0]?.body).toEqual({ text: '你好' });
});

it('explains the alternatives when the server cannot generate audio', async () => {
  await generateAudio({ 'POST /ai/synthesis': buildErrorReply(503, 'synthesis_unavailable') });
  expect(await screen.findByRole('alert')).toHaveTextContent(/Record it, or let/);
});
