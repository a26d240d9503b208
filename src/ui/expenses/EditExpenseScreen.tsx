import type { ReactElement } from 'react';

import type { ExpenseInput } from '@/core/expenses';
import { pickChangedFields } from '@/core/records';
import type { Expense } from '@/core/schema';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import { commonStrings } from '@/i18n/common';
import { expenseStrings } from '@/i18n/expenses';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions } from '@/providers/StoreProvider';
import { Button } from '@/ui/components/Button';
import { useModalForm } from '@/ui/forms/useModalForm';
import { FormScreen } from '@/ui/shell/FormScreen';
import type { RecordScreenProps } from '@/ui/shell/RecordGate';

import { ExpenseFields } from './ExpenseFields';
import { createExpenseFormSchema } from './expenseFormSchema';

export function EditExpenseScreen({ record: expense }: RecordScreenProps<Expense>): ReactElement {
  const actions = useActions();
  const formatter = useFormatter();
  const { label, amount, paidAt, category } = expense;
  const { form, submitForm, closeForm } = useModalForm({
    schema: createExpenseFormSchema(formatter),
    defaultValues: { label, amount: formatter.formatMoneyInput(amount), paidAt, category },
    async save(input) {
      await actions.updateExpense(expense.id, pickChangedFields<ExpenseInput>(expense, input));
    },
  });
  const deleteExpense = useConfirmedDeletion({
    title: commonStrings.deleteTitle(label),
    message: expenseStrings.deleteMessage,
    successText: expenseStrings.deleted,
    performDeletion: () => actions.deleteExpense(expense.id),
    onDeleted: closeForm,
  });

  return (
    <FormScreen
      deletion={{ label: expenseStrings.delete, onPress: deleteExpense }}
      actions={<Button label={commonStrings.save} onPress={submitForm} />}
    >
      <ExpenseFields form={form} />
    </FormScreen>
  );
}
