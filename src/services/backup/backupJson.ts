import * as z from 'zod';

import { AppError } from '@/core/errors';
import { collectReferencedPhotoIds } from '@/core/photos';
import { indexById } from '@/core/records';
import { sortSales } from '@/core/salesHistory';
import {
  COLLECTION_NAMES,
  expenseSchema,
  materialSchema,
  photoSchema,
  productSchema,
  saleSchema,
  SCHEMA_VERSION,
  settingsSchema,
  type AppData,
} from '@/core/schema';
import type { ProgressTracker } from '@/services/progress';

export const BACKUP_JSON_PATH = 'data.json';

const VALIDATION_BATCH_SIZE = 250;

/** The purchase and the date of the last backup belong to the phone. Parsing strips them. */
const backupSettingsSchema = settingsSchema.omit({ proUnlocked: true, lastBackupAt: true });

const versionSchema = z.object({ manifest: z.object({ schemaVersion: z.int() }) });

const unvalidatedRecordsSchema = z.custom<unknown[]>(Array.isArray, 'expected an array');

const backupJsonSchema = z.object({
  manifest: z.object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    // An import stores this value as `lastBackupAt`, which start-up validates.
    exportedAt: settingsSchema.shape.lastBackupAt.unwrap(),
    counts: z.record(z.enum(COLLECTION_NAMES), z.int()),
  }),
  settings: backupSettingsSchema,
  materials: unvalidatedRecordsSchema,
  products: unvalidatedRecordsSchema,
  sales: unvalidatedRecordsSchema,
  photos: unvalidatedRecordsSchema,
  expenses: unvalidatedRecordsSchema,
});

/** The content of `data.json` before its records are validated. */
export type BackupJson = z.infer<typeof backupJsonSchema>;

export function serializeBackupJson(
  { settings, ...collections }: AppData,
  exportedAt: string,
): Uint8Array {
  const counts = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, collections[name].length]),
  );
  const json = JSON.stringify({
    manifest: { schemaVersion: SCHEMA_VERSION, exportedAt, counts },
    settings: backupSettingsSchema.parse(settings),
    ...collections,
  });
  return new TextEncoder().encode(json);
}

/** Checks the version first, because a newer format need not match this release's schema. */
export function parseBackupJson(bytes: Uint8Array): BackupJson {
  const value: unknown = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  const schemaVersion = versionSchema.safeParse(value).data?.manifest.schemaVersion;
  if (schemaVersion === undefined) {
    throw new AppError('backupUnrecognized', `${BACKUP_JSON_PATH} has no manifest.schemaVersion`);
  }
  if (schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'backupTooNew',
      `schemaVersion ${schemaVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }
  return backupJsonSchema.parse(value);
}

export function countBackupRecords(json: BackupJson): number {
  return COLLECTION_NAMES.reduce((sum, name) => sum + json[name].length, 0);
}

async function validateRecords<T>(
  schema: z.ZodType<T>,
  values: readonly unknown[],
  progress: ProgressTracker,
): Promise<T[]> {
  const records: T[] = [];
  while (records.length < values.length) {
    const batch = values.slice(records.length, records.length + VALIDATION_BATCH_SIZE);
    records.push(...batch.map((value) => schema.parse(value)));
    await progress.addUnits(batch.length);
  }
  return records;
}

function assertCountsAndUniqueIds(data: AppData, { counts }: BackupJson['manifest']): void {
  for (const name of COLLECTION_NAMES) {
    const ids = data[name].map((record) => record.id);
    if (ids.length !== counts[name]) {
      throw new AppError(
        'backupCorrupt',
        `${name} has ${ids.length} records, but manifest.counts declares ${counts[name]}`,
      );
    }
    if (new Set(ids).size !== ids.length) {
      throw new AppError('backupCorrupt', `${name} has a repeated id`);
    }
  }
}

/** `Sale.productId` is not checked, because it can name a deleted product. */
function assertReferencesResolve(data: AppData): void {
  const materialsById = indexById(data.materials);
  for (const { materialId } of data.products.flatMap((product) => product.materialLines)) {
    if (!materialsById.has(materialId)) {
      throw new AppError('backupCorrupt', `materialId ${materialId} names no material`);
    }
  }
  const photosById = indexById(data.photos);
  for (const photoId of collectReferencedPhotoIds(data)) {
    if (!photosById.has(photoId)) {
      throw new AppError('backupCorrupt', `photoId ${photoId} names no photo`);
    }
  }
}

/** Validates every record, the counts and the references. Adds one unit of progress per record. */
export async function validateBackupData(
  json: BackupJson,
  progress: ProgressTracker,
): Promise<AppData> {
  const data: AppData = {
    settings: { ...json.settings, lastBackupAt: json.manifest.exportedAt, proUnlocked: false },
    materials: await validateRecords(materialSchema, json.materials, progress),
    products: await validateRecords(productSchema, json.products, progress),
    sales: sortSales(await validateRecords(saleSchema, json.sales, progress)),
    photos: await validateRecords(photoSchema, json.photos, progress),
    expenses: await validateRecords(expenseSchema, json.expenses, progress),
  };
  assertCountsAndUniqueIds(data, json.manifest);
  assertReferencesResolve(data);
  return data;
}
