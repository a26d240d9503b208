import { getDateKey, getMonthKey, listMonthKeys } from '@/core/dates';
import { canCreateRecord } from '@/core/limits';
import { isLowStock } from '@/core/materials';
import { sumAmounts } from '@/core/money';
import { calculateProductPricing } from '@/core/pricing';
import { findRecord, indexById } from '@/core/records';
import {
  expenseSchema,
  materialSchema,
  productSchema,
  saleSchema,
  settingsSchema,
} from '@/core/schema';

import { buildEdgeShop } from '../edgeShop';
import { buildSampleShop } from '../sampleShop';

const TODAY = new Date(2026, 10, 21, 12);
const sampleShop = buildSampleShop(TODAY, {});
const edgeShop = buildEdgeShop(TODAY);

function listMonthlyProfits(shop, today) {
  return listMonthKeys(getMonthKey(getDateKey(today)), 25).map((monthKey) =>
    sumAmounts(
      shop.sales.filter((sale) => sale.soldAt.startsWith(monthKey)).map((sale) => sale.profit),
    ),
  );
}

describe.each([
  ['sample', sampleShop],
  ['edge', edgeShop],
])('validity of the %s shop', (_shopName, shop) => {
  it.each([
    ['settings', settingsSchema],
    ['materials', materialSchema.array().nonempty()],
    ['products', productSchema.array().nonempty()],
    ['sales', saleSchema.array().nonempty()],
    ['expenses', expenseSchema.array().nonempty()],
  ])('has %s that the schema accepts', (key, schema) => {
    expect(schema.parse(shop[key])).toEqual(shop[key]);
  });

  it('has its sales in date order', () => {
    const dateKeys = shop.sales.map((sale) => sale.soldAt);

    expect(dateKeys).toEqual([...dateKeys].sort());
  });
});

describe('buildSampleShop', () => {
  it('is deterministic', () => {
    expect(buildSampleShop(TODAY, {})).toEqual(sampleShop);
  });

  it('has one product that sells at a loss', () => {
    const materialsById = indexById(sampleShop.materials);

    const lossProducts = sampleShop.products.filter(
      (product) => calculateProductPricing(product, materialsById).profit < 0,
    );

    expect(lossProducts.map((product) => product.name)).toEqual(['Linen pouch']);
  });

  it('has three low-stock materials', () => {
    const { materials, settings } = sampleShop;

    expect(
      materials.filter((material) => isLowStock(material, settings.lowStockThreshold)),
    ).toHaveLength(3);
  });

  it('keeps the sales of a deleted product', () => {
    const { sales, products } = sampleShop;

    expect(sales.some((sale) => !findRecord(products, sale.productId))).toBe(true);
  });

  describe.each(['2027-01-01', '2027-02-01', '2027-12-31', '2028-02-29'])('on %s', (todayKey) => {
    const today = new Date(`${todayKey}T00:00`);
    const shop = buildSampleShop(today, {});

    it('has a profit in the current month', () => {
      expect(listMonthlyProfits(shop, today).at(-1)).toBeGreaterThan(0);
    });

    it('has one loss month', () => {
      expect(listMonthlyProfits(shop, today).filter((profit) => profit < 0)).toHaveLength(1);
    });

    it('has no sale or expense in the future', () => {
      expect(shop.sales.filter((sale) => sale.soldAt > todayKey)).toEqual([]);
      expect(shop.expenses.filter((expense) => expense.paidAt > todayKey)).toEqual([]);
    });
  });
});

describe('buildEdgeShop', () => {
  it('is exactly at the free product limit', () => {
    expect(edgeShop.products).toHaveLength(10);
    expect(canCreateRecord(edgeShop, 'products')).toBe(false);
  });

  it('has a material with an 80-character name and 20 tags', () => {
    const material = findRecord(edgeShop.materials, 'silk');

    expect(material.name).toHaveLength(80);
    expect(material.tags).toHaveLength(20);
  });

  it('has a product with an 80-character name and 40 material lines', () => {
    const product = findRecord(edgeShop.products, 'bridal-set');

    expect(product.name).toHaveLength(80);
    expect(product.materialLines).toHaveLength(40);
  });

  it('has a loss of billions of rupiah in the current month', () => {
    expect(listMonthlyProfits(edgeShop, TODAY).at(-1)).toBeLessThan(-2_000_000_000_00);
  });
});
