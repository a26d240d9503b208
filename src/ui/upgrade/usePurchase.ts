import { useState } from 'react';

import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { upgradeStrings } from '@/i18n/upgrade';
import { announceText } from '@/providers/announceText';
import { useActions, useAdapters } from '@/providers/StoreProvider';

export type PurchaseFailure = keyof typeof upgradeStrings.notices;

type PurchaseOperation = 'buy' | 'restore';

interface Purchase {
  runningOperation: PurchaseOperation | null;
  /** Why the last operation did not unlock the app. */
  failure: PurchaseFailure | null;
  runOperation: (operation: PurchaseOperation) => Promise<void>;
}

export function usePurchase(): Purchase {
  const adapters = useAdapters();
  const actions = useActions();
  const [runningOperation, setRunningOperation] = useState<PurchaseOperation | null>(null);
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);

  const runOperation = useAsyncHandler(async (operation: PurchaseOperation) => {
    setFailure(null);
    setRunningOperation(operation);
    const result = await adapters.billing[operation]();
    setRunningOperation(null);

    if (result.status === 'ok') {
      await actions.updateSettings({ proUnlocked: true });
      adapters.playHaptic('success');
      announceText(upgradeStrings.unlockedMessage);
    } else {
      const nextFailure =
        result.status === 'cancelled' ? (result.reason ?? 'cancelled') : 'unavailable';
      setFailure(nextFailure);
      announceText(upgradeStrings.notices[nextFailure]);
    }
  });

  return { runningOperation, failure, runOperation };
}
