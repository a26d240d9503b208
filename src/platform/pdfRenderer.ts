import { printToFileAsync } from 'expo-print';

import { consumeTemporaryFile } from './temporaryFiles';
import type { PaperSize, PdfRenderer } from './types';

/** In points, 72 per inch. */
const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** 15 mm in points. Only iOS reads `margins`; Android reads the same length from CSS `@page`. */
const PAGE_MARGIN = 42.5;

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, paperSize) {
    const { uri } = await printToFileAsync({
      html,
      ...PAPER_DIMENSIONS[paperSize],
      margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
      // Android otherwise scales the document's text by the system font size.
      textZoom: 100,
    });
    return consumeTemporaryFile(uri);
  },
};
