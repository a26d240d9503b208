import JSZip from 'jszip';

import { AppError } from '@/core/errors';
import type { ProgressTracker } from '@/services/progress';

import { updateCrc32 } from './crc32';
import { readZipDirectory, type DeclaredEntry } from './zipDirectory';
import { consumeZipStream } from './zipStream';

export interface ZipEntry extends DeclaredEntry {
  content: JSZip.JSZipObject;
}

export interface ZipArchive {
  /**
   * Finds the only entry that has the file name of `path`. Directories are ignored, because
   * archivers add a wrapping directory and differ in path separator and encoding.
   */
  findEntry(path: string): ZipEntry | undefined;
}

function getFileName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

/** A repeated file name is ambiguous and maps to undefined. */
function indexByFileName<T>(
  entries: readonly T[],
  getPath: (entry: T) => string,
): ReadonlyMap<string, T | undefined> {
  const entriesByName = new Map<string, T | undefined>();
  for (const entry of entries) {
    const fileName = getFileName(getPath(entry));
    entriesByName.set(fileName, entriesByName.has(fileName) ? undefined : entry);
  }
  return entriesByName;
}

/**
 * Opens an archive whose declared sizes are within `BACKUP_LIMITS`. Inflates nothing, but JSZip
 * blocks the thread for one pass over `bytes`.
 */
export async function openZipArchive(bytes: Uint8Array): Promise<ZipArchive> {
  const declaredEntries = indexByFileName(readZipDirectory(bytes), (entry) => entry.path);
  const zip = await JSZip.loadAsync(bytes, {
    // JSZip's own decoder drops a separator that follows a byte of a Windows code page.
    decodeFileName: (pathBytes) => new TextDecoder().decode(pathBytes as Uint8Array),
  });
  const contents = indexByFileName(Object.values(zip.files), (content) => content.name);
  return {
    findEntry(path) {
      const declaredEntry = declaredEntries.get(getFileName(path));
      const content = contents.get(getFileName(path));
      return declaredEntry && content && { ...declaredEntry, content };
    },
  };
}

/**
 * Checks the entry's size and CRC without retaining its bytes, and stops at the first chunk past
 * the declared size. JSZip's `checkCRC32` inflates without a limit and reports no progress.
 */
export async function verifyZipEntry(entry: ZipEntry, progress: ProgressTracker): Promise<void> {
  let byteCount = 0;
  let crc32 = 0;
  await consumeZipStream(entry.content.internalStream('uint8array'), progress, (chunk) => {
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) {
      throw new AppError(
        'backupCorrupt',
        `${entry.path} exceeds its declared size ${entry.byteCount}`,
      );
    }
    crc32 = updateCrc32(crc32, chunk);
  });
  if (byteCount !== entry.byteCount || crc32 !== entry.crc32) {
    throw new AppError('backupCorrupt', `${entry.path} differs from its declared size or CRC`);
  }
}

/** `entry` must have passed `verifyZipEntry`. */
export function readZipEntry(entry: ZipEntry): Promise<Uint8Array> {
  return entry.content.async('uint8array');
}
