import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { FIELD_BOUNDS } from '@/core/bounds';
import type { SaleInput } from '@/core/sales';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { validationStrings } from '@/i18n/validation';
import {
  createMoneyFieldSchema,
  createPieceCountFieldSchema,
  createTextFieldSchema,
  formatOptionalMoneyInput,
} from '@/ui/forms/fieldSchemas';

type Order = Omit<SaleInput, 'productId'>;

type SaleFormValues = Record<keyof Order, string>;

export type SaleFormApi = UseFormReturn<SaleFormValues, unknown, Order>;

export function buildSaleFormValues(
  sale: Omit<Order, 'pieceCount'>,
  formatter: NumberFormatter,
): SaleFormValues {
  return {
    price: formatter.formatMoneyInput(sale.price),
    pieceCount: '1',
    platform: sale.platform,
    feeAmount: formatOptionalMoneyInput(sale.feeAmount, formatter),
    soldAt: sale.soldAt,
    note: sale.note ?? '',
  };
}

export function createSaleFormSchema(formatter: NumberFormatter): z.ZodType<Order, SaleFormValues> {
  return z.object({
    price: createMoneyFieldSchema(formatter, { requiredMessage: validationStrings.priceRequired }),
    pieceCount: createPieceCountFieldSchema(formatter),
    platform: createTextFieldSchema(FIELD_BOUNDS.platformLength),
    feeAmount: createMoneyFieldSchema(formatter),
    soldAt: z.string(),
    note: createTextFieldSchema(FIELD_BOUNDS.noteLength).transform((note) => note || undefined),
  });
}
