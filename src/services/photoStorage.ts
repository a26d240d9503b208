import { AppError } from '@/core/errors';
import type { Photo } from '@/core/schema';
import type { FileStorage, ImageResizer, JpegImage, PlatformAdapters } from '@/platform/types';

export const PHOTO_DIRECTORY = 'photos';

const PHOTO_DIMENSION = 1024;
const STANDARD_JPEG_QUALITY = 0.6;
const REDUCED_JPEG_QUALITY = 0.35;
/** Above this size a photo is encoded again at `REDUCED_JPEG_QUALITY`. */
const REENCODE_THRESHOLD_BYTES = 130_000;

export function getPhotoPath(fileId: string): string {
  return `${PHOTO_DIRECTORY}/${fileId}.jpg`;
}

async function encodePhoto(imageResizer: ImageResizer, uri: string): Promise<JpegImage> {
  const image = await imageResizer.resizeToJpeg(uri, PHOTO_DIMENSION, STANDARD_JPEG_QUALITY);
  if (image.bytes.length <= REENCODE_THRESHOLD_BYTES) return image;
  return imageResizer.resizeToJpeg(uri, PHOTO_DIMENSION, REDUCED_JPEG_QUALITY);
}

/** Resizes a picked image and writes it to the photo directory. No record references it yet. */
export async function importPhoto(adapters: PlatformAdapters, sourceUri: string): Promise<Photo> {
  const id = adapters.generateId();
  const fileUri = getPhotoPath(id);
  try {
    const { bytes, width, height } = await encodePhoto(adapters.imageResizer, sourceUri);
    await adapters.documentFiles.writeFile(fileUri, bytes);
    return { id, fileUri, width, height, createdAt: adapters.getCurrentTime().toISOString() };
  } catch (cause) {
    await deletePhotoFiles(adapters.documentFiles, [fileUri]);
    throw new AppError('photoImportFailed', `cannot import the image as ${fileUri}`, { cause });
  }
}

/**
 * Imports up to `maxCount` picked images, one at a time. Afterwards it deletes the picker's copies
 * of all `sourceUris`, which still hold location metadata.
 */
export async function importPhotos(
  adapters: PlatformAdapters,
  sourceUris: readonly string[],
  maxCount: number,
  onImported: (photo: Photo) => void,
): Promise<void> {
  try {
    for (const uri of sourceUris.slice(0, maxCount)) onImported(await importPhoto(adapters, uri));
  } finally {
    await Promise.allSettled(sourceUris.map((uri) => adapters.imagePicker.releaseImage(uri)));
  }
}

/** Never rejects: `deleteOrphanedPhotoFiles` retries a failed deletion at the next launch. */
export async function deletePhotoFiles(
  files: FileStorage,
  paths: readonly string[],
): Promise<void> {
  await Promise.allSettled(paths.map((path) => files.deleteFile(path)));
}

/** Deletes those of `candidatePaths` that belong to none of `retainedPhotos`. Never rejects. */
export function deleteUnreferencedPhotoFiles(
  files: FileStorage,
  candidatePaths: readonly string[],
  retainedPhotos: readonly Photo[],
): Promise<void> {
  const retainedPaths = new Set(retainedPhotos.map((photo) => photo.fileUri));
  return deletePhotoFiles(
    files,
    candidatePaths.filter((path) => !retainedPaths.has(path)),
  );
}

/** Deletes the files that an interrupted form, deletion or import left behind. Never rejects. */
export async function deleteOrphanedPhotoFiles(
  files: FileStorage,
  photos: readonly Photo[],
): Promise<void> {
  const entries = await files.listFiles(PHOTO_DIRECTORY).catch(() => []);
  await deleteUnreferencedPhotoFiles(
    files,
    entries.map((entry) => entry.path),
    photos,
  );
}
