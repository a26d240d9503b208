import { AppError } from '@/core/errors';
import {
  COLLECTION_NAMES,
  SCHEMA_VERSION,
  type AppData,
  type CollectionName,
  type Settings,
} from '@/core/schema';
import type { KeyValueStorage } from '@/platform/types';

import { areChunksEqual, MAX_CHUNK_LENGTHS, splitIntoChunks, type Chunk } from './chunks';
import {
  EMPTY_CHUNK_JSON,
  getChunkKey,
  parseChunk,
  parseRoot,
  ROOT_KEY,
  type StoredRoot,
} from './storedFormat';

/** Stores `AppData` as a root key and chunks of each collection. Calls must not overlap. */
export interface Persistence {
  /** Returns null when nothing was ever saved. Rejects when the stored data is unreadable. */
  loadData(): Promise<AppData | null>;
  /** Returns the stored settings alone, or null when they are unreadable too. */
  salvageSettings(): Promise<Settings | null>;
  /** Writes the root and the changed chunks in one transaction. */
  saveData(data: AppData): Promise<void>;
}

/** What the storage holds. */
interface StorageSnapshot {
  data: AppData;
  chunks: Record<CollectionName, readonly Chunk[]>;
}

function mapCollections<T>(getValue: (name: CollectionName) => T): Record<CollectionName, T> {
  const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, T>;
}

async function readSnapshot(storage: KeyValueStorage): Promise<StorageSnapshot | null> {
  const keys = await storage.getAllKeys();
  if (keys.length === 0) return null;
  const values = await storage.getMany(keys);
  const { settings, chunkCounts } = parseRoot(values[ROOT_KEY]);
  const chunks = mapCollections((name) =>
    Array.from({ length: chunkCounts[name] }, (_, index) => {
      const key = getChunkKey(name, index);
      return parseChunk(key, values[key]);
    }),
  );
  const collections = mapCollections((name) => ([] as object[]).concat(...chunks[name]));
  return { data: { settings, ...collections } as AppData, chunks };
}

function buildSnapshot(data: AppData, saved: StorageSnapshot | null): StorageSnapshot {
  const chunks = mapCollections((name) =>
    saved?.data[name] === data[name]
      ? saved.chunks[name]
      : splitIntoChunks(data[name], saved?.chunks[name] ?? [], MAX_CHUNK_LENGTHS[name]),
  );
  return { data, chunks };
}

/** Returns the root, the changed chunks, and an empty chunk for each one that is no longer used. */
function serializeChanges(
  next: StorageSnapshot,
  saved: StorageSnapshot | null,
): Record<string, string> {
  const root: StoredRoot = {
    schemaVersion: SCHEMA_VERSION,
    settings: next.data.settings,
    chunkCounts: mapCollections((name) => next.chunks[name].length),
  };
  const entries: Record<string, string> = { [ROOT_KEY]: JSON.stringify(root) };
  for (const name of COLLECTION_NAMES) {
    const nextChunks = next.chunks[name];
    const savedChunks = saved?.chunks[name] ?? [];
    if (nextChunks === savedChunks) continue;
    for (let index = 0; index < Math.max(nextChunks.length, savedChunks.length); index += 1) {
      const chunk = nextChunks[index] ?? [];
      if (!areChunksEqual(chunk, savedChunks[index] ?? [])) {
        entries[getChunkKey(name, index)] = JSON.stringify(chunk);
      }
    }
  }
  return entries;
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  let savedSnapshot: StorageSnapshot | null = null;

  return {
    async loadData() {
      // If the read fails, the next save must not assume that any stored chunk is intact.
      savedSnapshot = null;
      savedSnapshot = await readSnapshot(storage);
      return savedSnapshot?.data ?? null;
    },

    salvageSettings: () =>
      storage
        .getMany([ROOT_KEY])
        .then((values) => parseRoot(values[ROOT_KEY]).settings)
        .catch(() => null),

    async saveData(data) {
      const nextSnapshot = buildSnapshot(data, savedSnapshot);
      try {
        // Without a snapshot the content of the existing keys is unknown, so all are overwritten.
        const unknownKeys = savedSnapshot ? [] : await storage.getAllKeys();
        await storage.setMany({
          ...Object.fromEntries(unknownKeys.map((key) => [key, EMPTY_CHUNK_JSON])),
          ...serializeChanges(nextSnapshot, savedSnapshot),
        });
      } catch (cause) {
        throw new AppError('storageWriteFailed', 'the storage transaction failed', { cause });
      }
      savedSnapshot = nextSnapshot;
    },
  };
}
