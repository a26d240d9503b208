import Big from 'big.js';

import { adjustFinishedStock, assertPieceCount } from './products';
import { subtractQuantities } from './quantity';
import { getRecord, indexById, requireRecord } from './records';
import type { AppData, Material, Product } from './schema';

export interface MaterialRequirement {
  material: Material;
  requiredQuantity: number;
  /** The part of `requiredQuantity` that is not in stock. */
  shortage: number;
}

export function calculateMaterialRequirements(
  product: Product,
  materialsById: ReadonlyMap<string, Material>,
  pieceCount: number,
): MaterialRequirement[] {
  return product.materialLines.map(({ materialId, quantity }) => {
    const material = requireRecord(materialsById.get(materialId), materialId);
    const requiredQuantity = Big(quantity).times(pieceCount).toNumber();
    return {
      material,
      requiredQuantity,
      shortage: subtractQuantities(requiredQuantity, material.stock),
    };
  });
}

/** Returns how many pieces the material stock allows, or null for a product with no materials. */
export function calculateProducibleCount(
  product: Product,
  materialsById: ReadonlyMap<string, Material>,
): number | null {
  const pieceCounts = calculateMaterialRequirements(product, materialsById, 1).map(
    ({ material, requiredQuantity }) =>
      Big(material.stock).div(requiredQuantity).round(0, Big.roundDown).toNumber(),
  );
  return pieceCounts.length === 0 ? null : Math.min(...pieceCounts);
}

/** Adds `pieceCount` to the finished stock and deducts the materials, each clamped at 0. */
export function recordProduction(
  data: AppData,
  productId: string,
  pieceCount: number,
  timestamp: string,
): AppData {
  assertPieceCount(pieceCount);
  const product = getRecord(data.products, productId);
  const requirements = calculateMaterialRequirements(
    product,
    indexById(data.materials),
    pieceCount,
  );
  const deductedMaterialsById = indexById(
    requirements.map(({ material, requiredQuantity }) => ({
      ...material,
      stock: subtractQuantities(material.stock, requiredQuantity),
      updatedAt: timestamp,
    })),
  );
  return {
    ...data,
    materials: data.materials.map((material) => deductedMaterialsById.get(material.id) ?? material),
    products: adjustFinishedStock(data.products, product, pieceCount),
  };
}
