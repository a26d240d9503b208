import { screen } from '@testing-library/react-native';

import { buildAppData, buildHoopsShop, buildProduct, buildSale } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { returnToForeground } from '@test/support/deviceEvents';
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

  it('prefills 0 when the last sale was free', async () => {
    await renderSaleSheet({ sales: [buildSale({ productId: 'hoops', price: 0 })] });

    expect(getField('Price each')).toHaveDisplayValue('0.00');
  });

  it('asks for the price of a product that has none', async () => {
    await renderSaleSheet({ product: { sellingPrice: 0 } });

    await pressButton('Confirm sale');

    expect(getFieldError('Price each')).toBe('Enter a price');
  });

  it('withdraws Undo when the next sale is prefilled from the last one', async () => {
    await renderApp({ data: buildHoopsShop(), initialUrl: '/product/hoops' });
    await pressButton('Sold!');
    await pressButton('Confirm sale');

    await pressButton('Sold!');

    expect(listLabels()).not.toContain('Undo');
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

  it('withdraws Undo at the next commit', async () => {
    const { adapters } = await renderApp({ data: buildHoopsShop(), initialUrl: '/product/hoops' });
    await sellOnePiece();
    expect(listLabels()).toContain('Undo');

    adapters.billing.checkOwnership.mockResolvedValueOnce({ status: 'ok' });
    await returnToForeground();

    expect(listLabels()).not.toContain('Undo');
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
