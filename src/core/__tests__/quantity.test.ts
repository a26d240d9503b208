import fc from 'fast-check';

import { assertProperty } from '@test/arbitraries/assertProperty';
import { quantityArbitrary } from '@test/arbitraries/fieldValues';

import { addQuantities, formatPlainDecimal, parseDecimal, subtractQuantities } from '../quantity';

describe('parseDecimal', () => {
  it('keeps six decimals', () => {
    expect(parseDecimal('0,000001', ',')).toBe(0.000001);
  });

  it('returns null for seven decimals', () => {
    expect(parseDecimal('0.0000001', '.')).toBeNull();
  });

  it('returns null for 1.250 on a decimal-comma phone', () => {
    expect(parseDecimal('1.250', ',')).toBeNull();
  });

  it('inverts formatPlainDecimal', () => {
    const thousandthsArbitrary = fc.nat(9_999_999).map((thousandths) => thousandths / 1000);

    assertProperty(
      fc.property(
        fc.oneof(quantityArbitrary, thousandthsArbitrary),
        fc.constantFrom('.', ',', '٫'),
        (quantity, separator) => {
          expect(parseDecimal(formatPlainDecimal(quantity, separator), separator)).toBe(quantity);
        },
      ),
      1000,
    );
  });
});

describe('quantity arithmetic', () => {
  it('adds without binary rounding error', () => {
    expect(addQuantities(0.1, 0.2)).toBe(0.3);
  });

  it('subtracts without binary rounding error', () => {
    expect(subtractQuantities(0.3, 0.1)).toBe(0.2);
  });
});
