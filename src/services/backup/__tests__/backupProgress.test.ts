import { createTestStore } from '@test/createTestStore';

import { exportBackup } from '../exportBackup';
import { restoreBackup } from '../restoreBackup';
import {
  buildPhotoShop,
  exportArchive,
  getPortableData,
  importArchive,
  readArchive,
} from './backupHelpers';

/** One photo spans 7 of JSZip's 16 KiB chunks. */
async function createLargePhotoShop() {
  const testStore = await createTestStore({ data: buildPhotoShop() });
  const bytes = Uint8Array.from({ length: 100_000 }, (_, index) => index % 251);
  await testStore.adapters.documentFiles.writeFile('photos/wire-photo.jpg', bytes);
  return testStore;
}

const OPERATIONS = {
  exportBackup: ({ adapters, getData }, onProgress) =>
    exportBackup(adapters, getData(), { includePhotos: true, onProgress }),
  readBackup: async (testStore, onProgress) =>
    readArchive(await exportArchive(testStore), onProgress),
  restoreBackup: async (testStore, onProgress) => {
    const backup = await readArchive(await exportArchive(testStore));
    await restoreBackup(testStore.adapters, backup, testStore.actions.replaceData, onProgress);
  },
};

describe('on a device so slow that every step yields', () => {
  beforeEach(() => {
    let currentTime = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 1000));
  });

  afterEach(() => jest.restoreAllMocks());

  it.each(Object.entries(OPERATIONS))(
    '%s reports rising progress from 0 to 1',
    async (_, runOperation) => {
      const fractions = [];

      await runOperation(await createLargePhotoShop(), (fraction) => fractions.push(fraction));

      expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
      expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
      expect(new Set(fractions).size).toBeGreaterThan(3);
    },
  );

  it('keeps the chunks of a photo complete and in order', async () => {
    const source = await createLargePhotoShop();
    const target = await createTestStore();

    await importArchive(target, await exportArchive(source));

    expect(getPortableData(target)).toEqual(getPortableData(source));
  });
});
