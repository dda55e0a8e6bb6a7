import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { scaleDownImage } from './image-scaling';
import type { ImagePicker } from './types';

export const imagePicker: ImagePicker = {
  async pick(source, { maxDimension } = {}) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    return asset ? scaleDownImage(asset.uri, maxDimension) : null;
  },
};
