import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { FIELD_BOUNDS } from '@/core/bounds';
import { parseMaterialPrice, type MaterialPrice } from '@/core/materialPrice';
import type { MaterialInput } from '@/core/materials';
import { parseDecimal } from '@/core/quantity';
import type { Photo } from '@/core/schema';
import { countCodePoints, deduplicateLabels } from '@/core/text';
import { materialStrings } from '@/i18n/materials';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { validationStrings } from '@/i18n/validation';
import {
  createNumberFieldSchema,
  createPositiveQuantityFieldSchema,
  createQuantityFieldSchema,
  createTextFieldSchema,
  nameFieldSchema,
} from '@/ui/forms/fieldSchemas';

export const TAG_SEPARATOR = /[,，、]/;

export interface MaterialFormValues {
  photos: Photo[];
  name: string;
  price: string;
  priceBaseQuantity: string;
  unitLabel: string;
  stock: string;
  lowStockThreshold: string;
  tags: string[];
  /** Typed but not yet turned into chips. Saved as tags too. */
  tagText: string;
}

export type MaterialFormApi = UseFormReturn<MaterialFormValues, unknown, MaterialInput>;

export const EMPTY_MATERIAL_FORM_VALUES: MaterialFormValues = {
  photos: [],
  name: '',
  price: '',
  priceBaseQuantity: '1',
  unitLabel: '',
  stock: '',
  lowStockThreshold: '',
  tags: [],
  tagText: '',
};

export function buildMaterialFormValues(
  input: MaterialInput,
  formatter: NumberFormatter,
): MaterialFormValues {
  const { photos, name, unitLabel, tags, lowStockThreshold } = input;
  return {
    photos,
    name,
    price: formatter.formatMoneyInput(input.unitPrice),
    priceBaseQuantity: formatter.formatDecimalInput(input.priceBaseQuantity),
    unitLabel,
    stock: formatter.formatDecimalInput(input.stock),
    lowStockThreshold:
      lowStockThreshold === undefined ? '' : formatter.formatDecimalInput(lowStockThreshold),
    tags,
    tagText: '',
  };
}

export function mergeTags(tags: readonly string[], tagText: string): string[] {
  return deduplicateLabels([...tags, ...tagText.split(TAG_SEPARATOR)]);
}

export function getTagsError(tags: readonly string[]): string | undefined {
  if (tags.length > FIELD_BOUNDS.tagCount)
    return materialStrings.tooManyTags(FIELD_BOUNDS.tagCount);
  const hasLongTag = tags.some((tag) => countCodePoints(tag) > FIELD_BOUNDS.tagLength);
  return hasLongTag ? validationStrings.tooLong(FIELD_BOUNDS.tagLength) : undefined;
}

/** Returns the price that the Price and Per fields describe, or null if it cannot be stored. */
export function parsePriceFields(
  priceText: string,
  baseQuantityText: string,
  { currencyDecimals, decimalSeparator }: NumberFormatter,
): MaterialPrice | null {
  const baseQuantity = parseDecimal(baseQuantityText, decimalSeparator);
  if (!baseQuantity) return null;
  const price = parseMaterialPrice(priceText, baseQuantity, currencyDecimals, decimalSeparator);
  const isInRange =
    price &&
    price.unitPrice <= FIELD_BOUNDS.amount &&
    price.priceBaseQuantity <= FIELD_BOUNDS.quantity;
  return isInRange ? price : null;
}

export function createMaterialFormSchema(
  formatter: NumberFormatter,
): z.ZodType<MaterialInput, MaterialFormValues> {
  const quantitySchema = createQuantityFieldSchema(formatter);
  const { currencyDecimals, formatDecimalInput } = formatter;
  return z
    .object({
      photos: z.custom<Photo[]>(),
      name: nameFieldSchema,
      price: createNumberFieldSchema(formatter, {
        requiredMessage: validationStrings.priceRequired,
        maxValue: FIELD_BOUNDS.amount / 10 ** currencyDecimals,
        maxDecimals: FIELD_BOUNDS.quantityDecimals,
      }),
      priceBaseQuantity: createPositiveQuantityFieldSchema(formatter),
      unitLabel: createTextFieldSchema(FIELD_BOUNDS.unitLabelLength),
      stock: quantitySchema,
      lowStockThreshold: z
        .string()
        .transform((text) => text.trim() || undefined)
        .pipe(quantitySchema.optional()),
      tags: z.array(z.string()),
      tagText: z.string(),
    })
    .transform(({ price, priceBaseQuantity, tagText, ...fields }, context) => {
      const materialPrice = parsePriceFields(
        formatDecimalInput(price),
        formatDecimalInput(priceBaseQuantity),
        formatter,
      );
      const tags = mergeTags(fields.tags, tagText);
      const tagsError = getTagsError(tags);
      if (!materialPrice)
        context.addIssue({
          code: 'custom',
          path: ['price'],
          message: validationStrings.priceOutOfRange,
        });
      if (tagsError) context.addIssue({ code: 'custom', path: ['tagText'], message: tagsError });
      return materialPrice ? { ...fields, ...materialPrice, tags } : z.NEVER;
    });
}
