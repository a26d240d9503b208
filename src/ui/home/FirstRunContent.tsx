import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AppData } from '@/core/schema';
import { homeStrings } from '@/i18n/home';
import { useBackupImport } from '@/ui/backup/useBackupImport';
import { Button } from '@/ui/components/Button';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedIcon } from '@/ui/components/ThemedIcon';
import { ThemedText } from '@/ui/components/ThemedText';
import { spacing } from '@/ui/tokens';

import { SetupSteps } from './SetupSteps';
import { WelcomeIllustration } from './WelcomeIllustration';

export function FirstRunContent({ data }: { data: AppData }): ReactElement {
  const importBackup = useBackupImport();
  return (
    <>
      <WelcomeIllustration />
      <ThemedText variant="detailTitle" role="heading" style={styles.tagline}>
        {homeStrings.tagline}
      </ThemedText>
      <SetupSteps data={data} />
      <View>
        <Button variant="text" label={homeStrings.importBackup} onPress={importBackup} />
        <View style={styles.privacyNote}>
          <ThemedIcon icon={Lock} color="textSecondary" size={14} />
          <SecondaryText variant="caption">{homeStrings.privacyNote}</SecondaryText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tagline: { marginTop: spacing.xs },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
