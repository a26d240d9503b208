import { subMonths } from 'date-fns/subMonths';

import { createEmptyAppData } from '@/core/appData';
import { FIELD_BOUNDS } from '@/core/bounds';
import { getDateKey } from '@/core/dates';
import { createExpense, type ExpenseInput } from '@/core/expenses';
import { createMaterial } from '@/core/materials';
import { createProduct } from '@/core/products';
import type { AppData, FeeRule } from '@/core/schema';
import { updateSettings } from '@/core/settings';

import { EDGE_MATERIALS, EDGE_PRODUCTS, MILLION_RUPIAH, THOUSAND_RUPIAH } from './edgeCatalog';
import { recordOrders, type Order } from './recordOrders';
import { createRandom, type Random } from '../../bench/random';

const SEED = 1;
const HISTORY_MONTH_COUNT = 15;

const LONG_PLATFORM = 'International Handicraft Trade Fair Bali';
const PLATFORMS = [LONG_PLATFORM, '手作り市・京都', 'Market', ''];
const LONG_NOTE = ''.padEnd(FIELD_BOUNDS.noteLength, 'Deliver before the ceremony. 贈答用に包装。');

const FEE_RULES: FeeRule[] = [
  { platform: LONG_PLATFORM, feePercent: 12.75, fixedAmount: 25 * THOUSAND_RUPIAH },
  // No price keeps a 50% margin after this fee.
  { platform: 'Gallery', feePercent: 60, fixedAmount: 0 },
];

const EXPENSES: Omit<ExpenseInput, 'paidAt'>[] = [
  {
    label: 'Corner pavilion at the international trade fair, with lighting and a night guard',
    amount: 1_750 * MILLION_RUPIAH,
    category: 'overhead',
  },
  { label: '金箔と手漉き和紙のまとめ買い', amount: 4_690 * MILLION_RUPIAH, category: 'materials' },
];

/**
 * Sells each product once. Every fourth month, the current one included, omits the bridal set,
 * which leaves the month with the crown's loss of billions.
 */
function generateMonthOrders(random: Random, today: Date, monthOffset: number): Order[] {
  const isLossMonth = monthOffset % 4 === 0;
  return Object.entries(EDGE_PRODUCTS)
    .filter(([productId]) => !(isLossMonth && productId === 'bridal-set'))
    .map(([productId, { sellingPrice }]) => ({
      productId,
      price: sellingPrice,
      pieceCount: 1,
      platform: random.pickElement(PLATFORMS),
      soldAt: getDateKey(subMonths(today, monthOffset)),
      note: productId === 'crown' ? LONG_NOTE : undefined,
    }));
}

/** Builds a locked shop whose text and amounts are as long as a layout has to handle. */
export function buildEdgeShop(today: Date): AppData {
  const random = createRandom(SEED);
  const createdAt = subMonths(today, HISTORY_MONTH_COUNT).toISOString();

  // The materials exceed the free limit, as after an import, so the shop is locked last.
  let data = updateSettings(createEmptyAppData('IDR'), { feeRules: FEE_RULES, proUnlocked: true });
  for (const [id, input] of Object.entries(EDGE_MATERIALS)) {
    data = createMaterial(data, id, input, createdAt);
  }
  for (const [id, input] of Object.entries(EDGE_PRODUCTS)) {
    data = createProduct(data, id, input, createdAt);
  }
  for (let monthOffset = 0; monthOffset < HISTORY_MONTH_COUNT; monthOffset += 1) {
    data = recordOrders(data, generateMonthOrders(random, today, monthOffset), random.generateId);
  }
  for (const expense of EXPENSES) {
    data = createExpense(data, random.generateId(), { ...expense, paidAt: getDateKey(today) });
  }
  return updateSettings(data, { proUnlocked: false });
}
