import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmptyAppData, replaceAppData } from '@/core/appData';
import { AppError } from '@/core/errors';
import type { AppData } from '@/core/schema';
import type { PlatformAdapters } from '@/platform/types';
import { createPersistence } from '@/services/persistence/persistence';
import { deleteOrphanedPhotoFiles, deleteUnreferencedPhotoFiles } from '@/services/photoStorage';

export interface Commit {
  previousData: AppData;
  nextData: AppData;
}

export interface AppState {
  loadStatus: 'loading' | 'ready' | 'failed';
  loadError: unknown;
  /** Always equals what the storage holds. Empty until `loadStatus` is `ready`. */
  data: AppData;
  /** Reads the storage and sets `loadStatus`. Never rejects. */
  loadData(): Promise<void>;
  /** Saves and publishes `reduce(data)`. If it throws or the write fails, `data` stays as it was. */
  commitChange(reduce: (data: AppData) => AppData): Promise<Commit>;
  /** Replaces everything but the purchase state. The only write allowed after a failed load. */
  replaceData(replacement: AppData): Promise<Commit>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(adapters: PlatformAdapters): AppStore {
  const persistence = createPersistence(adapters.storage);
  const emptyData = createEmptyAppData(adapters.locale.currencyCode);
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Runs `task` after every earlier task has settled. */
  function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return createStore<AppState>((setState, getState) => {
    async function writeData(nextData: AppData): Promise<Commit> {
      const previousData = getState().data;
      await persistence.saveData(nextData);
      setState({ data: nextData, loadStatus: 'ready', loadError: null });
      if (nextData.photos !== previousData.photos) {
        const previousPaths = previousData.photos.map((photo) => photo.fileUri);
        await deleteUnreferencedPhotoFiles(adapters.documentFiles, previousPaths, nextData.photos);
      }
      return { previousData, nextData };
    }

    return {
      loadStatus: 'loading',
      loadError: null,
      data: emptyData,

      loadData: () =>
        enqueueTask(async () => {
          try {
            const data = (await persistence.loadData()) ?? emptyData;
            await deleteOrphanedPhotoFiles(adapters.documentFiles, data.photos);
            setState({ data, loadStatus: 'ready', loadError: null });
          } catch (loadError) {
            setState({ loadStatus: 'failed', loadError });
          }
        }),

      commitChange: (reduce) =>
        enqueueTask(async () => {
          const { loadStatus, data } = getState();
          if (loadStatus !== 'ready') {
            throw new AppError(
              'storageNotLoaded',
              `cannot commit while loadStatus is ${loadStatus}`,
            );
          }
          return writeData(reduce(data));
        }),

      replaceData: (replacement) =>
        enqueueTask(async () => {
          const { loadStatus, data } = getState();
          if (loadStatus !== 'failed') return writeData(replaceAppData(data, replacement));

          // After a failed load `data` has neither the purchase state nor the old photo files.
          const settings = (await persistence.salvageSettings()) ?? data.settings;
          const commit = await writeData(replaceAppData({ ...data, settings }, replacement));
          await deleteOrphanedPhotoFiles(adapters.documentFiles, replacement.photos);
          return commit;
        }),
    };
  });
}
