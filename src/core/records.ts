import * as z from 'zod';

import { AppError } from './errors';

interface Identifiable {
  id: string;
}

export function findRecord<T extends Identifiable>(
  records: readonly T[],
  id: string | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}

/** Returns the result of a lookup by `id`, or throws `recordNotFound`. */
export function requireRecord<T>(record: T | undefined, id: string): T {
  if (record === undefined) throw new AppError('recordNotFound', `no record has id ${id}`);
  return record;
}

export function getRecord<T extends Identifiable>(records: readonly T[], id: string): T {
  return requireRecord(findRecord(records, id), id);
}

export function indexById<T extends Identifiable>(records: readonly T[]): ReadonlyMap<string, T> {
  const recordsById = new Map<string, T>();
  records.forEach((record) => recordsById.set(record.id, record));
  return recordsById;
}

/** Returns a copy of `records` with `replacements` in place of the record that has `id`, if any. */
function spliceRecord<T extends Identifiable>(
  records: readonly T[],
  id: string,
  replacements: T[],
): T[] {
  const index = records.findIndex((record) => record.id === id);
  const nextRecords = [...records];
  if (index !== -1) nextRecords.splice(index, 1, ...replacements);
  return nextRecords;
}

export function replaceRecord<T extends Identifiable>(records: readonly T[], replacement: T): T[] {
  return spliceRecord(records, replacement.id, [replacement]);
}

export function removeRecord<T extends Identifiable>(records: readonly T[], id: string): T[] {
  return spliceRecord(records, id, []);
}

/**
 * Checks a new or changed record against the schema that the backup import uses, so that the app
 * cannot save what it could not restore.
 */
export function validateRecord<T>(schema: z.ZodType<T>, record: NoInfer<T>): T {
  const result = schema.safeParse(record);
  if (!result.success) throw new AppError('valueOutOfRange', z.prettifyError(result.error));
  return result.data;
}

/** Returns the fields of `editedValues` that differ. Set a field to undefined to clear it. */
export function pickChangedFields<T extends object>(initialValues: T, editedValues: T): Partial<T> {
  const keys = Object.keys(editedValues) as (keyof T)[];
  const changedEntries = keys
    .filter((key) => JSON.stringify(editedValues[key]) !== JSON.stringify(initialValues[key]))
    .map((key) => [key, editedValues[key]]);
  return Object.fromEntries(changedEntries) as Partial<T>;
}
