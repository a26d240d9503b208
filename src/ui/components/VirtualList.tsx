import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { layoutStyles } from '@/ui/theme';
import { ANIMATION_DURATION_MS, layout, spacing } from '@/ui/tokens';

import { CardSegment } from './Card';
import { ListCell } from './ListCell';

/** The default anchoring would scroll the list when a search changes its first rows. */
const NO_SCROLL_ANCHORING = { disabled: true };

const CHANGED_LIST_OPACITY = 0.6;

/** Keeps the last rows, and a focused field with the button below it, above the keyboard. */
function ListScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={2 * layout.listItemHeight} {...props} />;
}

interface VirtualListProps<T> extends Pick<FlashListProps<T>, 'onEndReached'> {
  items: readonly T[];
  getKey: (item: T) => string;
  renderRow: (item: T) => ReactElement;
  /** Splits the rows into one card per run of equal keys, each under its own header. */
  grouping?: { getGroupKey: (item: T) => string; renderHeader: (groupKey: string) => ReactElement };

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
  emptyState,
  bottomInset = 0,
  ...listProps
}: VirtualListProps<T>): ReactElement {
  // Rows are recycled, so the whole list fades in when rows are added or removed.
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(CHANGED_LIST_OPACITY);
    opacity.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [opacity, items.length]);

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
    <Animated.View style={[layoutStyles.fill, { opacity }]}>
      <FlashList
        renderScrollComponent={ListScrollView}
        CellRendererComponent={ListCell}
        data={items}
        drawDistance={2 * layout.listItemHeight}
        keyExtractor={getKey}
        renderItem={renderItem}

        ListEmptyComponent={<View style={layoutStyles.contentColumn}>{emptyState}</View>}
        contentContainerStyle={{ paddingBottom: spacing.xl + bottomInset }}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        {...listProps}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ laterGroupHeader: { marginTop: spacing.md } });
