import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getMonthKey } from '@/core/dates';
import { calculatePeriodTotals } from '@/core/reports';
import type { Sale } from '@/core/schema';
import { useAppData } from '@/hooks/useAppData';
import { formatMonthAndYear, formatRelativeDay } from '@/i18n/dateFormat';
import { formatProfitOrLoss } from '@/i18n/profitFormat';
import { saleStrings } from '@/i18n/sales';
import { useFormatter } from '@/providers/FormatterProvider';
import { selectProductSales, selectProductsById } from '@/store/selectors';
import { ChipRow } from '@/ui/components/Chip';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { SectionHeader } from '@/ui/components/Section';
import { VirtualList } from '@/ui/components/VirtualList';
import { ScreenContainer } from '@/ui/shell/ScreenContainer';
import { layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { NoSalesState } from './NoSalesState';
import { SaleRow } from './SaleRow';
import { useYearFilter } from './useYearFilter';

/** FlashList computes a layout for every item that it is given, so older sales are added in pages. */
const PAGE_SIZE = 300;

function MonthHeader({
  sales,
  monthKey,
}: {
  sales: readonly Sale[];
  monthKey: string;
}): ReactElement {
  const formatter = useFormatter();
  const { saleCount, profit } = calculatePeriodTotals(sales, monthKey);
  return (
    <SectionHeader
      title={formatMonthAndYear(monthKey)}
      trailing={
        <SecondaryText>{`${saleStrings.count(saleCount)} · ${formatProfitOrLoss(profit, formatter)}`}</SecondaryText>
      }
    />
  );
}

/** Lists all sales by month, or only those of `productId`. */
export function SalesScreen({ productId }: { productId?: string }): ReactElement {
  const data = useAppData();
  const insets = useSafeAreaInsets();
  const productsById = selectProductsById(data);
  const sales = productId ? selectProductSales(data, productId) : data.sales;
  const { yearKey, filteredSales, yearChips } = useYearFilter(sales);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const listedSales = useMemo(
    () => filteredSales.slice(-rowCount).reverse(),
    [filteredSales, rowCount],
  );

  return (
    <ScreenContainer>
      {sales.length > 0 && (
        <View style={[layoutStyles.contentColumn, styles.filter]}>
          <ChipRow chips={yearChips} />
        </View>
      )}
      <VirtualList
        key={yearKey}
        items={listedSales}
        getKey={(sale) => sale.id}
        renderRow={(sale) => (
          <SaleRow
            sale={sale}
            formatDate={formatRelativeDay}
            product={productsById.get(sale.productId ?? '')}
          />
        )}
        grouping={{
          getGroupKey: (sale) => getMonthKey(sale.soldAt),
          renderHeader: (monthKey) => <MonthHeader sales={sales} monthKey={monthKey} />,
        }}
        onEndReached={() => setRowCount(listedSales.length + PAGE_SIZE)}
        emptyState={<NoSalesState message={saleStrings.emptyMessage} />}
        bottomInset={insets.bottom}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ filter: { paddingVertical: spacing.sm } });
