import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { exportStrings } from '@/i18n/exports';
import type { ExportedFile } from '@/platform/types';
import { useDialogs } from '@/providers/DialogProvider';
import { useAdapters } from '@/providers/StoreProvider';
import { useShowToast } from '@/providers/ToastProvider';

/** Returns a handler that creates a file behind a progress dialog and offers to share or save it. */
export function useFileExport(): (createFile: () => Promise<ExportedFile>) => Promise<void> {
  const { sharing } = useAdapters();
  const dialogs = useDialogs();
  const showToast = useShowToast();

  return useAsyncHandler(async (createFile) => {
    const file = await dialogs.runWithProgress(exportStrings.creating, createFile);
    const choice = await dialogs.requestChoice(
      { title: exportStrings.readyTitle, message: file.fileName },
      [
        { value: 'share', label: exportStrings.share },
        { value: 'save', label: exportStrings.saveToDirectory },
      ],
    );
    if (choice === 'share') await sharing.shareFile(file);
    if (choice === 'save' && (await sharing.saveToDirectory(file)) === 'saved') {
      showToast({ tone: 'success', text: exportStrings.saved });
    }
  });
}
