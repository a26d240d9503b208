const REVERSED_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
    remainder = remainder & 1 ? (remainder >>> 1) ^ REVERSED_POLYNOMIAL : remainder >>> 1;
  }
  return remainder;
});

/** Extends `previousCrc`, which is 0 for the first chunk, over `bytes`. The result is unsigned. */
export function updateCrc32(previousCrc: number, bytes: Uint8Array): number {
  const byteCount = bytes.length;
  let remainder = ~previousCrc;
  for (let index = 0; index < byteCount; index += 1) {
    remainder = (remainder >>> 8) ^ (CRC_TABLE[(remainder ^ (bytes[index] ?? 0)) & 0xff] ?? 0);
  }
  return ~remainder >>> 0;
}
