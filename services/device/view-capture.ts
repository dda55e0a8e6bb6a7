import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from './types';

export const viewCapture: ViewCapture = {
  async capture(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a bare path, and sharing needs a file URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
