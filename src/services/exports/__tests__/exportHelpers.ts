import { createFakeAdapters, US_LOCALE } from '@test/fakes/fakeAdapters';

export function readExportedFile({ cacheFiles }, file) {
  return Buffer.from(cacheFiles.files.get(file.uri.slice(cacheFiles.rootUri.length)));
}

function extractText(markup) {
  return markup
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Runs `exportPdf(adapters)` and returns what it gave the renderer, with the text of each table row. */
export async function capturePdf(exportPdf, locale = US_LOCALE) {
  const adapters = createFakeAdapters({ locale });
  const file = await exportPdf(adapters);
  const [markup, paperSize] = adapters.pdfRenderer.renderPdf.mock.lastCall;
  const rows = markup
    .split('</tr>')
    .map((row) => (row.match(/<td.*?<\/td>/gs) ?? []).map(extractText).filter(Boolean))
    .filter((cells) => cells.length > 0);
  return { file, markup, paperSize, rows, text: extractText(markup.split('<body>')[1]) };
}
