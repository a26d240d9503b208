import Archive from 'lucide-react-native/icons/archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { hasRecords } from '@/core/appData';
import { COLLECTION_NAMES } from '@/core/schema';
import { useAppData } from '@/hooks/useAppData';
import { backupStrings } from '@/i18n/backup';
import { exportStrings } from '@/i18n/exports';
import { useFormatter } from '@/providers/FormatterProvider';
import { ButtonPair } from '@/ui/components/ButtonPair';
import { Card } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconTile } from '@/ui/components/IconTile';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { Section } from '@/ui/components/Section';
import { ThemedText } from '@/ui/components/ThemedText';
import { ValueRow } from '@/ui/components/ValueRow';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';

import { useBackupExport } from './useBackupExport';
import { useBackupImport } from './useBackupImport';
import { useLastBackupText } from './useLastBackupText';

export function BackupScreen(): ReactElement {
  const data = useAppData();
  const { formatNumber } = useFormatter();
  const lastBackupText = useLastBackupText(data.settings);
  const exportBackup = useBackupExport();
  const importBackup = useBackupImport();

  if (!hasRecords(data)) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={Archive}
          title={backupStrings.emptyTitle}
          message={backupStrings.emptyMessage}
          action={{ label: backupStrings.importBackup, variant: 'outlined', onPress: importBackup }}
        />
      </ScrollScreen>
    );
  }

  const actions = (
    <ButtonPair
      secondary={{
        icon: Share,
        label: exportStrings.share,
        onPress: () => exportBackup('shareSheet'),
      }}
      primary={{
        icon: FolderDown,
        label: exportStrings.saveToDirectory,
        onPress: () => exportBackup('directory'),
      }}
    />
  );

  return (
    <ScrollScreen actions={actions}>
      <Card>
        <IconTile icon={Archive} />
        <ThemedText variant="detailTitle">{lastBackupText}</ThemedText>
        <SecondaryText>{backupStrings.explanation}</SecondaryText>
      </Card>
      <Section title={backupStrings.contents}>
        <Card>
          {COLLECTION_NAMES.map((collection) => (
            <ValueRow
              key={collection}
              label={backupStrings.collections[collection]}
              value={formatNumber(data[collection].length)}
            />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
}
