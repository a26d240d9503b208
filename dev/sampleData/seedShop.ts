import { getDateKey, getMonthKey } from '@/core/dates';
import type { AppData } from '@/core/schema';
import type { KeyValueStorage, PlatformAdapters } from '@/platform/types';
import { createPersistence } from '@/services/persistence/persistence';

import { generateShop } from '../../bench/generateShop';
import type { ShopName } from '../devOptions';
import { buildEdgeShop } from './edgeShop';
import { importSamplePhotos } from './samplePhotos';
import { buildSampleShop } from './sampleShop';

type SeededShopName = Exclude<ShopName, 'dev'>;

async function buildShop(shopName: SeededShopName, adapters: PlatformAdapters): Promise<AppData> {
  const today = adapters.getCurrentTime();
  switch (shopName) {
    case 'sample':
      return buildSampleShop(today, await importSamplePhotos(adapters));
    case 'edge':
      return buildEdgeShop(today);
    case 'small':
    case 'large':
      return generateShop(shopName, today);
  }
}

/**
 * Writes the shop to `adapters.storage` at its first launch in each month, so that the current
 * month always has sales. Changes to the shop last until then.
 */
export async function seedShop(
  shopName: SeededShopName,
  adapters: PlatformAdapters,
  devStateStorage: KeyValueStorage,
): Promise<void> {
  const stateKey = `seededMonth/${shopName}`;
  const monthKey = getMonthKey(getDateKey(adapters.getCurrentTime()));
  const devState = await devStateStorage.getMany([stateKey]);
  if (devState[stateKey] === monthKey) return;

  await createPersistence(adapters.storage).saveData(await buildShop(shopName, adapters));
  await devStateStorage.setMany({ [stateKey]: monthKey });
}
