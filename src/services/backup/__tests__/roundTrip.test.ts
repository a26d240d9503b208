import fc from 'fast-check';

import { actionSequenceArbitrary } from '@test/arbitraries/actionSequence';
import { applyActions } from '@test/arbitraries/applyActions';
import { assertProperty } from '@test/arbitraries/assertProperty';
import { buildAppData, buildMaterial, buildProduct, buildSale } from '@test/builders';
import { createTestStore } from '@test/createTestStore';

import {
  buildArchive,
  buildEditedArchive,
  buildPhotoShop,
  exportArchive,
  getPortableData,
  importArchive,
  unzipArchive,
  zipFiles,
} from './backupHelpers';

function mapPaths(files, getPath) {
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [getPath(path), bytes]));
}

/** A wrapping directory, a metadata twin of each file, and sizes written after the data. */
function zipAsMacOs(files) {
  const metadataFiles = Object.keys(files).map((path) => [
    `__MACOSX/backup/${path.replace(/[^/]+$/, '._$&')}`,
    'AppleDouble',
  ]);
  return zipFiles(
    {
      ...Object.fromEntries(metadataFiles),
      ...mapPaths(files, (path) => `backup/${path}`),
      'backup/.DS_Store': 'Finder',
      'backup/photos/.DS_Store': 'Finder',
    },
    { platform: 'UNIX', streamFiles: true },
  );
}

/** A wrapping directory whose name is in a code page, not UTF-8. */
function zipAsWindowsExplorer(files) {
  return zipFiles(
    { ...mapPaths(files, (path) => `backup/${path}`), 'backup/photos/Thumbs.db': 'Explorer' },
    { encodeFileName: (path) => Buffer.from(path.replace('backup', 'Café'), 'latin1') },
  );
}

function zipAsPowerShell(files) {
  return zipFiles(mapPaths(files, (path) => `backup/${path}`.replaceAll('/', '\\')));
}

function zipAfterTextEditor(files) {
  const indentedJson = JSON.stringify(JSON.parse(files['data.json']), null, '\t');
  return zipFiles({ ...files, 'data.json': `\uFEFF${indentedJson.replaceAll('\n', '\r\n')}\r\n` });
}

describe('export then import', () => {
  it('restores any data that the actions can produce, with identical photo bytes', () =>
    assertProperty(
      fc.asyncProperty(actionSequenceArbitrary, async (actions) => {
        const source = await createTestStore();
        await applyActions(source, actions);
        const target = await createTestStore({ data: buildPhotoShop() });

        await importArchive(target, await exportArchive(source));

        const restarted = await createTestStore({ adapters: target.adapters });
        expect(getPortableData(restarted)).toEqual(getPortableData(source));
      }),
    ));

  it.each([
    ['macOS', zipAsMacOs],
    ['Windows Explorer', zipAsWindowsExplorer],
    ['PowerShell', zipAsPowerShell],
    ['a user whose editor added a BOM, CRLF and indentation', zipAfterTextEditor],
  ])('restores a backup that was zipped again by %s', async (_, zipAgain) => {
    const source = await createTestStore({ data: buildPhotoShop() });
    const target = await createTestStore();
    const files = await unzipArchive(await exportArchive(source));

    await importArchive(target, await zipAgain(files));

    expect(getPortableData(target)).toEqual(getPortableData(source));
  });

  it('keeps yen and the same amounts on a phone set to dollars', async () => {
    const archive = await buildArchive(
      buildAppData({
        settings: { currencyCode: 'JPY', currencyDecimals: 0 },
        sales: [buildSale({ price: 1275 })],
      }),
    );
    const target = await createTestStore({
      data: buildAppData({ settings: { currencyCode: 'USD' } }),
    });

    await importArchive(target, archive);

    expect(target.getData()).toMatchObject({
      settings: { currencyCode: 'JPY', currencyDecimals: 0 },
      sales: [{ price: 1275 }],
    });
  });

  it('keeps an unlocked phone unlocked', async () => {
    const target = await createTestStore({
      data: buildAppData({ settings: { proUnlocked: true } }),
    });

    await importArchive(target, await buildArchive());

    expect(target.getData().settings.proUnlocked).toBe(true);
  });

  it('keeps a locked phone locked when the backup was edited to say proUnlocked', async () => {
    const archive = await buildEditedArchive((json) => (json.settings.proUnlocked = true));
    const target = await createTestStore();

    await importArchive(target, archive);

    expect(target.getData().settings.proUnlocked).toBe(false);
  });

  it('imports every record of a backup that exceeds the free limits', async () => {
    const materials = Array.from({ length: 31 }, () => buildMaterial());
    const products = Array.from({ length: 11 }, () => buildProduct());
    const target = await createTestStore();

    await importArchive(target, await buildArchive(buildAppData({ materials, products })));

    expect(target.getData()).toMatchObject({ materials, products });
  });
});
