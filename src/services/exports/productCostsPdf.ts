import { sumAmounts } from '@/core/money';
import { calculateProductPricing, type ProductPricing } from '@/core/pricing';
import { indexById, requireRecord } from '@/core/records';
import type { AppData, Material, Product } from '@/core/schema';
import { sortByName } from '@/core/text';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { pdfStrings, productCostsPdfStrings as strings } from '@/i18n/pdf';
import { productStrings } from '@/i18n/products';
import type { ExportedFile, PlatformAdapters } from '@/platform/types';

import { html, type Html } from './html';
import { exportPdf, renderNote, renderProfit, type PdfContent } from './pdfDocument';
import { renderTable, type TableColumn, type TableRow } from './pdfTable';

interface CostedProduct extends Product, ProductPricing {
  /** `finishedStock` at `totalCost`, in minor units. */
  stockValue: number;
}

const OVERVIEW_COLUMNS: TableColumn[] = [
  { heading: strings.product, kind: 'text' },
  { heading: strings.cost, kind: 'number' },
  { heading: strings.price, kind: 'number' },
  { heading: strings.profit, kind: 'number' },
  { heading: strings.margin, kind: 'number' },
];

const STOCK_COLUMNS: TableColumn[] = [
  { heading: strings.product, kind: 'text' },
  { heading: strings.stock, kind: 'number' },
  { heading: strings.cost, kind: 'number' },
  { heading: strings.stockValue, kind: 'number' },
];

function buildOverviewRow(product: CostedProduct, formatter: NumberFormatter): TableRow {
  return {
    cells: [
      product.name,
      formatter.formatMoney(product.totalCost),
      ...(product.marginRate === null
        ? [productStrings.noPrice, strings.notApplicable, strings.notApplicable]
        : [
            formatter.formatMoney(product.sellingPrice),
            renderProfit(product.profit, formatter),
            formatter.formatPercent(product.marginRate),
          ]),
    ],
  };
}

function buildStockRow(product: CostedProduct, formatter: NumberFormatter): TableRow {
  return {
    cells: [
      product.name,
      formatter.formatNumber(product.finishedStock),
      formatter.formatMoney(product.totalCost),
      formatter.formatMoney(product.stockValue),
    ],
  };
}

function buildBreakdownRows(
  product: CostedProduct,
  materialsById: ReadonlyMap<string, Material>,
  formatter: NumberFormatter,
): TableRow[] {
  const { formatMoney } = formatter;
  const materialRows = product.materialLines.map(({ materialId, quantity }): TableRow => {
    const material = requireRecord(materialsById.get(materialId), materialId);
    return {
      kind: 'item',
      cells: [
        material.name,
        formatter.formatQuantity(quantity, material.unitLabel),
        formatter.formatMaterialPrice(material, material.unitLabel),
        formatter.formatLineCost(material, quantity),
      ],
    };
  });
  const otherCostRows = product.otherCosts.map(({ label, amount }): TableRow => ({
    kind: 'item',
    cells: [label, '', '', formatMoney(amount)],
  }));
  const priceRows: TableRow[] = [
    { cells: [strings.sellingPrice, '', '', formatMoney(product.sellingPrice)] },
    { kind: 'total', cells: [strings.profit, '', '', renderProfit(product.profit, formatter)] },
  ];
  const duration = strings.minutes(formatter.formatNumber(product.productionMinutes));
  const hourlyRate = strings.hourlyRate(formatMoney(product.hourlyRate));
  return [
    { kind: 'subtotal', cells: [strings.materials, '', '', formatMoney(product.materialCost)] },
    ...materialRows,
    {
      kind: 'subtotal',
      cells: [strings.labor, duration, hourlyRate, formatMoney(product.laborCost)],
    },
    { kind: 'subtotal', cells: [strings.otherCosts, '', '', formatMoney(product.otherCost)] },
    ...otherCostRows,
    { kind: 'total', cells: [strings.totalCost, '', '', formatMoney(product.totalCost)] },
    ...(product.marginRate === null ? [] : priceRows),
  ];
}

/** The name is a column heading, so that it repeats when a long breakdown continues on a new page. */
function renderBreakdown(productName: string, rows: readonly TableRow[]): Html {
  const columns: TableColumn[] = [
    { heading: html`<h3>${productName}</h3>`, kind: 'text' },
    { heading: strings.quantity, kind: 'quantity' },
    { heading: strings.rate, kind: 'quantity' },
    { heading: pdfStrings.amount, kind: 'number' },
  ];
  return html`<section class="breakdown">${renderTable(columns, rows)}</section>`;
}

function buildContent(data: AppData, formatter: NumberFormatter): PdfContent {
  const materialsById = indexById(data.materials);
  const products = sortByName(data.products).map((product): CostedProduct => {
    const pricing = calculateProductPricing(product, materialsById);
    return { ...product, ...pricing, stockValue: pricing.totalCost * product.finishedStock };
  });
  const totalStock = formatter.formatNumber(
    sumAmounts(products.map((product) => product.finishedStock)),
  );
  const totalValue = formatter.formatMoney(
    sumAmounts(products.map((product) => product.stockValue)),
  );
  const overviewRows = products.map((product) => buildOverviewRow(product, formatter));
  const stockRows = products
    .filter((product) => product.finishedStock > 0)
    .map((product) => buildStockRow(product, formatter));
  return {
    title: strings.title,
    figures: [
      { label: strings.productCount, value: formatter.formatNumber(products.length) },
      { label: strings.finishedStock, value: totalStock },
      { label: strings.stockValue, value: totalValue },
    ],
    body: [
      renderTable(OVERVIEW_COLUMNS, overviewRows),
      renderNote(strings.costingNote),
      html`<h2>${strings.finishedStock}</h2>`,
      renderTable(STOCK_COLUMNS, [
        ...stockRows,
        { kind: 'total', cells: [pdfStrings.total, totalStock, '', totalValue] },
      ]),
      html`<h2>${strings.breakdownTitle}</h2>`,
      products.map((product) =>
        renderBreakdown(product.name, buildBreakdownRows(product, materialsById, formatter)),
      ),
    ],
  };
}

export function exportProductCostsPdf(
  adapters: PlatformAdapters,
  data: AppData,
): Promise<ExportedFile> {
  return exportPdf(adapters, data.settings, 'product-costs', (formatter) =>
    buildContent(data, formatter),
  );
}
