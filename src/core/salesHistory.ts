import { getYearKey } from './dates';
import type { Sale } from './schema';
import { compareKeys, deduplicateLabels } from './text';

// Except for sortSales, these functions require the order of `AppData.sales`.

const RECENT_SALE_COUNT = 500;

/** Restores the order of `AppData.sales`. Sales of one date keep their relative order. */
export function sortSales(sales: readonly Sale[]): Sale[] {
  return [...sales].sort((left, right) => compareKeys(left.soldAt, right.soldAt));
}

/** Binary search for the first index at which `isBefore` is false. */
function findPartitionIndex(sales: readonly Sale[], isBefore: (soldAt: string) => boolean): number {
  let lowIndex = 0;
  let highIndex = sales.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleSale = sales[middleIndex];
    if (middleSale && isBefore(middleSale.soldAt)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Inserts `newSales`, all dated `soldAt`, after every sale of that date or earlier. */
export function insertSales(
  sales: readonly Sale[],
  newSales: readonly Sale[],
  soldAt: string,
): Sale[] {
  const index = findPartitionIndex(sales, (dateKey) => dateKey <= soldAt);
  return sales.slice(0, index).concat(newSales, sales.slice(index));
}

/** Returns the sales in `periodKey`, which is a year key or a month key. */
export function getSalesInPeriod(sales: readonly Sale[], periodKey: string): Sale[] {
  return sales.slice(
    findPartitionIndex(sales, (dateKey) => dateKey < periodKey),
    findPartitionIndex(sales, (dateKey) => dateKey.slice(0, periodKey.length) <= periodKey),
  );
}

export function getProductSales(sales: readonly Sale[], productId: string): Sale[] {
  return sales.filter((sale) => sale.productId === productId);
}

/** Returns the years that have a sale, latest first. */
export function listSaleYearKeys(sales: readonly Sale[]): string[] {
  const yearKeys: string[] = [];
  let latestSale = sales.at(-1);
  while (latestSale) {
    const yearKey = getYearKey(latestSale.soldAt);
    yearKeys.push(yearKey);
    latestSale = sales[findPartitionIndex(sales, (dateKey) => dateKey < yearKey) - 1];
  }
  return yearKeys;
}

/** Returns the platforms of the latest sales, most recently used first. */
export function listRecentPlatforms(sales: readonly Sale[]): string[] {
  const recentSales = sales.slice(-RECENT_SALE_COUNT).reverse();
  return deduplicateLabels(recentSales.map((sale) => sale.platform));
}
