import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from './types';

/** Enough for text recognition on a book page. */
const DEFAULT_MAX_DIMENSION = 2048;
const JPEG_QUALITY = 0.85;

/** Re-encodes as an upright JPEG, so that HEIC photos and EXIF locations never leave the phone. */
export async function scaleDownImage(
  uri: string,
  maxDimension = DEFAULT_MAX_DIMENSION,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxDimension) {
    const size = image.width >= image.height ? { width: maxDimension } : { height: maxDimension };
    image = await context.resize(size).renderAsync();
  }
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}
