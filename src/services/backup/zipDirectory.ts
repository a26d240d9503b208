import { AppError } from '@/core/errors';

import { assertWithinLimit } from './backupLimits';

// Signatures, fixed lengths and field offsets of the ZIP format. Every field is little-endian.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const MAX_COMMENT_LENGTH = 0xffff;
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  offsets: {
    diskNumbers: 4,
    diskEntryCount: 8,
    entryCount: 10,
    directorySize: 12,
    directoryOffset: 16,
  },
};
const ENTRY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  offsets: { crc32: 16, byteCount: 24, pathLength: 28, extraLength: 30, commentLength: 32 },
};

/** What the archive claims about one entry. */
export interface DeclaredEntry {
  path: string;
  /** Uncompressed. */
  byteCount: number;
  crc32: number;
}

function findEndRecordOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD.length;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_LENGTH);
  for (let offset = lastOffset; offset >= firstOffset; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  const isTruncatedZip = view.byteLength >= 4 && view.getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
  throw new AppError(
    isTruncatedZip ? 'backupCorrupt' : 'backupNotZip',
    'the end of central directory record is missing',
  );
}

function readEntryHeader(
  view: DataView,
  offset: number,
): { entry: DeclaredEntry; headerLength: number } {
  const { signature, length, offsets } = ENTRY_HEADER;
  if (view.getUint32(offset, true) !== signature) {
    throw new AppError('backupCorrupt', `offset ${offset} holds no central directory header`);
  }
  const pathLength = view.getUint16(offset + offsets.pathLength, true);
  const extraLength = view.getUint16(offset + offsets.extraLength, true);
  const commentLength = view.getUint16(offset + offsets.commentLength, true);
  const pathBytes = new Uint8Array(view.buffer, view.byteOffset + offset + length, pathLength);
  return {
    entry: {
      path: new TextDecoder().decode(pathBytes),
      byteCount: view.getUint32(offset + offsets.byteCount, true),
      crc32: view.getUint32(offset + offsets.crc32, true),
    },
    headerLength: length + pathLength + extraLength + commentLength,
  };
}

/**
 * Reads the central directory and checks it against `BACKUP_LIMITS`. JSZip exposes neither declared
 * sizes nor checksums, and allocates every entry before it can be counted. An offset outside
 * `bytes` throws a RangeError.
 */
export function readZipDirectory(bytes: Uint8Array): DeclaredEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const { offsets } = END_RECORD;
  const endOffset = findEndRecordOffset(view);
  const entryCount = view.getUint16(endOffset + offsets.entryCount, true);
  const directoryOffset = view.getUint32(endOffset + offsets.directoryOffset, true);
  assertWithinLimit('entryCount', entryCount);

  const entries: DeclaredEntry[] = [];
  let offset = directoryOffset;
  let inflatedBytes = 0;
  while (entries.length < entryCount) {
    const { entry, headerLength } = readEntryHeader(view, offset);
    entries.push(entry);
    offset += headerLength;
    inflatedBytes += entry.byteCount;
    assertWithinLimit('entryBytes', entry.byteCount);
    assertWithinLimit('inflatedBytes', inflatedBytes);
  }

  // With any other end record, JSZip could load entries that were not counted above.
  const isEndRecordConsistent =
    offset === endOffset &&
    view.getUint32(endOffset + offsets.directorySize, true) === endOffset - directoryOffset &&
    view.getUint16(endOffset + offsets.diskEntryCount, true) === entryCount &&
    view.getUint32(endOffset + offsets.diskNumbers, true) === 0;
  if (isEndRecordConsistent) return entries;
  throw new AppError('backupCorrupt', `the end record does not match its ${entryCount} entries`);
}
