import fc from 'fast-check';

import { assertProperty } from '@test/arbitraries/assertProperty';
import { buildFeeRule } from '@test/builders';

import { FIELD_BOUNDS } from '../bounds';
import { calculatePlatformFee, calculatePriceForMarginAfterFees, findFeeRule } from '../fees';

const ETSY_RULE = buildFeeRule({ platform: 'Etsy', feePercent: 9.5, fixedAmount: 45 });

/** An independent reference: tries every price from 0 in integer arithmetic. */
function findLowestPrice({ totalCost, marginPercent, feeBasisPoints, fixedAmount }) {
  for (let price = 0; ; price += 1) {
    const fee = Math.floor((price * feeBasisPoints + 5000) / 10_000) + fixedAmount;
    if ((price - totalCost - fee) * 100 >= price * marginPercent) return price;
  }
}

describe('findFeeRule', () => {
  it('ignores case and surrounding spaces', () => {
    expect(findFeeRule([ETSY_RULE], ' etsy ')).toBe(ETSY_RULE);
  });

  it('finds no rule for a blank platform', () => {
    expect(findFeeRule([ETSY_RULE], '')).toBeUndefined();
  });
});

describe('calculatePlatformFee at 9.5% plus 0.45', () => {
  it.each([
    [4000, 425],
    [40_000, 3845],
    [100, 55],
    [0, 45],
  ])('charges an order of %i a fee of %i', (orderTotal, expected) => {
    expect(calculatePlatformFee(orderTotal, ETSY_RULE)).toBe(expected);
  });
});

describe('calculatePriceForMarginAfterFees', () => {
  it.each([
    [0.3, 2968],
    [0.5, 4432],
  ])('prices a cost of 17.50 at margin %d as %i', (marginRate, expected) => {
    expect(calculatePriceForMarginAfterFees(1750, marginRate, ETSY_RULE)).toBe(expected);
  });

  it.each([50, 100])('returns null for a 50% margin and a fee of %i percent', (feePercent) => {
    expect(calculatePriceForMarginAfterFees(1750, 0.5, buildFeeRule({ feePercent }))).toBeNull();
  });

  it('returns null when the price is not a safe integer', () => {
    const feeRule = buildFeeRule({ feePercent: 49.99 });

    expect(calculatePriceForMarginAfterFees(FIELD_BOUNDS.amount, 0.5, feeRule)).toBeNull();
  });

  it('returns the lowest price that keeps the margin', () => {
    const inputArbitrary = fc.record({
      totalCost: fc.nat(1000),
      marginPercent: fc.constantFrom(30, 50),
      feeBasisPoints: fc.nat(4500),
      fixedAmount: fc.nat(100),
    });

    assertProperty(
      fc.property(inputArbitrary, (input) => {
        const { totalCost, marginPercent, feeBasisPoints, fixedAmount } = input;
        const feeRule = buildFeeRule({ feePercent: feeBasisPoints / 100, fixedAmount });
        const price = calculatePriceForMarginAfterFees(totalCost, marginPercent / 100, feeRule);
        expect(price).toBe(findLowestPrice(input));
      }),
      300,
    );
  });
});
