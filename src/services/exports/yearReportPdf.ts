import { getExpensesInPeriod, sumExpenses } from '@/core/expenses';
import type { AppData, Expense } from '@/core/schema';
import { compareKeys } from '@/core/text';
import {
  calculateYearReport,
  listStatementLines,
  type ProfitStatement,
  type YearReport,
} from '@/core/yearReport';
import { formatFullDate, formatMonthName } from '@/i18n/dateFormat';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { pdfStrings } from '@/i18n/pdf';
import { yearReportStrings as strings } from '@/i18n/yearReport';
import type { ExportedFile, PlatformAdapters } from '@/platform/types';

import { html, type Html, type HtmlContent } from './html';
import { exportPdf, renderNote, renderProfit, type PdfContent } from './pdfDocument';
import { renderTable, type TableColumn } from './pdfTable';

const STATEMENT_COLUMNS: TableColumn[] = [
  { heading: '', kind: 'text' },
  { heading: '', kind: 'number' },
];

const EXPENSE_COLUMNS: TableColumn[] = [
  { heading: strings.expense, kind: 'text' },
  { heading: strings.datePaid, kind: 'number' },
  { heading: pdfStrings.amount, kind: 'number' },
];

function renderSection(title: string, ...contents: HtmlContent[]): Html {
  return html`<section>
    <h2>${title}</h2>
    ${contents}
  </section>`;
}

function renderStatement(report: YearReport, formatter: NumberFormatter): Html {
  const rows = listStatementLines(report).map(({ name, kind, amount }) => ({
    kind,
    cells: [
      strings[name],
      kind === 'item' ? formatter.formatSignedMoney(amount) : renderProfit(amount, formatter),
    ],
  }));
  const table = renderTable(STATEMENT_COLUMNS, rows);
  return renderSection(strings.statementTitle, table, renderNote(strings.disclaimer));
}

function renderMaterialFigures(report: YearReport, { formatMoney }: NumberFormatter): Html {
  const table = renderTable(STATEMENT_COLUMNS, [
    { cells: [strings.materialPurchases(report.periodKey), formatMoney(report.materialPurchases)] },
    { cells: [strings.stockValue, formatMoney(report.stockValue)] },
  ]);
  return renderSection(strings.materials, table, renderNote(strings.materialsNote));
}

/** Renders a row for each month and one for the year. `getCells` returns one cell per heading. */
function renderMonthTable(
  report: YearReport,
  headings: readonly string[],
  getCells: (statement: ProfitStatement) => HtmlContent[],
): Html {
  const columns = headings.map((heading): TableColumn => ({ heading, kind: 'number' }));
  const monthRows = report.months.map((month) => ({
    cells: [formatMonthName(month.periodKey), ...getCells(month)],
  }));
  return renderTable(
    [{ heading: strings.month, kind: 'text' }, ...columns],
    [...monthRows, { kind: 'total', cells: [pdfStrings.total, ...getCells(report)] }],
  );
}

function renderMonthlyProfit(report: YearReport, formatter: NumberFormatter): Html {
  const headings = [
    strings.saleCount,
    strings.revenue,
    strings.salesProfit,
    strings.overhead,
    strings.profitBeforeOwnPay,
  ];
  const table = renderMonthTable(report, headings, (statement) => [
    formatter.formatNumber(statement.saleCount),
    formatter.formatMoney(statement.revenue),
    renderProfit(statement.profit, formatter),
    formatter.formatMoney(statement.overhead),
    renderProfit(statement.profitBeforeOwnPay, formatter),
  ]);
  return renderSection(strings.monthlyProfitTitle, table);
}

function renderMonthlyCosts(report: YearReport, { formatMoney }: NumberFormatter): Html {
  const headings = [strings.materials, strings.otherCosts, strings.fees, strings.labor];
  const table = renderMonthTable(report, headings, (statement) => [
    formatMoney(statement.materialCost),
    formatMoney(statement.otherCost),
    formatMoney(statement.feeAmount),
    formatMoney(statement.laborCost),
  ]);
  return renderSection(strings.monthlyCostsTitle, table);
}

function renderExpenses(
  expenses: readonly Expense[],
  category: Expense['category'],
  { formatMoney }: NumberFormatter,
): HtmlContent {
  const rows = expenses
    .filter((expense) => expense.category === category)
    .sort((left, right) => compareKeys(left.paidAt, right.paidAt))
    .map(({ label, paidAt, amount }) => ({
      cells: [label, formatFullDate(paidAt), formatMoney(amount)],
    }));
  if (rows.length === 0) return [];
  const total = formatMoney(sumExpenses(expenses, category));
  return renderSection(
    strings.expenseTitles[category],
    renderTable(EXPENSE_COLUMNS, [
      ...rows,
      { kind: 'total', cells: [pdfStrings.total, '', total] },
    ]),
  );
}

function buildContent(data: AppData, yearKey: string, formatter: NumberFormatter): PdfContent {
  const report = calculateYearReport(data, yearKey);
  const expenses = getExpensesInPeriod(data.expenses, yearKey);
  return {
    title: strings.title(yearKey),
    figures: [
      { label: strings.revenue, value: formatter.formatMoney(report.revenue) },
      { label: strings.salesProfit, value: renderProfit(report.profit, formatter) },
      {
        label: strings.profitBeforeOwnPay,
        value: renderProfit(report.profitBeforeOwnPay, formatter),
      },
    ],
    body: [
      renderStatement(report, formatter),
      renderMaterialFigures(report, formatter),
      renderMonthlyProfit(report, formatter),
      renderMonthlyCosts(report, formatter),
      renderExpenses(expenses, 'overhead', formatter),
      renderExpenses(expenses, 'materials', formatter),
    ],
  };
}

export function exportYearReportPdf(
  adapters: PlatformAdapters,
  data: AppData,
  yearKey: string,
): Promise<ExportedFile> {
  return exportPdf(adapters, data.settings, `${yearKey}-year-report`, (formatter) =>
    buildContent(data, yearKey, formatter),
  );
}
