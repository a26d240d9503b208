import { createEmptyAppData } from '@/core/appData';
import { createExpense, deleteExpense, updateExpense, type ExpenseInput } from '@/core/expenses';
import {
  createMaterial,
  deleteMaterial,
  updateMaterial,
  type MaterialInput,
} from '@/core/materials';
import { recordProduction } from '@/core/production';
import {
  createProduct,
  deleteProduct,
  duplicateProduct,
  updateProduct,
  type ProductInput,
} from '@/core/products';
import { restockMaterial, type RestockInput } from '@/core/restock';
import { deleteSale, recordSale, updateSale, type SaleDetails, type SaleInput } from '@/core/sales';
import type { AppData, FeeRule, Settings } from '@/core/schema';
import { deleteFeeRule, saveFeeRule, updateSettings } from '@/core/settings';
import type { PlatformAdapters } from '@/platform/types';
import { deleteExportFiles } from '@/services/exports/exportFile';

import type { AppStore, Commit } from './appStore';

/** Each action is one commit. It resolves once saved, or rejects and changes nothing. */
export interface AppActions {
  /** Resolves to the id of the new material. */
  createMaterial(input: MaterialInput): Promise<string>;
  updateMaterial(materialId: string, changedFields: Partial<MaterialInput>): Promise<Commit>;
  deleteMaterial(materialId: string): Promise<Commit>;
  restockMaterial(input: RestockInput): Promise<Commit>;
  /** Resolves to the id of the new product. */
  createProduct(input: ProductInput): Promise<string>;
  updateProduct(productId: string, changedFields: Partial<ProductInput>): Promise<Commit>;
  /** Resolves to the id of the duplicate. */
  duplicateProduct(productId: string): Promise<string>;
  deleteProduct(productId: string): Promise<Commit>;
  recordProduction(productId: string, pieceCount: number): Promise<Commit>;
  recordSale(input: SaleInput): Promise<Commit>;
  updateSale(saleId: string, changedFields: Partial<SaleDetails>): Promise<Commit>;
  deleteSale(saleId: string): Promise<Commit>;
  /** Resolves to the id of the new expense. */
  createExpense(input: ExpenseInput): Promise<string>;
  updateExpense(expenseId: string, changedFields: Partial<ExpenseInput>): Promise<Commit>;
  deleteExpense(expenseId: string): Promise<Commit>;
  updateSettings(changedFields: Partial<Settings>): Promise<Commit>;
  saveFeeRule(feeRule: FeeRule, editedPlatform?: string): Promise<Commit>;
  deleteFeeRule(platform: string): Promise<Commit>;
  /** Reverts `commit`, unless a later commit exists or `commit` changed the photos. */
  undoCommit(commit: Commit): Promise<Commit>;
  /** Keeps the purchase. Also works after a failed load. */
  replaceData(replacement: AppData): Promise<Commit>;
  /** Keeps the purchase. Also works after a failed load. */
  deleteAllData(): Promise<Commit>;
}

function revertCommit(data: AppData, { previousData, nextData }: Commit): AppData {
  // The file of a dropped photo is already deleted, so its record must not come back.
  const isRevertible = data === nextData && previousData.photos === nextData.photos;
  return isRevertible ? previousData : data;
}

export function createActions(store: AppStore, adapters: PlatformAdapters): AppActions {
  const { commitChange, replaceData } = store.getState();
  const { generateId } = adapters;

  function getTimestamp(): string {
    return adapters.getCurrentTime().toISOString();
  }

  async function commitNewRecord(reduce: (data: AppData, id: string) => AppData): Promise<string> {
    const id = generateId();
    await commitChange((data) => reduce(data, id));
    return id;
  }

  return {
    createMaterial: (input) =>
      commitNewRecord((data, id) => createMaterial(data, id, input, getTimestamp())),
    updateMaterial: (id, fields) =>
      commitChange((data) => updateMaterial(data, id, fields, getTimestamp())),
    deleteMaterial: (id) => commitChange((data) => deleteMaterial(data, id)),
    restockMaterial: (input) =>
      commitChange((data) => restockMaterial(data, input, generateId(), getTimestamp())),

    createProduct: (input) =>
      commitNewRecord((data, id) => createProduct(data, id, input, getTimestamp())),
    updateProduct: (id, fields) =>
      commitChange((data) => updateProduct(data, id, fields, getTimestamp())),
    duplicateProduct: (originalId) =>
      commitNewRecord((data, id) => duplicateProduct(data, originalId, id, getTimestamp())),
    deleteProduct: (id) => commitChange((data) => deleteProduct(data, id)),
    recordProduction: (id, pieceCount) =>
      commitChange((data) => recordProduction(data, id, pieceCount, getTimestamp())),

    recordSale: (input) => commitChange((data) => recordSale(data, input, generateId)),
    updateSale: (id, fields) => commitChange((data) => updateSale(data, id, fields)),
    deleteSale: (id) => commitChange((data) => deleteSale(data, id)),

    createExpense: (input) => commitNewRecord((data, id) => createExpense(data, id, input)),
    updateExpense: (id, fields) => commitChange((data) => updateExpense(data, id, fields)),
    deleteExpense: (id) => commitChange((data) => deleteExpense(data, id)),

    updateSettings: (fields) => commitChange((data) => updateSettings(data, fields)),
    saveFeeRule: (feeRule, editedPlatform) =>
      commitChange((data) => saveFeeRule(data, feeRule, editedPlatform)),
    deleteFeeRule: (platform) => commitChange((data) => deleteFeeRule(data, platform)),

    undoCommit: (commit) => commitChange((data) => revertCommit(data, commit)),
    replaceData,
    async deleteAllData() {
      const commit = await replaceData(createEmptyAppData(adapters.locale.currencyCode));
      await deleteExportFiles(adapters);
      return commit;
    },
  };
}
