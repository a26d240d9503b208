import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { createEmptyAppData } from '@/core/appData';
import { getDateKey, getMonthKey, listMonthKeys } from '@/core/dates';
import { createExpense } from '@/core/expenses';
import { createMaterial } from '@/core/materials';
import { createProduct, deleteProduct, type ProductInput } from '@/core/products';
import type { AppData, Photo } from '@/core/schema';
import { updateSettings } from '@/core/settings';

import { recordOrders } from './recordOrders';
import { generateSampleExpenses } from './sampleExpenses';
import { SAMPLE_MATERIALS } from './sampleMaterials';
import { generateSampleOrders } from './sampleOrders';
import { DISCONTINUED_PRODUCT, SAMPLE_PRODUCTS, type SampleProduct } from './sampleProducts';
import { createRandom } from '../../bench/random';

const SEED = 7;
/** Two years and the current month. */
const HISTORY_MONTH_COUNT = 25;
const HOURLY_RATE = 2000;
const DAYS_SINCE_BACKUP = 9;

/** Photos by the id of their material or product. */
export type PhotosByRecordId = Record<string, Photo[]>;

function buildProductInput(product: SampleProduct, photos: Photo[]): ProductInput {
  const { name, productionMinutes, otherCosts, sellingPrice, finishedStock } = product;
  const materialLines = Object.entries(product.materialQuantities).map(
    ([materialId, quantity]) => ({ materialId, quantity }),
  );
  return {
    name,
    photos,
    materialLines,
    hourlyRate: HOURLY_RATE,
    productionMinutes,
    otherCosts,
    sellingPrice,
    finishedStock,
  };
}

/** Builds a candle, jewelry and linen shop. The same arguments give the same data. */
export function buildSampleShop(today: Date, photosByRecordId: PhotosByRecordId): AppData {
  const random = createRandom(SEED);
  const monthKeys = listMonthKeys(getMonthKey(getDateKey(today)), HISTORY_MONTH_COUNT);
  const createdAt = subMonths(today, HISTORY_MONTH_COUNT).toISOString();

  let data = updateSettings(createEmptyAppData('USD'), {
    defaultHourlyRate: HOURLY_RATE,
    feeRules: [{ platform: 'Etsy', feePercent: 9.5, fixedAmount: 45 }],
    lastBackupAt: subDays(today, DAYS_SINCE_BACKUP).toISOString(),
  });
  for (const [id, fields] of Object.entries(SAMPLE_MATERIALS)) {
    data = createMaterial(data, id, { ...fields, photos: photosByRecordId[id] ?? [] }, createdAt);
  }
  for (const product of [...SAMPLE_PRODUCTS, DISCONTINUED_PRODUCT]) {
    const input = buildProductInput(product, photosByRecordId[product.id] ?? []);
    data = createProduct(data, product.id, input, createdAt);
  }
  data = recordOrders(data, generateSampleOrders(random, monthKeys, today), random.generateId);
  for (const expense of generateSampleExpenses(random, monthKeys, today)) {
    data = createExpense(data, random.generateId(), expense);
  }
  return deleteProduct(data, DISCONTINUED_PRODUCT.id);
}
