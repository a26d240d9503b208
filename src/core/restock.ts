import { AppError } from './errors';
import { createExpense } from './expenses';
import type { MaterialPrice } from './materialPrice';
import { updateMaterial } from './materials';
import { addQuantities } from './quantity';
import { getRecord } from './records';
import type { AppData, Material } from './schema';

export interface RestockInput {
  materialId: string;
  quantity: number;
  /** Minor units paid for `quantity`. At 0 the price stays and no expense is recorded. */
  paidAmount: number;
  paidAt: string;
}

/** Returns the stock and the price that `material` has after a restock. */
export function calculateRestockResult(
  material: Material,
  quantity: number,
  paidAmount: number,
): MaterialPrice & Pick<Material, 'stock'> {
  const stock = addQuantities(material.stock, quantity);
  if (paidAmount > 0) return { stock, unitPrice: paidAmount, priceBaseQuantity: quantity };
  return { stock, unitPrice: material.unitPrice, priceBaseQuantity: material.priceBaseQuantity };
}

export function restockMaterial(
  data: AppData,
  { materialId, quantity, paidAmount, paidAt }: RestockInput,
  expenseId: string,
  timestamp: string,
): AppData {
  if (quantity <= 0) throw new AppError('valueOutOfRange', `quantity ${quantity} is not above 0`);
  const material = getRecord(data.materials, materialId);
  const changedFields = calculateRestockResult(material, quantity, paidAmount);
  const restockedData = updateMaterial(data, materialId, changedFields, timestamp);
  if (paidAmount === 0) return restockedData;
  return createExpense(restockedData, expenseId, {
    label: material.name,
    amount: paidAmount,
    category: 'materials',
    paidAt,
  });
}
