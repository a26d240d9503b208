import { findCurrency } from '@/core/currencies';
import { getDateKey } from '@/core/dates';
import type { Settings } from '@/core/schema';
import { commonStrings } from '@/i18n/common';
import { formatFullDate } from '@/i18n/dateFormat';
import { createNumberFormatter, type NumberFormatter } from '@/i18n/numberFormat';
import { pdfStrings } from '@/i18n/pdf';
import type { ExportedFile, PaperSize, PlatformAdapters } from '@/platform/types';

import { exportBytes } from './exportFile';
import { html, type Html, type HtmlContent } from './html';
import { PDF_STYLES } from './pdfStyles';

const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export interface PdfContent {
  title: string;
  /** The headline figures below the title. */
  figures: { label: string; value: HtmlContent }[];
  body: HtmlContent;
}

/** Renders minor units. A negative amount has both a minus sign and the loss color. */
export function renderProfit(amount: number, formatter: NumberFormatter): HtmlContent {
  const amountText = formatter.formatMoney(amount);
  return amount < 0 ? html`<span class="loss">${amountText}</span>` : amountText;
}

export function renderNote(note: string): Html {
  return html`<p class="note secondary">${note}</p>`;
}

function renderDocument(
  { title, figures, body }: PdfContent,
  currencyCode: string,
  dateKey: string,
): Html {
  const subtitle = pdfStrings.subtitle(
    formatFullDate(dateKey),
    currencyCode,
    findCurrency(currencyCode)?.name,
  );
  const figureItems = figures.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${PDF_STYLES}
      </head>
      <body>
        <header>
          <p class="brand">${commonStrings.appName}</p>
          <h1>${title}</h1>
          <p>${subtitle}</p>
        </header>
        <dl>${figureItems}</dl>
        ${body}
      </body>
    </html>`;
}

function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGION_CODES.has(regionCode ?? '') ? 'Letter' : 'A4';
}

export function exportPdf(
  adapters: PlatformAdapters,
  settings: Settings,
  subject: string,
  buildContent: (formatter: NumberFormatter) => PdfContent,
): Promise<ExportedFile> {
  return exportBytes(adapters, { subject, extension: 'pdf' }, () => {
    const content = buildContent(createNumberFormatter(adapters.locale, settings));
    const dateKey = getDateKey(adapters.getCurrentTime());
    const { markup } = renderDocument(content, settings.currencyCode, dateKey);
    return adapters.pdfRenderer.renderPdf(markup, getPaperSize(adapters.locale.regionCode));
  });
}
