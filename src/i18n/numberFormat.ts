import Big from 'big.js';

import { findCurrency } from '@/core/currencies';
import { calculateQuantityCost, type MaterialPrice } from '@/core/materialPrice';
import { formatPlainMoney, roundToMinorUnits } from '@/core/money';
import { formatPlainDecimal } from '@/core/quantity';
import type { Settings } from '@/core/schema';
import type { DeviceLocale } from '@/platform/types';

const MAX_DISPLAY_DECIMALS = 6;
const MINUS_SIGN = '−';

const MAGNITUDES = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

/** Formats numbers for one locale and currency. Every `amount` is in minor units. */
export interface NumberFormatter {
  currencySymbol: string;
  currencyDecimals: number;
  decimalSeparator: string;
  /** `$1,234.50`, `−$1.10` */
  formatMoney(amount: number): string;
  /** `+$22.50`, `−$1.10` */
  formatSignedMoney(amount: number): string;
  /** `$600`, `$1.5k`, for chart axes. */
  formatCompactMoney(amount: number): string;
  /** `$0.0112`: the price of one unit, with the decimals that it needs. */
  formatUnitCost(price: MaterialPrice): string;
  /** The rounded cost of `quantity` units, or `$0.004` when below one minor unit. */
  formatLineCost(price: MaterialPrice, quantity: number): string;
  /** `$8.80 / 1,000 g`, `$2.00 / m` */
  formatMaterialPrice(price: MaterialPrice, unitLabel: string): string;
  /** `3,400.5` */
  formatNumber(value: number): string;
  /** `3,400 g` */
  formatQuantity(quantity: number, unitLabel: string): string;
  /** `56%` for 0.5625. */
  formatPercent(rate: number): string;
  /** `1234.50`, to prefill a field. */
  formatMoneyInput(amount: number): string;
  /** `3400.5`, to prefill a field. */
  formatDecimalInput(value: number): string;
}

type NumberLocale = Pick<DeviceLocale, 'languageTag' | 'decimalSeparator'>;

function swapSeparators(text: string): string {
  return text.replace(/(\d)([.,])(?=\d)/g, (_, digit, mark) => digit + (mark === '.' ? ',' : '.'));
}

/**
 * Returns a function that formats with Intl, then swaps dot and comma if the phone's
 * `decimalSeparator` is not that of its language. iOS lets the user set the two apart.
 */
function createLocaleFormat(
  { languageTag, decimalSeparator }: NumberLocale,
  options: Intl.NumberFormatOptions,
): (value: number) => string {
  const intlFormat = new Intl.NumberFormat(languageTag, options);
  const sampleText = new Intl.NumberFormat(languageTag).format(0.5);
  const requiresSwap = swapSeparators(sampleText) === `0${decimalSeparator}5`;
  return (value) => {
    const text = intlFormat.format(Math.abs(value));
    return (value < 0 ? MINUS_SIGN : '') + (requiresSwap ? swapSeparators(text) : text);
  };
}

export function createNumberFormatter(
  locale: NumberLocale,
  { currencyCode, currencyDecimals }: Pick<Settings, 'currencyCode' | 'currencyDecimals'>,
): NumberFormatter {
  const { decimalSeparator } = locale;
  const minorUnitsPerMajorUnit = 10 ** currencyDecimals;
  const fallbackSymbol = findCurrency(currencyCode)?.symbol ?? currencyCode;

  /** Returns a function that formats major units. Intl prints the code where it has no symbol. */
  function createCurrencyFormat(
    minDecimals: number,
    maxDecimals: number,
  ): (value: number) => string {
    const formatCurrency = createLocaleFormat(locale, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    });
    return (value) => formatCurrency(value).replace(currencyCode, () => fallbackSymbol);
  }

  const formatStandardCurrency = createCurrencyFormat(currencyDecimals, currencyDecimals);
  const formatPreciseCurrency = createCurrencyFormat(currencyDecimals, MAX_DISPLAY_DECIMALS);
  const formatShortCurrency = createCurrencyFormat(0, 3);
  const formatNumber = createLocaleFormat(locale, { maximumFractionDigits: MAX_DISPLAY_DECIMALS });

  function formatMoney(amount: number): string {
    return formatStandardCurrency(amount / minorUnitsPerMajorUnit);
  }

  function formatQuantity(quantity: number, unitLabel: string): string {
    return `${formatNumber(quantity)} ${unitLabel}`.trimEnd();
  }

  function formatPreciseCost(price: MaterialPrice, quantity: number): string {
    const cost = calculateQuantityCost(price, quantity);
    const roundedCost = cost.lt(1) ? cost.prec(3) : cost.round(2);
    return formatPreciseCurrency(roundedCost.toNumber() / minorUnitsPerMajorUnit);
  }

  return {
    currencySymbol: formatShortCurrency(1).replace(formatNumber(1), '').trim(),
    currencyDecimals,
    decimalSeparator,
    formatMoney,
    formatNumber,
    formatQuantity,
    formatSignedMoney: (amount) => (amount > 0 ? '+' : '') + formatMoney(amount),
    formatUnitCost: (price) => formatPreciseCost(price, 1),
    formatPercent: (rate) => `${formatNumber(Big(rate).times(100).round().toNumber())}%`,
    formatMoneyInput: (amount) => formatPlainMoney(amount, currencyDecimals, decimalSeparator),
    formatDecimalInput: (value) => formatPlainDecimal(value, decimalSeparator),

    formatCompactMoney(amount) {
      const value = amount / minorUnitsPerMajorUnit;
      const magnitude = MAGNITUDES.find(({ divisor }) => Math.abs(value) >= divisor);
      if (!magnitude) return formatShortCurrency(value);
      const scaledValue = Math.round((value / magnitude.divisor) * 100) / 100;
      const digits = formatNumber(Math.abs(scaledValue));
      return formatShortCurrency(scaledValue).replace(digits, digits + magnitude.suffix);
    },

    formatLineCost(price, quantity) {
      const cost = calculateQuantityCost(price, quantity);
      return cost.lt(1) ? formatPreciseCost(price, quantity) : formatMoney(roundToMinorUnits(cost));
    },

    formatMaterialPrice({ unitPrice, priceBaseQuantity }, unitLabel) {
      const baseText =
        priceBaseQuantity === 1 ? unitLabel : formatQuantity(priceBaseQuantity, unitLabel);
      return baseText === ''
        ? `${formatMoney(unitPrice)} each`
        : `${formatMoney(unitPrice)} / ${baseText}`;
    },
  };
}
