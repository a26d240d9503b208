import type { ReactElement } from 'react';

import { useAdapters, useStoreSelector } from '@/providers/StoreProvider';
import { selectPhotosById } from '@/store/selectors';
import { Thumbnail } from '@/ui/components/Thumbnail';

interface RecordThumbnailProps {
  /** A material, a product, or only the name of a deleted product. */
  record: { name: string; photoId?: string; photoIds?: readonly string[] };
  size?: number;
}

export function RecordThumbnail({ record, size }: RecordThumbnailProps): ReactElement {
  const { documentFiles } = useAdapters();
  const photoId = record.photoId ?? record.photoIds?.[0];
  const photo = useStoreSelector(({ data }) =>
    photoId === undefined ? undefined : selectPhotosById(data).get(photoId),
  );
  return (
    <Thumbnail
      name={record.name}
      uri={photo && documentFiles.resolveUri(photo.fileUri)}
      size={size}
    />
  );
}
