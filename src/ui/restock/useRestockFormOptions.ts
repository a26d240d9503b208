import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import type { RestockInput } from '@/core/restock';
import type { Material } from '@/core/schema';
import { shoppingStrings } from '@/i18n/shopping';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions } from '@/providers/StoreProvider';
import type { ToastMessage } from '@/providers/ToastProvider';
import { useTodayKey } from '@/providers/TodayProvider';
import { createMoneyFieldSchema, createPositiveQuantityFieldSchema } from '@/ui/forms/fieldSchemas';

type RestockAmounts = Pick<RestockInput, 'quantity' | 'paidAmount'>;

export type RestockFormValues = Record<keyof RestockAmounts, string>;

export type RestockFormApi = UseFormReturn<RestockFormValues, unknown, RestockAmounts>;

export const EMPTY_RESTOCK_FORM_VALUES: RestockFormValues = { quantity: '', paidAmount: '' };

interface RestockFormOptions {
  schema: z.ZodType<RestockAmounts, RestockFormValues>;
  save: (amounts: RestockAmounts) => Promise<ToastMessage>;
}

/** Returns the form options that the Restock sheet and the Shopping Memo rows share. */
export function useRestockFormOptions(material: Material): RestockFormOptions {
  const actions = useActions();
  const formatter = useFormatter();
  const todayKey = useTodayKey();

  return {
    schema: z.object({
      quantity: createPositiveQuantityFieldSchema(formatter),
      paidAmount: createMoneyFieldSchema(formatter),
    }),
    async save(amounts) {
      const undoableCommit = await actions.restockMaterial({
        ...amounts,
        materialId: material.id,
        paidAt: todayKey,
      });
      const quantityText = formatter.formatQuantity(amounts.quantity, material.unitLabel);
      return {
        tone: 'success',
        text: shoppingStrings.restocked(quantityText, material.name),
        undoableCommit,
      };
    },
  };
}
