import Big from 'big.js';
import * as z from 'zod';

import { FIELD_BOUNDS } from './bounds';
import { countCodePoints } from './text';

/** Version of the stored data and of the backup format. */
export const SCHEMA_VERSION = 1;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
      `length exceeds ${maxLength} code points`,
    );
}

function createDecimalSchema(maxValue: number, maxDecimals: number): z.ZodNumber {
  return z
    .number()
    .min(0)
    .max(maxValue)
    .refine((value) => Big(value).round(maxDecimals).eq(value), `exceeds ${maxDecimals} decimals`);
}

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const nameSchema = createTextSchema(FIELD_BOUNDS.nameLength).regex(/\S/);
const platformSchema = createTextSchema(FIELD_BOUNDS.platformLength);
const amountSchema = z.int().min(0).max(FIELD_BOUNDS.amount);
const quantitySchema = createDecimalSchema(FIELD_BOUNDS.quantity, FIELD_BOUNDS.quantityDecimals);
/** ISO 8601 allows any number of fractional digits, so the length needs its own bound. */
const timestampSchema = z.iso.datetime({ offset: true }).max(40);
/** `yyyy-MM-dd` in local time. */
const dateKeySchema = z.iso.date();

export const photoSchema = z.object({
  id: idSchema,
  /** Relative to the document directory, which iOS moves at each app update. */
  fileUri: z.string().min(1).max(200),
  width: z.int().positive(),
  height: z.int().positive(),
  createdAt: timestampSchema,
});

export const materialSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** Price of `priceBaseQuantity` units. */
  unitPrice: amountSchema,
  priceBaseQuantity: quantitySchema.positive(),
  unitLabel: createTextSchema(FIELD_BOUNDS.unitLabelLength),
  stock: quantitySchema,
  /** Overrides `Settings.lowStockThreshold`. */
  lowStockThreshold: quantitySchema.optional(),
  tags: z.array(createTextSchema(FIELD_BOUNDS.tagLength)).max(FIELD_BOUNDS.tagCount),
  photoIds: z.array(idSchema).max(FIELD_BOUNDS.materialPhotoCount),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const materialLineSchema = z.object({ materialId: idSchema, quantity: quantitySchema.positive() });

const otherCostSchema = z.object({ label: nameSchema, amount: amountSchema });

export const productSchema = z.object({
  id: idSchema,
  name: nameSchema,
  photoId: idSchema.optional(),
  materialLines: z
    .array(materialLineSchema)
    .max(FIELD_BOUNDS.materialLineCount)
    .refine(
      (lines) => new Set(lines.map((line) => line.materialId)).size === lines.length,
      'materialId is repeated',
    ),
  hourlyRate: amountSchema,
  productionMinutes: z.int().min(0).max(FIELD_BOUNDS.productionMinutes),
  otherCosts: z.array(otherCostSchema).max(FIELD_BOUNDS.otherCostCount),
  sellingPrice: amountSchema,
  finishedStock: z.int().min(0).max(FIELD_BOUNDS.finishedStock),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** One piece sold. */
export const saleSchema = z
  .object({
    id: idSchema,
    /** Stays set after the product is deleted, so that its sales still form one group. */
    productId: idSchema.optional(),
    productNameSnapshot: nameSchema,
    price: amountSchema,
    costSnapshot: amountSchema,
    materialCostSnapshot: amountSchema,
    laborCostSnapshot: amountSchema,
    feeAmount: amountSchema,
    profit: z.int(),
    platform: platformSchema,
    soldAt: dateKeySchema,
    note: createTextSchema(FIELD_BOUNDS.noteLength).optional(),
    isStockDeducted: z.boolean(),
  })
  .refine(
    (sale) => sale.profit === sale.price - sale.costSnapshot - sale.feeAmount,
    'profit differs from price - costSnapshot - feeAmount',
  )
  .refine(
    (sale) => sale.materialCostSnapshot + sale.laborCostSnapshot <= sale.costSnapshot,
    'materialCostSnapshot + laborCostSnapshot exceeds costSnapshot',
  );

export const expenseSchema = z.object({
  id: idSchema,
  label: nameSchema,
  amount: amountSchema,
  /** Only `overhead` is subtracted from profit; `materials` is already in the product costs. */
  category: z.enum(['materials', 'overhead']),
  paidAt: dateKeySchema,
});

const feeRuleSchema = z.object({
  platform: platformSchema.regex(/\S/),
  feePercent: createDecimalSchema(FIELD_BOUNDS.feePercent, FIELD_BOUNDS.rateDecimals),
  /** Charged once per order. */
  fixedAmount: amountSchema,
});

export const settingsSchema = z.object({
  currencyCode: z.string().regex(/^[A-Z]{3}$/),
  currencyDecimals: z.int().min(0).max(3),
  lowStockThreshold: quantitySchema,
  defaultHourlyRate: amountSchema,
  priceMultiplier: createDecimalSchema(FIELD_BOUNDS.priceMultiplier, FIELD_BOUNDS.rateDecimals).min(
    1,
  ),
  feeRules: z.array(feeRuleSchema).max(FIELD_BOUNDS.feeRuleCount),
  lastBackupAt: timestampSchema.optional(),
  proUnlocked: z.boolean(),
});

export type Photo = z.infer<typeof photoSchema>;
export type Material = z.infer<typeof materialSchema>;
export type Product = z.infer<typeof productSchema>;
export type Sale = z.infer<typeof saleSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type FeeRule = z.infer<typeof feeRuleSchema>;
export type Settings = z.infer<typeof settingsSchema>;

/** Everything that the app stores. Immutable: a change returns a new object. */
export interface AppData {
  settings: Settings;
  materials: readonly Material[];
  products: readonly Product[];
  /** Ordered by `soldAt`, then by time of entry. */
  sales: readonly Sale[];
  photos: readonly Photo[];
  expenses: readonly Expense[];
}

export const COLLECTION_NAMES = ['materials', 'products', 'sales', 'photos', 'expenses'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
