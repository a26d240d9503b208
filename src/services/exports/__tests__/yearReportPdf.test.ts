import { buildExpense, buildHoopsShop, buildSale } from '@test/builders';

import { exportYearReportPdf } from '../yearReportPdf';
import { capturePdf } from './exportHelpers';

const data = buildHoopsShop({
  sales: [
    buildSale({ soldAt: '2025-12-31', price: 5000 }),
    buildSale({
      soldAt: '2026-03-10',
      price: 90_000,
      costSnapshot: 52_000,
      materialCostSnapshot: 40_000,
      laborCostSnapshot: 10_000,
      feeAmount: 500,
    }),
  ],
  expenses: [
    buildExpense({ label: 'Stall fee', amount: 25_000, paidAt: '2026-04-02' }),
    buildExpense({ label: 'Pliers', amount: 5000, paidAt: '2026-04-01' }),
    buildExpense({ label: 'Wire', amount: 7000, category: 'materials', paidAt: '2026-01-05' }),
    buildExpense({ label: 'Banner', amount: 900, paidAt: '2025-06-01' }),
  ],
});

function captureReport(yearKey = '2026') {
  return capturePdf((adapters) => exportYearReportPdf(adapters, data, yearKey));
}

describe('exportYearReportPdf', () => {
  it('steps from revenue to the profit before own pay', async () => {
    const { rows } = await captureReport();

    expect(rows.slice(0, 9)).toEqual([
      ['Revenue', '$900.00'],
      ['Materials in the pieces sold', '−$400.00'],
      ['Other costs', '−$20.00'],
      ['Platform fees', '−$5.00'],
      ['Your own labor', '−$100.00'],
      ['Sales profit', '$375.00'],
      ['Your own labor, added back', '+$100.00'],
      ['Overhead', '−$300.00'],
      ['Profit before paying yourself', '$175.00'],
    ]);
  });

  it('shows the materials bought and the stock value', async () => {
    const { rows } = await captureReport();

    expect(rows.slice(9, 11)).toEqual([
      ['Materials and packaging bought in 2026', '$70.00'],
      [expect.stringContaining('materials in stock'), '$20.00'],
    ]);
  });

  it('gives each month a row of profit and a row of costs', async () => {
    const { rows } = await captureReport();

    expect(rows.filter(([label]) => label === 'March')).toEqual([
      ['March', '1', '$900.00', '$375.00', '$0.00', '$475.00'],
      ['March', '$400.00', '$20.00', '$5.00', '$100.00'],
    ]);
  });

  it('lists the expenses of the year by category and date', async () => {
    const { rows } = await captureReport();

    expect(rows.slice(-5)).toEqual([
      ['Pliers', 'Apr 1, 2026', '$50.00'],
      ['Stall fee', 'Apr 2, 2026', '$250.00'],
      ['Total', '$300.00'],
      ['Wire', 'Jan 5, 2026', '$70.00'],
      ['Total', '$70.00'],
    ]);
  });

  it('prints no signed zero for a year without records', async () => {
    const { rows } = await captureReport('2020');

    expect(rows.slice(0, 9).map(([, amount]) => amount)).toEqual(Array(9).fill('$0.00'));
  });

  it('says that it is not tax advice', async () => {
    expect((await captureReport()).text).toContain('These are your records, not tax advice.');
  });
});
