import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppError } from '@/core/errors';
import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import { backupStrings } from '@/i18n/backup';
import { commonStrings } from '@/i18n/common';
import { getErrorMessage } from '@/i18n/errors';
import { recoveryStrings } from '@/i18n/recovery';
import { useActions, useAdapters, useAppStore, useStoreSelector } from '@/providers/StoreProvider';
import { useShowToast } from '@/providers/ToastProvider';
import { exportStoredText } from '@/services/exports/storedText';
import { useBackupImport } from '@/ui/backup/useBackupImport';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { useFileExport } from '@/ui/exports/useFileExport';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';

export function LoadFailureScreen(): ReactElement {
  const adapters = useAdapters();
  const store = useAppStore();
  const actions = useActions();
  const showToast = useShowToast();
  const loadError = useStoreSelector((state) => state.loadError);
  const importBackup = useBackupImport();
  const exportFile = useFileExport();

  const retryLoad = useAsyncHandler(async () => {
    await store.getState().loadData();
    if (store.getState().loadStatus === 'failed')
      showToast({ tone: 'error', text: recoveryStrings.stillFailing });
  });
  const startFresh = useConfirmedDeletion({
    title: recoveryStrings.startFreshTitle,
    message: recoveryStrings.startFreshMessage,
    confirmLabel: recoveryStrings.startFreshConfirm,
    successText: recoveryStrings.startedFresh,
    performDeletion: actions.deleteAllData,
  });

  return (
    <ScrollScreen navigationBar="none">
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={recoveryStrings.title}
        message={
          loadError instanceof AppError ? getErrorMessage(loadError) : recoveryStrings.readFailure
        }
      />
      <Button label={commonStrings.tryAgain} onPress={retryLoad} />
      <Button variant="outlined" label={backupStrings.importBackup} onPress={importBackup} />
      <Button
        variant="outlined"
        label={recoveryStrings.shareStoredText}
        onPress={() => exportFile(() => exportStoredText(adapters))}
      />
      <Button variant="destructive" label={recoveryStrings.startFresh} onPress={startFresh} />
    </ScrollScreen>
  );
}
