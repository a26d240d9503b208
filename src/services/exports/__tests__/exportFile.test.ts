import { buildHoopsShop, buildSale } from '@test/builders';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';

import { exportBackup } from '../../backup/exportBackup';
import { deleteExportFiles, exportBytes } from '../exportFile';
import { exportMaterialsPdf } from '../materialsPdf';
import { exportProductCostsPdf } from '../productCostsPdf';
import { exportSalesCsv } from '../salesCsv';
import { exportStoredText } from '../storedText';
import { exportYearReportPdf } from '../yearReportPdf';

function exportSample(adapters, subject = 'sales') {
  return exportBytes(adapters, { subject, extension: 'csv' }, () => Buffer.from('content'));
}

describe('exportBytes', () => {
  it('names the file by subject and local date', async () => {
    const adapters = createFakeAdapters({ getCurrentTime: () => new Date(2026, 0, 1, 0, 5) });

    expect(await exportSample(adapters)).toEqual({
      uri: 'file:///cache/exports/madeworth-sales-2026-01-01.csv',
      fileName: 'madeworth-sales-2026-01-01.csv',
      mimeType: 'text/csv',
    });
  });

  it('removes earlier exports and no other cached file', async () => {
    const adapters = createFakeAdapters();
    await adapters.cacheFiles.writeFile('picker/backup.zip', new Uint8Array(1));
    await exportSample(adapters, 'earlier');

    await exportSample(adapters, 'later');

    expect([...adapters.cacheFiles.files.keys()]).toEqual([
      'picker/backup.zip',
      'exports/madeworth-later-2026-11-21.csv',
    ]);
  });

  it('closes the writer after a failed write', async () => {
    const adapters = createFakeAdapters();
    const writer = {
      writeBytes() {
        throw new Error('ENOSPC');
      },
      close: jest.fn(),
    };
    adapters.cacheFiles.openWriter = async () => writer;

    await expect(exportSample(adapters)).rejects.toMatchObject({ code: 'exportFailed' });
    expect(writer.close).toHaveBeenCalledTimes(1);
  });

  it('leaves no file when closing the writer fails', async () => {
    const adapters = createFakeAdapters();
    const { openWriter } = adapters.cacheFiles;
    adapters.cacheFiles.openWriter = async (path) => ({
      ...(await openWriter(path)),
      close: () => Promise.reject(new Error('ENOSPC')),
    });

    await expect(exportSample(adapters)).rejects.toMatchObject({ code: 'exportFailed' });
    expect(adapters.cacheFiles.files.size).toBe(0);
  });
});

describe('deleteExportFiles', () => {
  it('deletes the last export', async () => {
    const adapters = createFakeAdapters();
    await exportSample(adapters);

    await deleteExportFiles(adapters);

    expect(adapters.cacheFiles.files.size).toBe(0);
  });

  it.each(['listFiles', 'deleteFile'])('resolves when %s fails', async (methodName) => {
    const adapters = createFakeAdapters();
    await exportSample(adapters);
    jest.spyOn(adapters.cacheFiles, methodName).mockRejectedValue(new Error('EIO'));

    await expect(deleteExportFiles(adapters)).resolves.toBeUndefined();
  });
});

describe.each([
  ['exportSalesCsv', exportSalesCsv],
  ['exportMaterialsPdf', exportMaterialsPdf],
  ['exportProductCostsPdf', exportProductCostsPdf],
  ['exportYearReportPdf', (adapters, data) => exportYearReportPdf(adapters, data, '2026')],
  ['exportStoredText', exportStoredText],
  ['exportBackup', (adapters, data) => exportBackup(adapters, data, { includePhotos: true })],
])('%s with low storage', (_, exportData) => {
  const data = buildHoopsShop({ sales: [buildSale()] });

  it('rejects with insufficientStorage when the reported free space is too small', async () => {
    const adapters = createFakeAdapters();
    adapters.cacheFiles.getAvailableBytes = () => 1;

    await expect(exportData(adapters, data)).rejects.toMatchObject({ code: 'insufficientStorage' });
    expect(adapters.cacheFiles.files.size).toBe(0);
  });

  it('rejects with exportFailed and leaves no partial file when a write fails', async () => {
    const adapters = createFakeAdapters();
    adapters.cacheFiles.capacityBytes = 1;

    await expect(exportData(adapters, data)).rejects.toMatchObject({ code: 'exportFailed' });
    expect(adapters.cacheFiles.files.size).toBe(0);
  });
});
