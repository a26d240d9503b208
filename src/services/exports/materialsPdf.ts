import { calculateStockValue, calculateTotalStockValue } from '@/core/materials';
import type { AppData, Material } from '@/core/schema';
import { sortByName } from '@/core/text';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { materialsPdfText as text, pdfText } from '@/i18n/pdf';
import type { ExportedFile, PlatformAdapters } from '@/platform/types';

import { html } from './html';
import { exportPdf, renderNote, type PdfContent } from './pdfDocument';
import { renderTable, type TableColumn, type TableRow } from './pdfTable';

const COLUMNS: TableColumn[] = [
  { heading: text.material, kind: 'text' },
  { heading: text.price, kind: 'quantity' },
  { heading: text.stock, kind: 'quantity' },
  { heading: text.stockValue, kind: 'number' },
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
  const totalRow: TableRow = { kind: 'total', cells: [pdfText.total, '', '', totalValue] };
  return {
    title: text.title,
    figures: [
      { label: text.materialCount, value: formatter.formatNumber(materials.length) },
      { label: text.stockValue, value: totalValue },
    ],
    body: [renderTable(COLUMNS, [...rows, totalRow]), renderNote(text.valuationNote)],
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
