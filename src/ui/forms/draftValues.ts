import { parseMoney } from '@/core/money';
import { parseDecimal } from '@/core/quantity';
import type { NumberFormatter } from '@/i18n/numberFormat';

// Live previews count a blank or invalid field as 0.

/** Returns minor units. */
export function readDraftAmount(text: string, formatter: NumberFormatter): number {
  return parseMoney(text, formatter.currencyDecimals, formatter.decimalSeparator) ?? 0;
}

export function readDraftQuantity(text: string, formatter: NumberFormatter): number {
  return parseDecimal(text, formatter.decimalSeparator) ?? 0;
}
