import { findRecord, validateRecord } from './records';
import { photoSchema, type AppData, type Photo } from './schema';

export function collectReferencedPhotoIds(
  data: Pick<AppData, 'materials' | 'products'>,
): Set<string> {
  return new Set([
    ...data.materials.flatMap((material) => material.photoIds),
    ...data.products.flatMap((product) => product.photoId ?? []),
  ]);
}

/**
 * Adds the new ones of `attachedPhotos` and drops every photo that no material or product
 * references. A duplicated product shares its photo with the original, so the photo stays until
 * both are deleted. Returns `data` itself when no photo is added or dropped.
 */
export function reconcilePhotos(data: AppData, attachedPhotos: readonly Photo[] = []): AppData {
  const referencedIds = collectReferencedPhotoIds(data);
  const newPhotos = attachedPhotos
    .filter((photo) => !findRecord(data.photos, photo.id))
    .map((photo) => validateRecord(photoSchema, photo));
  const photos = [...data.photos, ...newPhotos].filter((photo) => referencedIds.has(photo.id));
  const isUnchanged = newPhotos.length === 0 && photos.length === data.photos.length;
  return isUnchanged ? data : { ...data, photos };
}
