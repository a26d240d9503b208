import { formatPlainMoney } from '@/core/money';
import { getSalesInPeriod } from '@/core/salesHistory';
import type { AppData, Sale } from '@/core/schema';
import type { ExportedFile, PlatformAdapters } from '@/platform/types';

import { exportBytes } from './exportFile';

/** Excel reads a CSV as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const COLUMN_NAMES = ['date', 'product', 'platform', 'price', 'cost', 'profit', 'note'];
/** Spreadsheets can trim leading whitespace, and East Asian ones accept full-width operators. */
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

function formatRow(fields: readonly string[]): string {
  return `${fields.map((field) => `"${field.replaceAll('"', '""')}"`).join(',')}\r\n`;
}

/** The fee is part of `cost`, so that `price - cost = profit` in every row. */
function formatSaleRow(sale: Sale, currencyDecimals: number): string {
  return formatRow([
    sale.soldAt,
    escapeFormula(sale.productNameSnapshot),
    escapeFormula(sale.platform),
    formatPlainMoney(sale.price, currencyDecimals, '.'),
    formatPlainMoney(sale.costSnapshot + sale.feeAmount, currencyDecimals, '.'),
    formatPlainMoney(sale.profit, currencyDecimals, '.'),
    escapeFormula(sale.note ?? ''),
  ]);
}

/** Exports the sales of `yearKey`, or all sales, oldest first. */
export function exportSalesCsv(
  adapters: PlatformAdapters,
  data: AppData,
  yearKey?: string,
): Promise<ExportedFile> {
  const subject = yearKey ? `${yearKey}-sales` : 'sales';
  return exportBytes(adapters, { subject, extension: 'csv' }, () => {
    const sales = yearKey ? getSalesInPeriod(data.sales, yearKey) : data.sales;
    const rows = sales.map((sale) => formatSaleRow(sale, data.settings.currencyDecimals));
    return new TextEncoder().encode(BYTE_ORDER_MARK + formatRow(COLUMN_NAMES) + rows.join(''));
  });
}
