import Big from 'big.js';

import { parseNumberText } from './numberText';

/** A constructor with its own settings, whose divisions stop at the integer instead of 20 decimals. */
const IntegerBig = Big();
IntegerBig.DP = 0;
IntegerBig.RM = Big.roundHalfUp;

/** Rounds half up. */
export function roundToMinorUnits(value: Big): number {
  return value.round(0, Big.roundHalfUp).toNumber();
}

/** Returns the exact quotient, rounded half up. */
export function divideToMinorUnits(dividend: Big | number, divisor: Big | number): number {
  return IntegerBig(dividend).div(divisor).toNumber();
}

export function convertToMinorUnits(majorUnits: Big, currencyDecimals: number): Big {
  return majorUnits.times(10 ** currencyDecimals);
}

/** Returns minor units, or null for invalid text or more than `currencyDecimals` decimals. */
export function parseMoney(
  text: string,
  currencyDecimals: number,
  decimalSeparator: string,
): number | null {
  const result = parseNumberText(text, decimalSeparator, currencyDecimals);
  if (result.status !== 'ok') return null;
  const amount = convertToMinorUnits(result.value, currencyDecimals).toNumber();
  return Number.isSafeInteger(amount) ? amount : null;
}

/** Formats minor units with all `currencyDecimals` decimals, and no symbol or grouping. */
export function formatPlainMoney(
  amount: number,
  currencyDecimals: number,
  decimalSeparator: string,
): string {
  return (amount / 10 ** currencyDecimals).toFixed(currencyDecimals).replace('.', decimalSeparator);
}

/** Splits `amount` into `partCount` integers that sum to it. The first parts take the remainder. */
export function splitAmount(amount: number, partCount: number): number[] {
  const remainder = amount % partCount;
  const quotient = (amount - remainder) / partCount;
  return Array.from({ length: partCount }, (_, index) => quotient + (index < remainder ? 1 : 0));
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}
