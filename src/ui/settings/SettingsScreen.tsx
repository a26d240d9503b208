import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppData } from '@/hooks/useAppData';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import { backupStrings } from '@/i18n/backup';
import { screenTitles } from '@/i18n/screenTitles';
import { settingsStrings } from '@/i18n/settings';
import { useActions, useAdapters } from '@/providers/StoreProvider';
import { useBackupImport } from '@/ui/backup/useBackupImport';
import { useLastBackupText } from '@/ui/backup/useLastBackupText';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { Section } from '@/ui/components/Section';
import { ExportSection } from '@/ui/exports/ExportSection';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';
import { spacing } from '@/ui/tokens';
import { PlanCard } from '@/ui/upgrade/PlanCard';

import { CostingSection } from './CostingSection';

export function SettingsScreen(): ReactElement {
  const data = useAppData();
  const { appVersion } = useAdapters();
  const actions = useActions();
  const lastBackupText = useLastBackupText(data.settings);
  const importBackup = useBackupImport();
  const deleteAllData = useConfirmedDeletion({
    title: settingsStrings.deleteAllTitle,
    message: settingsStrings.deleteAllMessage,
    confirmLabel: settingsStrings.deleteAllConfirm,
    successText: settingsStrings.deletedAll,
    performDeletion: actions.deleteAllData,
  });

  return (
    <ScrollScreen>
      <PlanCard data={data} />
      <CostingSection settings={data.settings} />
      <Section title={backupStrings.section}>
        <ListCard>
          <MenuItem
            icon={Archive}
            title={backupStrings.exportBackup}
            subtitle={lastBackupText}
            value="ZIP"
            onPress={() => router.navigate('/settings/backup')}
          />
          <MenuItem
            icon={ArchiveRestore}
            title={backupStrings.importBackup}
            value="ZIP"
            onPress={importBackup}
          />
        </ListCard>
      </Section>
      <ExportSection data={data} />
      <Section title={settingsStrings.yourData}>
        <ListCard>
          <MenuItem
            icon={ShieldCheck}
            title={screenTitles.privacy}
            onPress={() => router.navigate('/settings/privacy')}
          />
        </ListCard>
        <Button
          variant="destructive"
          icon={Trash}
          label={settingsStrings.deleteAll}
          onPress={deleteAllData}
        />
      </Section>
      <SecondaryText variant="caption" align="center" style={styles.version}>
        {settingsStrings.version(appVersion)}
      </SecondaryText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: spacing.sm } });
