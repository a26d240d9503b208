import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { buildPhotoShop } from '@/services/backup/__tests__/backupHelpers';
import { BACKUP_LIMITS } from '@/services/backup/backupLimits';
import { buildAppData, buildSale } from '@test/builders';
import { createPendingPromise } from '@test/fakes/fakeAdapters';
import { pressButton } from '@test/support/interactions';
import { getControl, queryDialog, queryToast } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';

function readDeliveredText({ sharing }) {
  return Buffer.from(sharing.deliveredFiles[0].bytes).toString();
}

describe('CSV and PDF exports', () => {
  it('exports the sales of the chosen year', async () => {
    const sales = [buildSale({ soldAt: '2025-12-31' }), buildSale({ soldAt: '2026-01-01' })];
    const { adapters } = await renderApp({
      data: buildAppData({ sales }),
      initialUrl: '/settings/export-sales',
    });

    await pressButton('2025');
    await pressButton('Export 1 sale');
    await pressButton('Share');

    expect(parse(readDeliveredText(adapters), { bom: true, columns: true })).toMatchObject([
      { date: '2025-12-31' },
    ]);
  });

  it.each([
    ['Materials, PDF', '/settings', 'Silver wire'],
    ['Product costs, PDF', '/settings', 'Silver hoops'],
    ['Export PDF', '/report/2026', 'Year report 2026'],
  ])('saves a dated file for "%s" on %s', async (buttonName, initialUrl, expectedText) => {
    const { adapters } = await renderApp({ data: buildPhotoShop(), initialUrl });

    await pressButton(buttonName);
    await pressButton('Save to folder');

    expect(adapters.sharing.deliveredFiles[0].fileName).toMatch(/-2026-11-21\.pdf$/);
    expect(readDeliveredText(adapters)).toContain(expectedText);
    expect(queryToast()).toHaveTextContent('File saved');
  });

  it('does not claim that a shared file was saved', async () => {
    await renderApp({ data: buildPhotoShop(), initialUrl: '/settings' });

    await pressButton('Materials, PDF');
    await pressButton('Share');

    expect(queryToast()).not.toBeOnTheScreen();
  });

  it.each([
    ['Sales, CSV', 'sales'],
    ['Materials, PDF', 'materials'],
    ['Product costs, PDF', 'products'],
  ])('says that "%s" has nothing to export without %s', async (buttonName, collectionName) => {
    await renderApp({ initialUrl: '/settings' });

    await pressButton(buttonName);

    expect(queryToast()).toHaveTextContent(`Nothing to export. You have no ${collectionName} yet.`);
  });
});

describe('low storage', () => {
  it.each([
    ['Materials, PDF', '/settings'],
    ['Export 1 sale', '/settings/export-sales'],
    ['Save to folder', '/settings/backup'],
  ])('fails "%s" on %s and leaves no partial file', async (buttonName, initialUrl) => {
    const { adapters } = await renderApp({ data: buildPhotoShop(), initialUrl });
    adapters.cacheFiles.capacityBytes = 10;

    await pressButton(buttonName);

    expect(queryToast()).toHaveTextContent(/Could not create the file/);
    expect(adapters.cacheFiles.files.size).toBe(0);
  });
});

describe('backup export', () => {
  function renderBackupScreen() {
    return renderApp({ data: buildPhotoShop(), initialUrl: '/settings/backup' });
  }

  it('says when there is nothing to back up', async () => {
    await renderApp({ initialUrl: '/settings/backup' });

    expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  });

  it('shows progress while the file is written', async () => {
    const { adapters } = await renderBackupScreen();
    jest.spyOn(adapters.cacheFiles, 'openWriter').mockReturnValueOnce(createPendingPromise());

    await pressButton('Share');

    expect(getControl('progressbar', 'Creating backup')).toHaveAccessibilityValue({ text: /\d+%/ });
  });

  it.each([
    ['saved', 'Last saved: Today'],
    ['cancelled', 'No backup saved yet'],
  ])('after a %s "Save to folder" shows "%s"', async (result, expectedText) => {
    const { adapters } = await renderBackupScreen();
    adapters.sharing.saveToDirectory.mockResolvedValueOnce(result);

    await pressButton('Save to folder');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Yes, it is saved', 'Last saved: Today'],
    ['Not yet', 'No backup saved yet'],
  ])('after sharing and "%s" shows "%s"', async (buttonName, expectedText) => {
    await renderBackupScreen();

    await pressButton('Share');
    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts the missing photo files and still delivers the backup', async () => {
    const { adapters } = await renderBackupScreen();
    await adapters.documentFiles.deleteFile('photos/wire-photo.jpg');

    await pressButton('Save to folder');
    expect(queryDialog()).toHaveTextContent(/1 photo could not be found/);

    await pressButton('OK');
    expect(adapters.sharing.deliveredFiles).toMatchObject([
      { fileName: 'madeworth-backup-2026-11-21.zip' },
    ]);
  });

  it('offers the records without photos above the size limit', async () => {
    const { adapters } = await renderBackupScreen();
    jest
      .spyOn(adapters.documentFiles, 'listFiles')
      .mockResolvedValue([
        { path: 'photos/wire-photo.jpg', byteCount: BACKUP_LIMITS.archiveBytes + 1 },
      ]);

    await pressButton('Save to folder');
    await pressButton('Back up without photos');

    expect(readDeliveredText(adapters)).toContain('data.json');
    expect(readDeliveredText(adapters)).not.toContain('.jpg');
  });
});
