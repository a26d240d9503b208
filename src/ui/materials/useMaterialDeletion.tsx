import { findProductsUsingMaterial } from '@/core/materials';
import type { Material } from '@/core/schema';
import { sortByName } from '@/core/text';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import { commonStrings } from '@/i18n/common';
import { materialStrings } from '@/i18n/materials';
import { useDialogs } from '@/providers/DialogProvider';
import { useActions, useAppStore } from '@/providers/StoreProvider';
import { ListCard } from '@/ui/components/Card';
import { ListItem } from '@/ui/components/ListItem';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';

const MAX_LISTED_PRODUCTS = 30;

/** Returns a handler that deletes `material` after confirmation, or lists the products that use it. */
export function useMaterialDeletion(
  material: Material,
  onDeleted: () => void,
): () => Promise<void> {
  const store = useAppStore();
  const actions = useActions();
  const dialogs = useDialogs();
  const confirmDeletion = useConfirmedDeletion({
    title: commonStrings.deleteTitle(material.name),
    message: materialStrings.deleteMessage,
    successText: materialStrings.deleted,
    performDeletion: () => actions.deleteMaterial(material.id),
    onDeleted,
  });

  return () => {
    const products = sortByName(
      findProductsUsingMaterial(store.getState().data.products, material.id),
    );
    if (products.length === 0) return confirmDeletion();
    const unlistedCount = products.length - MAX_LISTED_PRODUCTS;
    return dialogs.showMessage({
      title: materialStrings.inUseTitle,
      message: materialStrings.inUseMessage(products.length),
      details: (
        <ListCard>
          {products.slice(0, MAX_LISTED_PRODUCTS).map((product) => (
            <ListItem
              key={product.id}
              title={product.name}
              leading={<RecordThumbnail record={product} size={40} />}
            />
          ))}
          {unlistedCount > 0 && <ListItem title={materialStrings.more(unlistedCount)} />}
        </ListCard>
      ),
    });
  };
}
