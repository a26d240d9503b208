/** An in-memory FileStorage. A write past `capacityBytes` leaves a partial file and throws. */
export function createFakeFileStorage(rootUri) {
  const files = new Map();

  function getFreeBytes() {
    if (fileStorage.capacityBytes === Infinity) return Infinity;
    const usedBytes = [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
    return Math.max(0, fileStorage.capacityBytes - usedBytes);
  }

  const fileStorage = {
    files,
    rootUri,
    capacityBytes: Infinity,

    async readFile(path) {
      if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
      return files.get(path);
    },

    async writeFile(path, bytes) {
      const freeBytes = getFreeBytes();
      files.set(path, new Uint8Array(bytes.subarray(0, freeBytes)));
      if (bytes.length > freeBytes) throw new Error(`ENOSPC: ${path}`);
    },

    async openWriter(path) {
      const chunks = [];
      files.set(path, new Uint8Array());
      let freeBytes = getFreeBytes();
      return {
        writeBytes(bytes) {
          if (bytes.length > freeBytes) throw new Error(`ENOSPC: ${path}`);
          freeBytes -= bytes.length;
          chunks.push(new Uint8Array(bytes));
        },
        async close() {
          files.set(path, new Uint8Array(Buffer.concat(chunks)));
        },
      };
    },

    async deleteFile(path) {
      files.delete(path);
    },

    async listFiles(directoryPath) {
      return [...files]
        .filter(([path]) => path.startsWith(`${directoryPath}/`))
        .map(([path, bytes]) => ({ path, byteCount: bytes.length }));
    },

    resolveUri: (path) => fileStorage.rootUri + path,
    getAvailableBytes: () => null,
  };
  return fileStorage;
}
