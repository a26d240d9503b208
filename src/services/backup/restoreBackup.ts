import { AppError } from '@/core/errors';
import type { AppData } from '@/core/schema';
import type { FileStorage, PlatformAdapters } from '@/platform/types';
import { assertAvailableBytes } from '@/services/exports/exportFile';
import { deletePhotoFiles, getPhotoPath } from '@/services/photoStorage';
import { createProgressTracker, type ProgressListener } from '@/services/progress';

import type { ArchivedPhoto, VerifiedBackup } from './readBackup';
import { readZipEntry } from './zipReader';

/** The progress fraction at which each phase ends. */
const PHASE_ENDS = { writePhotos: 0.8, commitData: 1 };

async function writePhotoFile(files: FileStorage, { photo, entry }: ArchivedPhoto): Promise<void> {
  const bytes = await readZipEntry(entry);
  try {
    await files.writeFile(photo.fileUri, bytes);
  } catch (cause) {
    throw new AppError('insufficientStorage', `cannot write ${photo.fileUri}`, { cause });
  }
}

/**
 * Writes the photos under new file names, then commits through `replaceData`, which must be atomic.
 * The old data is untouched until that commit, and a failure deletes the new files.
 */
export async function restoreBackup(
  adapters: PlatformAdapters,
  backup: VerifiedBackup,
  replaceData: (data: AppData) => Promise<unknown>,
  onProgress?: ProgressListener,
): Promise<void> {
  const { documentFiles } = adapters;
  assertAvailableBytes(documentFiles, backup.photoByteCount);
  const stagedPhotos = backup.archivedPhotos.map(({ photo, entry }) => ({
    photo: { ...photo, fileUri: getPhotoPath(adapters.generateId()) },
    entry,
  }));
  const progress = createProgressTracker(onProgress);
  try {
    await progress.startPhase(PHASE_ENDS.writePhotos, stagedPhotos.length);
    for (const stagedPhoto of stagedPhotos) {
      await writePhotoFile(documentFiles, stagedPhoto);
      await progress.addUnits(1);
    }
    await progress.startPhase(PHASE_ENDS.commitData, 1);
    await replaceData({ ...backup.data, photos: stagedPhotos.map(({ photo }) => photo) });
  } catch (error) {
    const stagedPaths = stagedPhotos.map(({ photo }) => photo.fileUri);
    await deletePhotoFiles(documentFiles, stagedPaths);
    throw error;
  }
  progress.reportCompletion();
}
