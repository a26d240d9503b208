import BottomSheet, { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { commonStrings } from '@/i18n/common';
import { IconButton } from '@/ui/components/IconButton';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedText } from '@/ui/components/ThemedText';
import { createThemedStyles, layoutStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { useStackedLayout } from '@/ui/useStackedLayout';

import { SheetScrollView } from './SheetScrollView';
import { ToastViewport } from './ToastViewport';

/** BottomSheet takes its footer as a component type, so the content reaches it through context. */
const FooterContentContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{useContext(FooterContentContext)}</BottomSheetFooter>;
}

// The default background and handle are screen-reader stops that do nothing.
function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

interface SheetScreenProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Pinned at the bottom, and above the keyboard while it is open. */
  actions: ReactNode;
  /** Disables the swipe to close, which the unsaved-changes guard could not interrupt. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is the whole content of a `transparentModal` route. */
export function SheetScreen({
  title,
  subtitle,
  leading,
  actions,
  hasUnsavedChanges = false,
  children,
}: SheetScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const isStacked = useStackedLayout();
  const [footerHeight, setFooterHeight] = useState(0);

  const footer = (
    <View
      testID="sheet-footer"
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[
        layoutStyles.contentColumn,
        styles.footer,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {actions}
    </View>
  );

  return (
    <GestureHandlerRootView onAccessibilityEscape={closeScreen}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={closeScreen}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <View style={[layoutStyles.contentColumn, styles.sheetColumn]}>
        <FooterContentContext value={footer}>
          <BottomSheet
            accessible={false}
            enablePanDownToClose={!hasUnsavedChanges}
            keyboardBlurBehavior="restore"
            topInset={insets.top + spacing.sm}
            // Leaves horizontal swipes to the chip rows.
            activeOffsetY={[-spacing.sm, spacing.sm]}
            failOffsetX={[-spacing.lg, spacing.lg]}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={SheetFooter}
            onClose={closeScreen}
          >
            <SheetScrollView footerHeight={footerHeight}>
              <View style={styles.header}>
                {!isStacked && leading}
                <View style={layoutStyles.fill}>
                  <ThemedText variant="detailTitle" role="heading" numberOfLines={3}>
                    {title}
                  </ThemedText>
                  {subtitle !== undefined && <SecondaryText>{subtitle}</SecondaryText>}
                </View>
                <IconButton icon={X} label={commonStrings.close} onPress={closeScreen} />
              </View>
              {children}
            </SheetScrollView>
          </BottomSheet>
        </FooterContentContext>
      </View>
      <ToastViewport position="top" inset={insets.top} />
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  sheetColumn: { flex: 1, paddingHorizontal: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.surface,

    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.md, backgroundColor: colors.surface },
}));
