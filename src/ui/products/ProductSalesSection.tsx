import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { calculateSalesTotals } from '@/core/reports';
import type { Sale } from '@/core/schema';
import { formatRelativeDate } from '@/i18n/dateFormat';
import { productStrings } from '@/i18n/products';
import { useFormatter } from '@/providers/FormatterProvider';
import { useTodayKey } from '@/providers/TodayProvider';
import { ListCard } from '@/ui/components/Card';
import { Notice } from '@/ui/components/Notice';
import { Section } from '@/ui/components/Section';
import { StatRow } from '@/ui/components/StatRow';
import { SaleRow } from '@/ui/sales/SaleRow';
import { SeeAllLink } from '@/ui/shell/SeeAllLink';
import { getProfitColor } from '@/ui/theme';

const MAX_SALE_ROWS = 5;

interface ProductSalesSectionProps {
  productId: string;
  /** The product's sales, oldest first. */
  sales: readonly Sale[];
}

export function ProductSalesSection({ productId, sales }: ProductSalesSectionProps): ReactElement {
  const { formatMoney, formatNumber } = useFormatter();
  const todayKey = useTodayKey();
  const lastSale = sales.at(-1);
  const title = productStrings.sales;

  if (!lastSale) {
    return (
      <Section title={title}>
        <Notice icon={Tag} message={productStrings.noSales} />
      </Section>
    );
  }

  const { saleCount, profit } = calculateSalesTotals(sales);
  return (
    <Section
      title={title}
      trailing={
        <SeeAllLink sectionTitle={title} href={{ pathname: '/sales', params: { productId } }} />
      }
    >
      <ListCard>
        <StatRow
          stats={[
            { label: productStrings.soldCount, value: formatNumber(saleCount) },
            {
              label: productStrings.totalProfit,
              value: formatMoney(profit),
              valueColor: getProfitColor(profit),
            },
            {
              label: productStrings.lastSold,
              value: formatRelativeDate(lastSale.soldAt, todayKey),
            },
          ]}
        />
        {sales
          .slice(-MAX_SALE_ROWS)
          .reverse()
          .map((sale) => (
            <SaleRow key={sale.id} sale={sale} isProductShown={false} />
          ))}
      </ListCard>
    </Section>
  );
}
