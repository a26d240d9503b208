import type { CollectionName } from '@/core/schema';

export type Chunk = readonly object[];

/** Records per chunk that keep its JSON under 1 MB at the field bounds. Android reads up to 2 MB. */
export const MAX_CHUNK_LENGTHS: Record<CollectionName, number> = {
  materials: 64,
  products: 32,
  sales: 200,
  photos: 500,
  expenses: 500,
};

/** A new chunk is filled to this share of its maximum, which leaves room for later insertions. */
const FILL_FACTOR = 0.8;

/**
 * Splits `records` into chunks of at most `maxLength`. A chunk ends where the next of `savedChunks`
 * starts when possible, so an insertion or deletion does not shift every later chunk.
 */
export function splitIntoChunks(
  records: Chunk,
  savedChunks: readonly Chunk[],
  maxLength: number,
): Chunk[] {
  const chunks: Chunk[] = [];
  let offset = 0;
  while (offset < records.length) {
    const boundaryRecord = savedChunks[chunks.length + 1]?.[0];
    const candidates = records.slice(offset, offset + maxLength + 1);
    const boundaryIndex = boundaryRecord ? candidates.indexOf(boundaryRecord) : -1;
    const chunkLength = boundaryIndex > 0 ? boundaryIndex : Math.floor(maxLength * FILL_FACTOR);
    chunks.push(candidates.slice(0, chunkLength));
    offset += chunkLength;
  }
  return chunks;
}

/** Compares records by reference, which suffices because records are immutable. */
export function areChunksEqual(left: Chunk, right: Chunk): boolean {
  return left.length === right.length && left.every((record, index) => record === right[index]);
}
