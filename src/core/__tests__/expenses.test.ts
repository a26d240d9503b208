import { buildAppData, buildExpense } from '@test/builders';

import { createExpense, deleteExpense, updateExpense } from '../expenses';
import { matchAppError } from './matchAppError';

describe('expenses', () => {
  const stallFee = buildExpense({ label: 'Stall fee' });
  const pliers = buildExpense({ label: 'Pliers' });
  const data = buildAppData({ expenses: [stallFee, pliers] });

  it('updates only the given fields of one expense', () => {
    expect(updateExpense(data, pliers.id, { amount: 1250 }).expenses).toEqual([
      stallFee,
      { ...pliers, amount: 1250 },
    ]);
  });

  it('deletes one expense', () => {
    expect(deleteExpense(data, stallFee.id).expenses).toEqual([pliers]);
  });

  it.each([{ label: '' }, { amount: -1 }, { paidAt: '21/11/2026' }])('refuses %j', (fields) => {
    expect(() => createExpense(data, 'new', buildExpense(fields))).toThrow(
      matchAppError('valueOutOfRange'),
    );
  });
});
