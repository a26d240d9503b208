import Big from 'big.js';

import { AppError } from './errors';
import { assertCanCreateRecord } from './limits';
import { divideToMinorUnits, sumAmounts } from './money';
import { reconcilePhotos } from './photos';
import { getRecord, removeRecord, replaceRecord, validateRecord } from './records';
import { materialSchema, type AppData, type Material, type Photo, type Product } from './schema';

export type MaterialInput = Omit<Material, 'id' | 'photoIds' | 'createdAt' | 'updatedAt'> & {
  photos: Photo[];
};

export function createMaterial(
  data: AppData,
  materialId: string,
  { photos, ...fields }: MaterialInput,
  timestamp: string,
): AppData {
  assertCanCreateRecord(data, 'materials');
  const material = validateRecord(materialSchema, {
    ...fields,
    id: materialId,
    photoIds: photos.map((photo) => photo.id),
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  return reconcilePhotos({ ...data, materials: [...data.materials, material] }, photos);
}

export function updateMaterial(
  data: AppData,
  materialId: string,
  { photos, ...changedFields }: Partial<MaterialInput>,
  timestamp: string,
): AppData {
  const currentMaterial = getRecord(data.materials, materialId);
  const material = validateRecord(materialSchema, {
    ...currentMaterial,
    ...changedFields,
    photoIds: photos?.map((photo) => photo.id) ?? currentMaterial.photoIds,
    updatedAt: timestamp,
  });
  const nextData = { ...data, materials: replaceRecord(data.materials, material) };
  return photos ? reconcilePhotos(nextData, photos) : nextData;
}

export function deleteMaterial(data: AppData, materialId: string): AppData {
  const productCount = findProductsUsingMaterial(data.products, materialId).length;
  if (productCount > 0) {
    throw new AppError(
      'materialInUse',
      `material ${materialId} is used by ${productCount} products`,
    );
  }
  return reconcilePhotos({ ...data, materials: removeRecord(data.materials, materialId) });
}

export function findProductsUsingMaterial(
  products: readonly Product[],
  materialId: string,
): Product[] {
  return products.filter((product) =>
    product.materialLines.some((line) => line.materialId === materialId),
  );
}

export function isLowStock(material: Material, defaultThreshold: number): boolean {
  return material.stock <= (material.lowStockThreshold ?? defaultThreshold);
}

/** Returns the value of the stock at the current price, in minor units. */
export function calculateStockValue({ stock, unitPrice, priceBaseQuantity }: Material): number {
  return divideToMinorUnits(Big(stock).times(unitPrice), priceBaseQuantity);
}

export function calculateTotalStockValue(materials: readonly Material[]): number {
  return sumAmounts(materials.map(calculateStockValue));
}
