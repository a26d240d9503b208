import { useMemo, useState, type ReactElement } from 'react';

import { sumAmounts } from '@/core/money';
import { calculateMonthlyTotals } from '@/core/reports';
import type { Sale } from '@/core/schema';
import { dashboardStrings } from '@/i18n/dashboard';
import { formatMonthName } from '@/i18n/dateFormat';
import { useFormatter } from '@/providers/FormatterProvider';
import { useAdapters } from '@/providers/StoreProvider';
import { Card } from '@/ui/components/Card';
import { FittedAmount } from '@/ui/components/FittedAmount';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { SplitRow } from '@/ui/components/SplitRow';
import { ThemedText } from '@/ui/components/ThemedText';
import { getProfitColor } from '@/ui/theme';
import { isLongAmount } from '@/ui/useStackedLayout';

import { ProfitChart } from './ProfitChart';

const MONTH_COUNT = 12;

interface MonthlyProfitCardProps {
  sales: readonly Sale[];
  currentMonthKey: string;
}

export function MonthlyProfitCard({
  sales,
  currentMonthKey,
}: MonthlyProfitCardProps): ReactElement {
  const adapters = useAdapters();
  const { formatMoney } = useFormatter();
  const months = useMemo(
    () => calculateMonthlyTotals(sales, currentMonthKey, MONTH_COUNT),
    [sales, currentMonthKey],
  );
  const [selectedIndex, setSelectedIndex] = useState(MONTH_COUNT - 1);
  const selectedMonth = months[selectedIndex];
  const totalText = formatMoney(sumAmounts(months.map((month) => month.profit)));

  function selectMonth(index: number): void {
    adapters.playHaptic('selection');
    setSelectedIndex(index);
  }

  const selectedMonthFigure = selectedMonth && (
    <>
      <SecondaryText>{formatMonthName(selectedMonth.periodKey)}</SecondaryText>
      <ThemedText
        testID="selected-month-profit"
        variant="sectionTitle"
        color={getProfitColor(selectedMonth.profit)}
      >
        {formatMoney(selectedMonth.profit)}
      </ThemedText>
    </>
  );

  return (
    <Card>
      <SplitRow trailing={selectedMonthFigure} hasLongContent={isLongAmount(totalText)}>
        <SecondaryText>{dashboardStrings.chartTitle}</SecondaryText>
        <FittedAmount variant="tabTitle">{totalText}</FittedAmount>
      </SplitRow>
      <ProfitChart months={months} selectedIndex={selectedIndex} onSelect={selectMonth} />
    </Card>
  );
}
