import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { Commit } from '@/store/appStore';

import { announceText } from './announceText';
import { useAdapters, useAppStore } from './StoreProvider';
import { useRequiredContext } from './useRequiredContext';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;

export interface ToastMessage {
  tone: 'success' | 'warning' | 'error';
  text: string;
  /** Offers Undo for this commit. The toast is withdrawn at the next commit. */
  undoableCommit?: Commit;
}

/** Replaces the current toast, with a haptic and an announcement. Null hides it. */
type ShowToast = (toast: ToastMessage | null) => void;

const CurrentToastContext = createContext<ToastMessage | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** Holds the current toast above the screens, so that it outlives the sheet that showed it. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const adapters = useAdapters();
  const store = useAppStore();
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const showToast = useCallback<ShowToast>(
    (nextToast) => {
      setToast(nextToast);
      if (!nextToast) return;
      adapters.playHaptic(nextToast.tone);
      announceText(nextToast.text);
    },
    [adapters],
  );

  useEffect(() => {
    if (!toast) return;
    const isBrief = toast.tone === 'success' && !toast.undoableCommit;
    const timeoutId = setTimeout(
      () => setToast(null),
      isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  useEffect(() => store.subscribe(() => setToast(null)), [store]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}

export function useCurrentToast(): ToastMessage | null {
  return useContext(CurrentToastContext);
}
