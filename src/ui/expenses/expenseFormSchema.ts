import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import type { ExpenseInput } from '@/core/expenses';
import { expenseSchema } from '@/core/schema';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { validationStrings } from '@/i18n/validation';
import { createMoneyFieldSchema, nameFieldSchema } from '@/ui/forms/fieldSchemas';

type ExpenseFormValues = Omit<ExpenseInput, 'amount'> & { amount: string };

export type ExpenseFormApi = UseFormReturn<ExpenseFormValues, unknown, ExpenseInput>;

export function createExpenseFormSchema(
  formatter: NumberFormatter,
): z.ZodType<ExpenseInput, ExpenseFormValues> {
  return z.object({
    label: nameFieldSchema,
    amount: createMoneyFieldSchema(formatter, {
      requiredMessage: validationStrings.amountRequired,
    }),
    paidAt: expenseSchema.shape.paidAt,
    category: expenseSchema.shape.category,
  });
}
