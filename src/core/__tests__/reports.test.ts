import { buildAppData, buildExpense, buildProduct, buildSale } from '@test/builders';

import { indexById } from '../records';
import {
  calculateMonthlyTotals,
  calculatePlatformTotals,
  calculateProductTotals,
  listReportYearKeys,
} from '../reports';

describe('calculateMonthlyTotals', () => {
  it('totals each month of the range, empty months and losses included', () => {
    const sales = [
      buildSale({ soldAt: '2025-11-30' }),
      buildSale({ soldAt: '2025-12-01', price: 1000 }),
      buildSale({ soldAt: '2025-12-31', price: 500 }),
      buildSale({ soldAt: '2026-02-28', price: 200, costSnapshot: 700 }),
      buildSale({ soldAt: '2026-03-01' }),
    ];

    expect(calculateMonthlyTotals(sales, '2026-02', 3)).toEqual([
      { periodKey: '2025-12', saleCount: 2, revenue: 1500, profit: 1500 },
      { periodKey: '2026-01', saleCount: 0, revenue: 0, profit: 0 },
      { periodKey: '2026-02', saleCount: 1, revenue: 200, profit: -500 },
    ]);
  });
});

describe('listReportYearKeys', () => {
  it('lists the current year and each year with a sale or an expense, latest first', () => {
    const data = buildAppData({
      sales: ['2021-01-01', '2021-12-31', '2024-06-01'].map((soldAt) => buildSale({ soldAt })),
      expenses: [buildExpense({ paidAt: '2023-03-01' })],
    });

    expect(listReportYearKeys(data, '2026')).toEqual(['2026', '2024', '2023', '2021']);
  });
});

describe('calculateProductTotals', () => {
  it('ranks by profit, not by revenue', () => {
    const sales = [
      buildSale({ productId: 'mug', price: 9000, costSnapshot: 8500 }),
      buildSale({ productId: 'ring', price: 400 }),
      buildSale({ productId: 'ring', price: 400 }),
    ];

    expect(calculateProductTotals(sales, new Map())).toMatchObject([
      { key: 'ring', saleCount: 2, profit: 800 },
      { key: 'mug', saleCount: 1, profit: 500 },
    ]);
  });

  it('uses the current name of a renamed product', () => {
    const product = buildProduct({ name: 'Large hoops' });
    const sales = [buildSale({ productId: product.id, productNameSnapshot: 'Hoops' })];

    expect(calculateProductTotals(sales, indexById([product]))[0].name).toBe('Large hoops');
  });

  it('uses the latest name snapshot of a deleted product', () => {
    const sales = ['Cup', 'Mug'].map((productNameSnapshot) =>
      buildSale({ productId: 'mug', productNameSnapshot }),
    );

    expect(calculateProductTotals(sales, new Map())).toMatchObject([
      { name: 'Mug', product: undefined, saleCount: 2 },
    ]);
  });

  it('groups sales without a productId by name', () => {
    const sales = ['Mug', 'Ring', 'Mug'].map((name) => buildSale({ productNameSnapshot: name }));

    expect(calculateProductTotals(sales, new Map())).toMatchObject([
      { name: 'Mug', saleCount: 2 },
      { name: 'Ring', saleCount: 1 },
    ]);
  });
});

describe('calculatePlatformTotals', () => {
  it.each([
    [['Etsy', 'etsy '], 'Etsy'],
    [['Café', 'CAFE\u0301'], 'Café'],
    [[' ', ''], ''],
  ])('counts %j as the one platform "%s"', (spellings, expected) => {
    const sales = spellings.map((platform) => buildSale({ platform, price: 100 }));

    expect(calculatePlatformTotals(sales)).toEqual([
      { platform: expected, saleCount: 2, revenue: 200, profit: 200 },
    ]);
  });
});
