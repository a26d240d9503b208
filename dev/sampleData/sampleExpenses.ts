import { getDateKey, parseDateKey } from '@/core/dates';
import type { ExpenseInput } from '@/core/expenses';
import { compareKeys } from '@/core/text';

import { SAMPLE_MATERIALS } from './sampleMaterials';
import type { Random } from '../../bench/random';

/** Amounts are US cents. Months count from 1. */
const OVERHEAD_SCHEDULE = [
  { label: 'Market stall fee', amount: 2500, months: [3, 4, 5, 6, 7, 8, 9, 10], day: '06' },
  { label: 'Holiday fair stall', amount: 8500, months: [11, 12], day: '05' },
  { label: 'Website domain', amount: 1800, months: [1], day: '01' },
  { label: 'Craft insurance', amount: 9600, months: [4], day: '15' },
  { label: 'Pliers and files', amount: 3450, months: [6], day: '19' },
  { label: 'Business cards', amount: 2200, months: [9], day: '23' },
];

const PURCHASE_DAYS = ['03', '12', '21'];

function listOverheadExpenses(monthKey: string): ExpenseInput[] {
  const monthNumber = parseDateKey(monthKey).getMonth() + 1;
  return OVERHEAD_SCHEDULE.filter(({ months }) => months.includes(monthNumber)).map(
    ({ label, amount, day }) => ({
      label,
      amount,
      category: 'overhead',
      paidAt: `${monthKey}-${day}`,
    }),
  );
}

/** Buys whole packs of one material for about 20 to 50 dollars. */
function generatePurchase(random: Random, paidAt: string): ExpenseInput {
  const { name, unitPrice } = random.pickElement(Object.values(SAMPLE_MATERIALS));
  const packCount = Math.ceil(random.generateInteger(2000, 5000) / unitPrice);
  return { label: name, amount: packCount * unitPrice, category: 'materials', paidAt };
}

/** Generates overhead and material purchases in `monthKeys`, up to `today` and oldest first. */
export function generateSampleExpenses(
  random: Random,
  monthKeys: readonly string[],
  today: Date,
): ExpenseInput[] {
  return monthKeys
    .flatMap((monthKey) => [
      ...listOverheadExpenses(monthKey),
      ...PURCHASE_DAYS.map((day) => generatePurchase(random, `${monthKey}-${day}`)),
    ])
    .filter(({ paidAt }) => paidAt <= getDateKey(today))
    .sort((left, right) => compareKeys(left.paidAt, right.paidAt));
}
