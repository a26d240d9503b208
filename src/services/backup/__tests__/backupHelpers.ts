import JSZip from 'jszip';

import { buildExpense, buildHoopsShop, buildPhoto, buildSale } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { buildPickedDocument } from '@test/fakes/fakeAdapters';

import { readExportedFile } from '../../exports/__tests__/exportHelpers';
import { exportBackup } from '../exportBackup';
import { readBackup } from '../readBackup';
import { restoreBackup } from '../restoreBackup';

/** A shop with a record in each collection, and the photos `wire-photo` and `hoops-photo`. */
export function buildPhotoShop(overrides = {}) {
  return buildHoopsShop({
    material: { photoIds: ['wire-photo'] },
    product: { photoId: 'hoops-photo' },
    photos: ['wire-photo', 'hoops-photo'].map((id) =>
      buildPhoto({ id, fileUri: `photos/${id}.jpg` }),
    ),
    sales: [buildSale({ id: 'sale', productId: 'hoops', price: 1275 })],
    expenses: [buildExpense({ id: 'expense' })],
    ...overrides,
  });
}

export async function exportArchive({ adapters, getData }, { includePhotos = true } = {}) {
  const { file } = await exportBackup(adapters, getData(), { includePhotos });
  return readExportedFile(adapters, file);
}

export async function buildArchive(data = buildPhotoShop()) {
  return exportArchive(await createTestStore({ data }));
}

export function readArchive(archive, onProgress) {
  return readBackup(buildPickedDocument(archive), onProgress);
}

export async function importArchive({ adapters, actions }, archive) {
  await restoreBackup(adapters, await readArchive(archive), actions.replaceData);
}

export async function unzipArchive(archive) {
  const { files } = await JSZip.loadAsync(archive, { checkCRC32: true });
  const entries = Object.values(files).map(async (file) => [
    file.name,
    await file.async('nodebuffer'),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export function zipFiles(contentsByPath, options = {}) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) zip.file(path, content);
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE', ...options });
}

/** Returns a well-formed ZIP of the photo shop after `editJson` has mutated its `data.json`. */
export async function buildEditedArchive(editJson) {
  const files = await unzipArchive(await buildArchive());
  const json = JSON.parse(files['data.json']);
  editJson(json);
  return zipFiles({ ...files, 'data.json': JSON.stringify(json) });
}

/** Returns what a backup carries: photo bytes replace file names, and phone state is left out. */
export function getPortableData({ adapters, getData }) {
  const { settings, photos, ...collections } = getData();
  const { proUnlocked, lastBackupAt, ...portableSettings } = settings;
  return {
    ...collections,
    settings: portableSettings,
    photos: photos.map(({ fileUri, ...photo }) => ({
      ...photo,
      bytes: adapters.documentFiles.files.get(fileUri),
    })),
  };
}
