import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { commonStrings } from '@/i18n/common';
import {
  useCurrentDialog,
  type ChoiceDialog,
  type ProgressDialog,
} from '@/providers/DialogProvider';
import { useFormatter } from '@/providers/FormatterProvider';
import { Button, type ButtonVariant } from '@/ui/components/Button';
import { DialogCard } from '@/ui/components/DialogCard';
import { ProgressBar } from '@/ui/components/ProgressBar';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedText } from '@/ui/components/ThemedText';
import { layoutStyles, useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

function getChoiceVariant(isDestructive: boolean, index: number): ButtonVariant {
  if (isDestructive) return 'destructive';
  return index === 0 ? 'primary' : 'outlined';
}

function ChoiceDialogBody({ dialog }: { dialog: ChoiceDialog }): ReactElement {
  const { message, details, choices, dismissLabel = commonStrings.cancel, close } = dialog;
  return (
    <>
      <ThemedText color="textSecondary">{message}</ThemedText>
      {details}
      <View style={styles.buttons}>
        {choices.map(({ label, isDestructive = false }, index) => (
          <Button
            key={label}
            label={label}
            variant={getChoiceVariant(isDestructive, index)}
            onPress={() => close(index)}
          />
        ))}
        <Button
          label={dismissLabel}
          variant={choices.length > 1 ? 'text' : 'outlined'}
          onPress={() => close(null)}
        />
      </View>
    </>
  );
}

function ProgressDialogBody({ dialog }: { dialog: ProgressDialog }): ReactElement {
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const percentText = dialog.fraction === null ? undefined : formatPercent(dialog.fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={dialog.title}
      aria-valuetext={percentText}
      style={styles.progress}
    >
      <View style={styles.progressStatus}>
        <ActivityIndicator color={colors.primary} />
        <SecondaryText style={layoutStyles.fill}>{commonStrings.keepAppOpen}</SecondaryText>
        <ThemedText variant="label" isTabular>
          {percentText}
        </ThemedText>
      </View>
      {dialog.fraction !== null && <ProgressBar fraction={dialog.fraction} />}
    </View>
  );
}

export function DialogViewport(): ReactElement | null {
  const dialog = useCurrentDialog();
  if (!dialog) return null;

  function dismissDialog(): void {
    if (dialog?.kind === 'choice') dialog.close(null);
  }

  return (
    <DialogCard title={dialog.title} onRequestClose={dismissDialog}>
      {dialog.kind === 'choice' ? (
        <ChoiceDialogBody dialog={dialog} />
      ) : (
        <ProgressDialogBody dialog={dialog} />
      )}
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
  progress: { gap: spacing.md },
  progressStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
