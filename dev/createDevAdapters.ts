import { Platform } from 'react-native';

import type { PlatformAdapters } from '@/platform/types';

import { setUpBrowserPlatform } from './browser/setUpBrowserPlatform';
import { setUpDevicePlatform } from './device/setUpDevicePlatform';
import { seedShop } from './sampleData/seedShop';
import { createScriptedBilling } from './scriptedBilling';
import { applyStorageScript } from './scriptedStorage';

/** Builds the adapters for the selected shop, and stores that shop's sample data if it is due. */
export async function createDevAdapters(): Promise<PlatformAdapters> {
  const platform = Platform.OS === 'web' ? await setUpBrowserPlatform() : setUpDevicePlatform();
  const { options } = platform;
  const shopNamespace = `madeworth-shop-${options.shop}`;
  // The app owns every key of a shop's storage, so the dev entry keeps its own state elsewhere.
  const devStateStorage = await platform.openStorage('madeworth-dev-state');

  const adapters: PlatformAdapters = {
    ...platform.baseAdapters,
    storage: await platform.openStorage(shopNamespace),
    documentFiles: await platform.openDocumentFiles(shopNamespace),
    billing: createScriptedBilling(options.billing, devStateStorage),
  };
  if (options.shop !== 'dev') await seedShop(options.shop, adapters, devStateStorage);
  return { ...adapters, storage: applyStorageScript(options.storage, adapters.storage) };
}
