import {
  consumeTemporaryFile,
  deleteStaleTemporaryFiles,
  deleteTemporaryFile,
} from '../temporaryFiles';
import { addFile, File, listUris, resetFileSystem } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));

const YESTERDAY_MS = Date.now() - 24 * 60 * 60 * 1000;

beforeEach(resetFileSystem);

it('ignores a failed deletion', async () => {
  await expect(deleteTemporaryFile('file:///cache/missing.jpg')).resolves.toBeUndefined();
});

it('deletes a consumed file when the read fails', async () => {
  addFile('file:///cache/a.jpg');
  jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('EIO'));

  await expect(consumeTemporaryFile('file:///cache/a.jpg')).rejects.toThrow('EIO');
  expect(listUris()).toEqual([]);
});

it('deletes stale files only from the module directories', async () => {
  addFile('file:///cache/ImagePicker/a.heic', [], YESTERDAY_MS);
  addFile('file:///cache/DocumentPicker/b.zip', [], YESTERDAY_MS);
  addFile('file:///cache/fonts/c.ttf', [], YESTERDAY_MS);

  await deleteStaleTemporaryFiles();

  expect(listUris()).toEqual(['file:///cache/fonts/c.ttf']);
});

it('keeps a recent file, which can be a pending camera result', async () => {
  addFile('file:///cache/ImagePicker/a.jpg', [], Date.now() - 60_000);

  await deleteStaleTemporaryFiles();

  expect(listUris()).toEqual(['file:///cache/ImagePicker/a.jpg']);
});
