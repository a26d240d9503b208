import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { commonStrings } from '@/i18n/common';
import { useDialogs } from '@/providers/DialogProvider';

import { useCloseScreen } from './useCloseScreen';

/** Asks before a screen with unsaved changes closes. Returns a function that closes without asking. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const closeScreen = useCloseScreen();
  const isBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldClose =
      isBypassedRef.current ||
      (await dialogs.requestConfirmation({
        title: commonStrings.discardTitle,
        message: commonStrings.discardMessage,
        confirmLabel: commonStrings.discard,
        dismissLabel: commonStrings.keepEditing,
        isDestructive: true,
      }));
    if (shouldClose) navigation.dispatch(data.action);
  });

  return () => {
    isBypassedRef.current = true;
    Keyboard.dismiss();
    closeScreen();
  };
}
