import { getDateKey } from '@/core/dates';
import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { backupStrings } from '@/i18n/backup';
import { formatFullDate } from '@/i18n/dateFormat';
import { useDialogs } from '@/providers/DialogProvider';
import { useActions, useAdapters, useAppStore } from '@/providers/StoreProvider';
import { useShowToast } from '@/providers/ToastProvider';
import { readBackup, type VerifiedBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';

import { ImportComparison } from './ImportComparison';

/** Returns a handler that picks and verifies a backup, and replaces all data after confirmation. */
export function useBackupImport(): () => Promise<void> {
  const adapters = useAdapters();
  const store = useAppStore();
  const actions = useActions();
  const dialogs = useDialogs();
  const showToast = useShowToast();

  async function pickBackup(): Promise<VerifiedBackup | null> {
    const pickedDocument = await adapters.documentPicker.pickDocument();
    if (!pickedDocument) return null;
    try {
      return await dialogs.runWithProgress(backupStrings.checking, (onProgress) =>
        readBackup(pickedDocument, onProgress),
      );
    } finally {
      await pickedDocument.release();
    }
  }

  function confirmReplacement(backup: VerifiedBackup): Promise<boolean> {
    const { loadStatus, data } = store.getState();
    return dialogs.requestConfirmation({
      title: backupStrings.replaceTitle,
      message: backupStrings.replaceMessage(
        formatFullDate(getDateKey(new Date(backup.exportedAt))),
      ),
      details: (
        <ImportComparison
          backupData={backup.data}
          currentData={loadStatus === 'ready' ? data : null}
        />
      ),
      confirmLabel: backupStrings.replace,
      isDestructive: true,
    });
  }

  return useAsyncHandler(async () => {
    const backup = await pickBackup();
    if (!backup || !(await confirmReplacement(backup))) return;
    await dialogs.runWithProgress(backupStrings.importing, (onProgress) =>
      restoreBackup(adapters, backup, actions.replaceData, onProgress),
    );
    showToast({ tone: 'success', text: backupStrings.imported });
  });
}
