import type { ProductPricing } from '@/core/pricing';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { productStrings } from '@/i18n/products';
import type { BadgeProps } from '@/ui/components/Badge';

export function getMarginBadge(
  { marginRate }: ProductPricing,
  { formatPercent }: NumberFormatter,
): BadgeProps {
  if (marginRate === null) return { tone: 'neutral', label: productStrings.noPrice };
  return {
    tone: marginRate < 0 ? 'error' : 'success',
    label: productStrings.marginOf(formatPercent(marginRate)),
  };
}
