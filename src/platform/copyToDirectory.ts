import type { Directory, File } from 'expo-file-system';

import { hasErrorCode } from './nativeErrors';

/** Returns `sales.csv` for `copyNumber` 1 and `sales (2).csv` for 2. */
function getNumberedName(fileName: string, copyNumber: number): string {
  return copyNumber === 1 ? fileName : fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
}

/**
 * Android names a copy in a picked directory after its source, so `source` is renamed for the
 * duration of the copy. `copy` streams off the JavaScript thread and never overwrites.
 */
async function copyWithName(source: File, directory: Directory, fileName: string): Promise<void> {
  const sourceName = source.name;
  if (sourceName === fileName) return source.copy(directory);
  source.rename(fileName);
  try {
    await source.copy(directory);
  } finally {
    source.rename(sourceName);
  }
}

/** Returns the entry that a failed copy created, and never one that another app added. */
function findPartialCopy(
  directory: Directory,
  fileName: string,
  existingUris: ReadonlySet<string>,
): Directory | File | undefined {
  const addedEntries = directory.list().filter((entry) => !existingUris.has(entry.uri));
  const namedEntry = addedEntries.find((entry) => entry.name === fileName);
  if (namedEntry || addedEntries.length !== 1) return namedEntry;
  // Only `info` lists the names behind opaque URIs. It is slow: it also sizes every subdirectory.
  return directory.info().files?.includes(fileName) ? addedEntries[0] : undefined;
}

/** Copies `source` to `directory` as `fileName`, or under a numbered name if that one exists. */
export async function copyToDirectory(
  source: File,
  directory: Directory,
  fileName: string,
): Promise<void> {
  const existingEntries = directory.list();
  const existingNames = new Set(existingEntries.map((entry) => entry.name));
  const existingUris = new Set(existingEntries.map((entry) => entry.uri));

  for (let copyNumber = 1; ; copyNumber += 1) {
    const targetName = getNumberedName(fileName, copyNumber);
    if (existingNames.has(targetName)) continue;
    try {
      return await copyWithName(source, directory, targetName);
    } catch (error) {
      // `name` comes from the URI, which is an opaque id with some Android document providers.
      if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) continue;
      findPartialCopy(directory, targetName, existingUris)?.delete();
      throw error;
    }
  }
}
