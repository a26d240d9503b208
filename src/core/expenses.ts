import { sumAmounts } from './money';
import { getRecord, removeRecord, replaceRecord, validateRecord } from './records';
import { expenseSchema, type AppData, type Expense } from './schema';

export type ExpenseInput = Omit<Expense, 'id'>;

export function createExpense(data: AppData, expenseId: string, input: ExpenseInput): AppData {
  const expense = validateRecord(expenseSchema, { ...input, id: expenseId });
  return { ...data, expenses: [...data.expenses, expense] };
}

export function updateExpense(
  data: AppData,
  expenseId: string,
  changedFields: Partial<ExpenseInput>,
): AppData {
  const expense = validateRecord(expenseSchema, {
    ...getRecord(data.expenses, expenseId),
    ...changedFields,
  });
  return { ...data, expenses: replaceRecord(data.expenses, expense) };
}

export function deleteExpense(data: AppData, expenseId: string): AppData {
  return { ...data, expenses: removeRecord(data.expenses, expenseId) };
}

/** Returns the expenses in `periodKey`, which is a year key or a month key. */
export function getExpensesInPeriod(expenses: readonly Expense[], periodKey: string): Expense[] {
  return expenses.filter((expense) => expense.paidAt.startsWith(periodKey));
}

export function sumExpenses(expenses: readonly Expense[], category: Expense['category']): number {
  return sumAmounts(
    expenses.filter((expense) => expense.category === category).map((expense) => expense.amount),
  );
}
