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

/** Returns the length at which the chunk at `offset` ends before `nextRecord`, if that remains. */
function getAlignedLength(
  records: Chunk,
  offset: number,
  savedLength: number,
  nextRecord: object,
): number {
  if (records[offset + savedLength] === nextRecord) return savedLength;
  const nextIndex = records.indexOf(nextRecord);
  return nextIndex === -1 ? savedLength : nextIndex - offset;
}

/**
 * Splits `records` into chunks of 1 to `maxLength` records. A chunk ends where the next of
 * `savedChunks` starts, so an insertion or deletion does not shift every later chunk. A full chunk
 * passes its excess to the next one, and an emptied chunk takes one record from it.
 */
export function splitIntoChunks(
  records: Chunk,
  savedChunks: readonly Chunk[],
  maxLength: number,
): Chunk[] {
  const chunks: Chunk[] = [];
  let offset = 0;
  while (offset < records.length) {
    const savedLength = savedChunks[chunks.length]?.length ?? 0;
    const nextRecord = savedChunks[chunks.length + 1]?.[0];
    const preferredLength = nextRecord
      ? getAlignedLength(records, offset, savedLength, nextRecord)
      : Math.floor(maxLength * FILL_FACTOR);
    const chunkLength = Math.min(Math.max(preferredLength, 1), maxLength);
    chunks.push(records.slice(offset, offset + chunkLength));
    offset += chunkLength;
  }
  return chunks;
}

/** Compares records by reference, which suffices because records are immutable. */
export function areChunksEqual(left: Chunk, right: Chunk): boolean {
  return left.length === right.length && left.every((record, index) => record === right[index]);
}
