import type { MaterialPrice } from './materialPrice';
import { findProductsUsingMaterial } from './materials';
import { calculateProductPricing, type ProductPricing } from './pricing';
import type { Material, Product } from './schema';

export interface PriceImpact {
  product: Product;
  before: ProductPricing;
  after: ProductPricing;
  becomesLoss: boolean;
}

/** Lists the products whose cost `newPrice` changes: new losses first, then by lowest margin. */
export function calculatePriceImpacts(
  material: Material,
  newPrice: MaterialPrice,
  products: readonly Product[],
  materialsById: ReadonlyMap<string, Material>,
): PriceImpact[] {
  const repricedMaterialsById = new Map(materialsById).set(material.id, {
    ...material,
    ...newPrice,
  });
  return findProductsUsingMaterial(products, material.id)
    .map((product) => {
      const before = calculateProductPricing(product, materialsById);
      const after = calculateProductPricing(product, repricedMaterialsById);
      return { product, before, after, becomesLoss: before.profit >= 0 && after.profit < 0 };
    })
    .filter(({ before, after }) => before.totalCost !== after.totalCost)
    .sort(
      (left, right) =>
        Number(right.becomesLoss) - Number(left.becomesLoss) ||
        (left.after.marginRate ?? 1) - (right.after.marginRate ?? 1),
    );
}
