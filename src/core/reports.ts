import { getYearKey, listMonthKeys } from './dates';
import { getSalesInPeriod, listSaleYearKeys } from './salesHistory';
import type { AppData, Product, Sale } from './schema';
import { getLabelKey } from './text';

export interface SalesTotals {
  saleCount: number;
  revenue: number;
  profit: number;
}

export interface PeriodTotals extends SalesTotals {
  /** A month key or a year key. */
  periodKey: string;
}

export interface ProductTotals extends SalesTotals {
  key: string;
  /** The current name, or the latest name snapshot of a deleted product. */
  name: string;
  /** Undefined for a deleted product. */
  product: Product | undefined;
}

export interface PlatformTotals extends SalesTotals {
  /** The first spelling used; empty for sales with no platform. */
  platform: string;
}

function addSale(totals: SalesTotals, sale: Sale): SalesTotals {
  totals.saleCount += 1;
  totals.revenue += sale.price;
  totals.profit += sale.profit;
  return totals;
}

export function calculateSalesTotals(sales: readonly Sale[]): SalesTotals {
  return sales.reduce(addSale, { saleCount: 0, revenue: 0, profit: 0 });
}

export function calculatePeriodTotals(sales: readonly Sale[], periodKey: string): PeriodTotals {
  return { periodKey, ...calculateSalesTotals(getSalesInPeriod(sales, periodKey)) };
}

/** Returns the totals of `monthCount` consecutive months that end with `lastMonthKey`. */
export function calculateMonthlyTotals(
  sales: readonly Sale[],
  lastMonthKey: string,
  monthCount: number,
): PeriodTotals[] {
  return listMonthKeys(lastMonthKey, monthCount).map((monthKey) =>
    calculatePeriodTotals(sales, monthKey),
  );
}

/** Returns the current year and every year with a sale or an expense, latest first. */
export function listReportYearKeys(
  { sales, expenses }: Pick<AppData, 'sales' | 'expenses'>,
  currentYearKey: string,
): string[] {
  const expenseYearKeys = expenses.map((expense) => getYearKey(expense.paidAt));
  return [...new Set([currentYearKey, ...listSaleYearKeys(sales), ...expenseYearKeys])]
    .sort()
    .reverse();
}

interface SaleGroup {
  lastSale: Sale;
  totals: SalesTotals;
}

function groupSales(
  sales: readonly Sale[],
  getKey: (sale: Sale) => string,
): Map<string, SaleGroup> {
  const groupsByKey = new Map<string, SaleGroup>();
  sales.forEach((sale) => {
    const key = getKey(sale);
    const group = groupsByKey.get(key);
    if (group) {
      group.lastSale = sale;
      addSale(group.totals, sale);
    } else {
      groupsByKey.set(key, { lastSale: sale, totals: calculateSalesTotals([sale]) });
    }
  });
  return groupsByKey;
}

function compareByProfit(left: SalesTotals, right: SalesTotals): number {
  return right.profit - left.profit || right.saleCount - left.saleCount;
}

/** Returns one row per product, deleted ones included, highest profit first. */
export function calculateProductTotals(
  sales: readonly Sale[],
  productsById: ReadonlyMap<string, Product>,
): ProductTotals[] {
  const groups = groupSales(sales, (sale) => sale.productId ?? `name:${sale.productNameSnapshot}`);
  return Array.from(groups, ([key, { lastSale, totals }]) => {
    const product = productsById.get(key);
    return { key, name: product?.name ?? lastSale.productNameSnapshot, product, ...totals };
  }).sort(compareByProfit);
}

/** Returns one row per platform, highest profit first. */
export function calculatePlatformTotals(sales: readonly Sale[]): PlatformTotals[] {
  // Grouping by exact spelling first runs getLabelKey once per spelling, not once per sale.
  const rowsByKey = new Map<string, PlatformTotals>();
  for (const [spelling, { totals }] of groupSales(sales, (sale) => sale.platform)) {
    const key = getLabelKey(spelling);
    const row = rowsByKey.get(key);
    if (row) {
      row.saleCount += totals.saleCount;
      row.revenue += totals.revenue;
      row.profit += totals.profit;
    } else {
      rowsByKey.set(key, { platform: spelling.trim(), ...totals });
    }
  }
  return [...rowsByKey.values()].sort(compareByProfit);
}
