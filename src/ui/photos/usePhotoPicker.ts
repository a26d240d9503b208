import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';

import type { Photo } from '@/core/schema';
import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { photoStrings } from '@/i18n/photos';
import { useDialogs } from '@/providers/DialogProvider';
import { useAdapters, useAppStore } from '@/providers/StoreProvider';
import { deleteUnreferencedPhotoFiles, importPhotos } from '@/services/photoStorage';

export type PhotoSource = 'camera' | 'library';

export interface PhotoFieldProps {
  photos: Photo[];
  onChange: (photos: Photo[]) => void;
}

/**
 * Returns a handler that picks photos, up to `maxCount` in all, and writes their files. When the
 * form unmounts, the files that no saved record references are deleted.
 */
export function usePhotoPicker(
  { photos, onChange }: PhotoFieldProps,
  maxCount: number,
): (source: PhotoSource) => Promise<void> {
  const adapters = useAdapters();
  const store = useAppStore();
  const dialogs = useDialogs();
  const writtenPathsRef = useRef<string[]>([]);
  const freeSlotCount = maxCount - photos.length;

  async function addPhotos(uris: string[]): Promise<void> {
    if (uris.length === 0) return;
    let nextPhotos = photos;
    await dialogs.runWithProgress(photoStrings.adding, () =>
      importPhotos(adapters, uris, freeSlotCount, (photo) => {
        writtenPathsRef.current.push(photo.fileUri);
        nextPhotos = [...nextPhotos, photo];
        onChange(nextPhotos);
      }),
    );
  }

  async function explainDeniedAccess(source: PhotoSource): Promise<void> {
    const content =
      source === 'camera'
        ? { title: photoStrings.cameraDeniedTitle, message: photoStrings.cameraDeniedMessage }
        : { title: photoStrings.libraryDeniedTitle, message: photoStrings.libraryDeniedMessage };
    const choice = await dialogs.requestChoice(content, [
      { value: 'settings', label: photoStrings.openSettings },
      { value: 'library', label: photoStrings.chooseFromLibrary },
    ]);
    if (choice === 'settings') await adapters.openSystemSettings();
    if (choice === 'library') await pickPhotos('library');
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    const { imagePicker } = adapters;
    const result = await (source === 'camera'
      ? imagePicker.pickFromCamera()
      : imagePicker.pickFromLibrary(freeSlotCount));
    if (result.status === 'picked') await addPhotos(result.uris);
    if (result.status === 'denied') await explainDeniedAccess(source);
  }

  const addPendingPhotos = useAsyncHandler(async () =>
    addPhotos(await adapters.imagePicker.takePendingUris()),
  );
  const recoverPendingPhotos = useEffectEvent(() => freeSlotCount > 0 && addPendingPhotos());

  useEffect(() => {
    void recoverPendingPhotos();
    const writtenPaths = writtenPathsRef.current;
    return () => {
      const savedPhotos = store.getState().data.photos;
      void deleteUnreferencedPhotoFiles(adapters.documentFiles, writtenPaths, savedPhotos);
    };
  }, [adapters, store]);

  return useAsyncHandler(pickPhotos);
}
