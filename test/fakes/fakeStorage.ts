const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** An in-memory KeyValueStorage. As on Android, a value above 2 MB is written but cannot be read. */
export function createFakeStorage(initialEntries = {}) {
  const values = new Map(Object.entries(initialEntries));

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, readValue(key)])),
    setMany: async (entries) => {
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
  };
}
