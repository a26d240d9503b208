import { AppError } from '@/core/errors';
import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { backupStrings } from '@/i18n/backup';
import type { ExportedFile } from '@/platform/types';
import { useDialogs } from '@/providers/DialogProvider';
import { useActions, useAdapters, useAppStore } from '@/providers/StoreProvider';
import { useShowToast } from '@/providers/ToastProvider';
import { exportBackup } from '@/services/backup/exportBackup';

type BackupDestination = 'directory' | 'shareSheet';

/** Returns a handler that creates a backup, delivers it, and records the time if it was saved. */
export function useBackupExport(): (destination: BackupDestination) => Promise<void> {
  const adapters = useAdapters();
  const store = useAppStore();
  const actions = useActions();
  const dialogs = useDialogs();
  const showToast = useShowToast();

  async function createBackup(includePhotos: boolean): Promise<ExportedFile> {
    const { file, missingPhotoCount } = await dialogs.runWithProgress(
      backupStrings.creating,
      (onProgress) => exportBackup(adapters, store.getState().data, { includePhotos, onProgress }),
    );
    if (missingPhotoCount > 0) {
      await dialogs.showMessage({
        title: backupStrings.missingPhotosTitle,
        message: backupStrings.missingPhotosMessage(missingPhotoCount),
      });
    }
    return file;
  }

  /** Returns null when the photos do not fit and the user declines a backup without them. */
  async function createBackupWithinLimits(): Promise<ExportedFile | null> {
    try {
      return await createBackup(true);
    } catch (error) {
      if (!(error instanceof AppError && error.code === 'backupTooLarge')) throw error;
    }
    const isConfirmed = await dialogs.requestConfirmation({
      title: backupStrings.tooLargeTitle,
      message: backupStrings.tooLargeMessage,
      confirmLabel: backupStrings.withoutPhotos,
    });
    return isConfirmed ? createBackup(false) : null;
  }

  /** Returns whether the file was saved. The share sheet cannot tell, so the user is asked. */
  async function deliverBackup(
    file: ExportedFile,
    destination: BackupDestination,
  ): Promise<boolean> {
    if (destination === 'directory')
      return (await adapters.sharing.saveToDirectory(file)) === 'saved';
    await adapters.sharing.shareFile(file);
    return dialogs.requestConfirmation({
      title: backupStrings.confirmSavedTitle,
      message: backupStrings.confirmSavedMessage,
      confirmLabel: backupStrings.confirmSaved,
      dismissLabel: backupStrings.notSaved,
    });
  }

  return useAsyncHandler(async (destination) => {
    const file = await createBackupWithinLimits();
    if (!file || !(await deliverBackup(file, destination))) return;
    await actions.updateSettings({ lastBackupAt: adapters.getCurrentTime().toISOString() });
    showToast({ tone: 'success', text: backupStrings.saved });
  });
}
