import { FIELD_BOUNDS } from './bounds';
import { splitAmount } from './money';
import { calculateCostBreakdown, calculateProfit } from './pricing';
import { adjustFinishedStock, assertPieceCount } from './products';
import {
  findRecord,
  getRecord,
  indexById,
  removeRecord,
  replaceRecord,
  validateRecord,
} from './records';
import { insertSales } from './salesHistory';
import { saleSchema, type AppData, type Product, type Sale } from './schema';

export type SaleDetails = Pick<Sale, 'price' | 'feeAmount' | 'platform' | 'soldAt' | 'note'>;

/** One order: `price` is per piece and `feeAmount` is for all `pieceCount` pieces. */
export interface SaleInput extends SaleDetails {
  productId: string;
  pieceCount: number;
}

/** Records one sale per piece and lowers the finished stock, clamped at 0. */
export function recordSale(
  data: AppData,
  { pieceCount, ...order }: SaleInput,
  generateId: () => string,
): AppData {
  assertPieceCount(pieceCount);
  const product = getRecord(data.products, order.productId);
  const breakdown = calculateCostBreakdown(product, indexById(data.materials));
  const deductedCount = Math.min(pieceCount, product.finishedStock);
  const orderFee = validateRecord(saleSchema.shape.feeAmount, order.feeAmount);
  const newSales = splitAmount(orderFee, pieceCount).map((feeAmount, index) =>
    validateRecord(saleSchema, {
      ...order,
      id: generateId(),
      productNameSnapshot: product.name,
      costSnapshot: breakdown.totalCost,
      materialCostSnapshot: breakdown.materialCost,
      laborCostSnapshot: breakdown.laborCost,
      feeAmount,
      profit: calculateProfit(order.price, breakdown.totalCost, feeAmount),
      isStockDeducted: index < deductedCount,
    }),
  );
  return {
    ...data,
    sales: insertSales(data.sales, newSales, order.soldAt),
    products: adjustFinishedStock(data.products, product, -deductedCount),
  };
}

/** Corrects a sale and recomputes its profit. The cost snapshots stay. */
export function updateSale(
  data: AppData,
  saleId: string,
  changedFields: Partial<SaleDetails>,
): AppData {
  const currentSale = getRecord(data.sales, saleId);
  const editedSale = { ...currentSale, ...changedFields };
  const profit = calculateProfit(editedSale.price, editedSale.costSnapshot, editedSale.feeAmount);
  const sale = validateRecord(saleSchema, { ...editedSale, profit });
  const sales =
    sale.soldAt === currentSale.soldAt
      ? replaceRecord(data.sales, sale)
      : insertSales(removeRecord(data.sales, saleId), [sale], sale.soldAt);
  return { ...data, sales };
}

/** Returns the product that gets a piece back when `sale` is deleted. */
export function findProductToReplenish(
  products: readonly Product[],
  sale: Sale,
): Product | undefined {
  const product = sale.isStockDeducted ? findRecord(products, sale.productId) : undefined;
  return product && product.finishedStock < FIELD_BOUNDS.finishedStock ? product : undefined;
}

export function deleteSale(data: AppData, saleId: string): AppData {
  const product = findProductToReplenish(data.products, getRecord(data.sales, saleId));
  return {
    ...data,
    sales: removeRecord(data.sales, saleId),
    products: product ? adjustFinishedStock(data.products, product, 1) : data.products,
  };
}

/** Returns the price and platform of the product's last sale, or its own price and no platform. */
export function getSalePrefill(
  sales: readonly Sale[],
  product: Product,
): Pick<Sale, 'price' | 'platform'> {
  const lastSale = sales.findLast((sale) => sale.productId === product.id);
  return { price: lastSale?.price ?? product.sellingPrice, platform: lastSale?.platform ?? '' };
}
