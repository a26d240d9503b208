import { calculatePlatformFee, findFeeRule } from './fees';
import type { FeeRule, Sale } from './schema';
import { getLabelKey } from './text';

/** Returns the fee for a new order, which is 0 on a platform without a rule. */
export function proposeOrderFee(
  feeRules: readonly FeeRule[],
  orderTotal: number,
  platform: string,
): number {
  const feeRule = findFeeRule(feeRules, platform);
  return feeRule ? calculatePlatformFee(orderTotal, feeRule) : 0;
}

/** Returns the fee for `sale` corrected to `price` and `platform`. A fee that no rule set is kept. */
export function proposeCorrectedFee(
  feeRules: readonly FeeRule[],
  sale: Sale,
  price: number,
  platform: string,
): number {
  const isUnchanged = price === sale.price && getLabelKey(platform) === getLabelKey(sale.platform);
  const hasRule = [platform, sale.platform].some((name) => findFeeRule(feeRules, name));
  return isUnchanged || !hasRule ? sale.feeAmount : proposeOrderFee(feeRules, price, platform);
}
