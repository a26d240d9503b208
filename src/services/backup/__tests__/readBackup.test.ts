import fc from 'fast-check';

import { assertProperty } from '@test/arbitraries/assertProperty';
import { buildSale } from '@test/builders';

import { BACKUP_LIMITS } from '../backupLimits';
import { readBackup } from '../readBackup';
import { readZipEntry } from '../zipReader';
import {
  buildArchive,
  buildEditedArchive,
  readArchive,
  unzipArchive,
  zipFiles,
} from './backupHelpers';

const REFUSAL_CODES = ['backupNotZip', 'backupUnrecognized', 'backupCorrupt', 'backupTooLarge'];

function getRefusalCode(archive) {
  return readArchive(archive).then(
    () => null,
    (error) => error.code,
  );
}

async function readContent({ data, archivedPhotos }) {
  return {
    data,
    photoBytes: await Promise.all(archivedPhotos.map(({ entry }) => readZipEntry(entry))),
  };
}

/** Overwrites both entry counts of the 22-byte end record. */
function setDeclaredEntryCount(archive, entryCount) {
  archive.writeUInt16LE(entryCount, archive.length - 14);
  archive.writeUInt16LE(entryCount, archive.length - 12);
}

describe('a valid backup', () => {
  it('takes exportedAt as the date of the last backup', async () => {
    const exportedAt = '2025-03-04T05:06:07.000Z';
    const archive = await buildEditedArchive((json) => (json.manifest.exportedAt = exportedAt));

    expect(await readArchive(archive)).toMatchObject({
      exportedAt,
      data: { settings: { lastBackupAt: exportedAt } },
    });
  });

  it('orders sales by date and keeps the order within a date', async () => {
    const archive = await buildEditedArchive((json) => {
      json.sales = [
        buildSale({ id: 'second', soldAt: '2026-02-01' }),
        buildSale({ id: 'third', soldAt: '2026-02-01' }),
        buildSale({ id: 'first', soldAt: '2026-01-01' }),
      ];
      json.manifest.counts.sales = 3;
    });

    const { data } = await readArchive(archive);

    expect(data.sales.map((sale) => sale.id)).toEqual(['first', 'second', 'third']);
  });
});

describe('a file that is not a backup', () => {
  it('is refused as backupUnreadable when the read fails', async () => {
    const pickedDocument = { byteCount: 10, readBytes: () => Promise.reject(new Error('EIO')) };

    await expect(readBackup(pickedDocument)).rejects.toMatchObject({ code: 'backupUnreadable' });
  });

  it.each(['', 'PK', '"date","product","platform","price"'])(
    'is refused as backupNotZip: %j',
    async (text) => {
      expect(await getRefusalCode(Buffer.from(text))).toBe('backupNotZip');
    },
  );

  it.each([
    ['no entries', {}],
    ['no data.json', { 'word/document.xml': '<xml />' }],
    ['the data.json of another app', { 'data.json': '{"version":1}' }],
    ['a data.json that is null', { 'data.json': 'null' }],
  ])('is refused as backupUnrecognized: a ZIP with %s', async (_, files) => {
    expect(await getRefusalCode(await zipFiles(files))).toBe('backupUnrecognized');
  });

  it('is refused as backupUnrecognized when it holds two backups', async () => {
    const files = await unzipArchive(await buildArchive());
    const archive = await zipFiles({ ...files, 'older/data.json': files['data.json'] });

    expect(await getRefusalCode(archive)).toBe('backupUnrecognized');
  });
});

describe('a newer format', () => {
  it('is refused as backupTooNew although it does not match the schema', async () => {
    const archive = await zipFiles({ 'data.json': '{"manifest":{"schemaVersion":2}}' });

    expect(await getRefusalCode(archive)).toBe('backupTooNew');
  });
});

