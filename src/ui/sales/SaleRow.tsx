import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { Product, Sale } from '@/core/schema';
import { formatRelativeDate } from '@/i18n/dateFormat';
import { formatProfitOrLoss } from '@/i18n/profitFormat';
import { saleStrings } from '@/i18n/sales';
import { useFormatter } from '@/providers/FormatterProvider';
import { useTodayKey } from '@/providers/TodayProvider';
import { ListItem } from '@/ui/components/ListItem';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedText } from '@/ui/components/ThemedText';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import { getProfitColor } from '@/ui/theme';

interface SaleRowProps {
  sale: Sale;
  /** Undefined when the product was deleted. */
  product?: Product;
  /** False on the product's own screen, where the platform is the title. */
  isProductShown?: boolean;
  formatDate?: typeof formatRelativeDate;
}

export const SaleRow = memo(function SaleRow({
  sale,
  product,
  isProductShown = true,
  formatDate = formatRelativeDate,
}: SaleRowProps): ReactElement {
  const formatter = useFormatter();
  const dateText = formatDate(sale.soldAt, useTodayKey());
  const profitText = formatter.formatSignedMoney(sale.profit);
  const soldItem = product ?? { name: sale.productNameSnapshot };
  const subtitleParts = [
    dateText,
    isProductShown && sale.platform,
    formatter.formatMoney(sale.price),
  ];
  const detailText = [isProductShown && !product && saleStrings.deletedProduct, sale.note]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListItem
      leading={isProductShown && <RecordThumbnail record={soldItem} size={44} />}
      title={isProductShown ? soldItem.name : sale.platform || saleStrings.noPlatform}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      detail={
        detailText !== '' && (
          <SecondaryText variant="caption" numberOfLines={2}>
            {detailText}
          </SecondaryText>
        )
      }
      trailing={
        <ThemedText variant="rowTitle" color={getProfitColor(sale.profit)} isTabular>
          {profitText}
        </ThemedText>
      }
      trailingAmount={profitText}
      accessibilityDetails={[formatProfitOrLoss(sale.profit, formatter), detailText]}
      onPress={() => router.navigate(`/sale/${sale.id}/edit`)}
    />
  );
});
