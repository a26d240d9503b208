import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { FIELD_BOUNDS } from '@/core/bounds';
import { findFeeRule } from '@/core/fees';
import type { FeeRule } from '@/core/schema';
import { feeStrings } from '@/i18n/fees';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { validationStrings } from '@/i18n/validation';
import {
  createMoneyFieldSchema,
  createNumberFieldSchema,
  createTextFieldSchema,
  formatOptionalMoneyInput,
} from '@/ui/forms/fieldSchemas';

type FeeRuleFormValues = Record<keyof FeeRule, string>;

export type FeeRuleFormApi = UseFormReturn<FeeRuleFormValues, unknown, FeeRule>;

export function buildFeeRuleFormValues(
  feeRule: FeeRule | undefined,
  formatter: NumberFormatter,
): FeeRuleFormValues {
  if (!feeRule) return { platform: '', feePercent: '', fixedAmount: '' };
  return {
    platform: feeRule.platform,
    feePercent: formatter.formatDecimalInput(feeRule.feePercent),
    fixedAmount: formatOptionalMoneyInput(feeRule.fixedAmount, formatter),
  };
}

/** Accepts a percent sign, as in a rate pasted from a platform's fee page. */
export function createFeePercentSchema(formatter: NumberFormatter): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => text.replace(/[%％]/, ''))
    .pipe(
      createNumberFieldSchema(formatter, {
        maxValue: FIELD_BOUNDS.feePercent,
        maxDecimals: FIELD_BOUNDS.rateDecimals,
      }),
    );
}

export function createFeeRuleFormSchema(
  formatter: NumberFormatter,
  otherRules: readonly FeeRule[],
): z.ZodType<FeeRule, FeeRuleFormValues> {
  return z.object({
    platform: createTextFieldSchema(FIELD_BOUNDS.platformLength)
      .min(1, validationStrings.nameRequired)
      .refine((platform) => !findFeeRule(otherRules, platform), feeStrings.duplicatePlatform),
    feePercent: createFeePercentSchema(formatter),
    fixedAmount: createMoneyFieldSchema(formatter),
  });
}
