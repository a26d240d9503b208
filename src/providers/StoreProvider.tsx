import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PlatformAdapters } from '@/platform/types';
import { createActions, type AppActions } from '@/store/actions';
import { createAppStore, type AppState, type AppStore } from '@/store/appStore';

import { useRequiredContext } from './useRequiredContext';

interface StoreContextValue {
  adapters: PlatformAdapters;
  store: AppStore;
  actions: AppActions;
}

const StoreContext = createContext<StoreContextValue | null>(null);

export interface StoreProviderProps {
  adapters: PlatformAdapters;
  children: ReactNode;
}

/** Creates the store over `adapters` and starts loading the data. */
export function StoreProvider({ adapters, children }: StoreProviderProps): ReactElement {
  const [value] = useState((): StoreContextValue => {
    const store = createAppStore(adapters);
    return { adapters, store, actions: createActions(store, adapters) };
  });

  useEffect(() => {
    void value.store.getState().loadData();
  }, [value]);

  return <StoreContext value={value}>{children}</StoreContext>;
}

export function useAdapters(): PlatformAdapters {
  return useRequiredContext(StoreContext).adapters;
}

export function useActions(): AppActions {
  return useRequiredContext(StoreContext).actions;
}

export function useAppStore(): AppStore {
  return useRequiredContext(StoreContext).store;
}

/** Subscribes even while the screen is hidden. Screens use `useAppData` instead. */
export function useStoreSelector<T>(select: (state: AppState) => T): T {
  return useStore(useAppStore(), select);
}
