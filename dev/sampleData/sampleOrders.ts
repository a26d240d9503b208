import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { setDate } from 'date-fns/setDate';

import { getDateKey, parseDateKey } from '@/core/dates';

import type { Order } from './recordOrders';
import { DISCONTINUED_PRODUCT, SAMPLE_PRODUCTS, type SampleProduct } from './sampleProducts';
import type { Random } from '../../bench/random';

/** Orders in each month from January to December. */
const SEASONAL_ORDER_COUNTS = [9, 11, 15, 18, 25, 21, 16, 19, 22, 27, 36, 42];

/** The current month has this many orders even on its first day. */
const MIN_ORDER_COUNT = 8;

/** A repeated value is picked more often. */
const PLATFORMS = [
  'Market',
  'Market',
  'Market',
  'Market',
  'Etsy',
  'Etsy',
  'Etsy',
  'Instagram',
  'Shop',
];
const PIECE_COUNTS = [1, 1, 1, 1, 2, 2, 3];

/** A product above this price, in US cents, sells one piece at a time. */
const MAX_MULTI_PIECE_PRICE = 2500;

const NOTES = [
  'Gift wrapped',
  'Repeat customer',
  'Wedding gift',
  'Custom order',
  'Birthday present, card included',
];
const NOTE_PERCENT = 12;

/** Below the cost of every product, so that the clearance month is a loss. */
const CLEARANCE_PRICE_RATE = 0.25;

function getSeasonalOrderCount(monthKey: string): number {
  return SEASONAL_ORDER_COUNTS[parseDateKey(monthKey).getMonth()] ?? MIN_ORDER_COUNT;
}

/** Returns the month with the fewest orders among the completed months of the 12-month chart. */
function findClearanceMonth(monthKeys: readonly string[]): string {
  return monthKeys
    .slice(-12, -1)
    .reduce((left, right) =>
      getSeasonalOrderCount(left) <= getSeasonalOrderCount(right) ? left : right,
    );
}

function generateOrderDates(random: Random, monthKey: string, today: Date): string[] {
  const month = parseDateKey(monthKey);
  const dayCount = getDaysInMonth(month);
  const elapsedDayCount = isSameMonth(month, today) ? today.getDate() : dayCount;
  const proratedCount = Math.round((getSeasonalOrderCount(monthKey) * elapsedDayCount) / dayCount);
  return Array.from({ length: Math.max(proratedCount, MIN_ORDER_COUNT) }, () =>
    getDateKey(setDate(month, random.generateInteger(1, elapsedDayCount))),
  );
}

function generateOrder(random: Random, products: readonly SampleProduct[], soldAt: string): Order {
  const { id, sellingPrice } = random.pickElement(
    products.flatMap((product) => Array<SampleProduct>(product.salesWeight).fill(product)),
  );
  return {
    productId: id,
    price: sellingPrice,
    pieceCount: sellingPrice > MAX_MULTI_PIECE_PRICE ? 1 : random.pickElement(PIECE_COUNTS),
    platform: random.pickElement(PLATFORMS),
    soldAt,
    note: random.generateInteger(1, 100) <= NOTE_PERCENT ? random.pickElement(NOTES) : undefined,
  };
}

function applyClearancePrice(order: Order): Order {
  return { ...order, price: Math.round(order.price * CLEARANCE_PRICE_RATE), note: 'Seconds sale' };
}

/** Generates seasonal orders for `monthKeys`: at least 12 months that end with that of `today`. */
export function generateSampleOrders(
  random: Random,
  monthKeys: readonly string[],
  today: Date,
): Order[] {
  const clearanceMonthKey = findClearanceMonth(monthKeys);
  return monthKeys.flatMap((monthKey) => {
    const products =
      monthKey <= clearanceMonthKey ? [...SAMPLE_PRODUCTS, DISCONTINUED_PRODUCT] : SAMPLE_PRODUCTS;
    const orders = generateOrderDates(random, monthKey, today).map((soldAt) =>
      generateOrder(random, products, soldAt),
    );
    return monthKey === clearanceMonthKey ? orders.map(applyClearancePrice) : orders;
  });
}
