import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, useTheme } from '@/ui/theme';
import { radii, spacing, toneColorNames, type Tone } from '@/ui/tokens';

import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
}

/** A tinted inline message. */
export function Notice({ icon, message, tone = 'neutral' }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <ThemedIcon icon={icon} color={foreground} size={20} />
      <ThemedText variant="secondary" color={foreground} style={layoutStyles.fill}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
});
