import fc from 'fast-check';

import { assertProperty } from '@test/arbitraries/assertProperty';

import { parseNumberText } from '../numberText';

function parseValue(text, decimalSeparator, maxDecimals = 2) {
  return parseNumberText(text, decimalSeparator, maxDecimals).value?.toNumber();
}

describe.each(['.', ','])('parseNumberText with the decimal separator "%s"', (separator) => {
  it.each([
    ['80.60', 80.6],
    ['1,42', 1.42],
    ['.5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['007', 7],
    ['0.500', 0.5],
  ])('takes either decimal mark: %s', (text, expected) => {
    expect(parseValue(text, separator)).toBe(expected);
  });

  it.each([
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    [' 1 234,50 ', 1234.5],
    ['1\u202f234,50', 1234.5],
    ["1'234.50", 1234.5],
    ['1’234', 1234],
    ['1.250.000', 1_250_000],
    ['1,250,000', 1_250_000],
    ['12,50,000.75', 1_250_000.75],
  ])('takes well-formed groups: %s', (text, expected) => {
    expect(parseValue(text, separator)).toBe(expected);
  });

  it.each([
    ['$12.75', 12.75],
    ['$.50', 0.5],
    ['12,75 €', 12.75],
    ['R$ 1.234,50', 1234.5],
    ['CA$12', 12],
    ['12,50 $ CA', 12.5],
    ['12,50 kr.', 12.5],
    ['12 zł', 12],
    ['usd 12', 12],
    ['Rs.50', 50],
    ['S/. 50', 50],
    ['Fr. 12.50', 12.5],
    ['ден. 50', 50],
    ['රු. 50', 50],
    ['1200円', 1200],
  ])('ignores a currency symbol: %s', (text, expected) => {
    expect(parseValue(text, separator)).toBe(expected);
  });

  it.each(['１２．５', '￥１２。５', '١٢٫٥', '۱۲٫۵', '१२.५', '১২.৫', '၁၂.၅'])(
    'takes the digits of other keypads: %s',
    (text) => {
      expect(parseValue(text, separator)).toBe(12.5);
    },
  );

  it.each([
    'abc',
    '1e3',
    '0x10',
    'Infinity',
    '.',
    '$',
    '1.2.3',
    '1.2,3',
    '1..5',
    '12,34.50',
    '1,234,5',
    '5k',
    '2 ft',
    '5k$',
    '1 1/2',
    '1½',
    '5²',
    '2+3',
    '10-12',
    '9'.repeat(65),
  ])('refuses %s as invalid', (text) => {
    expect(parseNumberText(text, separator, 2)).toEqual({ status: 'invalid' });
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-2', 'negative'],
    ['−$2', 'negative'],
    ['－２', 'negative'],
    ['0.125', 'tooManyDecimals'],
    ['1.2345', 'tooManyDecimals'],
  ])('refuses "%s" as %s', (text, status) => {
    expect(parseNumberText(text, separator, 2)).toEqual({ status });
  });

  it('never throws', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0159.,' -$ek") });

    assertProperty(
      fc.property(textArbitrary, (text) => {
        expect(() => parseNumberText(text, separator, 6)).not.toThrow();
      }),
      1000,
    );
  });
});

describe('parseNumberText with one mark before three digits', () => {
  it.each([
    ['1,250', '.', 6],
    ['1.250', ',', 2],
    ['1.250', ',', 0],
  ])('reads %s as a group with separator "%s" and %i decimals', (text, separator, decimals) => {
    expect(parseValue(text, separator, decimals)).toBe(1250);
  });

  it.each([
    ['1.250', '.', 1.25],
    ['1,250', ',', 1.25],
    ['0,250', '.', 0.25],
    ['0.250', ',', 0.25],
  ])('reads %s as a fraction with separator "%s"', (text, separator, expected) => {
    expect(parseValue(text, separator, 3)).toBe(expected);
  });

  it('reports a dot as ambiguous on a decimal-comma phone when three decimals are allowed', () => {
    expect(parseNumberText('1.250', ',', 3)).toEqual({
      status: 'ambiguous',
      integerDigits: '1',
      fractionDigits: '250',
    });
  });

  it('does not read 1.000 as 1 in a field without decimals', () => {
    expect(parseNumberText('1.000', '.', 0)).toEqual({ status: 'tooManyDecimals' });
  });
});
