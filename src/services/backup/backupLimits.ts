import { AppError } from '@/core/errors';

const MEBIBYTE = 1024 * 1024;

/** An import holds the whole archive in memory. The export enforces the same limits. */
export const BACKUP_LIMITS = {
  archiveBytes: 256 * MEBIBYTE,
  /** All entries together, uncompressed. At least `archiveBytes`, so that every export fits. */
  inflatedBytes: 300 * MEBIBYTE,
  /** One entry, uncompressed. */
  entryBytes: 64 * MEBIBYTE,
  entryCount: 20_000,
} as const;

export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  const limit = BACKUP_LIMITS[limitName];
  if (value > limit) throw new AppError('backupTooLarge', `${limitName} ${value} exceeds ${limit}`);
}
