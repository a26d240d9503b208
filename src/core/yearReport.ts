import { listMonthKeys } from './dates';
import { getExpensesInPeriod, sumExpenses } from './expenses';
import { calculateTotalStockValue } from './materials';
import { sumAmounts } from './money';
import { calculateSalesTotals, type PeriodTotals } from './reports';
import { getSalesInPeriod } from './salesHistory';
import type { AppData } from './schema';

/** Minor units. `profit` is `revenue` less the four costs, and equals the Dashboard's figure. */
export interface ProfitStatement extends PeriodTotals {
  materialCost: number;
  otherCost: number;
  feeAmount: number;
  laborCost: number;
  overhead: number;
  /** `profit + laborCost - overhead`. */
  profitBeforeOwnPay: number;
}

export interface YearReport extends ProfitStatement {
  months: ProfitStatement[];
  /** Materials expenses of the year. Not subtracted: `materialCost` counts what was sold. */
  materialPurchases: number;
  /** Value of today's material stock. */
  stockValue: number;
}

function calculateProfitStatement(data: AppData, periodKey: string): ProfitStatement {
  const sales = getSalesInPeriod(data.sales, periodKey);
  const totals = calculateSalesTotals(sales);
  const totalCost = sumAmounts(sales.map((sale) => sale.costSnapshot));
  const materialCost = sumAmounts(sales.map((sale) => sale.materialCostSnapshot));
  const laborCost = sumAmounts(sales.map((sale) => sale.laborCostSnapshot));
  const overhead = sumExpenses(getExpensesInPeriod(data.expenses, periodKey), 'overhead');
  return {
    periodKey,
    ...totals,
    materialCost,
    otherCost: totalCost - materialCost - laborCost,
    feeAmount: sumAmounts(sales.map((sale) => sale.feeAmount)),
    laborCost,
    overhead,
    profitBeforeOwnPay: totals.profit + laborCost - overhead,
  };
}

export function calculateYearReport(data: AppData, yearKey: string): YearReport {
  return {
    ...calculateProfitStatement(data, yearKey),
    months: listMonthKeys(`${yearKey}-12`, 12).map((monthKey) =>
      calculateProfitStatement(data, monthKey),
    ),
    materialPurchases: sumExpenses(getExpensesInPeriod(data.expenses, yearKey), 'materials'),
    stockValue: calculateTotalStockValue(data.materials),
  };
}

export interface StatementLine {
  name:
    | 'revenue'
    | 'materialsSold'
    | 'otherCosts'
    | 'fees'
    | 'labor'
    | 'salesProfit'
    | 'laborAddedBack'
    | 'overhead'
    | 'profitBeforeOwnPay';
  /** Each `total` is the previous `subtotal` or `total` plus the `item` lines between them. */
  kind: 'subtotal' | 'item' | 'total';
  /** Negative for a cost. */
  amount: number;
}

export function listStatementLines(statement: ProfitStatement): StatementLine[] {
  return [
    { name: 'revenue', kind: 'subtotal', amount: statement.revenue },
    { name: 'materialsSold', kind: 'item', amount: -statement.materialCost },
    { name: 'otherCosts', kind: 'item', amount: -statement.otherCost },
    { name: 'fees', kind: 'item', amount: -statement.feeAmount },
    { name: 'labor', kind: 'item', amount: -statement.laborCost },
    { name: 'salesProfit', kind: 'total', amount: statement.profit },
    { name: 'laborAddedBack', kind: 'item', amount: statement.laborCost },
    { name: 'overhead', kind: 'item', amount: -statement.overhead },
    { name: 'profitBeforeOwnPay', kind: 'total', amount: statement.profitBeforeOwnPay },
  ];
}
