import { useRef } from 'react';

import { getErrorMessage } from '@/i18n/errors';
import { useShowToast } from '@/providers/ToastProvider';

/** Wraps an event handler: calls made while it runs are ignored, and a failure shows a toast. */
export function useAsyncHandler<Args extends unknown[]>(
  handler: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const showToast = useShowToast();
  const isRunningRef = useRef(false);

  return async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await handler(...args);
    } catch (error) {
      showToast({ tone: 'error', text: getErrorMessage(error) });
    } finally {
      isRunningRef.current = false;
    }
  };
}
