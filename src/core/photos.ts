import { indexById } from './records';
import type { AppData, Photo } from './schema';

export function collectReferencedPhotoIds(
  data: Pick<AppData, 'materials' | 'products'>,
): Set<string> {
  return new Set([
    ...data.materials.flatMap((material) => material.photoIds),
    ...data.products.flatMap((product) => product.photoId ?? []),
  ]);
}

/**
 * Adds `attachedPhotos` and drops every photo that no material or product references. A duplicated
 * product shares its photo with the original, so the photo stays until both are deleted.
 */
export function reconcilePhotos(data: AppData, attachedPhotos: readonly Photo[] = []): AppData {
  const referencedIds = collectReferencedPhotoIds(data);
  const photosById = indexById([...data.photos, ...attachedPhotos]);
  return { ...data, photos: [...photosById.values()].filter(({ id }) => referencedIds.has(id)) };
}
