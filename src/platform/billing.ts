import type { Billing, BillingPriceResult, BillingResult } from './types';
import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';

/** The non-consumable product in App Store Connect and the one-time product in Play Console. */
export const UNLOCK_PRODUCT_ID = 'madeworth_unlock';

/** Applies to calls that show no store UI. The user can take any time over a payment or sign-in. */
export const QUERY_TIMEOUT_MS = 15_000;

const UNAVAILABLE = { status: 'unavailable' } as const;
const PENDING = { status: 'cancelled', reason: 'pending' } as const;
const NOT_PURCHASED = { status: 'cancelled', reason: 'notPurchased' } as const;

function applyTimeout<T>(query: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`the store did not respond within ${QUERY_TIMEOUT_MS} ms`)),
      QUERY_TIMEOUT_MS,
    );
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Acknowledges a paid unlock. Returns null if `purchases` has no paid or pending unlock. */
function processPurchases(
  store: StoreBillingModule,
  purchases: readonly StorePurchase[],
): BillingResult | null {
  const unlocks = purchases.filter((purchase) => purchase.productIds.includes(UNLOCK_PRODUCT_ID));
  const paidUnlock = unlocks.find((purchase) => purchase.state === 'purchased');
  if (!paidUnlock) return unlocks.some((purchase) => purchase.state === 'pending') ? PENDING : null;
  if (paidUnlock.needsAcknowledgement) {
    // The user has paid, so the unlock does not wait. The next ownership check retries a failure.
    store.acknowledgePurchase(paidUnlock.token).catch(() => undefined);
  }
  return { status: 'ok' };
}

async function queryUnlock(store: StoreBillingModule): Promise<BillingResult | null> {
  return processPurchases(store, await applyTimeout(store.queryPurchases()));
}

async function getPrice(store: StoreBillingModule): Promise<BillingPriceResult> {
  const price = await applyTimeout(store.getDisplayPrice(UNLOCK_PRODUCT_ID));
  return price ? { status: 'ok', price } : UNAVAILABLE;
}

async function checkOwnership(store: StoreBillingModule): Promise<BillingResult> {
  return (await queryUnlock(store)) ?? NOT_PURCHASED;
}

async function buyUnlock(store: StoreBillingModule): Promise<BillingResult> {
  // `purchaseProduct` has no timeout, so an unresponsive store must be detected before it.
  if ((await getPrice(store)).status !== 'ok') return UNAVAILABLE;
  const response = await store.purchaseProduct(UNLOCK_PRODUCT_ID);
  switch (response.outcome) {
    case 'completed':
      return processPurchases(store, response.purchases) ?? UNAVAILABLE;
    case 'alreadyOwned':
      return (await queryUnlock(store)) ?? UNAVAILABLE;
    case 'pending':
      return PENDING;
    case 'cancelled':
      return { status: 'cancelled' };
  }
}

async function restoreUnlock(store: StoreBillingModule): Promise<BillingResult> {
  // A purchase that the device already knows needs no sign-in prompt.
  const knownUnlock = await queryUnlock(store);
  if (knownUnlock) return knownUnlock;
  if ((await store.syncPurchases()) === 'cancelled') return { status: 'cancelled' };
  return checkOwnership(store);
}

/** `store` is null in a build without the native module, where every result is `unavailable`. */
export function createBilling(store: StoreBillingModule | null): Billing {
  let activePurchase: Promise<BillingResult> | null = null;

  async function callStore<T>(
    operation: (store: StoreBillingModule) => Promise<T>,
  ): Promise<T | typeof UNAVAILABLE> {
    return store ? operation(store).catch(() => UNAVAILABLE) : UNAVAILABLE;
  }

  return {
    getPrice: () => callStore(getPrice),
    restore: () => callStore(restoreUnlock),
    checkOwnership: () => callStore(checkOwnership),
    buy() {
      activePurchase ??= callStore(buyUnlock).finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },
  };
}
