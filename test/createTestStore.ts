import { createPersistence } from '@/services/persistence/persistence';
import { createActions } from '@/store/actions';
import { createAppStore } from '@/store/appStore';

import { createFakeAdapters } from './fakes/fakeAdapters';

/** Saves `data` and a distinct file for each of its photos, as an earlier launch would have. */
export async function seedDevice(adapters, data) {
  await createPersistence(adapters.storage).saveData(data);
  for (const photo of data.photos) {
    await adapters.documentFiles.writeFile(
      photo.fileUri,
      new TextEncoder().encode(`JPEG ${photo.id}`),
    );
  }
}

/** Returns what the next launch would load. */
export function loadStoredData(adapters) {
  return createPersistence(adapters.storage).loadData();
}

/** Launches the store without a UI. Pass the `adapters` of an earlier store to simulate a restart. */
export async function createTestStore({ data, adapters = createFakeAdapters() } = {}) {
  if (data) await seedDevice(adapters, data);
  const store = createAppStore(adapters);
  await store.getState().loadData();
  return {
    adapters,
    store,
    actions: createActions(store, adapters),
    getData: () => store.getState().data,
  };
}
