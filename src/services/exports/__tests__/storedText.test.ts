import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import { exportStoredText } from '../storedText';
import { readExportedFile } from './exportHelpers';

async function captureStoredText(entries) {
  const adapters = createFakeAdapters({ storage: createFakeStorage(entries) });
  return JSON.parse(readExportedFile(adapters, await exportStoredText(adapters)));
}

describe('exportStoredText', () => {
  it('keeps each value as stored, valid JSON or not', async () => {
    const entries = { root: '{"schemaVer', 'materials/0': '[{"name":"ピアス"}]' };

    expect(await captureStoredText(entries)).toEqual(entries);
  });

  it('maps an unreadable key to null and keeps the others', async () => {
    const entries = { root: '{}', 'sales/0': 'x'.repeat(3_000_000), 'sales/1': '[]' };

    expect(await captureStoredText(entries)).toEqual({
      root: '{}',
      'sales/0': null,
      'sales/1': '[]',
    });
  });

  it('rejects with exportFailed when the keys cannot be listed', async () => {
    const adapters = createFakeAdapters();
    jest.spyOn(adapters.storage, 'getAllKeys').mockRejectedValue(new Error('SQLITE_CORRUPT'));

    await expect(exportStoredText(adapters)).rejects.toMatchObject({ code: 'exportFailed' });
  });
});
