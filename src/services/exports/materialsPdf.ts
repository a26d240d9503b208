import { calculateStockValue, calculateTotalStockValue } from '@/core/materials';
import type { AppData, Material } from '@/core/schema';
import { sortByName } from '@/core/text';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { materialsPdfStrings as strings, pdfStrings } from '@/i18n/pdf';
import type { ExportedFile, PlatformAdapters } from '@/platform/types';

import { html } from './html';
import { exportPdf, renderNote, type PdfContent } from './pdfDocument';
import { renderTable, type TableColumn, type TableRow } from './pdfTable';

const COLUMNS: TableColumn[] = [
  { heading: strings.material, kind: 'text' },
  { heading: strings.price, kind: 'quantity' },
  { heading: strings.stock, kind: 'quantity' },
  { heading: strings.stockValue, kind: 'number' },
];

function buildMaterialRow(material: Material, formatter: NumberFormatter): TableRow {
  return {
    cells: [
      [material.name, html`<p class="secondary">${material.tags.join(', ')}</p>`],
      formatter.formatMaterialPrice(material, material.unitLabel),
      formatter.formatQuantity(material.stock, material.unitLabel),
      formatter.formatMoney(calculateStockValue(material)),
    ],
  };
}

function buildContent({ materials }: AppData, formatter: NumberFormatter): PdfContent {
  const totalValue = formatter.formatMoney(calculateTotalStockValue(materials));
  const rows = sortByName(materials).map((material) => buildMaterialRow(material, formatter));
  const totalRow: TableRow = { kind: 'total', cells: [pdfStrings.total, '', '', totalValue] };
  return {
    title: strings.title,
    figures: [
      { label: strings.materialCount, value: formatter.formatNumber(materials.length) },
      { label: strings.stockValue, value: totalValue },
    ],
    body: [renderTable(COLUMNS, [...rows, totalRow]), renderNote(strings.valuationNote)],
  };
}

export function exportMaterialsPdf(
  adapters: PlatformAdapters,
  data: AppData,
): Promise<ExportedFile> {
  return exportPdf(adapters, data.settings, 'materials', (formatter) =>
    buildContent(data, formatter),
  );
}
