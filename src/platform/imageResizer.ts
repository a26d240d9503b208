import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { consumeTemporaryFile } from './temporaryFiles';
import type { ImageResizer } from './types';

/** Decodes the image with at most `maxDimension` pixels a side. The caller releases the result. */
async function loadImage(uri: string, maxDimension: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const sourceImage = await context.renderAsync();
    const { width, height } = sourceImage;
    // `resize` would enlarge a smaller image.
    if (Math.max(width, height) <= maxDimension) return sourceImage;
    sourceImage.release();
    context.resize(width >= height ? { width: maxDimension } : { height: maxDimension });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export const imageResizer: ImageResizer = {
  // Encoding from pixels converts HEIC and drops all metadata, including the GPS position.
  async resizeToJpeg(uri, maxDimension, quality) {
    const image = await loadImage(uri, maxDimension);
    try {
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const bytes = await consumeTemporaryFile(jpeg.uri);
      return { bytes, width: jpeg.width, height: jpeg.height };
    } finally {
      image.release();
    }
  },
};
