import * as z from 'zod';

import { FIELD_BOUNDS } from '@/core/bounds';
import { parseNumberText, type NumberTextResult } from '@/core/numberText';
import { countCodePoints } from '@/core/text';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { validationStrings } from '@/i18n/validation';

// Each schema turns the text of one field into its stored value, or into a message for the user.

export function createTextFieldSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, validationStrings.tooLong(maxLength));
}

export const nameFieldSchema = createTextFieldSchema(FIELD_BOUNDS.nameLength).min(
  1,
  validationStrings.nameRequired,
);

interface NumberFieldOptions {
  /** The error for a blank field. Without it, a blank field is 0. */
  requiredMessage?: string;
  isPositive?: boolean;
  minValue?: number;
}

interface NumberRange extends NumberFieldOptions {
  maxValue: number;
  maxDecimals: number;
  /** The factor from the typed number to the stored one. */
  scale?: number;
}

type NumberFieldSchema = z.ZodType<number, string>;

function getSyntaxMessage(
  result: Exclude<NumberTextResult, { status: 'ok' }>,
  { requiredMessage, maxDecimals, isPositive, minValue = 0 }: NumberRange,
  formatter: NumberFormatter,
): string | undefined {
  switch (result.status) {
    case 'empty':
      return requiredMessage;
    case 'invalid':
      return validationStrings.invalidNumber(
        formatter.formatDecimalInput(maxDecimals > 0 ? 12.5 : 12),
      );
    case 'negative':
      return isPositive
        ? validationStrings.notPositive
        : validationStrings.tooSmall(formatter.formatNumber(minValue));
    case 'tooManyDecimals':
      return maxDecimals === 0
        ? validationStrings.wholeNumber
        : validationStrings.tooManyDecimals(maxDecimals);
    case 'ambiguous':
      return validationStrings.ambiguous(
        result.integerDigits + result.fractionDigits,
        result.integerDigits + formatter.decimalSeparator + result.fractionDigits,
      );
  }
}

function getRangeMessage(
  value: number,
  { isPositive, minValue = 0, maxValue }: NumberRange,
  formatter: NumberFormatter,
): string | undefined {
  if (isPositive && value === 0) return validationStrings.notPositive;
  if (value < minValue) return validationStrings.tooSmall(formatter.formatNumber(minValue));
  if (value > maxValue) return validationStrings.tooLarge(formatter.formatNumber(maxValue));
  return undefined;
}

export function createNumberFieldSchema(
  formatter: NumberFormatter,
  range: NumberRange,
): NumberFieldSchema {
  return z.string().transform((text, context) => {
    const result = parseNumberText(text, formatter.decimalSeparator, range.maxDecimals);
    const message =
      result.status === 'ok'
        ? getRangeMessage(result.value.toNumber(), range, formatter)
        : getSyntaxMessage(result, range, formatter);
    if (message !== undefined) {
      context.addIssue(message);
      return z.NEVER;
    }
    return result.status === 'ok' ? result.value.times(range.scale ?? 1).toNumber() : 0;
  });
}

/** Produces minor units. */
export function createMoneyFieldSchema(
  formatter: NumberFormatter,
  options?: NumberFieldOptions,
): NumberFieldSchema {
  const scale = 10 ** formatter.currencyDecimals;
  return createNumberFieldSchema(formatter, {
    ...options,
    maxValue: FIELD_BOUNDS.amount / scale,
    maxDecimals: formatter.currencyDecimals,
    scale,
  });
}

export function createQuantityFieldSchema(
  formatter: NumberFormatter,
  options?: NumberFieldOptions,
): NumberFieldSchema {
  return createNumberFieldSchema(formatter, {
    ...options,
    maxValue: FIELD_BOUNDS.quantity,
    maxDecimals: FIELD_BOUNDS.quantityDecimals,
  });
}

export function createPositiveQuantityFieldSchema(formatter: NumberFormatter): NumberFieldSchema {
  return createQuantityFieldSchema(formatter, {
    requiredMessage: validationStrings.numberRequired,
    isPositive: true,
  });
}

export function createPieceCountFieldSchema(formatter: NumberFormatter): NumberFieldSchema {
  return createNumberFieldSchema(formatter, {
    requiredMessage: validationStrings.numberRequired,
    minValue: 1,
    maxValue: FIELD_BOUNDS.pieceCount,
    maxDecimals: 0,
  });
}

/** Returns the text for a money field in which 0 is shown as blank. */
export function formatOptionalMoneyInput(amount: number, formatter: NumberFormatter): string {
  return amount === 0 ? '' : formatter.formatMoneyInput(amount);
}
