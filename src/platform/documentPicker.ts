import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { deleteTemporaryFile } from './temporaryFiles';
import type { DocumentPicker } from './types';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Android reports ZIP files under several MIME types, so the caller validates the content.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const uri = result.assets?.[0]?.uri;
    if (!uri) return null;
    const file = new File(uri);
    return {
      byteCount: file.size,
      readBytes: () => file.bytes(),
      release: () => deleteTemporaryFile(uri),
    };
  },
};
