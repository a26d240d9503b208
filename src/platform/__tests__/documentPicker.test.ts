import { randomBytes } from 'node:crypto';

import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../documentPicker';
import { addFile, listUris } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const URI = 'file:///cache/DocumentPicker/a.zip';

beforeEach(() => {
  addFile(URI, [1, 2, 3]);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: URI }] });
});

it('returns null after a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

it('measures the file when its provider reports no size', async () => {
  expect(await documentPicker.pickDocument()).toMatchObject({ byteCount: 3 });
});

it('reads the picked file', async () => {
  const pickedDocument = await documentPicker.pickDocument();

  expect(await pickedDocument.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

it('reads a file that spans several chunks', async () => {
  const bytes = randomBytes(9_000_000);
  addFile(URI, bytes);
  const pickedDocument = await documentPicker.pickDocument();

  expect(bytes.equals(await pickedDocument.readBytes())).toBe(true);
});

it('deletes the temporary copy on release', async () => {
  const pickedDocument = await documentPicker.pickDocument();

  await pickedDocument.release();

  expect(listUris()).toEqual([]);
});
