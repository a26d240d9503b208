import { screen } from '@testing-library/react-native';

import { buildAppData } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { createFakeAdapters, createPendingPromise } from '@test/fakes/fakeAdapters';
import { returnToForeground } from '@test/support/deviceEvents';
import { doublePressButton, fillFields, pressButton } from '@test/support/interactions';
import { getControl, listLabels, queryToast } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';
import { buildShopAtFreeLimits } from '@test/support/shops';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

async function isUnlockStored(adapters) {
  return (await loadStoredData(adapters)).settings.proUnlocked;
}

function renderShopAtLimits(initialUrl, adapters) {
  return renderApp({ data: buildShopAtFreeLimits(), adapters, initialUrl });
}

describe('free limits', () => {
  it.each([
    ['/materials', 'Add material', '/material/new'],
    ['/products', 'Add product', '/product/new'],
  ])(
    'on %s continues "%s" after the purchase',
    async (initialUrl, buttonName, expectedPathname) => {
      await renderShopAtLimits(initialUrl);

      await pressButton(buttonName);
      await pressButton('Buy for $9.99');
      await pressButton('Continue');

      expect(screen).toHavePathname(expectedPathname);
    },
  );

  it('continues Duplicate after the purchase', async () => {
    await renderShopAtLimits('/products');
    await pressButton('Product 1');

    await pressButton('Duplicate');
    await pressButton('Buy for $9.99');
    await pressButton('Continue');

    expect(getControl('heading', 'Product 1 (copy)')).toBeOnTheScreen();
  });

  it('returns to the list when the sheet is closed without a purchase', async () => {
    await renderShopAtLimits('/materials');

    await pressButton('Add material');
    await pressButton('Close');

    expect(screen).toHavePathname('/materials');
  });

  it('refuses an 11th product from a form that a link opened', async () => {
    await renderShopAtLimits('/product/new');

    await fillFields({ Name: 'Candle' });
    await pressButton('Save');

    expect(queryToast()).toHaveTextContent(/reached the free plan’s limit/);
  });
});

describe('Upgrade sheet', () => {
  it('shows the limits and cannot buy while the price loads', async () => {
    const adapters = createFakeAdapters();
    adapters.billing.getPrice.mockReturnValueOnce(createPendingPromise());
    await renderShopAtLimits('/upgrade', adapters);

    expect(listLabels(/ of /)).toEqual(['Products, 10 of 10', 'Materials, 30 of 30']);
    expect(getControl('button', 'Getting the price…')).toBeBusy();
  });

  it('offers another try when the price is unavailable', async () => {
    const adapters = createFakeAdapters();
    adapters.billing.getPrice.mockResolvedValueOnce({ status: 'unavailable' });
    await renderShopAtLimits('/upgrade', adapters);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(listLabels()).toContain('Buy for $9.99');
  });

  it('starts one purchase for a double tap and waits for the store', async () => {
    const { adapters } = await renderShopAtLimits('/upgrade');
    adapters.billing.buy.mockReturnValueOnce(createPendingPromise());

    await doublePressButton('Buy for $9.99');

    expect(adapters.billing.buy).toHaveBeenCalledTimes(1);
    expect(getControl('button', 'Waiting for the store…')).toBeBusy();
    expect(getControl('button', 'Restore purchase')).toBeDisabled();
  });

  describe.each([
    ['buy', 'Buy for $9.99'],
    ['restore', 'Restore purchase'],
  ])('%s', (operation, buttonName) => {
    it('saves the unlock on ok', async () => {
      const { adapters } = await renderShopAtLimits('/upgrade');
      adapters.billing[operation].mockResolvedValueOnce({ status: 'ok' });

      await pressButton(buttonName);

      expect(screen.getByText('No more limits')).toBeOnTheScreen();
      expect(await isUnlockStored(adapters)).toBe(true);
    });

    it.each([
      [{ status: 'cancelled' }, 'Cancelled. You were not charged.'],
      [{ status: 'cancelled', reason: 'pending' }, /Your payment is pending/],
      [{ status: 'cancelled', reason: 'notPurchased' }, /No earlier purchase was found/],
      [{ status: 'unavailable' }, UNAVAILABLE_MESSAGE],
    ])('explains %j and stays locked', async (result, expectedMessage) => {
      const { adapters } = await renderShopAtLimits('/upgrade');
      adapters.billing[operation].mockResolvedValueOnce(result);

      await pressButton(buttonName);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(await isUnlockStored(adapters)).toBe(false);
    });
  });
});

describe('an owned unlock', () => {
  it('is restored from Settings', async () => {
    const { adapters } = await renderShopAtLimits('/settings');
    adapters.billing.restore.mockResolvedValueOnce({ status: 'ok' });

    await pressButton('Restore purchase');

    expect(listLabels()).toContain('Unlimited, 30 materials · 10 products');
  });

  it('is reported as not found in Settings when the store has none', async () => {
    await renderShopAtLimits('/settings');

    await pressButton('Restore purchase');

    expect(screen.getByText(/No earlier purchase was found/)).toBeOnTheScreen();
  });

  it('is applied at launch', async () => {
    const adapters = createFakeAdapters();
    adapters.billing.checkOwnership.mockResolvedValueOnce({ status: 'ok' });

    await renderShopAtLimits('/', adapters);

    expect(await isUnlockStored(adapters)).toBe(true);
  });

  it('is applied on return to the foreground', async () => {
    const { adapters } = await renderShopAtLimits('/upgrade');
    adapters.billing.checkOwnership.mockResolvedValueOnce({ status: 'ok' });

    await returnToForeground();

    expect(screen.getByText('No more limits')).toBeOnTheScreen();
  });

  it('is kept when the ownership check fails', async () => {
    const adapters = createFakeAdapters();
    adapters.billing.checkOwnership.mockResolvedValueOnce({ status: 'unavailable' });

    await renderApp({ data: buildAppData({ settings: { proUnlocked: true } }), adapters });

    expect(await isUnlockStored(adapters)).toBe(true);
  });
});
