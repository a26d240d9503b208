import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { CardSegment } from './Card';

/** The default anchoring would scroll the list when a search changes its first rows. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface VirtualListProps<T> extends Pick<
  FlashListProps<T>,
  'onEndReached' | 'renderScrollComponent'
> {
  items: readonly T[];
  getKey: (item: T) => string;
  renderRow: (item: T) => ReactElement;
  /** Splits the rows into one card per run of equal keys, each under its own header. */
  grouping?: { getGroupKey: (item: T) => string; renderHeader: (groupKey: string) => ReactElement };
  header?: ReactNode;
  emptyState?: ReactNode;
  bottomInset?: number;
  ref?: Ref<FlashListRef<T>>;
}

/** A virtualized list whose rows form cards. */
export function VirtualList<T>({
  items,
  getKey,
  renderRow,
  grouping,
  header,
  emptyState,
  bottomInset = 0,
  ...listProps
}: VirtualListProps<T>): ReactElement {
  function isGroupBoundary(item: T, neighbor: T | undefined): boolean {
    return (
      neighbor === undefined || grouping?.getGroupKey(item) !== grouping?.getGroupKey(neighbor)
    );
  }

  function renderItem({ item, index }: { item: T; index: number }): ReactElement {
    const isFirst = isGroupBoundary(item, items[index - 1]);
    return (
      <View style={layoutStyles.contentColumn}>
        {isFirst && grouping && (
          <View style={index > 0 && styles.laterGroupHeader}>
            {grouping.renderHeader(grouping.getGroupKey(item))}
          </View>
        )}
        <CardSegment isFirst={isFirst} isLast={isGroupBoundary(item, items[index + 1])}>
          {renderRow(item)}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={<View style={layoutStyles.contentColumn}>{header}</View>}
      ListEmptyComponent={<View style={layoutStyles.contentColumn}>{emptyState}</View>}
      contentContainerStyle={{ paddingBottom: spacing.xl + bottomInset }}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ laterGroupHeader: { marginTop: spacing.md } });
