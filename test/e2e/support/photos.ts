import { createHash } from 'node:crypto';

import { getControl } from './interactions';

/** Returns a hash of the pixels of the image in the control `label`. Fails if it cannot decode. */
export async function hashDisplayedPhoto(page, label) {
  const dataUrl = await getControl(page, label)
    .locator('img')
    .evaluate(async (image) => {
      await image.decode();
      const canvas = document.createElement('canvas');
      canvas.width = image.naturalWidth;
      canvas.height = image.naturalHeight;
      canvas.getContext('2d').drawImage(image, 0, 0);
      return canvas.toDataURL();
    });
  return createHash('sha256').update(dataUrl).digest('hex');
}
