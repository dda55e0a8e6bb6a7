import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { voice } from './voice';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => undefined) }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((_text: string, options: { onDone(): void }) => options.onDone()),
  stop: jest.fn(),
}));

function installVoice(language: string) {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([{ language } as Speech.Voice]);
}

it('speaks with a language tag that the platform parses', async () => {
  installVoice('zh-CN');
  await voice.speak('茶').finished;
  const language = Platform.OS === 'android' ? 'zh' : 'zh-CN';
  expect(Speech.speak).toHaveBeenCalledWith('茶', expect.objectContaining({ language }));
});

it('rejects when no Chinese voice is installed', async () => {
  installVoice('en-US');
  await expect(voice.speak('茶').finished).rejects.toThrow('No Chinese voice');
});

it('speaks when the engine cannot list its voices', async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error('Unable to get voices'));
  await voice.speak('咖啡').finished;
  expect(Speech.speak).toHaveBeenCalledWith('咖啡', expect.anything());
});
