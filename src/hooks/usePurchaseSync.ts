import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getErrorMessage } from '@/i18n/errors';
import { useActions, useAdapters, useAppStore } from '@/providers/StoreProvider';
import { useShowToast } from '@/providers/ToastProvider';

/** Applies an owned unlock at launch and on each return to the foreground. Never removes one. */
export function usePurchaseSync(): void {
  const { billing } = useAdapters();
  const store = useAppStore();
  const actions = useActions();
  const showToast = useShowToast();

  useEffect(() => {
    async function syncPurchase(): Promise<void> {
      // Runs when already unlocked too, because it retries a failed acknowledgement.
      const { status } = await billing.checkOwnership();
      if (status !== 'ok' || store.getState().data.settings.proUnlocked) return;
      try {
        await actions.updateSettings({ proUnlocked: true });
      } catch (error) {
        showToast({ tone: 'error', text: getErrorMessage(error) });
      }
    }

    void syncPurchase();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void syncPurchase();
    });
    return () => subscription.remove();
  }, [billing, store, actions, showToast]);
}
