import { buildHoopsShop, TIMESTAMP, TODAY } from '@test/builders';

import { FIELD_BOUNDS } from '../bounds';
import { isLowStock } from '../materials';
import { calculateCostBreakdown } from '../pricing';
import { indexById } from '../records';
import { restockMaterial } from '../restock';
import { matchAppError } from './matchAppError';

function restockWire(data, { quantity, paidAmount = 0 }) {
  const input = { materialId: 'wire', quantity, paidAmount, paidAt: TODAY };
  return restockMaterial(data, input, 'expense', TIMESTAMP);
}

describe('restockMaterial', () => {
  it('brings 4.4 + 0.2 + 0.4 to exactly 5, which is still low', () => {
    const data = buildHoopsShop({ material: { stock: 4.4 } });

    const [wire] = restockWire(restockWire(data, { quantity: 0.2 }), { quantity: 0.4 }).materials;

    expect(wire.stock).toBe(5);
    expect(isLowStock(wire, 5)).toBe(true);
  });

  it('changes only the stock when nothing was paid', () => {
    const data = restockWire(buildHoopsShop({ material: { stock: 5 } }), { quantity: 10 });

    expect(data).toEqual(buildHoopsShop({ material: { stock: 15 } }));
  });

  it('costs 100 units at 0.50 after 1,000 were bought for 5.00', () => {
    const materialLines = [{ materialId: 'wire', quantity: 100 }];
    const data = buildHoopsShop({ product: { materialLines } });

    const { products, materials } = restockWire(data, { quantity: 1000, paidAmount: 500 });

    expect(calculateCostBreakdown(products[0], indexById(materials)).materialCost).toBe(50);
  });

  it('records the paid amount as a materials expense', () => {
    expect(restockWire(buildHoopsShop(), { quantity: 10, paidAmount: 500 }).expenses).toEqual([
      { id: 'expense', label: 'Silver wire', amount: 500, category: 'materials', paidAt: TODAY },
    ]);
  });

  it.each([
    { quantity: 0 },
    { quantity: -1 },
    { quantity: FIELD_BOUNDS.quantity },
    { quantity: 1, paidAmount: -1 },
  ])('refuses %j', (input) => {
    expect(() => restockWire(buildHoopsShop(), input)).toThrow(matchAppError('valueOutOfRange'));
  });
});
