import type { ImageResizer } from '@/platform/types';

import { fetchBlob, readBlobBytes } from './blobs';

export const browserImageResizer: ImageResizer = {
  async resizeToJpeg(uri, maxDimension, quality) {
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));

    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { bytes: await readBlobBytes(jpeg), width, height };
  },
};
