import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/ui/theme';
import { radii, type ColorName } from '@/ui/tokens';

export interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ fraction, color = 'chartProfit' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
