import { calculatePlatformFee, findFeeRule } from './fees';
import type { FeeRule, Sale } from './schema';

/** Returns the fee for a new order, which is 0 on a platform without a rule. */
export function proposeOrderFee(
  feeRules: readonly FeeRule[],
  orderTotal: number,
  platform: string,
): number {
  const feeRule = findFeeRule(feeRules, platform);
  return feeRule ? calculatePlatformFee(orderTotal, feeRule) : 0;
}

/**
 * Returns the fee for `sale` corrected to `price` and `platform`. On the same platform only the
 * percentage follows the price, so added postage or a share of an order's fixed amount is kept.
 */
export function proposeCorrectedFee(
  feeRules: readonly FeeRule[],
  sale: Sale,
  price: number,
  platform: string,
): number {
  const feeRule = findFeeRule(feeRules, platform);
  if (feeRule !== findFeeRule(feeRules, sale.platform))
    return proposeOrderFee(feeRules, price, platform);
  if (!feeRule || price === sale.price) return sale.feeAmount;

  const fixedAmount =
    sale.feeAmount - calculatePlatformFee(sale.price, { ...feeRule, fixedAmount: 0 });
  // A fee below the percentage did not come from this rule, so the whole rule applies.
  return calculatePlatformFee(price, fixedAmount < 0 ? feeRule : { ...feeRule, fixedAmount });
}
