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

export function calculateSalesTotals(sales: readonly Sale[]): SalesTotals {
  let revenue = 0;
  let profit = 0;
  sales.forEach((sale) => {
    revenue += sale.price;
    profit += sale.profit;
  });
  return { saleCount: sales.length, revenue, profit };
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

function groupSales(sales: readonly Sale[], getKey: (sale: Sale) => string): Map<string, Sale[]> {
  const salesByKey = new Map<string, Sale[]>();
  sales.forEach((sale) => {
    const key = getKey(sale);
    const group = salesByKey.get(key);
    if (group) group.push(sale);
    else salesByKey.set(key, [sale]);
  });
  return salesByKey;
}

function compareByProfit(left: SalesTotals, right: SalesTotals): number {
  return right.profit - left.profit || right.saleCount - left.saleCount;
}

/** Returns one row per product, deleted ones included, highest profit first. */
export function calculateProductTotals(
  sales: readonly Sale[],
  productsById: ReadonlyMap<string, Product>,
): ProductTotals[] {
  const salesByProduct = groupSales(
    sales,
    (sale) => sale.productId ?? `name:${sale.productNameSnapshot}`,
  );
  return Array.from(salesByProduct, ([key, productSales]) => {
    const product = productsById.get(key);
    const name = product?.name ?? productSales.at(-1)?.productNameSnapshot ?? '';
    return { key, name, product, ...calculateSalesTotals(productSales) };
  }).sort(compareByProfit);
}

/** Returns one row per platform, highest profit first. */
export function calculatePlatformTotals(sales: readonly Sale[]): PlatformTotals[] {
  // Grouping by exact spelling first runs getLabelKey once per spelling, not once per sale.
  const groupsByKey = new Map<string, { platform: string; sales: Sale[] }>();
  for (const [spelling, spellingSales] of groupSales(sales, (sale) => sale.platform)) {
    const key = getLabelKey(spelling);
    const group = groupsByKey.get(key) ?? { platform: spelling.trim(), sales: [] };
    groupsByKey.set(key, { platform: group.platform, sales: group.sales.concat(spellingSales) });
  }
  return Array.from(groupsByKey.values(), (group) => ({
    platform: group.platform,
    ...calculateSalesTotals(group.sales),
  })).sort(compareByProfit);
}
