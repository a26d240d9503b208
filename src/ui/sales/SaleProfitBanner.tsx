import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateProfit } from '@/core/pricing';
import { saleStrings } from '@/i18n/sales';
import { useFormatter } from '@/providers/FormatterProvider';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { SplitRow } from '@/ui/components/SplitRow';
import { ThemedText } from '@/ui/components/ThemedText';
import { getProfitColor, useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

/** Totals for the whole order, in minor units. */
interface SaleProfitBannerProps {
  revenue: number;
  cost: number;
  feeAmount: number;
}

export function SaleProfitBanner({
  revenue,
  cost,
  feeAmount,
}: SaleProfitBannerProps): ReactElement {
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();
  const profit = calculateProfit(revenue, cost, feeAmount);
  const title = profit < 0 ? saleStrings.yourLoss : saleStrings.yourProfit;
  const explanation =
    feeAmount > 0
      ? saleStrings.afterCostAndFee(formatMoney(cost), formatMoney(feeAmount))
      : saleStrings.afterCost(formatMoney(cost));

  return (
    <View
      accessible
      aria-label={`${title}, ${formatMoney(profit)}, ${explanation}`}
      style={[
        styles.banner,
        { backgroundColor: profit < 0 ? colors.errorContainer : colors.successContainer },
      ]}
    >
      <SplitRow
        trailing={
          <ThemedText variant="detailTitle" color={getProfitColor(profit)}>
            {formatMoney(profit)}
          </ThemedText>
        }
      >
        <ThemedText variant="rowTitle">{title}</ThemedText>
        <SecondaryText variant="caption">{explanation}</SecondaryText>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
});
