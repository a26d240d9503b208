import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { commonStrings } from '@/i18n/common';
import { useActions } from '@/providers/StoreProvider';
import { useCurrentToast, useShowToast } from '@/providers/ToastProvider';
import type { Commit } from '@/store/appStore';
import { ThemedIcon } from '@/ui/components/ThemedIcon';
import { ThemedText } from '@/ui/components/ThemedText';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles, layoutStyles } from '@/ui/theme';
import { ANIMATION_DURATION_MS, layout, radii, spacing } from '@/ui/tokens';

const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

// The card reads the toast from context: `Toast.show` serializes its props, and a commit holds all data.
const TOAST_CONFIG: ToastConfig = { message: () => <ToastCard /> };

function ToastCard(): ReactElement | null {
  const toast = useCurrentToast();
  const styles = useStyles();
  const actions = useActions();
  const showToast = useShowToast();
  const undoCommit = useAsyncHandler(async (commit: Commit) => {
    const { nextData } = await actions.undoCommit(commit);
    if (nextData === commit.previousData)
      showToast({ tone: 'success', text: commonStrings.undone });
  });

  if (!toast) return null;
  const { tone, text, undoableCommit } = toast;
  return (
    <View style={layoutStyles.contentColumn}>
      <View testID="toast" style={styles.card}>
        <ThemedIcon icon={TONE_ICONS[tone]} color="onInverseSurface" size={20} />
        <ThemedText variant="label" color="onInverseSurface" style={styles.text}>
          {text}
        </ThemedText>
        {undoableCommit && (
          <Touchable
            aria-label={commonStrings.undo}
            // The toast's swipe handler would take over any tap that moves by 2 points.
            cancelable={false}
            onPress={() => undoCommit(undoableCommit)}
            style={styles.undoButton}
          >
            <ThemedText variant="sectionTitle" color="onInverseSurface" style={styles.undoLabel}>
              {commonStrings.undo}
            </ThemedText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

interface ToastViewportProps {
  position: 'top' | 'bottom';
  /** The safe-area inset at `position`, if the parent view extends under it. */
  inset?: number;
}

/** Shows the current toast in the focused screen, since a native modal would cover a root one. */
export function ToastViewport({ position, inset = 0 }: ToastViewportProps): ReactElement | null {
  const currentToast = useCurrentToast();
  const showToast = useShowToast();
  const isMotionReduced = useReducedMotion();
  const toast = useIsFocused() ? currentToast : null;

  useEffect(() => {
    if (toast) Toast.show({ type: 'message' });
  }, [toast]);

  if (!toast) return null;
  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={inset + spacing.md}
      bottomOffset={inset + spacing.md}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS }}
      autoHide={false}
      onHide={() => showToast(null)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
  },
  text: { flex: 1, padding: spacing.md },
  undoButton: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
  undoLabel: { textDecorationLine: 'underline' },
}));
