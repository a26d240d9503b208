import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { constants, deflateRawSync } from 'node:zlib';

import { build } from 'esbuild';

import { buildArchive, unzipArchive, zipFiles } from './backupHelpers';

const MEBIBYTE = 1024 * 1024;
const MEMORY_CAP_MEGABYTES = 512;
const DEFLATE_METHOD = 8;
/** Offsets in a central directory header. */
const HEADER_OFFSETS = { method: 10, uncompressedSize: 24, path: 46 };

const workDirectory = mkdtempSync(join(tmpdir(), 'madeworth-'));
const scriptPath = join(workDirectory, 'readBackup.cjs');

/** Returns a deflate stream of zeros. A fully flushed block can be repeated without compressing again. */
function deflateZeros(mebibyteCount) {
  const block = deflateRawSync(Buffer.alloc(MEBIBYTE), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([...Array(mebibyteCount).fill(block), deflateRawSync('')]);
}

/** Returns a backup in which each of `paths` inflates to `mebibyteCount` and declares `declaredBytes`. */
async function buildZipBomb({ paths, mebibyteCount, declaredBytes = mebibyteCount * MEBIBYTE }) {
  const files = await unzipArchive(await buildArchive());
  for (const path of paths) files[path] = deflateZeros(mebibyteCount);
  const archive = await zipFiles(files, { compression: 'STORE' });
  for (const path of paths) {
    const headerOffset = archive.lastIndexOf(path) - HEADER_OFFSETS.path;
    archive.writeUInt16LE(DEFLATE_METHOD, headerOffset + HEADER_OFFSETS.method);
    archive.writeUInt32LE(declaredBytes, headerOffset + HEADER_OFFSETS.uncompressedSize);
  }
  return archive;
}

/** The V8 flag caps only the heap, so the result has the peak resident size, which counts buffers. */
function readInChildProcess(archive) {
  const archivePath = join(workDirectory, 'archive.zip');
  writeFileSync(archivePath, archive);
  const heapFlag = `--max-old-space-size=${MEMORY_CAP_MEGABYTES}`;
  return JSON.parse(execFileSync(process.execPath, [heapFlag, scriptPath, archivePath]));
}

beforeAll(() =>
  build({
    entryPoints: [join(__dirname, 'readBackupProcess.ts')],
    outfile: scriptPath,
    bundle: true,
    platform: 'node',
  }),
);

afterAll(() => rmSync(workDirectory, { recursive: true }));

describe('an archive that inflates to 3 GiB', () => {
  const manyPaths = Array.from({ length: 96 }, (_, index) => `photos/${index}.jpg`);

  it.each([
    [
      'one entry with its true size',
      'backupTooLarge',
      { paths: ['data.json'], mebibyteCount: 3072 },
    ],
    [
      'many entries with their true sizes',
      'backupTooLarge',
      { paths: manyPaths, mebibyteCount: 32 },
    ],
    [
      'a data.json that declares 60 MiB',
      'backupCorrupt',
      { paths: ['data.json'], mebibyteCount: 3072, declaredBytes: 60 * MEBIBYTE },
    ],
    [
      'a photo that declares 1,000 bytes',
      'backupCorrupt',
      { paths: ['photos/wire-photo.jpg'], mebibyteCount: 3072, declaredBytes: 1000 },
    ],
  ])('is refused within 512 MB: %s', async (_, expectedCode, bombOptions) => {
    const { code, peakMegabytes } = readInChildProcess(await buildZipBomb(bombOptions));

    expect(code).toBe(expectedCode);
    expect(peakMegabytes).toBeLessThan(MEMORY_CAP_MEGABYTES);
  });
});
