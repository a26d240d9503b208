import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useDeferredValue, type ReactElement } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { isBackupDue } from '@/core/backupReminder';
import { getMonthKey } from '@/core/dates';
import { findRecord } from '@/core/records';
import { getProductSales, getSalesInPeriod } from '@/core/salesHistory';
import type { AppData } from '@/core/schema';
import { homeStrings } from '@/i18n/home';
import { productStrings } from '@/i18n/products';
import { useTodayKey } from '@/providers/TodayProvider';
import {
  selectLowStockMaterials,
  selectProductPricing,
  selectSoldOutProducts,
  selectUnprofitableProducts,
} from '@/store/selectors';
import { ListCard } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { Section } from '@/ui/components/Section';
import { ProductRow } from '@/ui/products/ProductRow';
import { SaleRow } from '@/ui/sales/SaleRow';

import { LowStockRow, SoldOutRow } from './AttentionRows';
import { MonthSummaryCard } from './MonthSummaryCard';
import { PREVIEW_ROW_COUNT, PreviewSection } from './PreviewSection';
import { SetupSteps } from './SetupSteps';

function UnprofitableProductsSection({ data }: { data: AppData }): ReactElement | null {
  // Finding the losses costs every product, so it waits until the rest of Home has rendered.
  const deferredData = useDeferredValue<AppData | null>(data, null);
  if (!deferredData) return null;
  return (
    <PreviewSection
      title={productStrings.filters.unprofitable}
      seeAllHref="/products?filter=unprofitable"
      records={selectUnprofitableProducts(deferredData)}
      renderRow={(product) => (
        <ProductRow product={product} pricing={selectProductPricing(deferredData, product)} />
      )}
    />
  );
}

export function OverviewContent({ data }: { data: AppData }): ReactElement {
  const todayKey = useTodayKey();
  const monthKey = getMonthKey(todayKey);
  const monthSales = getSalesInPeriod(data.sales, monthKey);

  return (
    <LayoutAnimationConfig skipEntering>
      <MonthSummaryCard sales={data.sales} monthKey={monthKey} />
      {isBackupDue(data, todayKey) && (
        <ListCard>
          <MenuItem
            icon={Archive}
            title={homeStrings.backupPromptTitle}
            subtitle={homeStrings.backupPromptMessage}
            onPress={() => router.navigate('/settings/backup')}
          />
        </ListCard>
      )}
      {data.sales.length === 0 && (
        <Section title={homeStrings.nextStep}>
          <SetupSteps data={data} />
        </Section>
      )}
      <PreviewSection
        title={homeStrings.lowStock}
        seeAllHref="/shopping"
        records={selectLowStockMaterials(data)}
        renderRow={(material) => <LowStockRow material={material} />}
      />
      <PreviewSection
        title={productStrings.filters.soldOut}
        seeAllHref="/products?filter=soldOut"
        records={selectSoldOutProducts(data)}
        renderRow={(product) => (
          <SoldOutRow
            product={product}
            monthSaleCount={getProductSales(monthSales, product.id).length}
          />
        )}
      />
      <UnprofitableProductsSection data={data} />
      <PreviewSection
        title={homeStrings.recentSales}
        seeAllHref="/sales"
        records={data.sales.slice(-PREVIEW_ROW_COUNT).reverse()}
        renderRow={(sale) => (
          <SaleRow sale={sale} product={findRecord(data.products, sale.productId)} />
        )}
      />
    </LayoutAnimationConfig>
  );
}
