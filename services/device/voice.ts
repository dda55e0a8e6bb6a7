import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { enablePlayback } from './audio-session';
import { createPlayback } from './playback';
import type { Voice } from './types';

// Android passes the tag to `Locale(String)`, which does not parse a region.
const LANGUAGE = Platform.OS === 'android' ? 'zh' : 'zh-CN';
const CHINESE_LANGUAGE_PATTERN = /^(zh|cmn)/i;

export const voice: Voice = {
  speak: (text, { rate = 1 } = {}) =>
    createPlayback(async ({ signal, finish, fail }) => {
      // Without a Chinese voice, Android silently falls back to the default language. Some engines
      // list no voices, or fail to, and still speak Chinese.
      const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
      const hasChinese = voices.some(({ language }) => CHINESE_LANGUAGE_PATTERN.test(language));
      if (voices.length > 0 && !hasChinese) throw new Error('No Chinese voice is installed');

      await enablePlayback();
      if (signal.aborted) return;
      signal.addEventListener('abort', () => void Speech.stop());
      Speech.speak(text, {
        language: LANGUAGE,
        rate,
        onDone: finish,
        onStopped: finish,
        onError: fail,
      });
    }),
};
