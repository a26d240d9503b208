import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../sharing';
import {
  addFile,
  buildCodedError,
  Directory,
  File,
  files,
  resetFileSystem,
} from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

const DIRECTORY_URI = 'file:///picked';
const EXPORTED_FILE = {
  uri: 'file:///cache/sales.csv',
  fileName: 'sales.csv',
  mimeType: 'text/csv',
};

/** Lists entries under ids, as some Android document providers do. */
class OpaqueDirectory extends Directory {
  list() {
    return super
      .list()
      .map((file) => ({ uri: file.uri, name: 'msf:1', delete: () => file.delete() }));
  }
}

/** Maps each file name in the picked directory to its bytes. */
function readPickedDirectory() {
  const entries = new Directory(DIRECTORY_URI).list();
  return Object.fromEntries(entries.map((file) => [file.name, [...files.get(file.uri).bytes]]));
}

/** Makes the next copy reject after `addedName` appears in the picked directory. */
function failNextCopy(addedName) {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
    addFile(`${DIRECTORY_URI}/${addedName}`, [1]);
    throw new Error('ENOSPC');
  });
}

it('shares a file with its MIME type', async () => {
  await sharing.shareFile(EXPORTED_FILE);

  expect(shareAsync).toHaveBeenCalledWith(EXPORTED_FILE.uri, { mimeType: 'text/csv' });
});

it('shares a message as text', async () => {
  await sharing.shareMessage('Soy wax');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Soy wax' });
});

describe('the directory picker', () => {
  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'is cancelled by %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(buildCodedError(code));

      expect(await sharing.saveToDirectory(EXPORTED_FILE)).toBe('cancelled');
    },
  );

  it('rethrows any other failure', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(buildCodedError('ERR_PICKING_IN_PROGRESS'));

    await expect(sharing.saveToDirectory(EXPORTED_FILE)).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
  });
});

describe.each([
  ['file names', Directory],
  ['opaque ids', OpaqueDirectory],
])('saveToDirectory where the directory lists %s', (_, DirectoryClass) => {
  beforeEach(() => {
    resetFileSystem();
    addFile(EXPORTED_FILE.uri, [1, 2]);
    Directory.pickDirectoryAsync.mockResolvedValue(new DirectoryClass(DIRECTORY_URI));
  });

  it('copies the file', async () => {
    expect(await sharing.saveToDirectory(EXPORTED_FILE)).toBe('saved');
    expect(readPickedDirectory()).toEqual({ 'sales.csv': [1, 2] });
  });

  it('numbers the copy instead of overwriting', async () => {
    addFile(`${DIRECTORY_URI}/sales.csv`, [8]);
    addFile(`${DIRECTORY_URI}/sales (2).csv`, [9]);

    await sharing.saveToDirectory(EXPORTED_FILE);

    expect(readPickedDirectory()).toEqual({
      'sales.csv': [8],
      'sales (2).csv': [9],
      'sales (3).csv': [1, 2],
    });
  });

  it('leaves the source at its URI after a numbered copy', async () => {
    addFile(`${DIRECTORY_URI}/sales.csv`);

    await sharing.saveToDirectory(EXPORTED_FILE);

    expect(files.has(EXPORTED_FILE.uri)).toBe(true);
  });

  it('deletes only the partial copy after a failure', async () => {
    addFile(`${DIRECTORY_URI}/backup.zip`, [8]);
    failNextCopy('sales.csv');

    await expect(sharing.saveToDirectory(EXPORTED_FILE)).rejects.toMatchObject({
      code: 'exportFailed',
    });
    expect(readPickedDirectory()).toEqual({ 'backup.zip': [8] });
  });

  it('keeps a file that another app added during a failed copy', async () => {
    failNextCopy('invoice.pdf');

    await expect(sharing.saveToDirectory(EXPORTED_FILE)).rejects.toMatchObject({
      code: 'exportFailed',
    });
    expect(readPickedDirectory()).toEqual({ 'invoice.pdf': [1] });
  });
});
