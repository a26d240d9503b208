import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileStorage } from './types';

function openEmptyFile(file: File): FileHandle {
  file.create({ intermediates: true, overwrite: true });
  return file.open(FileMode.WriteOnly);
}

export function createFileStorage(rootDirectory: Directory): FileStorage {
  const getFile = (path: string): File => new File(rootDirectory, path);

  return {
    readFile: async (path) => getFile(path).bytes(),

    // On Android `File.write` ignores a short write to a full disk. A handle throws.
    async writeFile(path, bytes) {
      const handle = openEmptyFile(getFile(path));
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },

    async openWriter(path) {
      const handle = openEmptyFile(getFile(path));
      return {
        writeBytes: (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },

    async listFiles(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ path: `${directoryPath}/${file.name}`, byteCount: file.size }));
    },

    resolveUri: (path) => Paths.join(rootDirectory, path),
    getAvailableBytes: () => Paths.availableDiskSpace,
  };
}
