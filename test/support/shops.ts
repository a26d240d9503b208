import { buildAppData, buildMaterial, buildProduct } from '@test/builders';

function buildNumberedRecords(buildRecord, noun, count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildRecord({ name: `${noun} ${index + 1}`, ...overrides }),
  );
}

/** Named `Material 1` to `Material <count>`. */
export function buildMaterials(count, overrides) {
  return buildNumberedRecords(buildMaterial, 'Material', count, overrides);
}

/** Named `Product 1` to `Product <count>`. */
export function buildProducts(count, overrides) {
  return buildNumberedRecords(buildProduct, 'Product', count, overrides);
}

export function buildShopAtFreeLimits(overrides) {
  return buildAppData({ materials: buildMaterials(30), products: buildProducts(10), ...overrides });
}
