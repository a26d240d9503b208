import type { ReactElement } from 'react';

import { commonStrings } from '@/i18n/common';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions } from '@/providers/StoreProvider';
import { useTodayKey } from '@/providers/TodayProvider';
import { Button } from '@/ui/components/Button';
import { useModalForm } from '@/ui/forms/useModalForm';
import { FormScreen } from '@/ui/shell/FormScreen';

import { ExpenseFields } from './ExpenseFields';
import { createExpenseFormSchema } from './expenseFormSchema';

export function NewExpenseScreen(): ReactElement {
  const actions = useActions();
  const { form, submitForm } = useModalForm({
    schema: createExpenseFormSchema(useFormatter()),
    defaultValues: { label: '', amount: '', paidAt: useTodayKey(), category: 'overhead' },
    async save(input) {
      await actions.createExpense(input);
    },
  });

  return (
    <FormScreen actions={<Button label={commonStrings.save} onPress={submitForm} />}>
      <ExpenseFields form={form} />
    </FormScreen>
  );
}
