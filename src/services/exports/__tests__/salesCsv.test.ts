import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { sumAmounts } from '@/core/money';
import { calculateSalesTotals } from '@/core/reports';
import { actionSequenceArbitrary } from '@test/arbitraries/actionSequence';
import { applyActions } from '@test/arbitraries/applyActions';
import { assertProperty } from '@test/arbitraries/assertProperty';
import { buildAppData, buildSale } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { createFakeAdapters, GERMAN_LOCALE, US_LOCALE } from '@test/fakes/fakeAdapters';

import { exportSalesCsv } from '../salesCsv';
import { readExportedFile } from './exportHelpers';

async function captureCsv(data, { yearKey, locale = US_LOCALE } = {}) {
  const adapters = createFakeAdapters({ locale });
  const file = await exportSalesCsv(adapters, data, yearKey);
  const bytes = readExportedFile(adapters, file);
  return { file, text: bytes.toString(), rows: parse(bytes, { bom: true, columns: true }) };
}

async function captureSaleRow(saleFields, settings) {
  const { rows } = await captureCsv(buildAppData({ sales: [buildSale(saleFields)], settings }));
  return rows[0];
}

function parseMinorUnits(amountText) {
  return Number(amountText.replace('.', ''));
}

describe('exportSalesCsv', () => {
  it('writes a BOM, seven quoted columns and CRLF line ends', async () => {
    const sales = [buildSale({ price: 1275, costSnapshot: 500 })];

    const { text } = await captureCsv(buildAppData({ sales }));

    expect(text).toBe(
      '\uFEFF"date","product","platform","price","cost","profit","note"\r\n' +
        '"2026-11-21","Silver hoops","Market","12.75","5.00","7.75",""\r\n',
    );
  });

  it('keeps Japanese text, quotes, commas and line breaks', async () => {
    const row = await captureSaleRow({
      productNameSnapshot: 'ピアス "A", large',
      note: 'Gift\nwrap',
    });

    expect(row).toMatchObject({ product: 'ピアス "A", large', note: 'Gift\nwrap' });
  });

  it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '\tA1', '\rA1', ' =1+1', '＝1+1'])(
    'prefixes the text %j with an apostrophe',
    async (text) => {
      const row = await captureSaleRow({ productNameSnapshot: text, platform: text, note: text });

      expect(row).toMatchObject({ product: `'${text}`, platform: `'${text}`, note: `'${text}` });
    },
  );

  it('leaves an operator inside the text unchanged', async () => {
    expect((await captureSaleRow({ note: '2 + 1 = 3' })).note).toBe('2 + 1 = 3');
  });

  it('writes a loss as a plain negative number', async () => {
    expect((await captureSaleRow({ price: 100, costSnapshot: 210 })).profit).toBe('-1.10');
  });

  it.each([
    [0, 1200, '1200'],
    [2, 1200, '12.00'],
    [3, 1200, '1.200'],
    [3, 5, '0.005'],
    [2, 9_999_999_999_999, '99999999999.99'],
  ])(
    'with %i decimals writes %i minor units as %s',
    async (currencyDecimals, price, expectedText) => {
      expect((await captureSaleRow({ price }, { currencyDecimals })).price).toBe(expectedText);
    },
  );

  it('writes a decimal point on a phone that uses a decimal comma', async () => {
    const data = buildAppData({ sales: [buildSale({ price: 123_456 })] });

    const { rows } = await captureCsv(data, { locale: GERMAN_LOCALE });

    expect(rows[0].price).toBe('1234.56');
  });

  it('includes the fee in cost', async () => {
    const row = await captureSaleRow({ price: 4000, costSnapshot: 1750, feeAmount: 425 });

    expect(row).toMatchObject({ price: '40.00', cost: '21.75', profit: '18.25' });
  });

  it('exports one year under a name that has the year', async () => {
    const dateKeys = ['2024-12-31', '2025-01-01', '2025-12-31', '2026-01-01'];
    const data = buildAppData({ sales: dateKeys.map((soldAt) => buildSale({ soldAt })) });

    const { file, rows } = await captureCsv(data, { yearKey: '2025' });

    expect(rows.map((row) => row.date)).toEqual(['2025-01-01', '2025-12-31']);
    expect(file.fileName).toBe('madeworth-2025-sales-2026-11-21.csv');
  });

  it('has rows that add up, and that total the profit of the Dashboard', () =>
    assertProperty(
      fc.asyncProperty(actionSequenceArbitrary, async (actions) => {
        const testStore = await createTestStore();
        await applyActions(testStore, actions);
        const data = testStore.getData();

        const { rows } = await captureCsv(data);

        const profits = rows.map((row) => parseMinorUnits(row.profit));
        expect(rows.map((row) => parseMinorUnits(row.price) - parseMinorUnits(row.cost))).toEqual(
          profits,
        );
        expect(sumAmounts(profits)).toBe(calculateSalesTotals(data.sales).profit);
      }),
      40,
    ));
});
