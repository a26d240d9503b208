import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { calculateMonthlyTotals } from '@/core/reports';
import type { Sale } from '@/core/schema';
import { homeStrings } from '@/i18n/home';
import { saleStrings } from '@/i18n/sales';
import { screenTitles } from '@/i18n/screenTitles';
import { useFormatter } from '@/providers/FormatterProvider';
import { FittedAmount } from '@/ui/components/FittedAmount';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedIcon } from '@/ui/components/ThemedIcon';
import { ThemedText } from '@/ui/components/ThemedText';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles, layoutStyles } from '@/ui/theme';
import { layout, radii, spacing } from '@/ui/tokens';
import { isLongAmount, useStackedLayout } from '@/ui/useStackedLayout';

import { Sparkline } from './Sparkline';

const SPARKLINE_MONTH_COUNT = 6;

interface MonthSummaryCardProps {
  sales: readonly Sale[];
  monthKey: string;
}

export function MonthSummaryCard({ sales, monthKey }: MonthSummaryCardProps): ReactElement {
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const months = useMemo(
    () => calculateMonthlyTotals(sales, monthKey, SPARKLINE_MONTH_COUNT),
    [sales, monthKey],
  );
  const { profit = 0, revenue = 0, saleCount = 0 } = months.at(-1) ?? {};

  const title = profit < 0 ? homeStrings.lossThisMonth : homeStrings.profitThisMonth;
  const profitText = formatMoney(profit);
  const salesText = `${saleStrings.count(saleCount)} · ${formatMoney(revenue)}`;
  const hasSparkline =
    !useStackedLayout(isLongAmount(profitText)) && months.some((month) => month.saleCount > 0);

  return (
    <Touchable
      aria-label={[title, profitText, salesText, screenTitles.dashboard].join(', ')}
      onPress={() => router.navigate('/dashboard')}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View style={layoutStyles.fill}>
          <SecondaryText color="onPrimaryContainerSecondary">{title}</SecondaryText>
          <FittedAmount variant="mainAmount" color="onPrimaryContainer">
            {profitText}
          </FittedAmount>
          <SecondaryText color="onPrimaryContainerSecondary">{salesText}</SecondaryText>
        </View>
        {hasSparkline && <Sparkline values={months.map((month) => month.profit)} />}
      </View>
      <View style={styles.divider} />
      <View style={styles.link}>
        <ThemedText variant="link" color="onPrimaryContainer">
          {screenTitles.dashboard}
        </ThemedText>
        <ThemedIcon icon={ChevronRight} color="onPrimaryContainer" size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: 20,
    borderRadius: radii.summaryCard,
    backgroundColor: colors.primaryContainer,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  divider: { height: 1, opacity: 0.2, backgroundColor: colors.onPrimaryContainer },
  link: {
    minHeight: layout.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
