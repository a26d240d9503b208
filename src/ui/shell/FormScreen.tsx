import { Stack } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/ui/components/ActionBar';
import { IconButton } from '@/ui/components/IconButton';
import { layoutStyles } from '@/ui/theme';
import { layout, spacing } from '@/ui/tokens';

import { ToastViewport } from './ToastViewport';

interface FormScreenProps {
  /** Pinned at the bottom, and above the keyboard while it is open. */
  actions: ReactNode;
  /** Shows a delete button in the header. */
  deletion?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function FormScreen({ actions, deletion, children }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);

  return (
    <View style={layoutStyles.fill}>
      {deletion && (
        <Stack.Screen
          options={{ headerRight: () => <IconButton icon={Trash} color="error" {...deletion} /> }}
        />
      )}
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight - insets.bottom + layout.minTouchSize}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.contentColumn, styles.content]}
      >
        <LayoutAnimationConfig skipEntering>{children}</LayoutAnimationConfig>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}>
          {actions}
        </ActionBar>
      </KeyboardStickyView>
      <ToastViewport position="top" />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
