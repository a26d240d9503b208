import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { FIELD_BOUNDS } from '@/core/bounds';
import type { ProductInput } from '@/core/products';
import type { Photo } from '@/core/schema';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { validationStrings } from '@/i18n/validation';
import {
  createMoneyFieldSchema,
  createNumberFieldSchema,
  createPositiveQuantityFieldSchema,
  createTextFieldSchema,
  formatOptionalMoneyInput,
  nameFieldSchema,
} from '@/ui/forms/fieldSchemas';

export interface ProductFormValues {
  photos: Photo[];
  name: string;
  materialLines: { materialId: string; quantity: string }[];
  hourlyRate: string;
  productionMinutes: string;
  otherCosts: { label: string; amount: string }[];
  sellingPrice: string;
  finishedStock: string;
}

export interface ProductSectionProps {
  form: UseFormReturn<ProductFormValues, unknown, ProductInput>;
}

export function buildProductFormValues(
  input: ProductInput,
  formatter: NumberFormatter,
): ProductFormValues {
  return {
    photos: input.photos,
    name: input.name,
    materialLines: input.materialLines.map(({ materialId, quantity }) => ({
      materialId,
      quantity: formatter.formatDecimalInput(quantity),
    })),
    hourlyRate: formatOptionalMoneyInput(input.hourlyRate, formatter),
    productionMinutes: input.productionMinutes === 0 ? '' : String(input.productionMinutes),
    otherCosts: input.otherCosts.map(({ label, amount }) => ({
      label,
      amount: formatter.formatMoneyInput(amount),
    })),
    sellingPrice: formatOptionalMoneyInput(input.sellingPrice, formatter),
    finishedStock: String(input.finishedStock),
  };
}

function isBlankCost({ label, amount }: ProductInput['otherCosts'][number]): boolean {
  return label === '' && amount === 0;
}

export function createProductFormSchema(
  formatter: NumberFormatter,
): z.ZodType<ProductInput, ProductFormValues> {
  const moneySchema = createMoneyFieldSchema(formatter);
  const otherCostSchema = z
    .object({ label: createTextFieldSchema(FIELD_BOUNDS.nameLength), amount: moneySchema })
    .refine((cost) => cost.label !== '' || isBlankCost(cost), {
      path: ['label'],
      message: validationStrings.nameRequired,
    });

  return z.object({
    photos: z.custom<Photo[]>(),
    name: nameFieldSchema,
    materialLines: z.array(
      z.object({ materialId: z.string(), quantity: createPositiveQuantityFieldSchema(formatter) }),
    ),
    hourlyRate: moneySchema,
    productionMinutes: createNumberFieldSchema(formatter, {
      maxValue: FIELD_BOUNDS.productionMinutes,
      maxDecimals: 0,
    }),
    otherCosts: z
      .array(otherCostSchema)
      .transform((costs) => costs.filter((cost) => !isBlankCost(cost))),
    sellingPrice: moneySchema,
    finishedStock: createNumberFieldSchema(formatter, {
      maxValue: FIELD_BOUNDS.finishedStock,
      maxDecimals: 0,
    }),
  });
}
