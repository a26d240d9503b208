import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/ui/theme';
import { layout, spacing } from '@/ui/tokens';

import { SecondaryText } from './SecondaryText';
import { ThemedText } from './ThemedText';

/** At a larger scale, a one-word title no longer fits beside the action on a small phone. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** Controls pinned under the title, such as a search field. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function ScreenHeader({
  title,
  subtitle,
  action,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      <View style={styles.titleRow}>
        <ThemedText
          variant="tabTitle"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={layoutStyles.fill}
        >
          {title}
        </ThemedText>
        {action}
      </View>
      {subtitle !== undefined && <SecondaryText style={styles.subtitle}>{subtitle}</SecondaryText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.md },
  subtitle: { marginTop: -spacing.md },
  titleRow: {
    minHeight: layout.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
