import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import type { Product } from '@/core/schema';
import { useAppData } from '@/hooks/useAppData';
import { useListSearch } from '@/hooks/useListSearch';
import { productStrings } from '@/i18n/products';
import { saleStrings } from '@/i18n/sales';
import { useFormatter } from '@/providers/FormatterProvider';
import { selectLastSoldProductSearchIndex } from '@/store/selectors';
import { EmptyState } from '@/ui/components/EmptyState';
import { ListItem } from '@/ui/components/ListItem';
import { PriceTag } from '@/ui/components/PriceTag';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import { PickerScreen } from '@/ui/shell/PickerScreen';

function ProductOption({ product }: { product: Product }): ReactElement {
  const priceText = useFormatter().formatMoney(product.sellingPrice);
  const hasPrice = product.sellingPrice > 0;
  return (
    <ListItem
      leading={<RecordThumbnail record={product} />}
      title={product.name}
      subtitle={productStrings.stockLevel(product.finishedStock)}
      trailing={hasPrice && <PriceTag text={priceText} />}
      trailingAmount={priceText}
      accessibilityDetails={[hasPrice && priceText]}
      onPress={() => router.replace(`/product/${product.id}/sell`)}
    />
  );
}

/** The first step of Sold! in the tab bar: the products, last sold first. */
export function ProductPickerScreen(): ReactElement {
  const search = useListSearch(selectLastSoldProductSearchIndex(useAppData()));
  return (
    <PickerScreen
      search={search}
      searchLabel={productStrings.search}
      getKey={(product) => product.id}
      renderRow={(product) => <ProductOption product={product} />}
      emptyState={
        <EmptyState
          icon={Tag}
          title={saleStrings.pickerEmptyTitle}
          message={saleStrings.pickerEmptyMessage}
          action={{
            label: productStrings.addFirst,
            icon: Plus,
            onPress: () => router.replace('/product/new'),
          }}
        />
      }
    />
  );
}
