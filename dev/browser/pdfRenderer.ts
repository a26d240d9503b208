import type { PdfRenderer } from '@/platform/types';

/** A page cannot render a PDF. The file holds the HTML, which `openPrintPreview` prints. */
export const browserPdfRenderer: PdfRenderer = {
  async renderPdf(html, paperSize) {
    const pageStyle = `<style>@page { size: ${paperSize}; }</style>`;
    return new TextEncoder().encode(html.replace('</head>', `${pageStyle}</head>`));
  },
};

/** Opens a file from `browserPdfRenderer` in a new tab, with the print dialog. */
export function openPrintPreview(content: Blob): void {
  const htmlBlob = new Blob([content], { type: 'text/html;charset=utf-8' });
  const previewWindow = window.open(URL.createObjectURL(htmlBlob));
  if (!previewWindow) throw new Error('the pop-up blocker refused the print preview window');
  previewWindow.addEventListener('load', () => previewWindow.print());
}
