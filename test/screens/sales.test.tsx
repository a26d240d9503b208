import { screen } from '@testing-library/react-native';

import { buildHoopsShop, buildSale } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { fillFields, pressButton } from '@test/support/interactions';
import { listLabels } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';

describe('Sales list', () => {
  const data = buildHoopsShop({
    sales: [
      buildSale({ productId: 'hoops', costSnapshot: 1750 }),
      buildSale({ productNameSnapshot: 'Old ring', price: 1000, soldAt: '2025-12-24' }),
    ],
  });

  it('groups all sales by month, latest first', async () => {
    await renderApp({ data });

    await pressButton('See all: Recent sales');

    expect(screen.getByTestId('screen')).toHaveTextContent(
      /November 2026.*Silver hoops.*December 2025.*Old ring/,
    );
  });

  it('lists only the sales of the product that opened it', async () => {
    await renderApp({ data, initialUrl: '/product/hoops' });

    await pressButton('See all: Sales');

    expect(listLabels(/profit/)).toEqual(['Silver hoops, Today · Market · $40.00, $22.50 profit']);
  });
});

describe('correcting a sale', () => {
  function renderSaleForm(saleOverrides, shopOverrides) {
    const sales = [buildSale({ id: 'sale', productId: 'hoops', ...saleOverrides })];
    return renderApp({
      data: buildHoopsShop({ sales, ...shopOverrides }),
      initialUrl: '/sale/sale/edit',
    });
  }

  it('updates the totals and keeps the cost snapshot after a material price change', async () => {
    await renderSaleForm({ price: 40_000, costSnapshot: 1750 }, { material: { unitPrice: 900 } });

    await fillFields({ Price: '40.00' });
    await pressButton('Save');

    expect(listLabels()).toContain('Profit this month, $22.50, 1 sale · $40.00, Dashboard');
  });

  it('removes a cleared note', async () => {
    const { adapters } = await renderSaleForm({ note: 'Gift wrap' });

    await fillFields({ Note: '' });
    await pressButton('Save');

    expect((await loadStoredData(adapters)).sales[0]).not.toHaveProperty('note');
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'deletes a sale with isStockDeducted %p, leaving stock %i',
    async (isStockDeducted, finishedStock) => {
      const { adapters } = await renderSaleForm(
        { isStockDeducted },
        { product: { finishedStock: 0 } },
      );

      await pressButton('Delete sale');
      await pressButton('Delete');

      expect(await loadStoredData(adapters)).toMatchObject({
        sales: [],
        products: [{ finishedStock }],
      });
    },
  );
});
