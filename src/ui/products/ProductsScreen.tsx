import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';

import { buildSearchIndex } from '@/core/search';
import { useAppData } from '@/hooks/useAppData';
import { useListSearch } from '@/hooks/useListSearch';
import { productStrings } from '@/i18n/products';
import {
  selectProductPricing,
  selectProductSearchIndex,
  selectSoldOutProducts,
  selectUnprofitableProducts,
} from '@/store/selectors';
import { RemovableChip } from '@/ui/components/Chip';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';
import { NoResultsState } from '@/ui/components/NoResultsState';
import { ScreenHeader } from '@/ui/components/ScreenHeader';
import { SearchField } from '@/ui/components/SearchField';
import { VirtualList } from '@/ui/components/VirtualList';
import { ScreenContainer } from '@/ui/shell/ScreenContainer';

import { ProductRow } from './ProductRow';
import { useNewProductAction } from './useNewProductAction';

const FILTERS = [
  { name: 'soldOut', label: productStrings.filters.soldOut, selectProducts: selectSoldOutProducts },
  {
    name: 'unprofitable',
    label: productStrings.filters.unprofitable,
    selectProducts: selectUnprofitableProducts,
  },
];

/** `filterName` is set by the "See all" links on Home. */
export function ProductsScreen({ filterName }: { filterName?: string }): ReactElement {
  const data = useAppData();
  const openNewProduct = useNewProductAction();
  const hasProducts = data.products.length > 0;

  const filter = FILTERS.find(({ name }) => name === filterName);
  const searchIndex = useMemo(
    () =>
      filter
        ? buildSearchIndex(filter.selectProducts(data), ({ name }) => name)
        : selectProductSearchIndex(data),
    [data, filter],
  );
  const { query, setQuery, results, listRef } = useListSearch(searchIndex);

  function clearFilters(): void {
    setQuery('');
    router.setParams({ filter: undefined });
  }

  const emptyState = (
    <EmptyState
      icon={Package}
      title={productStrings.emptyTitle}
      message={productStrings.emptyMessage}
      action={{ label: productStrings.addFirst, icon: Plus, onPress: openNewProduct }}
    />
  );

  return (
    <ScreenContainer navigationBar="tabBar">
      <ScreenHeader
        title={productStrings.title}
        action={
          <IconButton
            icon={Plus}
            variant="filled"
            label={productStrings.add}
            onPress={openNewProduct}
          />
        }
      >
        {hasProducts && (
          <SearchField label={productStrings.search} value={query} onChangeText={setQuery} />
        )}
        {filter && (
          <RemovableChip
            label={filter.label}
            accessibilityLabel={productStrings.clearFilter(filter.label)}
            onPress={clearFilters}
          />
        )}
      </ScreenHeader>
      <VirtualList
        ref={listRef}
        items={results}
        getKey={(product) => product.id}
        renderRow={(product) => (
          <ProductRow product={product} pricing={selectProductPricing(data, product)} />
        )}
        emptyState={hasProducts ? <NoResultsState onClear={clearFilters} /> : emptyState}
      />
    </ScreenContainer>
  );
}
