import { parse as parseCsv } from 'csv-parse/sync';
import fc from 'fast-check';

import { collectReferencedPhotoIds } from '@/core/photos';
import { indexById } from '@/core/records';
import {
  calculateMonthlyTotals,
  calculatePeriodTotals,
  calculatePlatformTotals,
  calculateProductTotals,
  listReportYearKeys,
} from '@/core/reports';
import { calculateYearReport } from '@/core/yearReport';
import { exportSalesCsv } from '@/services/exports/salesCsv';
import {
  ACTION_NAMES,
  actionSequenceArbitrary,
  createActionArbitrary,
} from '@test/arbitraries/actionSequence';
import { applyAction, applyActions } from '@test/arbitraries/applyActions';
import { assertProperty } from '@test/arbitraries/assertProperty';
import { createTestStore, loadStoredData } from '@test/createTestStore';

async function createStoreAfter(actions) {
  const testStore = await createTestStore();
  await applyActions(testStore, actions);
  return testStore;
}

function assertAfterAnySequence(checkStore) {
  return assertProperty(
    fc.asyncProperty(actionSequenceArbitrary, async (actions) =>
      checkStore(await createStoreAfter(actions)),
    ),
  );
}

function sumProfits(rows) {
  return rows.reduce((sum, row) => sum + row.profit, 0);
}

async function readCsvProfits(adapters, data) {
  await exportSalesCsv(adapters, data);
  const [bytes] = adapters.cacheFiles.files.values();
  const rows = parseCsv(Buffer.from(bytes), { bom: true, columns: true });
  return rows.map((row) => ({ profit: Number(row.profit.replace('.', '')) }));
}

it('generates every action of the store', async () => {
  const { actions } = await createTestStore();

  expect(new Set(ACTION_NAMES)).toEqual(new Set(Object.keys(actions)));
});

describe('after any sequence of actions', () => {
  it('loads what was saved', () =>
    assertAfterAnySequence(async ({ adapters, getData }) => {
      expect(await loadStoredData(adapters)).toEqual(getData());
    }));

  it('has one record and a file for each referenced photo', () =>
    assertAfterAnySequence(({ adapters, getData }) => {
      const { photos } = getData();
      const referencedIds = [...collectReferencedPhotoIds(getData())];
      expect(photos.map((photo) => photo.id).sort()).toEqual(referencedIds.sort());
      expect([...adapters.documentFiles.files.keys()]).toEqual(
        expect.arrayContaining(photos.map((photo) => photo.fileUri)),
      );
    }));

  it('totals the same profit in every report', () =>
    assertAfterAnySequence(async ({ adapters, getData }) => {
      const data = getData();
      const { sales } = data;
      const yearKeys = listReportYearKeys(data, '2026');
      const yearReports = yearKeys.map((yearKey) => calculateYearReport(data, yearKey));
      const rowsByReport = {
        months: yearKeys.flatMap((yearKey) => calculateMonthlyTotals(sales, `${yearKey}-12`, 12)),
        years: yearKeys.map((yearKey) => calculatePeriodTotals(sales, yearKey)),
        platforms: calculatePlatformTotals(sales),
        products: calculateProductTotals(sales, indexById(data.products)),
        csv: await readCsvProfits(adapters, data),
        yearReportMonths: yearReports.flatMap((report) => report.months),
        yearReportLines: yearReports.map(
          ({ revenue, materialCost, otherCost, feeAmount, laborCost }) => ({
            profit: revenue - materialCost - otherCost - feeAmount - laborCost,
          }),
        ),
      };
      for (const [reportName, rows] of Object.entries(rowsByReport)) {
        expect([reportName, sumProfits(rows)]).toEqual([reportName, sumProfits(sales)]);
      }
    }));

  it.each(['recordSale', 'restockMaterial', 'recordProduction'])(
    'restores the earlier data when %s is undone',
    (actionName) =>
      assertProperty(
        fc.asyncProperty(
          actionSequenceArbitrary,
          createActionArbitrary(actionName),
          async (earlierActions, action) => {
            const testStore = await createStoreAfter(earlierActions);
            const earlierData = await loadStoredData(testStore.adapters);
            const commit = await applyAction(testStore, action);
            fc.pre(commit !== undefined);

            await testStore.actions.undoCommit(commit);

            expect(testStore.getData()).toEqual(earlierData);
            expect(await loadStoredData(testStore.adapters)).toEqual(earlierData);
          },
        ),
        30,
      ),
  );
});
