import { createFakeFileStorage } from '@test/fakes/fakeFileStorage';

import { openFileBackedStorage } from '../fileBackedStorage';

let files;
let storage;

beforeEach(async () => {
  files = createFakeFileStorage('file:///documents/');
  storage = await openFileBackedStorage(files);
});

async function readAfterRestart(keys) {
  const reopenedStorage = await openFileBackedStorage(files);
  return reopenedStorage.getMany(keys);
}

/** Calls `setMany` with room for only a part of the snapshot. */
async function interruptWrite(entries) {
  files.capacityBytes = 500;
  await expect(storage.setMany({ ...entries, padding: 'x'.repeat(1000) })).rejects.toThrow();
}

describe('openFileBackedStorage', () => {
  it('maps a missing key to null', async () => {
    expect(await storage.getMany(['root'])).toEqual({ root: null });
  });

  it('reads the latest value of each key after a restart', async () => {
    await storage.setMany({ root: 'first', chunk: '和紙' });
    await storage.setMany({ root: 'second' });
    await storage.setMany({ root: 'third' });

    expect(await readAfterRestart(['root', 'chunk'])).toEqual({ root: 'third', chunk: '和紙' });
  });

  it('applies no entry of a failed write', async () => {
    await storage.setMany({ root: 'old' });

    await interruptWrite({ root: 'new', chunk: 'new' });

    expect(await storage.getMany(['root', 'chunk'])).toEqual({ root: 'old', chunk: null });
  });

  it('restarts with the last complete write after repeated failures', async () => {
    await storage.setMany({ root: 'old' });

    await interruptWrite({ root: 'new' });
    await interruptWrite({ root: 'newer' });

    expect(await readAfterRestart(['root'])).toEqual({ root: 'old' });
  });
});
