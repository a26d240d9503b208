import { importPhoto } from '@/services/photoStorage';
import { buildAppData, buildHoopsShop, buildPhoto, buildSaleInput } from '@test/builders';
import { createTestStore, loadStoredData, seedDevice } from '@test/createTestStore';
import { createFakeAdapters, GERMAN_LOCALE } from '@test/fakes/fakeAdapters';

const HOOPS_SALE = buildSaleInput({ productId: 'hoops' });
const PHOTO = buildPhoto();
const SHOP = buildHoopsShop({ product: { photoId: PHOTO.id, finishedStock: 5 }, photos: [PHOTO] });

function listPhotoPaths(adapters) {
  return [...adapters.documentFiles.files.keys()];
}

function failNextWrite(adapters) {
  jest.spyOn(adapters.storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
}

describe('start-up', () => {
  it('takes the currency of the phone on the first launch', async () => {
    const adapters = createFakeAdapters({ locale: GERMAN_LOCALE });

    const { getData } = await createTestStore({ adapters });

    expect(getData().settings.currencyCode).toBe('EUR');
  });

  it('finds a photo after the document directory has moved', async () => {
    const { adapters, actions } = await createTestStore({ data: buildHoopsShop() });
    const photo = await importPhoto(adapters, 'file:///camera.heic');
    await actions.updateProduct('hoops', { photos: [photo] });
    adapters.documentFiles.rootUri = 'file:///moved/';

    const { getData } = await createTestStore({ adapters });

    const [{ fileUri }] = getData().photos;
    expect(adapters.documentFiles.resolveUri(fileUri)).toBe(`file:///moved/photos/${photo.id}.jpg`);
    expect(listPhotoPaths(adapters)).toEqual([fileUri]);
  });

  it('deletes the photo files that no record references', async () => {
    const adapters = createFakeAdapters();
    await adapters.documentFiles.writeFile('photos/orphan.jpg', new Uint8Array(1));

    await createTestStore({ data: SHOP, adapters });

    expect(listPhotoPaths(adapters)).toEqual([PHOTO.fileUri]);
  });
});

describe('after a failed read at start-up', () => {
  const readError = new Error('SQLITE_IOERR');
  let adapters;
  let store;
  let actions;

  beforeEach(async () => {
    adapters = createFakeAdapters();
    await seedDevice(adapters, SHOP);
    jest.spyOn(adapters.storage, 'getMany').mockRejectedValueOnce(readError);
    ({ store, actions } = await createTestStore({ adapters }));
  });

  it('reports the failure', () => {
    expect(store.getState()).toMatchObject({ loadStatus: 'failed', loadError: readError });
  });

  it('refuses a commit and overwrites nothing', async () => {
    await expect(actions.updateSettings({ proUnlocked: true })).rejects.toMatchObject({
      code: 'storageNotLoaded',
    });

    expect(await loadStoredData(adapters)).toEqual(SHOP);
  });

  it('keeps the photo files', () => {
    expect(listPhotoPaths(adapters)).toEqual([PHOTO.fileUri]);
  });

  it('loads on a retry', async () => {
    await store.getState().loadData();

    expect(store.getState()).toMatchObject({ loadStatus: 'ready', loadError: null, data: SHOP });
  });

  it('becomes ready with replacement data', async () => {
    const replacement = buildHoopsShop({ product: { name: 'Restored hoops' } });

    await actions.replaceData(replacement);

    expect(store.getState().loadStatus).toBe('ready');
    expect(await loadStoredData(adapters)).toEqual(replacement);
  });

  it('deletes the photo files on a fresh start', async () => {
    await actions.deleteAllData();

    expect(listPhotoPaths(adapters)).toEqual([]);
  });
});

describe('commitChange', () => {
  it('changes no data, stored value or photo file when the write fails', async () => {
    const { adapters, actions, getData } = await createTestStore({ data: SHOP });
    failNextWrite(adapters);

    await expect(actions.deleteProduct('hoops')).rejects.toMatchObject({
      code: 'storageWriteFailed',
    });

    expect(getData()).toEqual(SHOP);
    expect(await loadStoredData(adapters)).toEqual(SHOP);
    expect(listPhotoPaths(adapters)).toEqual([PHOTO.fileUri]);
  });

  it('starts no commit while an earlier write is pending', async () => {
    const { adapters, actions } = await createTestStore({ data: SHOP });
    const setMany = jest.spyOn(adapters.storage, 'setMany').mockReturnValue(new Promise(() => {}));

    actions.recordSale(HOOPS_SALE);
    actions.recordSale(HOOPS_SALE);
    await new Promise(setImmediate);

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it('applies each concurrent commit to the result of the last successful one', async () => {
    const { adapters, actions } = await createTestStore({ data: SHOP });
    failNextWrite(adapters);

    await Promise.allSettled(
      [100, 200, 300].map((price) => actions.recordSale({ ...HOOPS_SALE, price })),
    );

    expect(await loadStoredData(adapters)).toMatchObject({
      sales: [{ price: 200 }, { price: 300 }],
      products: [{ finishedStock: 3 }],
    });
  });

  it('deletes the file of a dropped photo', async () => {
    const { adapters, actions } = await createTestStore({ data: SHOP });

    await actions.deleteProduct('hoops');

    expect(listPhotoPaths(adapters)).toEqual([]);
  });
});

describe('replaceData', () => {
  it.each([true, false])('keeps proUnlocked at %p', async (proUnlocked) => {
    const data = buildAppData({ settings: { proUnlocked } });
    const { actions, getData } = await createTestStore({ data });

    await actions.replaceData(buildHoopsShop({ settings: { proUnlocked: !proUnlocked } }));

    expect(getData()).toEqual(buildHoopsShop({ settings: { proUnlocked } }));
  });
});
