import { buildAppData, buildExpense, buildHoopsShop, buildSale } from '@test/builders';

import { calculateYearReport } from '../yearReport';

describe('calculateYearReport', () => {
  it('leaves 200.00 of 900.00 after 400.00 of materials and a stall fee of 300.00', () => {
    const data = buildAppData({
      sales: [buildSale({ price: 90_000, costSnapshot: 40_000, materialCostSnapshot: 40_000 })],
      expenses: [buildExpense({ amount: 30_000, category: 'overhead' })],
    });

    expect(calculateYearReport(data, '2026').profitBeforeOwnPay).toBe(20_000);
  });

  it('splits the costs and adds own labor back', () => {
    const sale = buildSale({
      price: 4000,
      costSnapshot: 1750,
      materialCostSnapshot: 600,
      laborCostSnapshot: 1000,
      feeAmount: 425,
    });

    expect(calculateYearReport(buildAppData({ sales: [sale] }), '2026')).toMatchObject({
      revenue: 4000,
      materialCost: 600,
      otherCost: 150,
      feeAmount: 425,
      laborCost: 1000,
      profit: 1825,
      profitBeforeOwnPay: 2825,
    });
  });

  it('reports material purchases and stock value without subtracting them', () => {
    const data = buildHoopsShop({
      material: { unitPrice: 200, stock: 10 },
      expenses: [buildExpense({ amount: 5000, category: 'materials' })],
    });

    expect(calculateYearReport(data, '2026')).toMatchObject({
      materialPurchases: 5000,
      stockValue: 2000,
      profitBeforeOwnPay: 0,
    });
  });

  it('counts only the records of the year, each in its month', () => {
    const dateKeys = ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01'];
    const data = buildAppData({
      sales: dateKeys.map((soldAt) => buildSale({ soldAt, price: 500 })),
      expenses: dateKeys.map((paidAt) => buildExpense({ paidAt, amount: 100 })),
    });

    const { profitBeforeOwnPay, months } = calculateYearReport(data, '2026');

    expect(profitBeforeOwnPay).toBe(800);
    expect(months.map((month) => month.profitBeforeOwnPay)).toEqual([
      400, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 400,
    ]);
  });
});
