import Big from 'big.js';

import { roundToMinorUnits } from './money';
import { calculateProfit } from './pricing';
import type { FeeRule } from './schema';
import { getLabelKey } from './text';

export function findFeeRule(feeRules: readonly FeeRule[], platform: string): FeeRule | undefined {
  const platformKey = getLabelKey(platform);
  return feeRules.find((feeRule) => getLabelKey(feeRule.platform) === platformKey);
}

/** Returns the fee in minor units for one order of `orderTotal` minor units. */
export function calculatePlatformFee(orderTotal: number, feeRule: FeeRule): number {
  return (
    roundToMinorUnits(Big(orderTotal).times(feeRule.feePercent).div(100)) + feeRule.fixedAmount
  );
}

/**
 * Returns the lowest price in minor units whose profit after the rounded fee is at least
 * `marginRate` of the price, or null when the margin and the fee together take the whole price.
 */
export function calculatePriceForMarginAfterFees(
  totalCost: number,
  marginRate: number,
  feeRule: FeeRule,
): number | null {
  const costRate = Big(1).minus(marginRate).minus(Big(feeRule.feePercent).div(100));
  if (costRate.lte(0)) return null;

  const meetsMargin = (price: number): boolean =>
    Big(price)
      .times(marginRate)
      .lte(calculateProfit(price, totalCost, calculatePlatformFee(price, feeRule)));

  // Rounding lowers the fee by less than half a minor unit, which bounds the price from below.
  const lowerBound = Big(totalCost).plus(feeRule.fixedAmount).minus(0.5).div(costRate);
  let price = Math.max(0, Math.floor(lowerBound.toNumber()));
  while (Number.isSafeInteger(price) && !meetsMargin(price)) price += 1;
  return Number.isSafeInteger(price) ? price : null;
}
