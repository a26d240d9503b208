import { getDocumentAsync } from 'expo-document-picker';

import { imagePicker } from '@/platform/imagePicker';
import type { DocumentPicker, ImagePicker } from '@/platform/types';

import type { DevOptions } from '../devOptions';
import { readBlobBytes } from './blobs';

/** In a browser expo-image-picker opens a file input, for the camera too, and returns object URLs. */
export function createBrowserImagePicker(cameraAccess: DevOptions['camera']): ImagePicker {
  return {
    ...imagePicker,

    pickFromCamera: async () =>
      cameraAccess === 'denied' ? { status: 'denied' } : imagePicker.pickFromCamera(),

    // A file input has no selection limit.
    async pickFromLibrary(maxCount) {
      const result = await imagePicker.pickFromLibrary(maxCount);
      if (result.status !== 'picked') return result;
      return { ...result, uris: result.uris.slice(0, maxCount) };
    },

    releaseImage: async (uri) => URL.revokeObjectURL(uri),
  };
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      byteCount: file.size,
      readBytes: () => readBlobBytes(file),
      release: async () => URL.revokeObjectURL(uri),
    };
  },
};
