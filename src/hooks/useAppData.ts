import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import type { AppData } from '@/core/schema';
import { useAppStore } from '@/providers/StoreProvider';

/** Returns the current data while the screen is focused. A hidden screen catches up on focus. */
export function useAppData(): AppData {
  const store = useAppStore();
  const navigation = useNavigation();
  const [data, setData] = useState(() => store.getState().data);

  useEffect(() => {
    function syncData(): void {
      if (navigation.isFocused()) setData(store.getState().data);
    }
    syncData();
    const unsubscribeFromStore = store.subscribe(syncData);
    const unsubscribeFromFocus = navigation.addListener('focus', syncData);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }, [store, navigation]);

  return data;
}
