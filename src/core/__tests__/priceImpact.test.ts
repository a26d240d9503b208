import { buildMaterial, buildProduct } from '@test/builders';

import { calculatePriceImpacts } from '../priceImpact';
import { indexById } from '../records';

const WIRE = buildMaterial({ unitPrice: 100, priceBaseQuantity: 1 });
const DOUBLED_PRICE = { unitPrice: 200, priceBaseQuantity: 1 };

function buildWireProduct(sellingPrice) {
  return buildProduct({ sellingPrice, materialLines: [{ materialId: WIRE.id, quantity: 1 }] });
}

function calculateImpacts(newPrice, products) {
  return calculatePriceImpacts(WIRE, newPrice, products, indexById([WIRE]));
}

describe('calculatePriceImpacts', () => {
  it('gives the old and new cost and margin of each product that uses the material', () => {
    expect(calculateImpacts(DOUBLED_PRICE, [buildWireProduct(400), buildProduct()])).toMatchObject([
      { before: { totalCost: 100, marginRate: 0.75 }, after: { totalCost: 200, marginRate: 0.5 } },
    ]);
  });

  it('lists new losses first, then the lowest margin', () => {
    const impacts = calculateImpacts(DOUBLED_PRICE, [1000, 400, 50, 150].map(buildWireProduct));

    expect(impacts.map(({ product, becomesLoss }) => [product.sellingPrice, becomesLoss])).toEqual([
      [150, true],
      [50, false],
      [400, false],
      [1000, false],
    ]);
  });

  it('lists nothing for an equivalent price', () => {
    const equivalentPrice = { unitPrice: 1000, priceBaseQuantity: 10 };

    expect(calculateImpacts(equivalentPrice, [buildWireProduct(400)])).toEqual([]);
  });
});
