import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useRef, type ReactElement } from 'react';

import type { Material } from '@/core/schema';
import { useAppData } from '@/hooks/useAppData';
import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { shoppingStrings } from '@/i18n/shopping';
import { useFormatter } from '@/providers/FormatterProvider';
import { useAdapters } from '@/providers/StoreProvider';
import { selectLowStockMaterials } from '@/store/selectors';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';
import { ScreenHeader } from '@/ui/components/ScreenHeader';
import { VirtualList } from '@/ui/components/VirtualList';
import { formatStockAndPrice } from '@/ui/materials/stockLabels';
import { ScreenContainer } from '@/ui/shell/ScreenContainer';

import { ShoppingRow } from './ShoppingRow';
import { useRestockDrafts } from './useRestockDrafts';

export function ShoppingScreen(): ReactElement {
  const materials = selectLowStockMaterials(useAppData());
  const { sharing } = useAdapters();
  const formatter = useFormatter();
  const listRef = useRef<FlashListRef<Material>>(null);
  useScrollToTop(listRef);

  const { drafts, updateDraft } = useRestockDrafts();

  const shareList = useAsyncHandler(() => {
    const lines = materials.map(
      (material) => `• ${material.name} (${formatStockAndPrice(material, formatter)})`,
    );
    return sharing.shareMessage([shoppingStrings.title, ...lines].join('\n'));
  });

  const hasMaterials = materials.length > 0;
  return (
    <ScreenContainer navigationBar="tabBar">
      <ScreenHeader
        title={shoppingStrings.title}
        subtitle={hasMaterials ? shoppingStrings.summary(materials.length) : undefined}
        action={
          hasMaterials && (
            <IconButton
              icon={Share}
              variant="outlined"
              label={shoppingStrings.share}
              onPress={shareList}
            />
          )
        }
      />
      <VirtualList
        ref={listRef}
        items={materials}
        getKey={(material) => material.id}
        renderRow={(material) => (
          <ShoppingRow
            material={material}
            draft={drafts.get(material.id)}
            onDraftChange={updateDraft}
          />
        )}
        emptyState={
          <EmptyState
            icon={ShoppingBasket}
            title={shoppingStrings.emptyTitle}
            message={shoppingStrings.emptyMessage}
            action={{
              label: shoppingStrings.viewMaterials,
              variant: 'outlined',
              onPress: () => router.navigate('/materials'),
            }}
          />
        }
      />
    </ScreenContainer>
  );
}
