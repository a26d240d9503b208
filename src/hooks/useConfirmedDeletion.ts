import { commonStrings } from '@/i18n/common';
import { useDialogs } from '@/providers/DialogProvider';
import { useShowToast } from '@/providers/ToastProvider';

import { useAsyncHandler } from './useAsyncHandler';

interface DeletionOptions {
  title: string;
  message: string;
  /** Defaults to Delete. */
  confirmLabel?: string;
  successText: string;
  performDeletion: () => Promise<unknown>;
  onDeleted?: () => void;
}

/** Returns a handler that asks for confirmation, deletes, and reports the outcome in a toast. */
export function useConfirmedDeletion({
  title,
  message,
  confirmLabel = commonStrings.delete,
  successText,
  performDeletion,
  onDeleted,
}: DeletionOptions): () => Promise<void> {
  const dialogs = useDialogs();
  const showToast = useShowToast();

  return useAsyncHandler(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title,
      message,
      confirmLabel,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await performDeletion();
    onDeleted?.();
    showToast({ tone: 'success', text: successText });
  });
}
