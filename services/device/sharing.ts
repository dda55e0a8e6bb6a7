import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './types';

export const sharing: Sharing = {
  // expo-sharing accepts only files.
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
