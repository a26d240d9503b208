import { screen } from '@testing-library/react-native';

import {
  buildArchive,
  buildEditedArchive,
  buildPhotoShop,
  zipFiles,
} from '@/services/backup/__tests__/backupHelpers';
import { BACKUP_LIMITS } from '@/services/backup/backupLimits';
import { buildAppData, buildHoopsShop, buildSale } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { buildPickedDocument, createFakeAdapters } from '@test/fakes/fakeAdapters';
import { fillFields, openTab, pressButton } from '@test/support/interactions';
import { getControl, listLabels, queryDialog, queryToast } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';
import { buildMaterials, buildProducts } from '@test/support/shops';

function scriptPickedFile({ documentPicker }, bytes, overrides) {
  documentPicker.pickDocument.mockResolvedValueOnce({
    ...buildPickedDocument(bytes),
    ...overrides,
  });
}

describe('backup import', () => {
  const phoneData = buildAppData({ materials: buildMaterials(3) });

  async function renderAndPickFile(bytes, documentOverrides) {
    const app = await renderApp({ data: phoneData, initialUrl: '/settings' });
    scriptPickedFile(app.adapters, bytes, documentOverrides);
    await pressButton('Import backup');
    return app;
  }

  it('shows the date and counts of the backup beside what it replaces', async () => {
    await renderAndPickFile(await buildArchive());

    expect(queryDialog()).toHaveTextContent(/This backup is from Nov 21, 2026/);
    expect(listLabels()).toContain('Materials, Backup 1, This phone 3');
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const { adapters } = await renderAndPickFile(await buildArchive());

    await pressButton('Cancel');

    expect(await loadStoredData(adapters)).toEqual(phoneData);
    expect(adapters.documentFiles.files.size).toBe(0);
  });

  it('shows nothing when the document picker is cancelled', async () => {
    await renderApp({ initialUrl: '/settings' });

    await pressButton('Import backup');

    expect(queryDialog()).not.toBeOnTheScreen();
    expect(queryToast()).not.toBeOnTheScreen();
  });

  it.each([
    { message: 'not a ZIP', buildBytes: () => Buffer.from('date,product,platform,price') },
    { message: 'not a Madeworth backup', buildBytes: () => zipFiles({ 'notes.txt': 'Wax' }) },
    { message: 'damaged', buildBytes: () => buildEditedArchive((json) => json.sales.pop()) },
    {
      message: 'from a newer Madeworth',
      buildBytes: () => buildEditedArchive((json) => (json.manifest.schemaVersion += 1)),
    },
    { message: 'too large', overrides: { byteCount: BACKUP_LIMITS.archiveBytes + 1 } },
    {
      message: 'Could not open that file',
      overrides: { readBytes: () => Promise.reject(new Error('EACCES')) },
    },
  ])(
    'refuses a file with "$message"',
    async ({ message, buildBytes = buildArchive, overrides }) => {
      const { adapters } = await renderAndPickFile(await buildBytes(), overrides);

      expect(queryToast()).toHaveTextContent(message, { exact: false });
      expect(await loadStoredData(adapters)).toEqual(phoneData);
    },
  );

  it('refuses a backup whose photos do not fit in the storage', async () => {
    const { adapters } = await renderAndPickFile(await buildArchive());
    adapters.documentFiles.capacityBytes = 20;

    await pressButton('Replace all data');

    expect(queryToast()).toHaveTextContent(/not enough storage/);
    expect(await loadStoredData(adapters)).toEqual(phoneData);
  });

  it('imports a backup above the free limits whole', async () => {
    await renderAndPickFile(await buildArchive(buildAppData({ products: buildProducts(12) })));

    await pressButton('Replace all data');

    expect(screen.getByText(/12 of 10 products/)).toBeOnTheScreen();
  });

  it('imports a yen backup from the first-run Home of a phone set to dollars', async () => {
    const archive = await buildArchive(
      buildAppData({
        sales: [buildSale({ price: 1275 })],
        settings: { currencyCode: 'JPY', currencyDecimals: 0 },
      }),
    );
    const { adapters } = await renderApp();
    scriptPickedFile(adapters, archive);

    await pressButton('Import a backup');
    await pressButton('Replace all data');

    expect(screen.getByText('1 sale · ¥1,275')).toBeOnTheScreen();
  });
});

describe('failed save', () => {
  it.each([
    ['/material/wire/edit', 'Name', 'Save'],
    ['/product/hoops/sell', 'Note', 'Confirm sale'],
  ])(
    'on %s shows a toast and keeps the input for a retry',
    async (initialUrl, label, buttonName) => {
      const { adapters } = await renderApp({ data: buildHoopsShop(), initialUrl });
      jest.spyOn(adapters.storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

      await fillFields({ [label]: 'Sterling' });
      await pressButton(buttonName);
      expect(queryToast()).toHaveTextContent(/Could not save/);

      await pressButton(buttonName);
      expect(JSON.stringify(await loadStoredData(adapters))).toContain('Sterling');
    },
  );
});

describe('failed load', () => {
  const data = buildHoopsShop();

  async function renderAfterFailedRead() {
    const adapters = createFakeAdapters();
    jest.spyOn(adapters.storage, 'getMany').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    return renderApp({ data, adapters });
  }

  it('shows an error screen and overwrites nothing', async () => {
    const { adapters } = await renderAfterFailedRead();

    expect(screen.getByText('Your records did not open')).toBeOnTheScreen();
    expect(await loadStoredData(adapters)).toEqual(data);
  });

  it('opens the records when a retry succeeds', async () => {
    await renderAfterFailedRead();

    await pressButton('Try again');
    await openTab('Products');

    expect(screen.getByText('Silver hoops')).toBeOnTheScreen();
  });

  it('says so when a retry fails', async () => {
    const { adapters } = await renderAfterFailedRead();
    adapters.storage.getMany.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await pressButton('Try again');

    expect(queryToast()).toHaveTextContent('Your records still do not open.');
  });

  it('imports a backup', async () => {
    const archive = await buildArchive();
    const { adapters } = await renderAfterFailedRead();
    scriptPickedFile(adapters, archive);

    await pressButton('Import backup');
    await pressButton('Replace all data');

    expect(screen.getByText('1 sale · $12.75')).toBeOnTheScreen();
  });

  it('shares the stored text', async () => {
    const { adapters } = await renderAfterFailedRead();

    await pressButton('Share the stored text');
    await pressButton('Share');

    expect(Buffer.from(adapters.sharing.deliveredFiles[0].bytes).toString()).toContain(
      'Silver wire',
    );
  });

  it('starts fresh after confirmation', async () => {
    await renderAfterFailedRead();

    await pressButton('Start fresh');
    await pressButton('Delete and start fresh');

    expect(listLabels()).toContain('Add your first material');
  });
});

describe('render error', () => {
  it('shows an error screen from which a retry recovers', async () => {
    const adapters = createFakeAdapters();
    const resolveUri = jest.spyOn(adapters.documentFiles, 'resolveUri').mockImplementation(() => {
      throw new Error('cannot resolve the URI');
    });
    // React logs the error that the boundary catches.
    console.error.mockImplementationOnce(() => {});
    await renderApp({ data: buildPhotoShop(), adapters });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    resolveUri.mockRestore();
    await pressButton('Try again');

    expect(getControl('heading', 'November')).toBeOnTheScreen();
  });
});