describe('limits', () => {
  it('refuses a file above archiveBytes without reading it', async () => {
    const pickedDocument = { byteCount: BACKUP_LIMITS.archiveBytes + 1, readBytes: jest.fn() };

    await expect(readBackup(pickedDocument)).rejects.toMatchObject({ code: 'backupTooLarge' });
    expect(pickedDocument.readBytes).not.toHaveBeenCalled();
  });

  it('refuses an archive that declares more entries than entryCount', async () => {
    const archive = await buildArchive();
    setDeclaredEntryCount(archive, BACKUP_LIMITS.entryCount + 1);

    expect(await getRefusalCode(archive)).toBe('backupTooLarge');
  });

  it('refuses an archive that holds more entries than it declares', async () => {
    const files = await unzipArchive(await buildArchive());
    const archive = await zipFiles({ ...files, 'undeclared.txt': '' });
    setDeclaredEntryCount(archive, Object.keys(await unzipArchive(archive)).length - 1);

    expect(await getRefusalCode(archive)).toBe('backupCorrupt');
  });
});

describe('a damaged backup', () => {
  it.each([
    ['data.json', 'Silver wire'],
    ['a photo', 'JPEG wire-photo'],
  ])('is refused when one byte of %s has changed', async (_, originalText) => {
    const archive = await buildArchive();
    archive.write('X', archive.indexOf(originalText));

    expect(await getRefusalCode(archive)).toBe('backupCorrupt');
  });

  it('is refused as backupCorrupt, not backupNotZip, when it is truncated', async () => {
    const archive = await buildArchive();

    expect(await getRefusalCode(archive.subarray(0, 1000))).toBe('backupCorrupt');
  });

  it('is refused when a photo entry is missing', async () => {
    const files = await unzipArchive(await buildArchive());
    delete files['photos/wire-photo.jpg'];

    expect(await getRefusalCode(await zipFiles(files))).toBe('backupCorrupt');
  });

  it.each([
    ['is truncated', (json) => json.slice(0, -1)],
    ['is not UTF-8', (json) => Buffer.from(json.replace('Silver', 'Crème'), 'latin1')],
  ])('is refused when data.json %s', async (_, editText) => {
    const files = await unzipArchive(await buildArchive());
    files['data.json'] = editText(files['data.json'].toString());

    expect(await getRefusalCode(await zipFiles(files))).toBe('backupCorrupt');
  });

  it.each([
    ['a missing collection', (json) => delete json.expenses],
    ['fewer records than the manifest counts', (json) => json.sales.pop()],
    ['a repeated id', (json) => (json.manifest.counts.sales = json.sales.push(json.sales[0]))],
    [
      'an exportedAt too long to store',
      (json) => (json.manifest.exportedAt = `2026-11-21T12:00:00.${'0'.repeat(30)}Z`),
    ],
    ['a negative price', (json) => (json.materials[0].unitPrice = -1)],
    ['an amount in major units', (json) => (json.expenses[0].amount = 12.75)],
    ['a profit that does not add up', (json) => (json.sales[0].profit += 1)],
    ['a date that does not exist', (json) => (json.sales[0].soldAt = '2026-02-30')],
    ['an unknown materialId', (json) => (json.products[0].materialLines[0].materialId = 'other')],
    ['an unknown photoId', (json) => (json.products[0].photoId = 'other')],
    ['a path as a photo id', (json) => (json.photos[0].id = '../wire-photo')],
  ])('is refused when data.json has %s', async (_, editJson) => {
    expect(await getRefusalCode(await buildEditedArchive(editJson))).toBe('backupCorrupt');
  });

  it.each([
    ['stored', (archive) => archive],
    ['deflated', async (archive) => zipFiles(await unzipArchive(archive))],
  ])(
    'is refused or read unchanged after each of 500 truncations and byte changes: %s',
    async (_, convertArchive) => {
      const archive = await convertArchive(await buildArchive());
      const expectedContent = await readContent(await readArchive(archive));
      const offset = fc.noBias(fc.nat(archive.length - 1));
      const truncatedArchive = offset.map((length) => archive.subarray(0, length));
      const changedArchive = fc
        .tuple(offset, fc.integer({ min: 1, max: 255 }))
        .map(([index, mask]) => archive.with(index, archive[index] ^ mask));

      await assertProperty(
        fc.asyncProperty(
          fc.oneof(truncatedArchive, { arbitrary: changedArchive, weight: 4 }),
          (damagedArchive) =>
            readArchive(damagedArchive).then(
              async (backup) => expect(await readContent(backup)).toEqual(expectedContent),
              (error) => expect(REFUSAL_CODES).toContain(error.code),
            ),
        ),
        500,
      );
    },
  );
});
