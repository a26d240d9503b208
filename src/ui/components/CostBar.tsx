import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { sumAmounts } from '@/core/money';
import { useTheme } from '@/ui/theme';
import { ANIMATION_DURATION_MS, radii, type ColorName } from '@/ui/tokens';

const SEGMENTS = [
  { key: 'materialCost', color: 'chartMaterials' },
  { key: 'laborCost', color: 'chartLabor' },
  { key: 'otherCost', color: 'chartOther' },
  { key: 'profit', color: 'chartProfit' },
] as const;

/** The proportions of the bar in drawings. */
export const ILLUSTRATION_AMOUNTS = { materialCost: 15, laborCost: 25, otherCost: 8, profit: 52 };

interface CostBarProps {
  amounts: Record<(typeof SEGMENTS)[number]['key'], number>;
  height?: number;
}

function CostBarSegment({ percent, color }: { percent: number; color: ColorName }): ReactElement {
  const { colors } = useTheme();
  // Reanimated skips the transition when the system requests reduced motion.
  const animatedStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(percent, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[styles.segment, { backgroundColor: colors[color] }, animatedStyle]} />
  );
}

/** Splits a price into materials, labor, other costs and profit. Decorative: text gives the values. */
export function CostBar({ amounts, height = 12 }: CostBarProps): ReactElement {
  const segments = SEGMENTS.filter(({ key }) => amounts[key] > 0);
  const total = sumAmounts(segments.map(({ key }) => amounts[key]));
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {segments.map(({ key, color }) => (
        <CostBarSegment key={key} percent={(100 * amounts[key]) / total} color={color} />
      ))}
      {total === 0 && <CostBarSegment percent={100} color="surfaceMuted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { flexBasis: 2 },
});
