import { createFileStorage } from '../fileStorage';
import {
  addFile,
  FileHandle,
  listUris,
  openHandles,
  Paths,
  resetFileSystem,
} from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));

const fileStorage = createFileStorage(Paths.document);

beforeEach(resetFileSystem);

it('writes a file in a missing directory', async () => {
  await fileStorage.writeFile('photos/a.jpg', Uint8Array.of(1, 2));

  expect(await fileStorage.readFile('photos/a.jpg')).toEqual(Uint8Array.of(1, 2));
});

it('closes the handle after a failed write', async () => {
  jest.spyOn(FileHandle.prototype, 'writeBytes').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStorage.writeFile('a.jpg', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
  expect(openHandles.size).toBe(0);
});

it('replaces an existing file with the sequential writes', async () => {
  addFile('file:///documents/a.zip', [9, 9, 9]);

  const writer = await fileStorage.openWriter('a.zip');
  writer.writeBytes(Uint8Array.of(1));
  writer.writeBytes(Uint8Array.of(2));
  await writer.close();

  expect(await fileStorage.readFile('a.zip')).toEqual(Uint8Array.of(1, 2));
});

it('deletes a file idempotently', async () => {
  addFile('file:///documents/a.jpg');

  await fileStorage.deleteFile('a.jpg');
  await fileStorage.deleteFile('a.jpg');

  expect(listUris()).toEqual([]);
});

it('lists files by relative path and skips subdirectories', async () => {
  addFile('file:///documents/photos/a.jpg', [1, 2]);
  addFile('file:///documents/photos/nested/b.jpg');

  expect(await fileStorage.listFiles('photos')).toEqual([{ path: 'photos/a.jpg', byteCount: 2 }]);
});
