import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { ScreenContainer, type ScreenContainerProps } from './ScreenContainer';

interface ScrollScreenProps extends ScreenContainerProps {
  /** Pinned above the scrolling content. */
  header?: ReactNode;
}

export function ScrollScreen({
  header,
  children,
  ...containerProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const padding = {
    paddingTop: header ? 0 : spacing.sm,
    paddingBottom: spacing.xl + insets.bottom,
  };

  return (
    <ScreenContainer {...containerProps}>
      {header}
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[layoutStyles.contentColumn, styles.content, padding]}
      >
        {children}
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
