import { AppError } from '@/core/errors';
import type { AppData, Photo } from '@/core/schema';
import type { PickedDocument } from '@/platform/types';
import { getPhotoPath } from '@/services/photoStorage';
import {
  createProgressTracker,
  type ProgressListener,
  type ProgressTracker,
} from '@/services/progress';

import {
  BACKUP_JSON_PATH,
  countBackupRecords,
  parseBackupJson,
  validateBackupData,
} from './backupJson';
import { assertWithinLimit } from './backupLimits';
import {
  openZipArchive,
  readZipEntry,
  verifyZipEntry,
  type ZipArchive,
  type ZipEntry,
} from './zipReader';

/** The progress fraction at which each phase ends. */
const PHASE_ENDS = { openArchive: 0.3, verifyJson: 0.4, validateRecords: 0.6, verifyPhotos: 1 };

export interface ArchivedPhoto {
  photo: Photo;
  entry: ZipEntry;
}

/** A backup that passed every check. It retains the archive's bytes. */
export interface VerifiedBackup {
  exportedAt: string;
  /** The photo files do not exist on this phone until `restoreBackup` writes them. */
  data: AppData;
  archivedPhotos: readonly ArchivedPhoto[];
  photoByteCount: number;
}

async function readDocumentBytes(pickedDocument: PickedDocument): Promise<Uint8Array> {
  assertWithinLimit('archiveBytes', pickedDocument.byteCount);
  try {
    return await pickedDocument.readBytes();
  } catch (cause) {
    throw new AppError('backupUnreadable', 'cannot read the picked document', { cause });
  }
}

function getArchivedPhoto(archive: ZipArchive, photo: Photo): ArchivedPhoto {
  const path = getPhotoPath(photo.id);
  const entry = archive.findEntry(path);
  if (!entry) throw new AppError('backupCorrupt', `entry ${path} is missing or repeated`);
  return { photo, entry };
}

async function verifyArchive(
  archive: ZipArchive,
  progress: ProgressTracker,
): Promise<VerifiedBackup> {
  const jsonEntry = archive.findEntry(BACKUP_JSON_PATH);
  if (!jsonEntry) {
    throw new AppError('backupUnrecognized', `entry ${BACKUP_JSON_PATH} is missing or repeated`);
  }
  await progress.startPhase(PHASE_ENDS.verifyJson, jsonEntry.byteCount);
  await verifyZipEntry(jsonEntry, progress);
  const json = parseBackupJson(await readZipEntry(jsonEntry));

  await progress.startPhase(PHASE_ENDS.validateRecords, countBackupRecords(json));
  const data = await validateBackupData(json, progress);

  const archivedPhotos = data.photos.map((photo) => getArchivedPhoto(archive, photo));
  const photoByteCount = archivedPhotos.reduce((sum, { entry }) => sum + entry.byteCount, 0);
  await progress.startPhase(PHASE_ENDS.verifyPhotos, photoByteCount);
  for (const { entry } of archivedPhotos) await verifyZipEntry(entry, progress);

  progress.reportCompletion();
  return { exportedAt: json.manifest.exportedAt, data, archivedPhotos, photoByteCount };
}

/** Reads and checks a backup without writing anything. The caller releases `pickedDocument`. */
export async function readBackup(
  pickedDocument: PickedDocument,
  onProgress?: ProgressListener,
): Promise<VerifiedBackup> {
  const progress = createProgressTracker(onProgress);
  await progress.startPhase(PHASE_ENDS.openArchive, 1);
  const bytes = await readDocumentBytes(pickedDocument);
  try {
    return await verifyArchive(await openZipArchive(bytes), progress);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('backupCorrupt', 'the ZIP structure, UTF-8, JSON or schema is invalid', {
      cause,
    });
  }
}
