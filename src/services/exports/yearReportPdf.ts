import { getExpensesInPeriod, sumExpenses } from '@/core/expenses';
import type { AppData, Expense } from '@/core/schema';
import { compareKeys } from '@/core/text';
import { calculateYearReport, type ProfitStatement, type YearReport } from '@/core/yearReport';
import { formatFullDate, formatMonthName } from '@/i18n/dateFormat';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { pdfText, yearReportPdfText as text } from '@/i18n/pdf';
import type { ExportedFile, PlatformAdapters } from '@/platform/types';

import { html, type Html, type HtmlContent } from './html';
import { exportPdf, renderNote, renderProfit, type PdfContent } from './pdfDocument';
import { renderTable, type TableColumn } from './pdfTable';

const STATEMENT_COLUMNS: TableColumn[] = [
  { heading: '', kind: 'text' },
  { heading: '', kind: 'number' },
];

const EXPENSE_COLUMNS: TableColumn[] = [
  { heading: text.expense, kind: 'text' },
  { heading: text.datePaid, kind: 'number' },
  { heading: pdfText.amount, kind: 'number' },
];

function renderSection(title: string, ...contents: HtmlContent[]): Html {
  return html`<section>
    <h2>${title}</h2>
    ${contents}
  </section>`;
}

function renderStatement(report: YearReport, formatter: NumberFormatter): Html {
  const { formatMoney } = formatter;
  const table = renderTable(STATEMENT_COLUMNS, [
    { kind: 'subtotal', cells: [text.revenue, formatMoney(report.revenue)] },
    { kind: 'item', cells: [text.materialsSold, formatMoney(-report.materialCost)] },
    { kind: 'item', cells: [text.otherCosts, formatMoney(-report.otherCost)] },
    { kind: 'item', cells: [text.fees, formatMoney(-report.feeAmount)] },
    { kind: 'item', cells: [text.labor, formatMoney(-report.laborCost)] },
    { kind: 'total', cells: [text.salesProfit, renderProfit(report.profit, formatter)] },
    { kind: 'item', cells: [text.laborAddedBack, formatter.formatSignedMoney(report.laborCost)] },
    { kind: 'item', cells: [text.expenseTitles.overhead, formatMoney(-report.overhead)] },
    {
      kind: 'total',
      cells: [text.profitBeforeOwnPay, renderProfit(report.profitBeforeOwnPay, formatter)],
    },
  ]);
  return renderSection(text.statementTitle, table, renderNote(text.disclaimer));
}

function renderMaterialFigures(report: YearReport, { formatMoney }: NumberFormatter): Html {
  const table = renderTable(STATEMENT_COLUMNS, [
    { cells: [text.materialPurchases(report.periodKey), formatMoney(report.materialPurchases)] },
    { cells: [text.stockValue, formatMoney(report.stockValue)] },
  ]);
  return renderSection(text.materials, table, renderNote(text.materialsNote));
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
    [{ heading: text.month, kind: 'text' }, ...columns],
    [...monthRows, { kind: 'total', cells: [pdfText.total, ...getCells(report)] }],
  );
}

function renderMonthlyProfit(report: YearReport, formatter: NumberFormatter): Html {
  const headings = [
    text.saleCount,
    text.revenue,
    text.salesProfit,
    text.overhead,
    text.profitBeforeOwnPay,
  ];
  const table = renderMonthTable(report, headings, (statement) => [
    formatter.formatNumber(statement.saleCount),
    formatter.formatMoney(statement.revenue),
    renderProfit(statement.profit, formatter),
    formatter.formatMoney(statement.overhead),
    renderProfit(statement.profitBeforeOwnPay, formatter),
  ]);
  return renderSection(text.monthlyProfitTitle, table);
}

function renderMonthlyCosts(report: YearReport, { formatMoney }: NumberFormatter): Html {
  const headings = [text.materials, text.otherCosts, text.fees, text.labor];
  const table = renderMonthTable(report, headings, (statement) => [
    formatMoney(statement.materialCost),
    formatMoney(statement.otherCost),
    formatMoney(statement.feeAmount),
    formatMoney(statement.laborCost),
  ]);
  return renderSection(text.monthlyCostsTitle, table);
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
    text.expenseTitles[category],
    renderTable(EXPENSE_COLUMNS, [...rows, { kind: 'total', cells: [pdfText.total, '', total] }]),
  );
}

function buildContent(data: AppData, yearKey: string, formatter: NumberFormatter): PdfContent {
  const report = calculateYearReport(data, yearKey);
  const expenses = getExpensesInPeriod(data.expenses, yearKey);
  return {
    title: text.title(yearKey),
    figures: [
      { label: text.revenue, value: formatter.formatMoney(report.revenue) },
      { label: text.salesProfit, value: renderProfit(report.profit, formatter) },
      { label: text.profitBeforeOwnPay, value: renderProfit(report.profitBeforeOwnPay, formatter) },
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
