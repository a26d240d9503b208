import { screen } from '@testing-library/react-native';

import { buildFeeRule, buildHoopsShop, buildSale } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { fillFields, pressButton } from '@test/support/interactions';
import { getField, getFieldError, listLabels } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';

const ETSY_RULE = buildFeeRule({ platform: 'Etsy', feePercent: 9.5, fixedAmount: 45 });

function renderEtsyShop(initialUrl, shopOverrides) {
  return renderApp({
    data: buildHoopsShop({ settings: { feeRules: [ETSY_RULE] }, ...shopOverrides }),
    initialUrl,
  });
}

describe('fee rules in Settings', () => {
  async function fillEtsyRule() {
    await renderApp({ data: buildHoopsShop(), initialUrl: '/settings' });
    await pressButton('Platform fees, None');
    await pressButton('Add platform');

    await fillFields({ Platform: 'Etsy', 'Percent of order': '9.5', 'Fixed per order': '0.45' });
  }

  it('shows a live example', async () => {
    await fillEtsyRule();

    expect(listLabels(/\$/)).toEqual([
      'Example order, $40.00',
      'Fee, −$4.25',
      'You receive, $35.75',
    ]);
  });

  it('lists a saved rule', async () => {
    await fillEtsyRule();

    await pressButton('Save');

    expect(listLabels()).toContain('Etsy, 9.5% + $0.45 per order');
  });

  it('refuses a second rule for a platform', async () => {
    await renderEtsyShop('/settings/fee-rule');

    await fillFields({ Platform: 'etsy ' });
    await pressButton('Save');

    expect(getFieldError('Platform')).toBe('This platform already has a fee');
  });

  it('leaves past sales unchanged when a rule is edited', async () => {
    const sales = [buildSale({ platform: 'Etsy', feeAmount: 425 })];
    const { adapters } = await renderEtsyShop('/settings/fees', { sales });

    await pressButton('Etsy');
    await fillFields({ 'Percent of order': '20' });
    await pressButton('Save');

    expect(await loadStoredData(adapters)).toMatchObject({
      sales,
      settings: { feeRules: [{ feePercent: 20 }] },
    });
  });

  it('deletes a rule after confirmation', async () => {
    await renderEtsyShop('/settings/fees');

    await pressButton('Etsy');
    await pressButton('Delete fee');
    await pressButton('Delete');

    expect(screen.getByText('See your profit after fees')).toBeOnTheScreen();
  });
});

describe('fees in Record Sale', () => {
  it('proposes 4.25 for 40.00 at 9.5% + 0.45', async () => {
    await renderEtsyShop('/product/hoops/sell');

    await pressButton('Etsy');

    expect(getField('Fee for the order')).toHaveDisplayValue('4.25');
    expect(listLabels()).toContain('Your profit, $18.25, After $17.50 cost and $4.25 fee');
  });

  it('clears the proposal on a platform without a rule', async () => {
    await renderEtsyShop('/product/hoops/sell');

    await pressButton('Etsy');
    await pressButton('Market');

    expect(getField('Fee for the order')).toHaveDisplayValue('');
  });

  it('keeps an overwritten fee when the order changes', async () => {
    await renderEtsyShop('/product/hoops/sell');

    await fillFields({ Platform: 'Etsy', 'Fee for the order': '7.00', Pieces: '2' });

    expect(getField('Fee for the order')).toHaveDisplayValue('7.00');
  });

  it('replaces an overwritten fee with the calculated one in one tap', async () => {
    await renderEtsyShop('/product/hoops/sell');
    await fillFields({ Platform: 'Etsy', 'Fee for the order': '7.00' });

    await pressButton('Use calculated fee $4.25');

    expect(getField('Fee for the order')).toHaveDisplayValue('4.25');
  });

  it('splits a fee of 1.00 over three pieces without losing a cent', async () => {
    const { adapters } = await renderApp({
      data: buildHoopsShop(),
      initialUrl: '/product/hoops/sell',
    });

    await pressButton('Add a fee');
    await fillFields({ Pieces: '3', 'Fee for the order': '1.00' });
    await pressButton('Confirm sale');

    const { sales } = await loadStoredData(adapters);
    expect(sales.map((sale) => sale.feeAmount)).toEqual([34, 33, 33]);
  });
});

describe('fees in a sale correction', () => {
  it('shows the recorded fee, and proposes 4.25 when 400.00 becomes 40.00', async () => {
    const sales = [buildSale({ id: 'sale', platform: 'Etsy', price: 40_000, feeAmount: 3845 })];
    await renderEtsyShop('/sale/sale/edit', { sales });
    expect(getField('Fee')).toHaveDisplayValue('38.45');

    await fillFields({ Price: '40.00' });

    expect(getField('Fee')).toHaveDisplayValue('4.25');
  });
});

describe('fees in Product Detail', () => {
  it('shows the profit and the lowest prices that keep each margin after fees', async () => {
    const feeRules = [buildFeeRule({ feePercent: 0, fixedAmount: 350 })];
    await renderEtsyShop('/product/hoops', { settings: { feeRules } });

    expect(listLabels()).toEqual(
      expect.arrayContaining([
        'On Etsy, after fees, $3.50 fee',
        '30% margin, $30.00',
        '50% margin, $42.00',
        'Your profit, $19.00',
      ]),
    );
  });

  it('says when no price can keep a margin', async () => {
    const feeRules = [buildFeeRule({ feePercent: 60 })];
    await renderEtsyShop('/product/hoops', { settings: { feeRules } });

    expect(listLabels()).toContain('50% margin, None');
  });
});
