import { FIELD_BOUNDS } from '@/core/bounds';
import {
  expenseSchema,
  materialSchema,
  photoSchema,
  productSchema,
  saleSchema,
} from '@/core/schema';

import { MAX_CHUNK_LENGTHS } from '../chunks';

/** JSON escapes a control character as six bytes, more than any other code point takes. */
function buildText(length) {
  return '\u0001'.repeat(length);
}

function buildId(index = 0) {
  return String(index).padStart(64, 'x');
}

function buildArray(length, buildElement) {
  return Array.from({ length }, (_, index) => buildElement(index));
}

const { amount } = FIELD_BOUNDS;
const id = buildId();
const name = buildText(FIELD_BOUNDS.nameLength);
const quantity = 999_999_998.999999;
const timestamp = '2026-11-21T12:00:00.00000000000000+13:00';

const LARGEST_MATERIAL = {
  id,
  name,
  unitPrice: amount,
  priceBaseQuantity: quantity,
  unitLabel: buildText(FIELD_BOUNDS.unitLabelLength),
  stock: quantity,
  lowStockThreshold: quantity,
  tags: buildArray(FIELD_BOUNDS.tagCount, () => buildText(FIELD_BOUNDS.tagLength)),
  photoIds: buildArray(FIELD_BOUNDS.materialPhotoCount, buildId),
  createdAt: timestamp,
  updatedAt: timestamp,
};

const LARGEST_PRODUCT = {
  id,
  name,
  photoId: id,
  materialLines: buildArray(FIELD_BOUNDS.materialLineCount, (index) => ({
    materialId: buildId(index),
    quantity,
  })),
  hourlyRate: amount,
  productionMinutes: FIELD_BOUNDS.productionMinutes,
  otherCosts: buildArray(FIELD_BOUNDS.otherCostCount, () => ({ label: name, amount })),
  sellingPrice: amount,
  finishedStock: FIELD_BOUNDS.finishedStock,
  createdAt: timestamp,
  updatedAt: timestamp,
};

const LARGEST_SALE = {
  id,
  productId: id,
  productNameSnapshot: name,
  price: amount - 1,
  costSnapshot: amount,
  materialCostSnapshot: amount / 3,
  laborCostSnapshot: amount / 3,
  feeAmount: amount,
  profit: -amount - 1,
  platform: buildText(FIELD_BOUNDS.platformLength),
  soldAt: '2026-11-21',
  note: buildText(FIELD_BOUNDS.noteLength),
  isStockDeducted: false,
};

const LARGEST_PHOTO = {
  id,
  fileUri: buildText(200),
  width: Number.MAX_SAFE_INTEGER,
  height: Number.MAX_SAFE_INTEGER,
  createdAt: timestamp,
};

const LARGEST_EXPENSE = { id, label: name, amount, category: 'materials', paidAt: '2026-11-21' };

describe.each([
  ['materials', materialSchema, LARGEST_MATERIAL],
  ['products', productSchema, LARGEST_PRODUCT],
  ['sales', saleSchema, LARGEST_SALE],
  ['photos', photoSchema, LARGEST_PHOTO],
  ['expenses', expenseSchema, LARGEST_EXPENSE],
])('the largest record of %s', (collectionName, schema, record) => {
  it('is valid and sets every field of the schema', () => {
    expect(Object.keys(schema.parse(record))).toEqual(Object.keys(schema.shape));
  });

  it('fills a chunk to less than 1 MB', () => {
    const chunk = Array(MAX_CHUNK_LENGTHS[collectionName]).fill(record);

    expect(Buffer.byteLength(JSON.stringify(chunk))).toBeLessThan(1_000_000);
  });
});

it('refuses a timestamp that is longer than that of the largest records', () => {
  const createdAt = timestamp.replace('.', '.0');

  expect(photoSchema.safeParse({ ...LARGEST_PHOTO, createdAt }).success).toBe(false);
});
