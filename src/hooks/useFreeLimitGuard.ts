import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { canCreateRecord, type LimitedCollection } from '@/core/limits';
import { useAppStore } from '@/providers/StoreProvider';

/**
 * Returns a function that runs `createRecord` if the free limit allows it. Otherwise it opens the
 * Upgrade sheet, and runs `createRecord` when the user returns with the unlock.
 */
export function useFreeLimitGuard(
  collection: LimitedCollection,
): (createRecord: () => void) => void {
  const store = useAppStore();
  const pendingCallbackRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingCallback = pendingCallbackRef.current;
      pendingCallbackRef.current = null;
      if (canCreateRecord(store.getState().data, collection)) pendingCallback?.();
    }, [store, collection]),
  );

  return (createRecord) => {
    if (canCreateRecord(store.getState().data, collection)) {
      createRecord();
    } else {
      pendingCallbackRef.current = createRecord;
      router.navigate({ pathname: '/upgrade', params: { limit: collection } });
    }
  };
}
