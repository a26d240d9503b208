import type { Billing, BillingResult, KeyValueStorage } from '@/platform/types';

import type { DevOptions } from './devOptions';

const PRICE = '$9.99';
const RESPONSE_DELAY_MS = 400;
const PURCHASE_KEY = 'isUnlockPurchased';

const UNAVAILABLE = { status: 'unavailable' } as const;
const CANCELLED = { status: 'cancelled' } as const;
const PENDING = { status: 'cancelled', reason: 'pending' } as const;
const NOT_PURCHASED = { status: 'cancelled', reason: 'notPurchased' } as const;

function delayResult<const T>(result: T): Promise<T> {
  return new Promise((resolve) => setTimeout(() => resolve(result), RESPONSE_DELAY_MS));
}

function waitIndefinitely(): Promise<never> {
  return new Promise(() => undefined);
}

const SCRIPT_OVERRIDES: Record<DevOptions['billing'], Partial<Billing>> = {
  ok: {},
  unavailable: {
    getPrice: () => delayResult(UNAVAILABLE),
    buy: () => delayResult(UNAVAILABLE),
    restore: () => delayResult(UNAVAILABLE),
    checkOwnership: () => delayResult(UNAVAILABLE),
  },
  pending: { buy: () => delayResult(PENDING), restore: () => delayResult(PENDING) },
  cancelled: { buy: () => delayResult(CANCELLED), restore: () => delayResult(CANCELLED) },
  loading: { getPrice: waitIndefinitely },
  buying: { buy: waitIndefinitely, restore: waitIndefinitely },
};

/** A store that charges nothing. It records a purchase in `storage`, which all shops share. */
export function createScriptedBilling(
  script: DevOptions['billing'],
  storage: KeyValueStorage,
): Billing {
  return {
    getPrice: () => delayResult({ status: 'ok', price: PRICE }),

    async buy() {
      await storage.setMany({ [PURCHASE_KEY]: 'true' });
      return delayResult({ status: 'ok' });
    },

    async restore() {
      const values = await storage.getMany([PURCHASE_KEY]);
      return delayResult<BillingResult>(values[PURCHASE_KEY] ? { status: 'ok' } : NOT_PURCHASED);
    },

    // As on a phone that has not signed in to the store, another shop stays locked until Restore.
    checkOwnership: async () => NOT_PURCHASED,

    ...SCRIPT_OVERRIDES[script],
  };
}
