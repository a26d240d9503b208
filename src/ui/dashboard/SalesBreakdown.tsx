import { useMemo, type ReactElement } from 'react';

import { calculatePlatformTotals, calculateProductTotals, type SalesTotals } from '@/core/reports';
import type { Product, Sale } from '@/core/schema';
import { commonStrings } from '@/i18n/common';
import { dashboardStrings } from '@/i18n/dashboard';
import { saleStrings } from '@/i18n/sales';
import { useFormatter } from '@/providers/FormatterProvider';
import { Card } from '@/ui/components/Card';
import { ChipRow } from '@/ui/components/Chip';
import { MeterRow } from '@/ui/components/MeterRow';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { Section } from '@/ui/components/Section';
import { useYearFilter } from '@/ui/sales/useYearFilter';
import type { ColorName } from '@/ui/tokens';

const TOP_PRODUCT_COUNT = 5;

interface ProfitRankingProps {
  rows: (Pick<SalesTotals, 'profit'> & { label: string; note: string })[];
  color: ColorName;
}

function ProfitRanking({ rows, color }: ProfitRankingProps): ReactElement {
  const { formatMoney } = useFormatter();
  const maxMagnitude = Math.max(1, ...rows.map((row) => Math.abs(row.profit)));
  return (
    <Card>
      {rows.map(({ label, note, profit }, index) => (
        <MeterRow
          key={index}
          label={label}
          note={note}
          value={formatMoney(profit)}
          valueColor={profit < 0 ? 'error' : 'textPrimary'}
          fraction={Math.abs(profit) / maxMagnitude}
          color={profit < 0 ? 'error' : color}
        />
      ))}
    </Card>
  );
}

interface SalesBreakdownProps {
  sales: readonly Sale[];
  productsById: ReadonlyMap<string, Product>;
}

/** The top products and the platforms, for all time or one year. */
export function SalesBreakdown({ sales, productsById }: SalesBreakdownProps): ReactElement {
  const { yearKey, filteredSales, yearChips } = useYearFilter(sales);
  const productTotals = useMemo(
    () => calculateProductTotals(filteredSales, productsById),
    [filteredSales, productsById],
  );
  const platformTotals = useMemo(() => calculatePlatformTotals(filteredSales), [filteredSales]);

  const productRows = productTotals
    .slice(0, TOP_PRODUCT_COUNT)
    .map(({ name, product, saleCount, profit }) => ({
      label: product ? name : dashboardStrings.deletedProduct(name),
      note: dashboardStrings.soldCount(saleCount),
      profit,
    }));
  const platformRows = platformTotals.map(({ platform, saleCount, profit }) => ({
    label: platform || saleStrings.noPlatform,
    note: saleStrings.count(saleCount),
    profit,
  }));

  return (
    <>
      <Section title={dashboardStrings.topProducts}>
        <ChipRow chips={yearChips} />
        <ProfitRanking rows={productRows} color="chartProfit" />
      </Section>
      <Section
        title={dashboardStrings.platforms}
        trailing={<SecondaryText>{yearKey ?? commonStrings.allTime}</SecondaryText>}
      >
        <ProfitRanking rows={platformRows} color="chartMaterials" />
      </Section>
    </>
  );
}
