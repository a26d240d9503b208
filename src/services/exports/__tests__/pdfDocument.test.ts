import { buildExpense, buildHoopsShop } from '@test/builders';
import { createFakeAdapters, US_LOCALE } from '@test/fakes/fakeAdapters';

import { exportMaterialsPdf } from '../materialsPdf';
import { exportProductCostsPdf } from '../productCostsPdf';
import { exportYearReportPdf } from '../yearReportPdf';
import { capturePdf } from './exportHelpers';

describe.each([
  ['Materials', 'madeworth-materials-2026-11-21.pdf', exportMaterialsPdf],
  ['Product costs', 'madeworth-product-costs-2026-11-21.pdf', exportProductCostsPdf],
  [
    'Year report 2026',
    'madeworth-2026-year-report-2026-11-21.pdf',
    (adapters, data) => exportYearReportPdf(adapters, data, '2026'),
  ],
])('the PDF "%s"', (title, fileName, exportPdf) => {
  it('has a dated file name', async () => {
    const file = await exportPdf(createFakeAdapters(), buildHoopsShop());

    expect(file).toMatchObject({ fileName, mimeType: 'application/pdf' });
  });

  it('starts with its title, the date and the currency', async () => {
    const data = buildHoopsShop({ settings: { currencyCode: 'EUR' } });

    const { text } = await capturePdf((adapters) => exportPdf(adapters, data));

    expect(text).toContain(`Madeworth ${title} Prepared Nov 21, 2026 · Amounts in EUR (Euro)`);
  });

  it('prints markup in the records as typed', async () => {
    const name = '<b>Wire</b> & co';
    const data = buildHoopsShop({
      material: { name, unitLabel: name, tags: [name] },
      product: { name, otherCosts: [{ label: name, amount: 1 }] },
      expenses: [buildExpense({ label: name })],
    });

    const { markup } = await capturePdf((adapters) => exportPdf(adapters, data));

    expect(markup).toContain('&lt;b&gt;Wire&lt;/b&gt; &amp; co');
    expect(markup).not.toContain('<b>');
  });
});

describe('exportPdf', () => {
  it.each([
    ['US', 'Letter'],
    ['CA', 'Letter'],
    ['DE', 'A4'],
    ['JP', 'A4'],
    [null, 'A4'],
  ])('in region %s uses %s paper', async (regionCode, expectedPaperSize) => {
    const { paperSize } = await capturePdf(
      (adapters) => exportMaterialsPdf(adapters, buildHoopsShop()),
      { ...US_LOCALE, regionCode },
    );

    expect(paperSize).toBe(expectedPaperSize);
  });

  it('rejects with exportFailed when the renderer fails', async () => {
    const adapters = createFakeAdapters();
    adapters.pdfRenderer.renderPdf.mockRejectedValue(new Error('ENOSPC'));

    await expect(exportMaterialsPdf(adapters, buildHoopsShop())).rejects.toMatchObject({
      code: 'exportFailed',
    });
  });
});
