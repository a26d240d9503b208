import type { ExportedFile, KeyValueStorage, PlatformAdapters } from '@/platform/types';

import { exportBytes } from './exportFile';

/** Reads one key at a time, because one unreadable value fails a whole `getMany`. */
async function readEachValue(storage: KeyValueStorage): Promise<Record<string, string | null>> {
  const valuesByKey: Record<string, string | null> = {};
  for (const key of await storage.getAllKeys()) {
    const values = await storage.getMany([key]).catch(() => null);
    valuesByKey[key] = values?.[key] ?? null;
  }
  return valuesByKey;
}

/** Exports a JSON object that maps each storage key to its raw text, or to null if unreadable. */
export function exportStoredText(adapters: PlatformAdapters): Promise<ExportedFile> {
  return exportBytes(adapters, { subject: 'stored-data', extension: 'json' }, async () =>
    new TextEncoder().encode(JSON.stringify(await readEachValue(adapters.storage), null, 2)),
  );
}
