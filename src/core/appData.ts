import { COLLECTION_NAMES, type AppData } from './schema';
import { createDefaultSettings } from './settings';

export function createEmptyAppData(deviceCurrencyCode: string | null): AppData {
  return {
    settings: createDefaultSettings(deviceCurrencyCode),
    materials: [],
    products: [],
    sales: [],
    photos: [],
    expenses: [],
  };
}

export function hasRecords(data: AppData): boolean {
  return COLLECTION_NAMES.some((collectionName) => data[collectionName].length > 0);
}

/** Returns `replacement` with the purchase state of `data`, which no import or reset changes. */
export function replaceAppData(data: AppData, replacement: AppData): AppData {
  const { proUnlocked } = data.settings;
  return { ...replacement, settings: { ...replacement.settings, proUnlocked } };
}
