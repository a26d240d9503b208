import { buildHoopsShop, buildMaterial, buildProduct, TIMESTAMP } from '@test/builders';

import { FIELD_BOUNDS } from '../bounds';
import {
  calculateMaterialRequirements,
  calculateProducibleCount,
  recordProduction,
} from '../production';
import { indexById } from '../records';
import { matchAppError } from './matchAppError';

const MATERIALS_BY_ID = indexById([
  buildMaterial({ id: 'wax', stock: 0.6 }),
  buildMaterial({ id: 'wick', stock: 10 }),
]);
const CANDLE = buildProduct({
  materialLines: [
    { materialId: 'wax', quantity: 0.2 },
    { materialId: 'wick', quantity: 1 },
  ],
});

describe('calculateMaterialRequirements', () => {
  it('gives the exact quantity and shortage of each material', () => {
    expect(calculateMaterialRequirements(CANDLE, MATERIALS_BY_ID, 6)).toMatchObject([
      { material: { id: 'wax' }, requiredQuantity: 1.2, shortage: 0.6 },
      { material: { id: 'wick' }, requiredQuantity: 6, shortage: 0 },
    ]);
  });
});

describe('calculateProducibleCount', () => {
  it('is limited by the scarcest material, with 0.6 / 0.2 as exactly 3', () => {
    expect(calculateProducibleCount(CANDLE, MATERIALS_BY_ID)).toBe(3);
  });

  it('returns null for a product with no materials', () => {
    expect(calculateProducibleCount(buildProduct(), MATERIALS_BY_ID)).toBeNull();
  });
});

describe('recordProduction of 2 pieces that use 3 m each', () => {
  it.each([
    [10, 4],
    [4, 0],
  ])('lowers a material stock of %i to %i', (stock, expected) => {
    const data = recordProduction(buildHoopsShop({ material: { stock } }), 'hoops', 2, TIMESTAMP);

    expect(data.materials[0].stock).toBe(expected);
  });

  it('raises the finished stock by 2', () => {
    const data = buildHoopsShop({ product: { finishedStock: 5 } });

    expect(recordProduction(data, 'hoops', 2, TIMESTAMP).products[0].finishedStock).toBe(7);
  });

  it('refuses to exceed the upper bound of the finished stock', () => {
    const data = buildHoopsShop({ product: { finishedStock: FIELD_BOUNDS.finishedStock - 1 } });

    expect(() => recordProduction(data, 'hoops', 2, TIMESTAMP)).toThrow(
      matchAppError('valueOutOfRange'),
    );
  });
});
