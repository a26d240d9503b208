import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import { deleteTemporaryFile } from './temporaryFiles';
import type { DocumentPicker } from './types';

const READ_CHUNK_BYTES = 4 * 1024 * 1024;

/** `File.bytes` would hold the whole file in Android's Java heap, which a large backup exceeds. */
function readInChunks(file: File): Uint8Array {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(Math.min(READ_CHUNK_BYTES, bytes.length - offset)), offset);
    }
  } finally {
    handle.close();
  }
  return bytes;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Android reports ZIP files under several MIME types, so the caller validates the content.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const uri = result.assets?.[0]?.uri;
    if (!uri) return null;
    const file = new File(uri);
    return {
      byteCount: file.size,
      readBytes: async () => readInChunks(file),
      release: () => deleteTemporaryFile(uri),
    };
  },
};
