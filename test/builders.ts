import { createEmptyAppData } from '@/core/appData';
import { sortSales } from '@/core/salesHistory';

export const TODAY = '2026-11-21';
export const TIMESTAMP = '2026-11-21T12:00:00.000Z';

let idCount = 0;

export function generateId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function buildPhoto(overrides = {}) {
  const id = generateId();
  return {
    id,
    fileUri: `photos/${id}.jpg`,
    width: 1024,
    height: 768,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildMaterialInput(overrides = {}) {
  return {
    name: 'Silver wire',
    unitPrice: 200,
    priceBaseQuantity: 1,
    unitLabel: 'm',
    stock: 10,
    tags: [],
    photos: [],
    ...overrides,
  };
}

export function buildMaterial(overrides = {}) {
  const { photos, ...fields } = buildMaterialInput();
  return {
    id: generateId(),
    ...fields,
    photoIds: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildProductInput(overrides = {}) {
  return {
    name: 'Silver hoops',
    materialLines: [],
    hourlyRate: 0,
    productionMinutes: 0,
    otherCosts: [],
    sellingPrice: 4000,
    finishedStock: 2,
    photos: [],
    ...overrides,
  };
}

export function buildProduct(overrides = {}) {
  const { photos, ...fields } = buildProductInput();
  return { id: generateId(), ...fields, createdAt: TIMESTAMP, updatedAt: TIMESTAMP, ...overrides };
}

/** `profit` is derived from `price`, `costSnapshot` and `feeAmount`. */
export function buildSale(overrides = {}) {
  const sale = {
    id: generateId(),
    productNameSnapshot: 'Silver hoops',
    price: 4000,
    costSnapshot: 0,
    materialCostSnapshot: 0,
    laborCostSnapshot: 0,
    feeAmount: 0,
    platform: 'Market',
    soldAt: TODAY,
    isStockDeducted: true,
    ...overrides,
  };
  return { ...sale, profit: sale.price - sale.costSnapshot - sale.feeAmount };
}

export function buildSaleInput(overrides) {
  return {
    price: 4000,
    pieceCount: 1,
    feeAmount: 0,
    platform: 'Market',
    soldAt: TODAY,
    ...overrides,
  };
}

export function buildExpense(overrides = {}) {
  return {
    id: generateId(),
    label: 'Stall fee',
    amount: 3000,
    category: 'overhead',
    paidAt: TODAY,
    ...overrides,
  };
}

export function buildFeeRule(overrides = {}) {
  return { platform: 'Etsy', feePercent: 9.5, fixedAmount: 45, ...overrides };
}

/** `settings` is merged over the defaults, and `sales` is sorted. */
export function buildAppData({ settings = {}, sales = [], ...collections } = {}) {
  const emptyData = createEmptyAppData('USD');
  return {
    ...emptyData,
    ...collections,
    sales: sortSales(sales),
    settings: { ...emptyData.settings, ...settings },
  };
}

/** Wire at 2.00 per m, and hoops that cost 17.50 (6.00 + 10.00 + 1.50) and sell for 40.00. */
export function buildHoopsShop({ material = {}, product = {}, ...dataOverrides } = {}) {
  const wire = buildMaterial({ id: 'wire', ...material });
  const hoops = buildProduct({
    id: 'hoops',
    materialLines: [{ materialId: wire.id, quantity: 3 }],
    hourlyRate: 2000,
    productionMinutes: 30,
    otherCosts: [{ label: 'Packaging', amount: 150 }],
    ...product,
  });
  return buildAppData({ materials: [wire], products: [hoops], ...dataOverrides });
}
