import { buildAppData, buildPhoto, buildSale, TIMESTAMP } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';

import { readExportedFile } from '../../exports/__tests__/exportHelpers';
import { BACKUP_LIMITS } from '../backupLimits';
import { exportBackup } from '../exportBackup';
import { estimateArchiveBytes } from '../zipWriter';
import { buildArchive, buildPhotoShop, readArchive, unzipArchive } from './backupHelpers';

const WITH_PHOTOS = { includePhotos: true };

async function createPhotoShop() {
  const data = buildPhotoShop();
  const { adapters } = await createTestStore({ data });
  return { adapters, data };
}

describe('the archive', () => {
  it('has a dated name', async () => {
    const { file } = await exportBackup(createFakeAdapters(), buildAppData(), WITH_PHOTOS);

    expect(file).toMatchObject({
      fileName: 'madeworth-backup-2026-11-21.zip',
      mimeType: 'application/zip',
    });
  });

  it('holds data.json and one entry per photo', async () => {
    const files = await unzipArchive(await buildArchive());

    expect(Object.keys(files)).toEqual([
      'data.json',
      'photos/wire-photo.jpg',
      'photos/hoops-photo.jpg',
    ]);
  });

  it('has a manifest with the version, the time and the counts', async () => {
    const files = await unzipArchive(await buildArchive());

    expect(JSON.parse(files['data.json']).manifest).toEqual({
      schemaVersion: 1,
      exportedAt: new Date(2026, 10, 21, 12).toISOString(),
      counts: { materials: 1, products: 1, sales: 1, photos: 2, expenses: 1 },
    });
  });

  it('leaves out proUnlocked and lastBackupAt', async () => {
    const data = buildAppData({ settings: { proUnlocked: true, lastBackupAt: TIMESTAMP } });

    const files = await unzipArchive(await buildArchive(data));

    expect(files['data.json'].toString()).not.toMatch(/proUnlocked|lastBackupAt/);
  });

  it('is no larger than its estimate when photo ids have the maximum length', async () => {
    const photos = Array.from({ length: 100 }, (_, index) =>
      buildPhoto({ id: String(index).padStart(64, 'x') }),
    );

    const archive = await buildArchive(buildAppData({ photos }));

    const inputs = Object.entries(await unzipArchive(archive)).map(([path, bytes]) => ({
      path,
      bytes,
    }));
    expect(archive.length).toBeLessThanOrEqual(estimateArchiveBytes(inputs));
  });
});

describe('photos', () => {
  it('counts a missing file and leaves only that photo out', async () => {
    const { adapters, data } = await createPhotoShop();
    await adapters.documentFiles.deleteFile('photos/wire-photo.jpg');

    const { file, missingPhotoCount } = await exportBackup(adapters, data, WITH_PHOTOS);

    const backup = await readArchive(readExportedFile(adapters, file));
    expect(missingPhotoCount).toBe(1);
    expect(backup.data).toMatchObject({
      materials: [{ photoIds: [] }],
      products: [{ photoId: 'hoops-photo' }],
      photos: [{ id: 'hoops-photo' }],
    });
  });

  it('writes importable records without includePhotos, and counts no photo as missing', async () => {
    const { adapters, data } = await createPhotoShop();

    const { file, missingPhotoCount } = await exportBackup(adapters, data, {
      includePhotos: false,
    });

    const backup = await readArchive(readExportedFile(adapters, file));
    expect(missingPhotoCount).toBe(0);
    expect(backup.data).toMatchObject({ photos: [], sales: data.sales });
  });
});

describe('limits', () => {
  it('refuses photos above archiveBytes before it reads them', async () => {
    const { adapters, data } = await createPhotoShop();
    const readFile = jest.spyOn(adapters.documentFiles, 'readFile');
    adapters.documentFiles.listFiles = async () => [
      { path: 'photos/wire-photo.jpg', byteCount: BACKUP_LIMITS.archiveBytes + 1 },
    ];

    await expect(exportBackup(adapters, data, WITH_PHOTOS)).rejects.toMatchObject({
      code: 'backupTooLarge',
    });
    expect(readFile).not.toHaveBeenCalled();
  });

  it('refuses more entries than entryCount and writes nothing', async () => {
    const photo = buildPhoto();
    const photos = Array.from({ length: BACKUP_LIMITS.entryCount }, () =>
      buildPhoto({ fileUri: photo.fileUri }),
    );
    const adapters = createFakeAdapters();
    await adapters.documentFiles.writeFile(photo.fileUri, new Uint8Array(1));

    await expect(
      exportBackup(adapters, buildAppData({ photos }), WITH_PHOTOS),
    ).rejects.toMatchObject({ code: 'backupTooLarge' });
    expect(adapters.cacheFiles.files.size).toBe(0);
  });

  it('refuses a data.json above entryBytes and writes nothing', async () => {
    const sales = Array(100_000).fill(buildSale({ note: 'x'.repeat(500) }));
    const adapters = createFakeAdapters();

    await expect(
      exportBackup(adapters, buildAppData({ sales }), WITH_PHOTOS),
    ).rejects.toMatchObject({ code: 'backupTooLarge' });
    expect(adapters.cacheFiles.files.size).toBe(0);
  });
});

describe('failures', () => {
  it.each([1, 500, 1500])(
    'leaves no file when the storage is %i bytes short',
    async (shortfall) => {
      const { adapters, data } = await createPhotoShop();
      adapters.cacheFiles.capacityBytes = (await buildArchive(data)).length - shortfall;

      await expect(exportBackup(adapters, data, WITH_PHOTOS)).rejects.toMatchObject({
        code: 'exportFailed',
      });
      expect(adapters.cacheFiles.files.size).toBe(0);
    },
  );

  it('rejects with exportFailed when the photo directory cannot be listed', async () => {
    const { adapters, data } = await createPhotoShop();
    jest.spyOn(adapters.documentFiles, 'listFiles').mockRejectedValue(new Error('EIO'));

    await expect(exportBackup(adapters, data, WITH_PHOTOS)).rejects.toMatchObject({
      code: 'exportFailed',
    });
  });
});
