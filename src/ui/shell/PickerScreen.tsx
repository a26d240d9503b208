import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListSearch } from '@/hooks/useListSearch';
import { NoResultsState } from '@/ui/components/NoResultsState';
import { SearchField } from '@/ui/components/SearchField';
import { VirtualList } from '@/ui/components/VirtualList';
import { layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { ScreenContainer } from './ScreenContainer';

interface PickerScreenProps<T> {
  search: ListSearch<T>;
  searchLabel: string;
  getKey: (item: T) => string;
  renderRow: (item: T) => ReactElement;
  /** Pinned under the search field. */
  header?: ReactNode;
  /** Shown when there is nothing to search. */
  emptyState?: ReactNode;
}

/** A search field over a list from which the user chooses one row. */
export function PickerScreen<T>({
  search,
  searchLabel,
  header,
  emptyState,
  ...listProps
}: PickerScreenProps<T>): ReactElement {
  const insets = useSafeAreaInsets();
  const { query, setQuery, results, isEmpty, listRef } = search;

  return (
    <ScreenContainer>
      {!isEmpty && (
        <View style={[layoutStyles.contentColumn, styles.header]}>
          <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
          {header}
        </View>
      )}
      <VirtualList
        ref={listRef}
        items={results}
        emptyState={isEmpty ? emptyState : <NoResultsState onClear={() => setQuery('')} />}
        bottomInset={insets.bottom}
        {...listProps}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
