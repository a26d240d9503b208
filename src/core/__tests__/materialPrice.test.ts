import fc from 'fast-check';

import { assertProperty } from '@test/arbitraries/assertProperty';
import { amountArbitrary, positiveQuantityArbitrary } from '@test/arbitraries/fieldValues';

import { parseMaterialPrice } from '../materialPrice';
import { formatPlainMoney } from '../money';

describe('parseMaterialPrice', () => {
  it('keeps 1.53 per 186 as typed', () => {
    expect(parseMaterialPrice('1.53', 186, 2, '.')).toEqual({
      unitPrice: 153,
      priceBaseQuantity: 186,
    });
  });

  it.each([
    ['0.004', 1, 2, { unitPrice: 4, priceBaseQuantity: 10 }],
    ['0,0125', 0.07, 2, { unitPrice: 125, priceBaseQuantity: 7 }],
    ['2.5', 1, 0, { unitPrice: 25, priceBaseQuantity: 10 }],
  ])('scales %s per %d to whole minor units', (text, baseQuantity, decimals, expected) => {
    expect(parseMaterialPrice(text, baseQuantity, decimals, '.')).toEqual(expected);
  });

  it('returns null for invalid text', () => {
    expect(parseMaterialPrice('abc', 1, 2, '.')).toBeNull();
  });

  it('returns a prefilled price unchanged', () => {
    assertProperty(
      fc.property(
        fc.record({ unitPrice: amountArbitrary, priceBaseQuantity: positiveQuantityArbitrary }),
        fc.constantFrom(0, 2, 3),
        fc.constantFrom('.', ','),
        (price, decimals, mark) => {
          const text = formatPlainMoney(price.unitPrice, decimals, mark);
          expect(parseMaterialPrice(text, price.priceBaseQuantity, decimals, mark)).toEqual(price);
        },
      ),
    );
  });
});
