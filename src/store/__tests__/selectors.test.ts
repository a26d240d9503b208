import { searchRecords } from '@/core/search';
import {
  buildAppData,
  buildFeeRule,
  buildHoopsShop,
  buildMaterial,
  buildProduct,
  buildSale,
  buildSaleInput,
} from '@test/builders';
import { createTestStore } from '@test/createTestStore';

import {
  selectLastSoldProductSearchIndex,
  selectLowStockMaterials,
  selectMaterialSearchIndex,
  selectPlatforms,
  selectProductPricing,
  selectProductSales,
  selectSoldOutProducts,
  selectTags,
  selectUnitLabels,
  selectUnprofitableProducts,
} from '../selectors';

function getNames(records) {
  return records.map((record) => record.name);
}

describe('material selectors', () => {
  const data = buildAppData({
    materials: [
      buildMaterial({ name: 'Wire 10', tags: ['Metal'], unitLabel: 'm', stock: 0 }),
      buildMaterial({ name: 'wire 9', tags: ['metal ', 'Fine'], unitLabel: 'm', stock: 6 }),
      buildMaterial({ name: 'Beads', tags: ['Glass'], unitLabel: 'pcs', stock: 5 }),
    ],
  });

  it('sorts the search index by name, with numbers by value', () => {
    const materials = searchRecords(selectMaterialSearchIndex(data), '');

    expect(getNames(materials)).toEqual(['Beads', 'wire 9', 'Wire 10']);
  });

  it('searches tags as well as names', () => {
    expect(getNames(searchRecords(selectMaterialSearchIndex(data), 'glass'))).toEqual(['Beads']);
  });

  it('lists each tag once, sorted', () => {
    expect(selectTags(data)).toEqual(['Fine', 'Glass', 'Metal']);
  });

  it('lists each unit once, latest first', () => {
    expect(selectUnitLabels(data)).toEqual(['pcs', 'm']);
  });

  it('lists the low-stock materials, those with no stock first', () => {
    expect(getNames(selectLowStockMaterials(data))).toEqual(['Wire 10', 'Beads']);
  });
});

describe('product and sale selectors', () => {
  const otherCosts = [{ label: 'Clay', amount: 500 }];
  const data = buildAppData({
    settings: { feeRules: ['etsy', 'Shop'].map((platform) => buildFeeRule({ platform })) },
    products: [
      buildProduct({ id: 'mug', name: 'Mug', otherCosts, sellingPrice: 499 }),
      buildProduct({ id: 'vase', name: 'Vase', otherCosts, sellingPrice: 500, finishedStock: 0 }),
      buildProduct({ id: 'bowl', name: 'Bowl', otherCosts, sellingPrice: 0 }),
    ],
    sales: [
      buildSale({ productId: 'mug', platform: 'Etsy', soldAt: '2026-01-01' }),
      buildSale({ productId: 'vase', platform: '', soldAt: '2026-02-01' }),
      buildSale({ productId: 'vase', platform: 'Market', soldAt: '2026-03-01' }),
    ],
  });

  it('orders products by their last sale, unsold ones last', () => {
    const products = searchRecords(selectLastSoldProductSearchIndex(data), '');

    expect(getNames(products)).toEqual(['Vase', 'Mug', 'Bowl']);
  });

  it('lists the products with no finished stock', () => {
    expect(getNames(selectSoldOutProducts(data))).toEqual(['Vase']);
  });

  it('lists the products priced below cost, but not those with no price', () => {
    expect(getNames(selectUnprofitableProducts(data))).toEqual(['Mug']);
  });

  it('lists recent platforms before those that only have a fee rule', () => {
    expect(selectPlatforms(data)).toEqual(['Market', 'Etsy', 'Shop']);
  });

  it('lists the sales of one product', () => {
    expect(selectProductSales(data, 'vase')).toEqual(data.sales.slice(1));
  });
});

describe('selectProductPricing', () => {
  it('follows a change of the price base from 1 to 10 at once', async () => {
    const data = buildHoopsShop({
      material: { unitPrice: 5000, priceBaseQuantity: 1 },
      product: { materialLines: [{ materialId: 'wire', quantity: 1 }] },
    });
    const { actions, getData } = await createTestStore({ data });
    const [hoops] = getData().products;
    expect(selectProductPricing(getData(), hoops).materialCost).toBe(5000);

    await actions.updateMaterial('wire', { priceBaseQuantity: 10 });

    expect(selectProductPricing(getData(), hoops).materialCost).toBe(500);
  });

  it('does not recompute when another product is sold', async () => {
    const data = buildAppData({ products: [buildProduct(), buildProduct({ id: 'mug' })] });
    const { actions, getData } = await createTestStore({ data });
    const pricing = selectProductPricing(getData(), getData().products[0]);

    await actions.recordSale(buildSaleInput({ productId: 'mug' }));

    expect(selectProductPricing(getData(), getData().products[0])).toBe(pricing);
  });
});
