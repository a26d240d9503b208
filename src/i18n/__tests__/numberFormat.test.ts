import fc from 'fast-check';

import { findCurrency } from '@/core/currencies';
import { parseMoney } from '@/core/money';
import { assertProperty } from '@test/arbitraries/assertProperty';
import { amountArbitrary } from '@test/arbitraries/fieldValues';

import { createNumberFormatter } from '../numberFormat';

function createFormatter(languageTag, decimalSeparator, currencyCode) {
  return createNumberFormatter(
    { languageTag, decimalSeparator },
    { currencyCode, currencyDecimals: findCurrency(currencyCode).decimals },
  );
}

const dollarFormatter = createFormatter('en-US', '.', 'USD');

describe('formatMoney', () => {
  describe.each([
    ['en-US', '.', 'USD', '$1,234.50'],
    ['en-US', '.', 'JPY', '¥123,450'],
    ['en-US', '.', 'KWD', 'KWD\u00a0123.450'],
    ['en-US', '.', 'HUF', 'Ft\u00a01,234.50'],
    ['en-US', '.', 'CAD', 'CA$1,234.50'],
    ['de-DE', ',', 'EUR', '1.234,50\u00a0€'],
    ['fr-FR', ',', 'EUR', '1\u202f234,50\u00a0€'],
    ['pt-BR', ',', 'BRL', 'R$\u00a01.234,50'],
    ['en-IN', '.', 'INR', '₹1,234.50'],
    ['en-US', ',', 'USD', '$1.234,50'],
    ['de-DE', '.', 'EUR', '1,234.50\u00a0€'],
  ])('in %s with separator "%s" and currency %s', (languageTag, separator, code, expected) => {
    const { formatMoney, currencyDecimals } = createFormatter(languageTag, separator, code);

    it(`formats 123450 minor units as ${expected}`, () => {
      expect(formatMoney(123_450)).toBe(expected);
    });

    it('is inverted by parseMoney', () => {
      assertProperty(
        fc.property(amountArbitrary, (amount) => {
          expect(parseMoney(formatMoney(amount), currencyDecimals, separator)).toBe(amount);
        }),
      );
    });
  });
});

describe('the formatter for dollars in en-US', () => {
  it.each([
    ['formatMoney', -110, '−$1.10'],
    ['formatMoney', -0, '$0.00'],
    ['formatSignedMoney', 2250, '+$22.50'],
    ['formatSignedMoney', 0, '$0.00'],
    ['formatSignedMoney', -110, '−$1.10'],
    ['formatCompactMoney', 60_000, '$600'],
    ['formatCompactMoney', 150_000, '$1.5k'],
    ['formatCompactMoney', -250_000_000, '−$2.5M'],
    ['formatNumber', 3400.5, '3,400.5'],
    ['formatPercent', 0.5625, '56%'],
    ['formatPercent', 0.285, '29%'],
    ['formatPercent', -0.75, '−75%'],
    ['formatPercent', -0.001, '0%'],
    ['formatMoneyInput', 123_450, '1234.50'],
    ['formatDecimalInput', 3400.5, '3400.5'],
  ])('%s(%d) returns %s', (methodName, value, expected) => {
    expect(dollarFormatter[methodName](value)).toBe(expected);
  });

  it.each([
    [{ unitPrice: 880, priceBaseQuantity: 1000 }, 'g', '$8.80 / 1,000 g'],
    [{ unitPrice: 200, priceBaseQuantity: 1 }, 'm', '$2.00 / m'],
    [{ unitPrice: 200, priceBaseQuantity: 1 }, '', '$2.00 each'],
    [{ unitPrice: 200, priceBaseQuantity: 36 }, '', '$2.00 / 36'],
  ])('formats the price %j in unit "%s" as %s', (price, unitLabel, expected) => {
    expect(dollarFormatter.formatMaterialPrice(price, unitLabel)).toBe(expected);
  });

  it('shows a unit cost with the decimals that it needs', () => {
    const price = { unitPrice: 1120, priceBaseQuantity: 1000 };

    expect(dollarFormatter.formatUnitCost(price)).toBe('$0.0112');
  });

  it.each([
    [1, '$0.004'],
    [4, '$0.02'],
  ])('formats the cost of %i units at 0.004 as %s', (quantity, expected) => {
    const price = { unitPrice: 4, priceBaseQuantity: 10 };

    expect(dollarFormatter.formatLineCost(price, quantity)).toBe(expected);
  });
});

describe('the formatter for euros in de-DE', () => {
  const euroFormatter = createFormatter('de-DE', ',', 'EUR');

  it('has a symbol without spacing', () => {
    expect(euroFormatter.currencySymbol).toBe('€');
  });

  it('puts the magnitude between the number and the symbol', () => {
    expect(euroFormatter.formatCompactMoney(150_000)).toBe('1,5k\u00a0€');
  });

  it('prefills a field with a decimal comma and no grouping', () => {
    expect(euroFormatter.formatMoneyInput(123_450)).toBe('1234,50');
  });
});
