import type { Material } from '@/core/schema';
import { materialStrings } from '@/i18n/materials';
import type { NumberFormatter } from '@/i18n/numberFormat';

/** `4 m left` or `None left`. */
export function formatRemainingStock(
  { stock, unitLabel }: Material,
  formatter: NumberFormatter,
): string {
  if (stock === 0) return materialStrings.noneLeft;
  return materialStrings.stockLeft(formatter.formatQuantity(stock, unitLabel));
}

/** `4 m left · $2.00 / m` */
export function formatStockAndPrice(material: Material, formatter: NumberFormatter): string {
  const priceText = formatter.formatMaterialPrice(material, material.unitLabel);
  return `${formatRemainingStock(material, formatter)} · ${priceText}`;
}
