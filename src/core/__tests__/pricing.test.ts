import fc from 'fast-check';

import { assertProperty } from '@test/arbitraries/assertProperty';
import { buildHoopsShop, buildMaterial, buildProduct } from '@test/builders';

import {
  calculateCostBreakdown,
  calculatePriceForMargin,
  calculateProductPricing,
  calculateSuggestedPrice,
} from '../pricing';
import { indexById } from '../records';

/** Each of `lines` is `[unitPrice, priceBaseQuantity, quantity]`. */
function calculateBreakdownOfLines(lines, productFields = {}) {
  const materials = lines.map(([unitPrice, priceBaseQuantity]) =>
    buildMaterial({ unitPrice, priceBaseQuantity }),
  );
  const materialLines = lines.map(([, , quantity], index) => ({
    materialId: materials[index].id,
    quantity,
  }));
  const product = buildProduct({ materialLines, ...productFields });
  return calculateCostBreakdown(product, indexById(materials));
}

/** An independent reference: the sum as an exact BigInt fraction, rounded half up. */
function calculateExactMaterialCost(lines) {
  let numerator = 0n;
  let denominator = 1n;
  for (const [price, baseQuantity, quantity] of lines.map((line) => line.map(BigInt))) {
    numerator = numerator * baseQuantity + price * quantity * denominator;
    denominator *= baseQuantity;
  }
  return Number((2n * numerator + denominator) / (2n * denominator));
}

function calculateHoopsPricing(overrides) {
  const { products, materials } = buildHoopsShop(overrides);
  return calculateProductPricing(products[0], indexById(materials));
}

const linesArbitrary = fc.array(
  fc.tuple(fc.nat(100_000), fc.integer({ min: 1, max: 36 }), fc.integer({ min: 1, max: 500 })),
);

describe('calculateCostBreakdown', () => {
  it('adds materials, labor and other costs', () => {
    expect(calculateHoopsPricing({ material: { unitPrice: 120 } })).toMatchObject({
      materialCost: 360,
      laborCost: 1000,
      otherCost: 150,
      totalCost: 1510,
    });
  });

  it('costs a candle from pack prices without rounding the unit prices', () => {
    const jar = [6000, 36, 1];
    const wax = [4000, 10_000, 200];
    const wick = [250, 100, 1];
    const fragrance = [5495, 1000, 20];

    expect(calculateBreakdownOfLines([jar, wax, wick, fragrance]).totalCost).toBe(359);
  });

  it('sums ten lines of 0.004 to 0.04', () => {
    expect(calculateBreakdownOfLines(Array(10).fill([4, 10, 1])).totalCost).toBe(4);
  });

  it('rounds 1.15 units at 1.70 up to 1.96', () => {
    expect(calculateBreakdownOfLines([[170, 1, 1.15]]).totalCost).toBe(196);
  });

  it('rounds up when repeating quotients sum to exactly one half', () => {
    expect(calculateBreakdownOfLines(Array(6).fill([1, 12, 1])).totalCost).toBe(1);
  });

  it('rounds labor half up', () => {
    const breakdown = calculateBreakdownOfLines([], { hourlyRate: 1525, productionMinutes: 6 });

    expect(breakdown.laborCost).toBe(153);
  });

  it('equals exact fraction arithmetic', () => {
    assertProperty(
      fc.property(linesArbitrary, (lines) => {
        const { materialCost } = calculateBreakdownOfLines(lines);
        expect(materialCost).toBe(calculateExactMaterialCost(lines));
      }),
      500,
    );
  });

  it('returns integer parts that add up to the total', () => {
    const productFieldsArbitrary = fc.record({
      hourlyRate: fc.nat(100_000),
      productionMinutes: fc.nat(100_000),
      otherCosts: fc.array(fc.record({ amount: fc.nat(100_000) })),
    });

    assertProperty(
      fc.property(linesArbitrary, productFieldsArbitrary, (lines, productFields) => {
        const { totalCost, ...parts } = calculateBreakdownOfLines(lines, productFields);
        expect(Object.values(parts).every(Number.isSafeInteger)).toBe(true);
        expect(parts.materialCost + parts.laborCost + parts.otherCost).toBe(totalCost);
      }),
    );
  });
});

describe('calculateProductPricing at a cost of 17.50', () => {
  it.each([
    [4000, 2250, 0.5625],
    [1000, -750, -0.75],
    [0, -1750, null],
  ])('gives price %i a profit of %i and a margin of %p', (sellingPrice, profit, marginRate) => {
    const pricing = calculateHoopsPricing({ product: { sellingPrice } });

    expect(pricing).toMatchObject({ profit, marginRate });
  });
});

describe('price guide', () => {
  it.each([
    [1750, 2.5, 4375],
    [170, 1.15, 196],
  ])('multiplies cost %i by %d to give %i', (totalCost, multiplier, expected) => {
    expect(calculateSuggestedPrice(totalCost, multiplier)).toBe(expected);
  });

  it.each([
    [1750, 0.3, 2500],
    [1750, 0.5, 3500],
    [100, 0.3, 143],
    [0, 0.3, 0],
  ])('prices cost %i at margin %d as %i', (totalCost, marginRate, expected) => {
    expect(calculatePriceForMargin(totalCost, marginRate)).toBe(expected);
  });
});
