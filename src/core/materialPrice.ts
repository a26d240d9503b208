import Big from 'big.js';

import { FIELD_BOUNDS } from './bounds';
import { convertToMinorUnits, divideToMinorUnits } from './money';
import { parseNumberText } from './numberText';
import type { Material } from './schema';

export type MaterialPrice = Pick<Material, 'unitPrice' | 'priceBaseQuantity'>;

/** Returns the unrounded cost of `quantity` units, in minor units. */
export function calculateQuantityCost(price: MaterialPrice, quantity: number): Big {
  return Big(quantity).times(price.unitPrice).div(price.priceBaseQuantity);
}

/**
 * Returns the total cost of `lines` in minor units. The lines are added as exact fractions and
 * rounded once, so a sum of repeating quotients cannot miss a tie.
 */
export function sumQuantityCosts(
  lines: readonly { price: MaterialPrice; quantity: number }[],
): number {
  let numerator = Big(0);
  let denominator = Big(1);
  for (const { price, quantity } of lines) {
    const lineNumerator = Big(quantity).times(price.unitPrice);
    const lineDenominator = Big(price.priceBaseQuantity);
    numerator = numerator.times(lineDenominator).plus(lineNumerator.times(denominator));
    denominator = denominator.times(lineDenominator);
  }
  return divideToMinorUnits(numerator, denominator);
}

/**
 * Parses the price of `baseQuantity` units, or returns null for invalid text. A price finer than
 * the minor unit becomes its exact equivalent: 0.004 per 1 is 0.04 per 10.
 */
export function parseMaterialPrice(
  priceText: string,
  baseQuantity: number,
  currencyDecimals: number,
  decimalSeparator: string,
): MaterialPrice | null {
  const result = parseNumberText(priceText, decimalSeparator, FIELD_BOUNDS.quantityDecimals);
  if (result.status !== 'ok') return null;
  const minorUnits = convertToMinorUnits(result.value, currencyDecimals);
  let scale = 1;
  while (!minorUnits.times(scale).mod(1).eq(0)) scale *= 10;
  return {
    unitPrice: minorUnits.times(scale).toNumber(),
    priceBaseQuantity: Big(baseQuantity).times(scale).toNumber(),
  };
}
