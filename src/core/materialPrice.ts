import Big from 'big.js';

import { FIELD_BOUNDS } from './bounds';
import { convertToMinorUnits } from './money';
import { parseNumberText } from './numberText';
import type { Material } from './schema';

export type MaterialPrice = Pick<Material, 'unitPrice' | 'priceBaseQuantity'>;

/** Returns the unrounded cost of `quantity` units, in minor units. */
export function calculateQuantityCost(price: MaterialPrice, quantity: number): Big {
  return Big(quantity).times(price.unitPrice).div(price.priceBaseQuantity);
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
