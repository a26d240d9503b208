import type { NumberFormatter } from './numberFormat';

/** `$22.50 profit` or `$1.10 loss`. */
export function formatProfitOrLoss(profit: number, { formatMoney }: NumberFormatter): string {
  return profit < 0 ? `${formatMoney(-profit)} loss` : `${formatMoney(profit)} profit`;
}
