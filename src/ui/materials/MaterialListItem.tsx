import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Material } from '@/core/schema';
import { useFormatter } from '@/providers/FormatterProvider';
import { ListItem, type ListItemProps } from '@/ui/components/ListItem';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';

/** A material's thumbnail, name and price. Opens its form unless `onPress` is given. */
export function MaterialListItem({
  material,
  ...itemProps
}: { material: Material } & Partial<ListItemProps>): ReactElement {
  const { formatMaterialPrice } = useFormatter();
  return (
    <ListItem
      leading={<RecordThumbnail record={material} />}
      title={material.name}
      subtitle={formatMaterialPrice(material, material.unitLabel)}
      onPress={() => router.navigate(`/material/${material.id}/edit`)}
      {...itemProps}
    />
  );
}
