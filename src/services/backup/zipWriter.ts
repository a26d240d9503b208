import JSZip from 'jszip';

import type { FileWriter } from '@/platform/types';
import type { ProgressTracker } from '@/services/progress';

import { consumeZipStream } from './zipStream';

/** Upper bound on an entry's two headers with their paths, plus the archive's end record. */
const ENTRY_OVERHEAD_BYTES = 256;

export interface ZipInput {
  path: string;
  bytes: Uint8Array;
}

/** Returns an upper bound on the number of bytes that `writeZipArchive` writes. */
export function estimateArchiveBytes(inputs: readonly ZipInput[]): number {
  return inputs.reduce((sum, { bytes }) => sum + bytes.length + ENTRY_OVERHEAD_BYTES, 0);
}

/** Stores the entries uncompressed: deflate is 20 times slower on Hermes, and JPEG does not shrink. */
export function writeZipArchive(
  writer: FileWriter,
  inputs: readonly ZipInput[],
  progress: ProgressTracker,
): Promise<void> {
  const zip = new JSZip();
  for (const { path, bytes } of inputs) zip.file(path, bytes, { createFolders: false });
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  return consumeZipStream(stream, progress, (chunk) => writer.writeBytes(chunk));
}
