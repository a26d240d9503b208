import { AppError } from '@/core/errors';
import type { AppData, Photo } from '@/core/schema';
import type { ExportedFile, FileStorage, PlatformAdapters } from '@/platform/types';
import { exportContent } from '@/services/exports/exportFile';
import { getPhotoPath, PHOTO_DIRECTORY } from '@/services/photoStorage';
import {
  createProgressTracker,
  type ProgressListener,
  type ProgressTracker,
} from '@/services/progress';

import { BACKUP_JSON_PATH, serializeBackupJson } from './backupJson';
import { assertWithinLimit } from './backupLimits';
import { estimateArchiveBytes, writeZipArchive, type ZipInput } from './zipWriter';

/** The progress fraction at which each phase ends. */
const PHASE_ENDS = { readPhotos: 0.2, writeArchive: 1 };

export interface BackupExportOptions {
  includePhotos: boolean;
  onProgress?: ProgressListener;
}

export interface BackupExportResult {
  file: ExportedFile;
  /** Photos left out because their file is missing or unreadable. 0 without `includePhotos`. */
  missingPhotoCount: number;
}

async function measurePhotoFiles(files: FileStorage, photos: readonly Photo[]): Promise<number> {
  if (photos.length === 0) return 0;
  const paths = new Set(photos.map((photo) => photo.fileUri));
  const entries = await files.listFiles(PHOTO_DIRECTORY).catch((cause: unknown) => {
    throw new AppError('exportFailed', `cannot list ${PHOTO_DIRECTORY}`, { cause });
  });
  return entries
    .filter((entry) => paths.has(entry.path))
    .reduce((sum, entry) => sum + entry.byteCount, 0);
}

/** Returns the archive entry of each readable photo, by photo id. */
async function readPhotoFiles(
  files: FileStorage,
  photos: readonly Photo[],
  progress: ProgressTracker,
): Promise<Map<string, ZipInput>> {
  const inputsByPhotoId = new Map<string, ZipInput>();
  for (const { id, fileUri } of photos) {
    const bytes = await files.readFile(fileUri).catch(() => null);
    if (bytes) inputsByPhotoId.set(id, { path: getPhotoPath(id), bytes });
    await progress.addUnits(1);
  }
  return inputsByPhotoId;
}

/** Points each of `photoIds` at its archive entry, and drops the other photos and their references. */
function retainPhotos(data: AppData, photoIds: ReadonlySet<string>): AppData {
  return {
    ...data,
    materials: data.materials.map((material) => ({
      ...material,
      photoIds: material.photoIds.filter((photoId) => photoIds.has(photoId)),
    })),
    products: data.products.map((product) =>
      product.photoId && !photoIds.has(product.photoId)
        ? { ...product, photoId: undefined }
        : product,
    ),
    photos: data.photos
      .filter((photo) => photoIds.has(photo.id))
      .map((photo) => ({ ...photo, fileUri: getPhotoPath(photo.id) })),
  };
}

/** Rejects with `backupTooLarge`, before it writes anything, if the import would refuse the file. */
export async function exportBackup(
  adapters: PlatformAdapters,
  data: AppData,
  { includePhotos, onProgress }: BackupExportOptions,
): Promise<BackupExportResult> {
  const photos = includePhotos ? data.photos : [];
  const progress = createProgressTracker(onProgress);
  await progress.startPhase(PHASE_ENDS.readPhotos, photos.length);
  assertWithinLimit('archiveBytes', await measurePhotoFiles(adapters.documentFiles, photos));
  const photoInputs = await readPhotoFiles(adapters.documentFiles, photos, progress);

  const jsonBytes = serializeBackupJson(
    retainPhotos(data, new Set(photoInputs.keys())),
    adapters.getCurrentTime().toISOString(),
  );
  const inputs = [{ path: BACKUP_JSON_PATH, bytes: jsonBytes }, ...photoInputs.values()];
  const byteCount = estimateArchiveBytes(inputs);
  assertWithinLimit('archiveBytes', byteCount);
  assertWithinLimit('entryCount', inputs.length);
  for (const { bytes } of inputs) assertWithinLimit('entryBytes', bytes.length);

  await progress.startPhase(PHASE_ENDS.writeArchive, byteCount);
  const file = await exportContent(adapters, { subject: 'backup', extension: 'zip' }, () => ({
    byteCount,
    writeTo: (writer) => writeZipArchive(writer, inputs, progress),
  }));
  progress.reportCompletion();
  return { file, missingPhotoCount: photos.length - photoInputs.size };
}
