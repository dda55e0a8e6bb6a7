import { captureRef } from 'react-native-view-shot';

import { files } from './files';
import type { ViewCapture } from './types';

export const viewCapture: ViewCapture = {
  // The library's own file would be outside the cache on iOS, where signing out does not remove it.
  async capture(view) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return files.writeTemporary('Tongzhuo.png', bytes);
  },
};
