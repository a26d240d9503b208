import Big from 'big.js';

import { FIELD_BOUNDS } from './bounds';
import { parseNumberText } from './numberText';

/** Returns a non-negative number of at most 6 decimals, or null for invalid or ambiguous text. */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  const result = parseNumberText(text, decimalSeparator, FIELD_BOUNDS.quantityDecimals);
  return result.status === 'ok' ? result.value.toNumber() : null;
}

/** Formats `value` with no grouping, exponent or trailing zeros. */
export function formatPlainDecimal(value: number, decimalSeparator: string): string {
  return Big(value).toFixed().replace('.', decimalSeparator);
}

export function addQuantities(left: number, right: number): number {
  return Big(left).plus(right).toNumber();
}

/** Returns `minuend - subtrahend`, clamped at 0. */
export function subtractQuantities(minuend: number, subtrahend: number): number {
  return Math.max(0, Big(minuend).minus(subtrahend).toNumber());
}
