import type { KeyValueStorage } from '@/platform/types';
import { ROOT_KEY } from '@/services/persistence/storedFormat';

import type { DevOptions } from './devOptions';

const TRUNCATED_ROOT_JSON = '{"schemaVersion":';

/** Reads return a truncated root, so that every action of the load-failure screen can be tried. */
function injectReadFailure(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    getAllKeys: async () => [...new Set([ROOT_KEY, ...(await storage.getAllKeys())])],
    getMany: async (keys) => ({
      ...(await storage.getMany(keys)),
      [ROOT_KEY]: TRUNCATED_ROOT_JSON,
    }),
  };
}

function injectWriteFailure(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    setMany: () => Promise.reject(new Error('setMany is scripted to fail by storage=writeFailure')),
  };
}

/** Wraps `storage` so that it fails as `script` says. The failure does not alter stored values. */
export function applyStorageScript(
  script: DevOptions['storage'],
  storage: KeyValueStorage,
): KeyValueStorage {
  switch (script) {
    case 'ok':
      return storage;
    case 'readFailure':
      return injectReadFailure(storage);
    case 'writeFailure':
      return injectWriteFailure(storage);
    case 'writePending':
      return { ...storage, setMany: () => new Promise(() => undefined) };
  }
}
