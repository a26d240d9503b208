import { deleteSale, recordSale, updateSale } from '@/core/sales';
import { SCHEMA_VERSION } from '@/core/schema';
import { updateSettings } from '@/core/settings';
import {
  buildAppData,
  buildHoopsShop,
  buildSale,
  buildSaleInput,
  generateId,
} from '@test/builders';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import { createPersistence } from '../persistence';

/** The first 200 sales are dated 2020-01-01 and the rest 2024-01-01. A chunk holds 160. */
function buildShop(saleCount) {
  const sales = Array.from({ length: saleCount }, (_, index) =>
    buildSale({ id: `sale-${index}`, soldAt: index < 200 ? '2020-01-01' : '2024-01-01' }),
  );
  return buildHoopsShop({ sales });
}

async function createSeededStorage(data) {
  const storage = createFakeStorage();
  await createPersistence(storage).saveData(data);
  return storage;
}

function getStoredText(storage) {
  return [...storage.values.values()].join();
}

function recordHoopsSale(data, fields) {
  return recordSale(data, buildSaleInput({ productId: 'hoops', ...fields }), generateId);
}

describe('loadData', () => {
  it('returns null on the first launch', async () => {
    expect(await createPersistence(createFakeStorage()).loadData()).toBeNull();
  });

  it('loads 50,000 sales from a storage that cannot read a value above 2 MB', async () => {
    const data = buildShop(50_000);

    const { sales } = await createPersistence(await createSeededStorage(data)).loadData();

    expect(sales.map((sale) => sale.id)).toEqual(data.sales.map((sale) => sale.id));
  });

  it.each([
    ['a missing chunk', (values) => values.delete('sales/1')],
    ['an emptied chunk', (values) => values.set('sales/1', '[]')],
    ['a truncated chunk', (values) => values.set('sales/1', '[{"id":')],
    ['a chunk that is not an array', (values) => values.set('sales/1', '{}')],
    ['chunks without a root', (values) => values.delete('root')],
    ['a root without settings', (values) => values.set('root', '{"schemaVersion":1}')],
  ])('rejects %s as corrupt', async (_description, corruptValues) => {
    const storage = await createSeededStorage(buildShop(400));
    corruptValues(storage.values);

    await expect(createPersistence(storage).loadData()).rejects.toMatchObject({
      code: 'storedDataCorrupt',
    });
  });

  it('rejects a newer version before checking its shape', async () => {
    const root = JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 });

    await expect(createPersistence(createFakeStorage({ root })).loadData()).rejects.toMatchObject({
      code: 'storedDataTooNew',
    });
  });
});

describe('saveData after loading 2,000 sales', () => {
  let storage;
  let persistence;
  let data;

  beforeEach(async () => {
    storage = await createSeededStorage(buildShop(2000));
    persistence = createPersistence(storage);
    data = await persistence.loadData();
  });

  it.each([
    ['a settings change', () => updateSettings(data, { priceMultiplier: 3 }), []],
    ['a new sale', () => recordHoopsSale(data), ['products/0', 'sales/12']],
    [
      'a back-dated sale',
      () => recordHoopsSale(data, { soldAt: '2021-01-01' }),
      ['products/0', 'sales/1'],
    ],
    [
      'a back-dated order that overflows its chunk',
      () => recordHoopsSale(data, { soldAt: '2021-01-01', pieceCount: 60 }),
      ['products/0', 'sales/1', 'sales/2'],
    ],
    ['a corrected old sale', () => updateSale(data, 'sale-160', { price: 1 }), ['sales/1']],
    [
      'a sale moved to an old date',
      () => updateSale(data, 'sale-1000', { soldAt: '2019-01-01' }),
      ['sales/0', 'sales/6'],
    ],
    ['a deleted old sale', () => deleteSale(data, 'sale-5'), ['sales/0']],
  ])('writes only the root and the changed chunks for %s', async (_description, reduce, keys) => {
    const setMany = jest.spyOn(storage, 'setMany');
    const nextData = reduce();

    await persistence.saveData(nextData);

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      ['root', ...keys],
    ]);
    expect(await createPersistence(storage).loadData()).toEqual(nextData);
  });

  it('leaves no text of a record after everything is deleted', async () => {
    await persistence.saveData(buildAppData());

    expect(getStoredText(storage)).not.toMatch(/Silver|Market|sale-/);
  });

  it('leaves no text of a record after a fresh start from corrupt data', async () => {
    storage.values.delete('root');
    await expect(persistence.loadData()).rejects.toThrow();

    await persistence.saveData(buildAppData());

    expect(getStoredText(storage)).not.toMatch(/Silver|Market|sale-/);
  });

  it('writes every chunk after a failed reload', async () => {
    storage.values.delete('sales/1');
    await expect(persistence.loadData()).rejects.toThrow();

    await persistence.saveData(data);

    expect(await createPersistence(storage).loadData()).toEqual(data);
  });

  it('writes the changed chunks when a failed write is retried', async () => {
    const nextData = deleteSale(data, 'sale-5');
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(persistence.saveData(nextData)).rejects.toThrow();

    await persistence.saveData(nextData);

    expect(await createPersistence(storage).loadData()).toEqual(nextData);
  });
});
