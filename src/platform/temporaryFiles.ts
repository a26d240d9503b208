import { Directory, File, Paths } from 'expo-file-system';

/** The cache subdirectories to which the Expo modules write their results. */
const MODULE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

/** A newer file can be the pending camera result of a process that Android ended. */
const STALE_AGE_MS = 60 * 60 * 1000;

/** Never rejects: `deleteStaleTemporaryFiles` retries a failed deletion at a later launch. */
export async function deleteTemporaryFile(uri: string): Promise<void> {
  try {
    new File(uri).delete();
  } catch {
    // The caller's result does not depend on the deletion.
  }
}

/** Returns the content of the file at `uri`, and deletes the file even if the read fails. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  try {
    return await new File(uri).bytes();
  } finally {
    await deleteTemporaryFile(uri);
  }
}

async function deleteStaleFiles(directoryName: string): Promise<void> {
  const directory = new Directory(Paths.cache, directoryName);
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (entry instanceof File && Date.now() - (entry.lastModified ?? 0) > STALE_AGE_MS) {
      await deleteTemporaryFile(entry.uri);
    }
  }
}

/** Deletes the photos and documents that an interrupted operation left behind. Never rejects. */
export async function deleteStaleTemporaryFiles(): Promise<void> {
  await Promise.allSettled(MODULE_DIRECTORY_NAMES.map(deleteStaleFiles));
}
