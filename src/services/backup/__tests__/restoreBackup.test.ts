import { buildHoopsShop, buildPhoto, buildSale } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import {
  buildArchive,
  buildEditedArchive,
  buildPhotoShop,
  exportArchive,
  getPortableData,
  importArchive,
} from './backupHelpers';

const IO_METHOD_NAMES = {
  storage: ['getAllKeys', 'getMany', 'setMany'],
  documentFiles: ['readFile', 'writeFile', 'openWriter', 'deleteFile', 'listFiles'],
};

/** The storage and file calls that import the photo shop over the old shop. */
const IMPORT_CALLS = ['writeFile', 'writeFile', 'setMany', 'deleteFile'];
const COMMIT_CALL_INDEX = IMPORT_CALLS.indexOf('setMany');
const INDEXED_CALLS = [...IMPORT_CALLS.entries()];

/** The old photo has the id and the path of a photo in the backup, but other bytes. */
async function createOldShop() {
  const photo = buildPhoto({ id: 'wire-photo', fileUri: 'photos/wire-photo.jpg' });
  const data = buildHoopsShop({
    material: { name: 'Old wire', photoIds: [photo.id] },
    photos: [photo],
    sales: Array.from({ length: 250 }, () => buildSale()),
  });
  const testStore = await createTestStore({ data });
  await testStore.adapters.documentFiles.writeFile(photo.fileUri, Buffer.from('old JPEG'));
  return testStore;
}

async function createScenario() {
  const source = await createTestStore({ data: buildPhotoShop() });
  const target = await createOldShop();
  return {
    target,
    archive: await exportArchive(source),
    oldData: getPortableData(target),
    newData: getPortableData(source),
  };
}

/** Routes every storage and file call through `interceptCall`, until the mocks are restored. */
function interceptIoCalls(adapters, interceptCall) {
  let callCount = 0;
  for (const [adapterName, methodNames] of Object.entries(IO_METHOD_NAMES)) {
    for (const methodName of methodNames) {
      const method = adapters[adapterName][methodName];
      jest
        .spyOn(adapters[adapterName], methodName)
        .mockImplementation((...parameters) =>
          interceptCall({ index: callCount++, methodName, execute: () => method(...parameters) }),
        );
    }
  }
}

/** Resolves when the import reaches call `stopIndex`, which never returns to it. */
function importUntilCall(target, archive, stopIndex, { isCallApplied }) {
  return new Promise((resolve, reject) => {
    interceptIoCalls(target.adapters, async (call) => {
      if (call.index < stopIndex) return call.execute();
      if (isCallApplied) await call.execute();
      resolve();
      return new Promise(() => {});
    });
    importArchive(target, archive).catch(reject);
  });
}

async function expectDataAfterRestart({ adapters }, expectedData) {
  jest.restoreAllMocks();
  expect(getPortableData(await createTestStore({ adapters }))).toEqual(expectedData);
  expect(adapters.documentFiles.files.size).toBe(expectedData.photos.length);
}

describe('an interrupted import', () => {
  it('has only the calls that the tests below interrupt', async () => {
    const { target, archive } = await createScenario();
    const methodNames = [];
    interceptIoCalls(target.adapters, (call) => {
      methodNames.push(call.methodName);
      return call.execute();
    });

    await importArchive(target, archive);

    expect(methodNames).toEqual(IMPORT_CALLS);
  });

  it.each(INDEXED_CALLS)(
    'leaves one whole data set when call %i (%s) fails',
    async (failingIndex) => {
      const { target, archive, oldData, newData } = await createScenario();
      const isCommitted = failingIndex > COMMIT_CALL_INDEX;
      interceptIoCalls(target.adapters, (call) =>
        call.index === failingIndex ? Promise.reject(new Error('EIO')) : call.execute(),
      );

      const [{ status }] = await Promise.allSettled([importArchive(target, archive)]);

      expect(status).toBe(isCommitted ? 'fulfilled' : 'rejected');
      await expectDataAfterRestart(target, isCommitted ? newData : oldData);
    },
  );

  it.each(INDEXED_CALLS)(
    'leaves one whole data set when the app stops before call %i (%s)',
    async (stopIndex) => {
      const { target, archive, oldData, newData } = await createScenario();

      await importUntilCall(target, archive, stopIndex, { isCallApplied: false });

      await expectDataAfterRestart(target, stopIndex > COMMIT_CALL_INDEX ? newData : oldData);
    },
  );

  it.each(INDEXED_CALLS)(
    'leaves one whole data set when the app stops after call %i (%s)',
    async (stopIndex) => {
      const { target, archive, oldData, newData } = await createScenario();

      await importUntilCall(target, archive, stopIndex, { isCallApplied: true });

      await expectDataAfterRestart(target, stopIndex >= COMMIT_CALL_INDEX ? newData : oldData);
    },
  );
});

describe('low storage', () => {
  it('writes nothing when the reported free space is below the size of the photos', async () => {
    const { target, archive } = await createScenario();
    const writeFile = jest.spyOn(target.adapters.documentFiles, 'writeFile');
    target.adapters.documentFiles.getAvailableBytes = () => 10;

    await expect(importArchive(target, archive)).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
    expect(writeFile).not.toHaveBeenCalled();
  });

  it('deletes the complete and the partial new photo when the storage fills', async () => {
    const { target, archive } = await createScenario();
    target.adapters.documentFiles.capacityBytes = 30;

    await expect(importArchive(target, archive)).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
    expect([...target.adapters.documentFiles.files.keys()]).toEqual(['photos/wire-photo.jpg']);
  });

  it('deletes the new photos when the commit fails', async () => {
    const { target, archive } = await createScenario();
    jest.spyOn(target.adapters.storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(importArchive(target, archive)).rejects.toMatchObject({
      code: 'storageWriteFailed',
    });
    expect([...target.adapters.documentFiles.files.keys()]).toEqual(['photos/wire-photo.jpg']);
  });
});

describe('restoreBackup', () => {
  it('never writes to a path that the backup names', async () => {
    const archive = await buildEditedArchive((json) => (json.photos[0].fileUri = '../outside.jpg'));
    const target = await createTestStore();

    await importArchive(target, archive);

    const generatedPath = expect.stringMatching(/^photos\/id-\d+\.jpg$/);
    expect([...target.adapters.documentFiles.files.keys()]).toEqual([generatedPath, generatedPath]);
  });

  it('replaces stored data that failed to load', async () => {
    const adapters = createFakeAdapters({
      storage: createFakeStorage({ root: '{', 'sales/3': '[' }),
    });

    await importArchive(await createTestStore({ adapters }), await buildArchive());

    const restarted = await createTestStore({ adapters });
    expect(restarted.getData().sales).toEqual(buildPhotoShop().sales);
  });
});
