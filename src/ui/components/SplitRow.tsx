import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/tokens';
import { useStackedLayout } from '@/ui/useStackedLayout';

const MIN_MAIN_WIDTH = 116;

interface SplitRowProps {
  children: ReactNode;
  trailing?: ReactNode;
  hasLongContent?: boolean;
}

/** Main content beside trailing content, which moves below it when the two do not fit. */
export function SplitRow({ children, trailing, hasLongContent }: SplitRowProps): ReactElement {
  const isStacked = useStackedLayout(hasLongContent);
  return (
    <View style={styles.row}>
      <View style={[styles.main, isStacked && styles.stackedMain]}>{children}</View>
      {trailing ? (
        <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // Yoga wraps on `minWidth`, but ignores the `flexBasis` of a line's only flexible child.
  main: { flex: 1, minWidth: MIN_MAIN_WIDTH },
  stackedMain: { minWidth: '100%' },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: spacing.xs },
  stackedTrailing: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
