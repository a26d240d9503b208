import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import { ThemedText } from './ThemedText';

interface DialogCardProps {
  title: string;
  /** Called for Android Back and the VoiceOver escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal card over every screen. */
export function DialogCard({ title, onRequestClose, children }: DialogCardProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const content = (
    <View
      onAccessibilityEscape={onRequestClose}
      style={[
        styles.scrim,
        { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <View testID="dialog" role="alertdialog" style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <ThemedText variant="detailTitle" role="heading">
            {title}
          </ThemedText>
          {children}
        </ScrollView>
      </View>
    </View>
  );

  // iOS cannot present a Modal from the root while a modal screen is presented.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { padding: spacing.xl, gap: spacing.md },
}));
