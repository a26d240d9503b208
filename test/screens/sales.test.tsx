import { screen } from '@testing-library/react-native';

import { buildAppData, buildHoopsShop, buildProduct, buildSale } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { advanceTime, fillFields, pressButton } from '@test/support/interactions';
import { getControl, getField, getFieldError, listLabels, queryToast } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';

describe('Record Sale', () => {
  function renderSaleSheet(shopOverrides) {
    return renderApp({ data: buildHoopsShop(shopOverrides), initialUrl: '/product/hoops/sell' });
  }

  async function sellOnePiece() {
    await pressButton('Sold!');
    await pressButton('Confirm sale');
  }

  it('starts a first sale with the product price, no platform and today', async () => {
    await renderSaleSheet();

    expect(getField('Price each')).toHaveDisplayValue('40.00');
    expect(getField('Platform')).toHaveDisplayValue('');
    expect(getControl('button', 'Date')).toHaveTextContent('Today');
  });

  it('takes the product price in one tap when the last sale differed', async () => {
    await renderSaleSheet({ sales: [buildSale({ productId: 'hoops', price: 3500 })] });

    await pressButton('Use product price $40.00');

    expect(getField('Price each')).toHaveDisplayValue('40.00');
  });

  it('shows the total and profit of an order of several pieces', async () => {
    await renderSaleSheet();

    await pressButton('Increase Pieces');

    expect(screen.getByText('Total $80.00')).toBeOnTheScreen();
    expect(listLabels()).toContain('Your profit, $45.00, After $35.00 cost');
  });

  it('saves the chosen platform, date and note', async () => {
    const { adapters } = await renderSaleSheet();
    adapters.pickDate.mockReturnValueOnce('2026-10-31');

    await pressButton('Etsy');
    await pressButton('Date');
    await fillFields({ Note: 'Gift wrap' });
    await pressButton('Confirm sale');

    expect(await loadStoredData(adapters)).toMatchObject({
      sales: [{ platform: 'Etsy', soldAt: '2026-10-31', note: 'Gift wrap' }],
    });
  });

  it('refuses a blank price and 0 pieces', async () => {
    await renderSaleSheet();

    await fillFields({ 'Price each': '', Pieces: '0' });
    await pressButton('Confirm sale');

    expect(['Price each', 'Pieces'].map(getFieldError)).toEqual([
      'Enter a price',
      'Enter 1 or more',
    ]);
  });

  it('records a sale at stock 0 with a warning', async () => {
    const { adapters } = await renderSaleSheet({ product: { finishedStock: 0 } });

    await pressButton('Confirm sale');

    expect(queryToast()).toHaveTextContent(/You had none in stock, so stock stays at 0/);
    expect(await loadStoredData(adapters)).toMatchObject({
      products: [{ finishedStock: 0 }],
      sales: [{ price: 4000 }],
    });
  });

  it('leaves one of two identical sales after Undo', async () => {
    await renderApp({ data: buildHoopsShop(), initialUrl: '/product/hoops' });
    await sellOnePiece();
    await sellOnePiece();

    await pressButton('Undo');

    expect(listLabels()).toContain('Sold, 1');
    expect(screen.getByText('1 in stock')).toBeOnTheScreen();
  });

  it('withdraws Undo at the next change', async () => {
    await renderApp({ data: buildHoopsShop(), initialUrl: '/product/hoops' });
    await sellOnePiece();
    await pressButton('Edit');
    await pressButton('Increase Finished stock');
    expect(listLabels()).toContain('Undo');

    await pressButton('Save');

    expect(listLabels()).not.toContain('Undo');
  });

  it('keeps the piece that Undo returned while the product form was open', async () => {
    await renderApp({ data: buildHoopsShop(), initialUrl: '/product/hoops' });
    await sellOnePiece();
    await pressButton('Edit');

    await pressButton('Undo');
    await pressButton('Save');

    expect(screen.getByText('2 in stock')).toBeOnTheScreen();
  });

  it('withdraws Undo after 8 seconds', async () => {
    await renderSaleSheet();
    await pressButton('Confirm sale');
    expect(listLabels()).toContain('Undo');

    await advanceTime(8_000);

    expect(listLabels()).not.toContain('Undo');
  });
});

describe('Sold! in the tab bar', () => {
  const data = buildAppData({
    products: [buildProduct({ name: 'Bangle' }), buildProduct({ id: 'ring', name: 'Ring' })],
    sales: [buildSale({ productId: 'ring', price: 2500 })],
  });

  it('lists the last sold product first', async () => {
    await renderApp({ data });

    await pressButton('Sold!');

    expect(listLabels(/in stock/)).toEqual([
      'Ring, 2 in stock, $40.00',
      'Bangle, 2 in stock, $40.00',
    ]);
  });

  it('leads to the product form when there is nothing to sell', async () => {
    await renderApp();

    await pressButton('Sold!');
    await pressButton('Build your first product');

    expect(screen).toHavePathname('/product/new');
  });

  it('repeats a sale in three taps', async () => {
    await renderApp({ data });

    await pressButton('Sold!');
    await pressButton('Ring');
    await pressButton('Confirm sale');

    expect(screen.getByText('2 sales · $50.00')).toBeOnTheScreen();
  });
});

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
