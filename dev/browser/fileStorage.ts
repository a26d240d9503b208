import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStorage } from '@/platform/types';

import { createBlob, readBlobBytes } from './blobs';

/** Fails to decode as an image, as a missing file does, and causes no network request. */
const MISSING_FILE_URI = 'data:,';

interface StoredFile {
  blob: Blob;
  objectUrl: string;
}

/** Stores files as blobs in IndexedDB. `resolveUri` is synchronous, so all are indexed at once. */
export async function openBrowserFileStorage(databaseName: string): Promise<FileStorage> {
  const blobStore = createStore(databaseName, 'blobs');
  const filesByPath = new Map<string, StoredFile>();

  function removeFromIndex(path: string): void {
    const file = filesByPath.get(path);
    if (file) URL.revokeObjectURL(file.objectUrl);
    filesByPath.delete(path);
  }

  function addToIndex(path: string, blob: Blob): void {
    removeFromIndex(path);
    filesByPath.set(path, { blob, objectUrl: URL.createObjectURL(blob) });
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, blobStore);
    addToIndex(path, blob);
  }

  for (const [path, blob] of await entries<string, Blob>(blobStore)) addToIndex(path, blob);

  return {
    async readFile(path) {
      const file = filesByPath.get(path);
      if (!file) throw new Error(`file ${path} does not exist in ${databaseName}`);
      return readBlobBytes(file.blob);
    },

    writeFile: (path, bytes) => writeBlob(path, createBlob(bytes)),

    async openWriter(path) {
      const chunks: Blob[] = [];
      return {
        writeBytes: (bytes) => chunks.push(createBlob(bytes)),
        close: () => writeBlob(path, new Blob(chunks)),
      };
    },

    async deleteFile(path) {
      await del(path, blobStore);
      removeFromIndex(path);
    },

    listFiles: async (directoryPath) =>
      [...filesByPath]
        .filter(([path]) => path.startsWith(`${directoryPath}/`))
        .map(([path, { blob }]) => ({ path, byteCount: blob.size })),

    resolveUri: (path) => filesByPath.get(path)?.objectUrl ?? MISSING_FILE_URI,
    getAvailableBytes: () => null,
  };
}
