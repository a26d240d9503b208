import fc from 'fast-check';

import { FIELD_BOUNDS } from '@/core/bounds';
import { CURRENCIES } from '@/core/currencies';

import { TIMESTAMP } from '../builders';
import {
  amountArbitrary,
  createIntegerArbitrary,
  createNonBlankTextArbitrary,
  createTextArbitrary,
  dateKeyArbitrary,
  feeRuleArbitrary,
  nameArbitrary,
  platformArbitrary,
  positiveQuantityArbitrary,
  quantityArbitrary,
} from './fieldValues';

/** Selects a record modulo the collection's length when the action is applied. */
const recordIndex = fc.nat(50);

function createPhotoBytesArbitrary(maxLength) {
  return fc.array(fc.uint8Array({ minLength: 1, maxLength: 64 }), { maxLength });
}

function createPartialArbitrary(fields) {
  return fc.record(fields, { requiredKeys: [] });
}

const materialFields = {
  name: nameArbitrary,
  unitPrice: amountArbitrary,
  priceBaseQuantity: positiveQuantityArbitrary,
  unitLabel: createTextArbitrary(FIELD_BOUNDS.unitLabelLength),
  stock: quantityArbitrary,
  lowStockThreshold: fc.oneof(fc.constant(undefined), quantityArbitrary),
  tags: fc.array(createNonBlankTextArbitrary(FIELD_BOUNDS.tagLength), { maxLength: 3 }),
  photoBytes: createPhotoBytesArbitrary(FIELD_BOUNDS.materialPhotoCount),
};

const productFields = {
  name: nameArbitrary,
  indexedLines: fc.array(fc.record({ recordIndex, quantity: positiveQuantityArbitrary }), {
    maxLength: 4,
  }),
  hourlyRate: amountArbitrary,
  productionMinutes: createIntegerArbitrary(0, 240, FIELD_BOUNDS.productionMinutes),
  otherCosts: fc.array(fc.record({ label: nameArbitrary, amount: amountArbitrary }), {
    maxLength: 2,
  }),
  sellingPrice: amountArbitrary,
  finishedStock: createIntegerArbitrary(0, 5, FIELD_BOUNDS.finishedStock),
  photoBytes: createPhotoBytesArbitrary(1),
};

const saleFields = {
  price: amountArbitrary,
  feeAmount: amountArbitrary,
  platform: fc.option(platformArbitrary, { nil: '' }),
  soldAt: dateKeyArbitrary,
  note: fc.oneof(fc.constant(undefined), createTextArbitrary(FIELD_BOUNDS.noteLength)),
};

const expenseFields = {
  label: nameArbitrary,
  amount: amountArbitrary,
  category: fc.constantFrom('materials', 'overhead'),
  paidAt: dateKeyArbitrary,
};

const settingsFields = {
  currencyCode: fc.constantFrom(...CURRENCIES.map((currency) => currency.code)),
  currencyDecimals: fc.constantFrom(0, 2, 3),
  lowStockThreshold: quantityArbitrary,
  defaultHourlyRate: amountArbitrary,
  priceMultiplier: fc.integer({ min: 100, max: 2000 }).map((hundredths) => hundredths / 100),
  lastBackupAt: fc.constant(TIMESTAMP),
  proUnlocked: fc.boolean(),
};

const restockFields = {
  quantity: positiveQuantityArbitrary,
  paidAmount: fc.oneof(fc.constant(0), amountArbitrary),
  paidAt: dateKeyArbitrary,
};

/** The largest order spans two storage chunks. */
const soldPieceCount = createIntegerArbitrary(1, 4, 250);

/** Per AppActions method: its relative frequency and its parameters. */
const ACTION_DEFINITIONS = {
  createMaterial: [8, { fields: fc.record(materialFields) }],
  updateMaterial: [6, { recordIndex, fields: createPartialArbitrary(materialFields) }],
  deleteMaterial: [3, { recordIndex }],
  restockMaterial: [4, { recordIndex, fields: fc.record(restockFields) }],
  createProduct: [8, { fields: fc.record(productFields) }],
  updateProduct: [6, { recordIndex, fields: createPartialArbitrary(productFields) }],
  duplicateProduct: [4, { recordIndex }],
  deleteProduct: [3, { recordIndex }],
  recordProduction: [
    4,
    { recordIndex, pieceCount: createIntegerArbitrary(1, 12, FIELD_BOUNDS.pieceCount) },
  ],
  recordSale: [
    20,
    { recordIndex, fields: fc.record({ ...saleFields, pieceCount: soldPieceCount }) },
  ],
  updateSale: [6, { recordIndex, fields: createPartialArbitrary(saleFields) }],
  deleteSale: [4, { recordIndex }],
  createExpense: [4, { fields: fc.record(expenseFields) }],
  updateExpense: [2, { recordIndex, fields: createPartialArbitrary(expenseFields) }],
  deleteExpense: [2, { recordIndex }],
  updateSettings: [4, { fields: createPartialArbitrary(settingsFields) }],
  saveFeeRule: [
    4,
    { feeRule: feeRuleArbitrary, editedPlatform: fc.option(platformArbitrary, { nil: undefined }) },
  ],
  deleteFeeRule: [2, { platform: platformArbitrary }],
  undoCommit: [5, {}],
  replaceData: [1, {}],
  deleteAllData: [1, {}],
};

export const ACTION_NAMES = Object.keys(ACTION_DEFINITIONS);

/** Describes one call of the AppActions method `name`, for `applyAction`. */
export function createActionArbitrary(name) {
  const [, parameters] = ACTION_DEFINITIONS[name];
  return fc.record({ name: fc.constant(name), ...parameters });
}

const actionArbitrary = fc.oneof(
  ...Object.entries(ACTION_DEFINITIONS).map(([name, [weight]]) => ({
    weight,
    arbitrary: createActionArbitrary(name),
  })),
);

/** Creates a material and a product, so that the up to 40 actions that follow have a target. */
export const actionSequenceArbitrary = fc
  .tuple(
    createActionArbitrary('createMaterial'),
    createActionArbitrary('createProduct'),
    fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
  )
  .map((actions) => actions.flat());
