import { createBilling, QUERY_TIMEOUT_MS, UNLOCK_PRODUCT_ID } from '../billing';

const OK = { status: 'ok' };
const CANCELLED = { status: 'cancelled' };
const PENDING = { status: 'cancelled', reason: 'pending' };
const NOT_PURCHASED = { status: 'cancelled', reason: 'notPurchased' };
const UNAVAILABLE = { status: 'unavailable' };

function buildPurchase(overrides) {
  return {
    productIds: [UNLOCK_PRODUCT_ID],
    token: 'token-1',
    state: 'purchased',
    needsAcknowledgement: true,
    ...overrides,
  };
}

function buildCompletedResponse(overrides) {
  return { outcome: 'completed', purchases: [buildPurchase(overrides)] };
}

function resolveAfterDelay(delayMs, value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

let store;
let billing;

beforeEach(() => {
  jest.useFakeTimers();
  store = {
    getDisplayPrice: jest.fn().mockResolvedValue('9,99 €'),
    purchaseProduct: jest.fn().mockResolvedValue(buildCompletedResponse()),
    queryPurchases: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue('completed'),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
  };
  billing = createBilling(store);
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each([
  ['getPrice', 'getDisplayPrice'],
  ['buy', 'getDisplayPrice'],
  ['restore', 'queryPurchases'],
  ['checkOwnership', 'queryPurchases'],
])('store failures in %s', (method, query) => {
  it('is unavailable without the native module', async () => {
    expect(await createBilling(null)[method]()).toEqual(UNAVAILABLE);
  });

  it(`is unavailable when ${query} rejects`, async () => {
    store[query].mockRejectedValue(new Error('network error'));

    expect(await billing[method]()).toEqual(UNAVAILABLE);
  });

  it(`is unavailable when ${query} times out`, async () => {
    store[query].mockReturnValue(new Promise(() => {}));

    const result = billing[method]();
    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

    expect(await result).toEqual(UNAVAILABLE);
  });
});

describe('getPrice', () => {
  it('returns the localized price of the unlock', async () => {
    expect(await billing.getPrice()).toEqual({ status: 'ok', price: '9,99 €' });
    expect(store.getDisplayPrice).toHaveBeenCalledWith(UNLOCK_PRODUCT_ID);
  });

  it('is unavailable when the store does not sell the product', async () => {
    store.getDisplayPrice.mockResolvedValue(null);

    expect(await billing.getPrice()).toEqual(UNAVAILABLE);
  });

  it('clears its timeout after a response', async () => {
    await billing.getPrice();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('buy', () => {
  it('acknowledges a paid purchase', async () => {
    expect(await billing.buy()).toEqual(OK);
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it.each([
    ['cancelled', CANCELLED],
    ['pending', PENDING],
  ])('maps the %s outcome', async (outcome, expectedResult) => {
    store.purchaseProduct.mockResolvedValue({ outcome });

    expect(await billing.buy()).toEqual(expectedResult);
  });

  it.each([
    ['pending', PENDING],
    ['unverified', UNAVAILABLE],
    ['revoked', UNAVAILABLE],
    ['unspecified', UNAVAILABLE],
  ])('neither unlocks nor acknowledges in the %s state', async (state, expectedResult) => {
    store.purchaseProduct.mockResolvedValue(buildCompletedResponse({ state }));

    expect(await billing.buy()).toEqual(expectedResult);
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it.each([
    ['a paid purchase', [buildPurchase()], OK],
    ['a pending purchase', [buildPurchase({ state: 'pending' })], PENDING],
    ['no purchase', [], UNAVAILABLE],
  ])('follows the query that finds %s after alreadyOwned', async (_, purchases, expectedResult) => {
    store.purchaseProduct.mockResolvedValue({ outcome: 'alreadyOwned' });
    store.queryPurchases.mockResolvedValue(purchases);

    expect(await billing.buy()).toEqual(expectedResult);
  });

  it('is unavailable when the payment fails', async () => {
    store.purchaseProduct.mockRejectedValue(new Error('responseCode 3'));

    expect(await billing.buy()).toEqual(UNAVAILABLE);
  });

  it('shows no payment sheet when the price arrives after the timeout', async () => {
    store.getDisplayPrice.mockReturnValue(resolveAfterDelay(QUERY_TIMEOUT_MS + 1, '9,99 €'));

    billing.buy();
    await jest.runAllTimersAsync();

    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  it('applies no timeout to the payment sheet', async () => {
    const response = resolveAfterDelay(100 * QUERY_TIMEOUT_MS, buildCompletedResponse());
    store.purchaseProduct.mockReturnValue(response);

    const result = billing.buy();
    await jest.runAllTimersAsync();

    expect(await result).toEqual(OK);
  });

  it('unlocks when the acknowledgement fails', async () => {
    store.acknowledgePurchase.mockRejectedValue(new Error('network error'));

    expect(await billing.buy()).toEqual(OK);
  });

  it('does not wait for the acknowledgement', async () => {
    store.acknowledgePurchase.mockReturnValue(new Promise(() => {}));

    expect(await billing.buy()).toEqual(OK);
  });

  it('shares one payment sheet between overlapping calls', async () => {
    expect(await Promise.all([billing.buy(), billing.buy()])).toEqual([OK, OK]);
    expect(store.purchaseProduct).toHaveBeenCalledTimes(1);
  });

  it('allows another attempt after a cancellation', async () => {
    store.purchaseProduct.mockResolvedValueOnce({ outcome: 'cancelled' });
    await billing.buy();

    expect(await billing.buy()).toEqual(OK);
  });
});

describe('checkOwnership', () => {
  it.each([
    ['purchased', OK],
    ['pending', PENDING],
    ['revoked', NOT_PURCHASED],
    ['unverified', NOT_PURCHASED],
  ])('maps the %s state', async (state, expectedResult) => {
    store.queryPurchases.mockResolvedValue([buildPurchase({ state })]);

    expect(await billing.checkOwnership()).toEqual(expectedResult);
  });

  it('ignores other products', async () => {
    store.queryPurchases.mockResolvedValue([buildPurchase({ productIds: ['other'] })]);

    expect(await billing.checkOwnership()).toEqual(NOT_PURCHASED);
  });

  it('prefers a paid purchase to a pending one', async () => {
    store.queryPurchases.mockResolvedValue([buildPurchase({ state: 'pending' }), buildPurchase()]);

    expect(await billing.checkOwnership()).toEqual(OK);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with needsAcknowledgement %s sends %i acknowledgements',
    async (needsAcknowledgement, count) => {
      store.queryPurchases.mockResolvedValue([buildPurchase({ needsAcknowledgement })]);

      await billing.checkOwnership();

      expect(store.acknowledgePurchase).toHaveBeenCalledTimes(count);
    },
  );

  it('shows no sign-in prompt when nothing is owned', async () => {
    expect(await billing.checkOwnership()).toEqual(NOT_PURCHASED);
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('shows no sign-in prompt for a purchase that the device knows', async () => {
    store.queryPurchases.mockResolvedValue([buildPurchase()]);

    expect(await billing.restore()).toEqual(OK);
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('finds a purchase after a sign-in of any duration', async () => {
    store.syncPurchases.mockImplementation(() => {
      store.queryPurchases.mockResolvedValue([buildPurchase()]);
      return resolveAfterDelay(100 * QUERY_TIMEOUT_MS, 'completed');
    });

    const result = billing.restore();
    await jest.runAllTimersAsync();

    expect(await result).toEqual(OK);
  });

  it('reports an account without the purchase', async () => {
    expect(await billing.restore()).toEqual(NOT_PURCHASED);
  });

  it('is cancelled when the user dismisses the sign-in', async () => {
    store.syncPurchases.mockResolvedValue('cancelled');

    expect(await billing.restore()).toEqual(CANCELLED);
  });

  it('is unavailable when the sync fails', async () => {
    store.syncPurchases.mockRejectedValue(new Error('network error'));

    expect(await billing.restore()).toEqual(UNAVAILABLE);
  });
});
