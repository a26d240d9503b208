import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { calculatePeriodTotals, listReportYearKeys } from '@/core/reports';
import type { AppData } from '@/core/schema';
import { dashboardStrings } from '@/i18n/dashboard';
import { formatProfitOrLoss } from '@/i18n/profitFormat';
import { saleStrings } from '@/i18n/sales';
import { useFormatter } from '@/providers/FormatterProvider';
import { ListCard } from '@/ui/components/Card';
import { ListItem } from '@/ui/components/ListItem';
import { DisclosureIcon } from '@/ui/components/MenuItem';
import { Section } from '@/ui/components/Section';
import { ThemedText } from '@/ui/components/ThemedText';
import { getProfitColor } from '@/ui/theme';

interface YearTotalsSectionProps {
  data: AppData;
  currentYearKey: string;
}

export function YearTotalsSection({ data, currentYearKey }: YearTotalsSectionProps): ReactElement {
  const formatter = useFormatter();
  const years = useMemo(
    () =>
      listReportYearKeys(data, currentYearKey).map((yearKey) =>
        calculatePeriodTotals(data.sales, yearKey),
      ),
    [data, currentYearKey],
  );

  return (
    <Section title={dashboardStrings.years}>
      <ListCard>
        {years.map(({ periodKey, saleCount, revenue, profit }) => {
          const profitText = formatProfitOrLoss(profit, formatter);
          return (
            <ListItem
              key={periodKey}
              title={periodKey}
              subtitle={`${saleStrings.count(saleCount)} · ${formatter.formatMoney(revenue)}`}
              trailing={
                <ThemedText variant="link" color={getProfitColor(profit)} isTabular>
                  {profitText}
                </ThemedText>
              }
              trailingAmount={formatter.formatMoney(profit)}
              accessory={<DisclosureIcon />}
              accessibilityDetails={[profitText]}
              onPress={() => router.navigate(`/report/${periodKey}`)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
