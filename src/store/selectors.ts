import { createSelector, weakMapMemoize } from 'reselect';

import { isLowStock } from '@/core/materials';
import { calculateProductPricing, type ProductPricing } from '@/core/pricing';
import { indexById } from '@/core/records';
import { getProductSales, listRecentPlatforms } from '@/core/salesHistory';
import type { AppData, Material, Photo, Product, Sale } from '@/core/schema';
import { buildSearchIndex, type SearchIndex } from '@/core/search';
import { deduplicateLabels, sortByName, sortByText } from '@/core/text';

const selectMaterials = (data: AppData): readonly Material[] => data.materials;
const selectProducts = (data: AppData): readonly Product[] => data.products;
const selectSales = (data: AppData): readonly Sale[] => data.sales;
const selectPhotos = (data: AppData): readonly Photo[] => data.photos;

export const selectMaterialsById = createSelector([selectMaterials], indexById<Material>);
export const selectProductsById = createSelector([selectProducts], indexById<Product>);
export const selectPhotosById = createSelector([selectPhotos], indexById<Photo>);

/** Sorted by name; matches names and tags. */
export const selectMaterialSearchIndex = createSelector(
  [selectMaterials],
  (materials): SearchIndex<Material> =>
    buildSearchIndex(sortByName(materials), ({ name, tags }) => [name, ...tags].join(' ')),
);

/** Sorted by name. */
export const selectProductSearchIndex = createSelector(
  [selectProducts],
  (products): SearchIndex<Product> => buildSearchIndex(sortByName(products), ({ name }) => name),
);

/** Last sold first, then the unsold products by name. */
export const selectLastSoldProductSearchIndex = createSelector(
  [selectProductSearchIndex, selectSales],
  (searchIndex, sales): SearchIndex<Product> => {
    const unsoldEntries = new Map(searchIndex.map((entry) => [entry.record.id, entry]));
    const soldEntries = [];
    for (let index = sales.length - 1; index >= 0 && unsoldEntries.size > 0; index -= 1) {
      const entry = unsoldEntries.get(sales[index]?.productId ?? '');
      if (!entry) continue;
      soldEntries.push(entry);
      unsoldEntries.delete(entry.record.id);
    }
    return [...soldEntries, ...unsoldEntries.values()];
  },
);

export const selectTags = createSelector([selectMaterials], (materials): string[] =>
  sortByText(deduplicateLabels(materials.flatMap((material) => material.tags)), (tag) => tag),
);

/** Most recently added first. */
export const selectUnitLabels = createSelector([selectMaterials], (materials): string[] =>
  deduplicateLabels(materials.map((material) => material.unitLabel).reverse()),
);

/** Platforms of recent sales, then the others that have a fee rule. */
export const selectPlatforms = createSelector(
  [selectSales, (data: AppData) => data.settings.feeRules],
  (sales, feeRules): string[] =>
    deduplicateLabels([...listRecentPlatforms(sales), ...feeRules.map((rule) => rule.platform)]),
);

/** Materials with no stock first, then by name. */
export const selectLowStockMaterials = createSelector(
  [selectMaterials, (data: AppData) => data.settings.lowStockThreshold],
  (materials, threshold): Material[] =>
    sortByName(materials.filter((material) => isLowStock(material, threshold))).sort(
      (left, right) => Number(left.stock > 0) - Number(right.stock > 0),
    ),
);

export const selectSoldOutProducts = createSelector([selectProducts], (products): Product[] =>
  sortByName(products.filter((product) => product.finishedStock === 0)),
);

const calculateMemoizedPricing = weakMapMemoize((product: Product, ...materials: Material[]) =>
  calculateProductPricing(product, indexById(materials)),
);

/** Memoized on the product and its own materials, so a change recomputes only what it affects. */
function getProductPricing(
  product: Product,
  materialsById: ReadonlyMap<string, Material>,
): ProductPricing {
  const materials = product.materialLines.flatMap(
    (line) => materialsById.get(line.materialId) ?? [],
  );
  return calculateMemoizedPricing(product, ...materials);
}

export function selectProductPricing(data: AppData, product: Product): ProductPricing {
  return getProductPricing(product, selectMaterialsById(data));
}

/** Products with a price that is below their cost, sorted by name. */
export const selectUnprofitableProducts = createSelector(
  [selectProducts, selectMaterialsById],
  (products, materialsById): Product[] =>
    sortByName(
      products.filter(
        (product) =>
          product.sellingPrice > 0 && getProductPricing(product, materialsById).profit < 0,
      ),
    ),
);

/** Oldest first. */
export const selectProductSales = createSelector(
  [selectSales, (_data: AppData, productId: string) => productId],
  getProductSales,
);
