import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/ui/theme';
import { radii, spacing, toneColorNames, type Tone } from '@/ui/tokens';

import { ThemedText } from './ThemedText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <ThemedText variant="badge" color={foreground}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
