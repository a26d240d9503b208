import { proposeOrderFee } from '@/core/feeProposal';
import { adjustFinishedStock } from '@/core/products';
import { getRecord } from '@/core/records';
import { recordSale, type SaleInput } from '@/core/sales';
import type { AppData } from '@/core/schema';

export type Order = Omit<SaleInput, 'feeAmount'>;

function recordOrder(data: AppData, order: Order, generateId: () => string): AppData {
  const feeAmount = proposeOrderFee(
    data.settings.feeRules,
    order.price * order.pieceCount,
    order.platform,
  );
  const product = getRecord(data.products, order.productId);
  const products = adjustFinishedStock(data.products, product, order.pieceCount);
  return recordSale({ ...data, products }, { ...order, feeAmount }, generateId);
}

/**
 * Records past orders, each with the fee of its platform's rule. The pieces are added to the
 * finished stock before they are sold, so every product ends with the stock that it had.
 */
export function recordOrders(
  data: AppData,
  orders: readonly Order[],
  generateId: () => string,
): AppData {
  return orders.reduce((nextData, order) => recordOrder(nextData, order, generateId), data);
}
