import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import { getDateKey } from '@/core/dates';

import { useAdapters } from './StoreProvider';
import { useRequiredContext } from './useRequiredContext';

/** Polling, unlike a timer set for midnight, also follows a change of clock or time zone. */
const POLL_INTERVAL_MS = 10_000;

const TodayContext = createContext<string | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const adapters = useAdapters();
  const [todayKey, setTodayKey] = useState(() => getDateKey(adapters.getCurrentTime()));

  useEffect(() => {
    const refreshDate = (): void => setTodayKey(getDateKey(adapters.getCurrentTime()));
    const intervalId = setInterval(refreshDate, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [adapters]);

  return <TodayContext value={todayKey}>{children}</TodayContext>;
}

/** Returns today's date key, which advances while the app runs. */
export function useTodayKey(): string {
  return useRequiredContext(TodayContext);
}
