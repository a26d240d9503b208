// The fixtures are files as the first release wrote them. Every later release must open them.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createTestStore, loadStoredData } from '@test/createTestStore';
import { createFakeStorage } from '@test/fakes/fakeStorage';
import storedEntries from '@test/fixtures/stored-data-format-1.json';

import { getPortableData, importArchive, readArchive } from './backupHelpers';

const archive = readFileSync(require.resolve('@test/fixtures/backup-format-1.zip'));

const CREATED_AT = '2026-01-05T09:00:00.000Z';
const UPDATED_AT = '2026-10-01T16:30:00.000Z';

const SETTINGS = {
  currencyCode: 'EUR',
  currencyDecimals: 2,
  lowStockThreshold: 2.5,
  defaultHourlyRate: 1800,
  priceMultiplier: 2.75,
  feeRules: [{ platform: 'Etsy', feePercent: 9.5, fixedAmount: 45 }],
};

/** Each optional field is present in one record and absent from another. */
const COLLECTIONS = {
  materials: [
    {
      id: 'wax',
      name: 'Crème soy wax',
      unitPrice: 880,
      priceBaseQuantity: 1000,
      unitLabel: 'g',
      stock: 3400.5,
      lowStockThreshold: 500,
      tags: ['candles', '蝋'],
      photoIds: ['wax-photo'],
      createdAt: CREATED_AT,
      updatedAt: UPDATED_AT,
    },
    {
      id: 'wick',
      name: 'Wick',
      unitPrice: 5,
      priceBaseQuantity: 1,
      unitLabel: '',
      stock: 0,
      tags: [],
      photoIds: [],
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    },
  ],
  products: [
    {
      id: 'candle',
      name: 'Fig candle 🕯',
      photoId: 'candle-photo',
      materialLines: [
        { materialId: 'wax', quantity: 212.5 },
        { materialId: 'wick', quantity: 1 },
      ],
      hourlyRate: 2000,
      productionMinutes: 15,
      otherCosts: [{ label: 'Gift box', amount: 150 }],
      sellingPrice: 2400,
      finishedStock: 11,
      createdAt: CREATED_AT,
      updatedAt: UPDATED_AT,
    },
    {
      id: 'card',
      name: 'Card',
      materialLines: [],
      hourlyRate: 0,
      productionMinutes: 0,
      otherCosts: [],
      sellingPrice: 0,
      finishedStock: 0,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    },
  ],
  sales: [
    {
      id: 'loss',
      productNameSnapshot: 'Tea light',
      price: 100,
      costSnapshot: 210,
      materialCostSnapshot: 60,
      laborCostSnapshot: 150,
      feeAmount: 0,
      profit: -110,
      platform: '',
      soldAt: '2025-12-31',
      isStockDeducted: false,
    },
    {
      id: 'order',
      productId: 'candle',
      productNameSnapshot: 'Fig candle',
      price: 2400,
      costSnapshot: 842,
      materialCostSnapshot: 192,
      laborCostSnapshot: 500,
      feeAmount: 273,
      profit: 1285,
      platform: 'Etsy',
      soldAt: '2026-10-02',
      note: 'Gift,\n"for Mia"',
      isStockDeducted: true,
    },
  ],
  photos: [
    {
      id: 'wax-photo',
      fileUri: 'photos/wax-photo.jpg',
      width: 16,
      height: 12,
      createdAt: CREATED_AT,
    },
    {
      id: 'candle-photo',
      fileUri: 'photos/candle-photo.jpg',
      width: 12,
      height: 16,
      createdAt: UPDATED_AT,
    },
  ],
  expenses: [
    { id: 'stall', label: 'Stall fee', amount: 3000, category: 'overhead', paidAt: '2026-06-13' },
    { id: 'restock', label: 'Soy wax', amount: 880, category: 'materials', paidAt: '2026-10-01' },
  ],
};

describe('format 1', () => {
  it('reads every field of a backup', async () => {
    const { data } = await readArchive(archive);

    expect(data).toStrictEqual({
      settings: { ...SETTINGS, lastBackupAt: '2026-11-21T12:00:00.000Z', proUnlocked: false },
      ...COLLECTIONS,
    });
  });

  it('restores the photos of a backup', async () => {
    const target = await createTestStore();

    await importArchive(target, archive);

    const { photos } = getPortableData(target);
    expect(photos.map(({ bytes }) => createHash('sha256').update(bytes).digest('hex'))).toEqual([
      '9dd5100a1c601d92b2877cf4a1fd360c7494c89f5ae40e3b879cd8aa0f7b6be0',
      '76e0aebe335c7023270f3be638a99f7c7d21c476de117c526b57754c65fd5ef9',
    ]);
  });

  it('loads every field of the stored data', async () => {
    const data = await loadStoredData({ storage: createFakeStorage(storedEntries) });

    expect(data).toStrictEqual({
      settings: { ...SETTINGS, lastBackupAt: UPDATED_AT, proUnlocked: true },
      ...COLLECTIONS,
    });
  });
});
