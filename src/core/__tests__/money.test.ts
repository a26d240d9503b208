import fc from 'fast-check';

import { assertProperty } from '@test/arbitraries/assertProperty';
import { amountArbitrary } from '@test/arbitraries/fieldValues';

import { FIELD_BOUNDS } from '../bounds';
import { formatPlainMoney, parseMoney, splitAmount, sumAmounts } from '../money';

describe('parseMoney', () => {
  it.each([
    ['80.60', 2, '.', 8060],
    ['1,42', 2, '.', 142],
    ['1.15', 2, ',', 115],
    ['1,275', 0, '.', 1275],
    ['15.000', 2, ',', 1_500_000],
    ['1.275', 3, '.', 1275],
  ])('reads %s with %i decimals and separator "%s" as %i', (text, decimals, mark, expected) => {
    expect(parseMoney(text, decimals, mark)).toBe(expected);
  });

  it.each([
    ['12.5', 0],
    ['12.755', 2],
    ['-2', 2],
    ['9007199254740993', 0],
  ])('returns null for %s with %i decimals', (text, decimals) => {
    expect(parseMoney(text, decimals, '.')).toBeNull();
  });
});

describe('formatPlainMoney', () => {
  it.each([
    [123_450, 2, '.', '1234.50'],
    [5, 2, ',', '0,05'],
    [-110, 2, '.', '-1.10'],
    [1275, 0, '.', '1275'],
    [1275, 3, '.', '1.275'],
  ])('formats %i with %i decimals and separator "%s" as %s', (amount, decimals, mark, expected) => {
    expect(formatPlainMoney(amount, decimals, mark)).toBe(expected);
  });

  it('is inverted by parseMoney', () => {
    assertProperty(
      fc.property(
        fc.oneof(amountArbitrary, fc.integer({ min: 0, max: FIELD_BOUNDS.amount })),
        fc.constantFrom(0, 2, 3),
        fc.constantFrom('.', ',', '٫'),
        (amount, decimals, separator) => {
          const text = formatPlainMoney(amount, decimals, separator);
          expect(parseMoney(text, decimals, separator)).toBe(amount);
        },
      ),
      1000,
    );
  });
});

describe('splitAmount', () => {
  it('returns parts that sum to the amount and differ by at most 1', () => {
    assertProperty(
      fc.property(amountArbitrary, fc.integer({ min: 1, max: 50 }), (amount, partCount) => {
        const parts = splitAmount(amount, partCount);
        expect(sumAmounts(parts)).toBe(amount);
        expect(Math.max(...parts) - Math.min(...parts)).toBeLessThanOrEqual(1);
      }),
    );
  });
});
