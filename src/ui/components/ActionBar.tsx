import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

/** Holds a screen's main action at the bottom, above the home indicator. */
export function ActionBar({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      testID="action-bar"
      onLayout={onLayout}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View style={[layoutStyles.contentColumn, styles.content]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  content: { paddingVertical: spacing.md, gap: spacing.sm },
}));
