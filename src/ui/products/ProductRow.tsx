import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { ProductPricing } from '@/core/pricing';
import type { Product } from '@/core/schema';
import { productStrings } from '@/i18n/products';
import { formatProfitOrLoss } from '@/i18n/profitFormat';
import { useFormatter } from '@/providers/FormatterProvider';
import { Badge } from '@/ui/components/Badge';
import { ListItem } from '@/ui/components/ListItem';
import { PriceTag } from '@/ui/components/PriceTag';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedText } from '@/ui/components/ThemedText';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import { getProfitColor } from '@/ui/theme';

interface ProductRowProps {
  product: Product;
  pricing: ProductPricing;
}

export const ProductRow = memo(function ProductRow({
  product,
  pricing,
}: ProductRowProps): ReactElement {
  const formatter = useFormatter();
  const priceText = formatter.formatMoney(product.sellingPrice);
  const profitText = formatProfitOrLoss(pricing.profit, formatter);
  const hasPrice = product.sellingPrice > 0;
  const priceDetails = hasPrice
    ? [productStrings.priceOf(priceText), profitText]
    : [productStrings.noPrice];
  const stockText = productStrings.stockLevel(product.finishedStock);

  return (
    <ListItem
      leading={<RecordThumbnail record={product} size={64} />}
      title={product.name}
      subtitle={productStrings.costOf(formatter.formatMoney(pricing.totalCost))}
      detail={
        <SecondaryText color={product.finishedStock === 0 ? 'warning' : 'textSecondary'}>
          {stockText}
        </SecondaryText>
      }
      trailing={
        !hasPrice ? (
          <Badge tone="neutral" label={productStrings.noPrice} />
        ) : (
          <>
            <PriceTag text={priceText} />
            <ThemedText variant="link" color={getProfitColor(pricing.profit)} isTabular>
              {profitText}
            </ThemedText>
          </>
        )
      }
      trailingAmount={formatter.formatMoney(Math.max(product.sellingPrice, pricing.totalCost))}
      accessibilityDetails={[...priceDetails, stockText]}
      onPress={() => router.navigate(`/product/${product.id}`)}
    />
  );
});
