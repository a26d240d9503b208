import type { FileStorage, KeyValueStorage } from '@/platform/types';

const SNAPSHOT_DIRECTORY = 'storage';

interface Snapshot {
  revision: number;
  values: Record<string, string>;
}

/** Returns null for a file that an interrupted write truncated. */
function parseSnapshot(bytes: Uint8Array): Snapshot | null {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

async function readLatestSnapshot(files: FileStorage): Promise<Snapshot> {
  let latestSnapshot: Snapshot = { revision: 0, values: {} };
  for (const { path } of await files.listFiles(SNAPSHOT_DIRECTORY)) {
    const snapshot = parseSnapshot(await files.readFile(path));
    if (snapshot && snapshot.revision > latestSnapshot.revision) latestSnapshot = snapshot;
  }
  return latestSnapshot;
}

/**
 * Stores all values as one JSON snapshot. Writes alternate between two files, so a failed or
 * interrupted `setMany` leaves the previous snapshot intact. `setMany` calls must not overlap.
 */
export async function openFileBackedStorage(files: FileStorage): Promise<KeyValueStorage> {
  let snapshot = await readLatestSnapshot(files);

  return {
    getAllKeys: async () => Object.keys(snapshot.values),

    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, snapshot.values[key] ?? null])),

    async setMany(entries) {
      const revision = snapshot.revision + 1;
      const nextSnapshot = { revision, values: { ...snapshot.values, ...entries } };
      const bytes = new TextEncoder().encode(JSON.stringify(nextSnapshot));
      await files.writeFile(`${SNAPSHOT_DIRECTORY}/${revision % 2}.json`, bytes);
      snapshot = nextSnapshot;
    },
  };
}
