import type JSZip from 'jszip';

import type { ProgressTracker } from '@/services/progress';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented as `ZipObject#internalStream`, but absent from the package's types. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/**
 * Passes each chunk to `handleChunk` and counts its bytes as progress. An exception from
 * `handleChunk` stops the stream and rejects; JSZip itself would emit neither `error` nor `end`.
 */
export function consumeZipStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  progress: ProgressTracker,
  handleChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // A paused stream still delivers the chunks that it has already produced.
    let hasFailed = false;
    stream
      .on('data', (chunk) => {
        stream.pause();
        if (hasFailed) return;
        try {
          handleChunk(chunk);
          progress.addUnits(chunk.length).then(() => stream.resume());
        } catch (error) {
          hasFailed = true;
          reject(error);
        }
      })
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
}
