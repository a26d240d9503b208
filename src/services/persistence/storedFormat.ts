import * as z from 'zod';

import { AppError } from '@/core/errors';
import {
  COLLECTION_NAMES,
  SCHEMA_VERSION,
  settingsSchema,
  type CollectionName,
} from '@/core/schema';

import type { Chunk } from './chunks';

export const ROOT_KEY = 'root';
export const EMPTY_CHUNK_JSON = '[]';

const versionSchema = z.object({ schemaVersion: z.int() });

const rootSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  settings: settingsSchema,
  chunkCounts: z.record(z.enum(COLLECTION_NAMES), z.int().min(0).max(1_000_000)),
});

export type StoredRoot = z.infer<typeof rootSchema>;

export function getChunkKey(collectionName: CollectionName, chunkIndex: number): string {
  return `${collectionName}/${chunkIndex}`;
}

function parseStoredJson(key: string, json: string | null | undefined): unknown {
  if (typeof json !== 'string') throw new AppError('storedDataCorrupt', `key ${key} is missing`);
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new AppError('storedDataCorrupt', `key ${key} holds invalid JSON`, { cause });
  }
}

export function parseRoot(json: string | null | undefined): StoredRoot {
  const value = parseStoredJson(ROOT_KEY, json);
  const schemaVersion = versionSchema.safeParse(value).data?.schemaVersion;
  if (schemaVersion !== undefined && schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'storedDataTooNew',
      `schemaVersion ${schemaVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }
  const result = rootSchema.safeParse(value);
  if (!result.success) throw new AppError('storedDataCorrupt', z.prettifyError(result.error));
  return result.data;
}

/** Records are not validated again: they were at save time, and zod costs five times the parse. */
export function parseChunk(key: string, json: string | null | undefined): Chunk {
  const value = parseStoredJson(key, json);
  if (Array.isArray(value) && value.length > 0) return value;
  throw new AppError('storedDataCorrupt', `key ${key} does not hold a non-empty array`);
}
