import { buildHoopsShop, buildSaleInput, generateId, TIMESTAMP } from '@test/builders';

import { FIELD_BOUNDS } from '../bounds';
import { updateMaterial } from '../materials';
import { deleteProduct, updateProduct } from '../products';
import { calculateSalesTotals } from '../reports';
import { deleteSale, getSalePrefill, recordSale, updateSale } from '../sales';
import { matchAppError } from './matchAppError';

/** Records each of `orders` for the hoops, which cost 17.50. */
function recordOrders(orders, { finishedStock = 2 } = {}) {
  return orders.reduce(
    (data, order) => recordSale(data, buildSaleInput({ productId: 'hoops', ...order }), generateId),
    buildHoopsShop({ product: { finishedStock } }),
  );
}

describe('recordSale', () => {
  it('stores a snapshot of the name, costs and profit', () => {
    expect(recordOrders([{ price: 4000 }]).sales).toMatchObject([
      {
        productNameSnapshot: 'Silver hoops',
        costSnapshot: 1750,
        materialCostSnapshot: 600,
        laborCostSnapshot: 1000,
        profit: 2250,
      },
    ]);
  });

  it('subtracts the fee from the profit', () => {
    expect(recordOrders([{ price: 4000, feeAmount: 425 }]).sales[0].profit).toBe(1825);
  });

  it('splits the fee of an order over its pieces', () => {
    const { sales } = recordOrders([{ pieceCount: 3, feeAmount: 100 }]);

    expect(sales.map((sale) => sale.feeAmount)).toEqual([34, 33, 33]);
  });

  it.each([
    [2, 1, 1],
    [2, 3, 0],
    [0, 1, 0],
  ])('lowers a stock of %i by %i pieces to %i', (finishedStock, pieceCount, expected) => {
    const { products } = recordOrders([{ pieceCount }], { finishedStock });

    expect(products[0].finishedStock).toBe(expected);
  });

  it('marks only the pieces that came from stock as deducted', () => {
    const { sales } = recordOrders([{ pieceCount: 3 }], { finishedStock: 2 });

    expect(sales.map((sale) => sale.isStockDeducted)).toEqual([true, true, false]);
  });

  it.each([
    { pieceCount: 0 },
    { pieceCount: 1.5 },
    { pieceCount: FIELD_BOUNDS.pieceCount + 1 },
    { price: -1 },
    { feeAmount: -1, pieceCount: 3 },
    { feeAmount: 0.5 },
    { soldAt: '2026-02-30' },
  ])('refuses %j', (order) => {
    expect(() => recordOrders([order])).toThrow(matchAppError('valueOutOfRange'));
  });
});

describe('updateSale', () => {
  it('keeps the cost snapshot when the price is corrected after a material price change', () => {
    const soldData = recordOrders([{ price: 40_000 }]);
    const repricedData = updateMaterial(soldData, 'wire', { unitPrice: 900 }, TIMESTAMP);

    const { sales } = updateSale(repricedData, soldData.sales[0].id, { price: 4000 });

    expect(sales[0].costSnapshot).toBe(1750);
    expect(calculateSalesTotals(sales)).toEqual({ saleCount: 1, revenue: 4000, profit: 2250 });
  });

  it('moves the sale to the position of its new date', () => {
    const data = recordOrders([{ soldAt: '2026-03-01' }, { soldAt: '2026-05-01' }]);

    const { sales } = updateSale(data, data.sales[1].id, { soldAt: '2026-01-01' });

    expect(sales.map((sale) => sale.soldAt)).toEqual(['2026-01-01', '2026-03-01']);
  });

  it('keeps the order of entry within one date', () => {
    const data = recordOrders([{ price: 100 }, { price: 200 }]);

    const { sales } = updateSale(data, data.sales[0].id, { price: 150 });

    expect(sales.map((sale) => sale.price)).toEqual([150, 200]);
  });
});

describe('deleteSale', () => {
  it.each([0, 2])('restores the stock of %i that preceded the sale', (finishedStock) => {
    const data = recordOrders([{}], { finishedStock });

    expect(deleteSale(data, data.sales[0].id).products[0].finishedStock).toBe(finishedStock);
  });

  it('deletes a sale of a deleted product', () => {
    const data = deleteProduct(recordOrders([{}]), 'hoops');

    expect(deleteSale(data, data.sales[0].id).sales).toEqual([]);
  });

  it('is not blocked by a stock at its upper bound', () => {
    const { finishedStock } = FIELD_BOUNDS;
    const data = updateProduct(recordOrders([{}]), 'hoops', { finishedStock }, TIMESTAMP);

    expect(deleteSale(data, data.sales[0].id).sales).toEqual([]);
  });
});

describe('getSalePrefill', () => {
  it('gives the product price and no platform before the first sale', () => {
    const { sales, products } = buildHoopsShop({ product: { sellingPrice: 4200 } });

    expect(getSalePrefill(sales, products[0])).toEqual({ price: 4200, platform: '' });
  });

  it('takes the sale with the latest date, then the latest entered', () => {
    const { sales, products } = recordOrders([
      { price: 100, platform: 'Market', soldAt: '2026-05-01' },
      { price: 200, platform: 'Etsy', soldAt: '2026-05-01' },
      { price: 300, platform: 'Fair', soldAt: '2026-04-01' },
    ]);

    expect(getSalePrefill(sales, products[0])).toEqual({ price: 200, platform: 'Etsy' });
  });
});
