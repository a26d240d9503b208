import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { getMonthKey, getYearKey } from '@/core/dates';
import { useAppData } from '@/hooks/useAppData';
import { dashboardStrings } from '@/i18n/dashboard';
import { screenTitles } from '@/i18n/screenTitles';
import { useFormatter } from '@/providers/FormatterProvider';
import { useTodayKey } from '@/providers/TodayProvider';
import { selectProductsById } from '@/store/selectors';
import { ListCard } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { Section } from '@/ui/components/Section';
import { NoSalesState } from '@/ui/sales/NoSalesState';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';

import { MonthlyProfitCard } from './MonthlyProfitCard';
import { SalesBreakdown } from './SalesBreakdown';
import { YearTotalsSection } from './YearTotalsSection';

export function DashboardScreen(): ReactElement {
  const data = useAppData();
  const todayKey = useTodayKey();
  const { formatNumber } = useFormatter();
  const { sales, expenses } = data;

  return (
    <ScrollScreen>
      {sales.length === 0 ? (
        <NoSalesState message={dashboardStrings.emptyMessage} />
      ) : (
        <>
          <MonthlyProfitCard sales={sales} currentMonthKey={getMonthKey(todayKey)} />
          <SalesBreakdown sales={sales} productsById={selectProductsById(data)} />
        </>
      )}
      {sales.length + expenses.length > 0 && (
        <YearTotalsSection data={data} currentYearKey={getYearKey(todayKey)} />
      )}
      <Section title={dashboardStrings.records}>
        <ListCard>
          <MenuItem
            icon={Tag}
            title={dashboardStrings.allSales}
            value={formatNumber(sales.length)}
            onPress={() => router.navigate('/sales')}
          />
          <MenuItem
            icon={ReceiptText}
            title={screenTitles.expenses}
            value={formatNumber(expenses.length)}
            onPress={() => router.navigate('/expenses')}
          />
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}
