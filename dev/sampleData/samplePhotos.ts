import { Asset } from 'expo-asset';

import type { PlatformAdapters } from '@/platform/types';
import { importPhoto } from '@/services/photoStorage';

import type { PhotosByRecordId } from './sampleShop';

/** Metro asset modules by the id of their material or product. */
const PHOTO_MODULES: Record<string, number> = {
  'amber-jars': require('./photos/amber-jars.jpg'),
  'cedar-candle': require('./photos/cedar-candle.jpg'),
  'cedar-oil': require('./photos/cedar-oil.jpg'),
  'cotton-ribbon': require('./photos/cotton-ribbon.jpg'),
  'cotton-wicks': require('./photos/cotton-wicks.jpg'),
  'dried-lavender': require('./photos/dried-lavender.jpg'),
  'gift-boxes': require('./photos/gift-boxes.jpg'),
  'lavender-oil': require('./photos/lavender-oil.jpg'),
  'lavender-sachet': require('./photos/lavender-sachet.jpg'),
  'leather-cord': require('./photos/leather-cord.jpg'),
  'linen-pouch': require('./photos/linen-pouch.jpg'),
  'natural-linen': require('./photos/natural-linen.jpg'),
  'pearl-necklace': require('./photos/pearl-necklace.jpg'),
  pearls: require('./photos/pearls.jpg'),
  'silver-chain': require('./photos/silver-chain.jpg'),
  'silver-hoops': require('./photos/silver-hoops.jpg'),
  'silver-wire': require('./photos/silver-wire.jpg'),
  'soy-wax': require('./photos/soy-wax.jpg'),
  'stacking-ring': require('./photos/stacking-ring.jpg'),
  'tealight-cups': require('./photos/tealight-cups.jpg'),
  'tealight-set': require('./photos/tealight-set.jpg'),
  'turquoise-beads': require('./photos/turquoise-beads.jpg'),
  'waxed-thread': require('./photos/waxed-thread.jpg'),
  'wrap-bracelet': require('./photos/wrap-bracelet.jpg'),
};

/** Writes the bundled pictures to the photo directory, as if the user had picked each one. */
export async function importSamplePhotos(adapters: PlatformAdapters): Promise<PhotosByRecordId> {
  const photosByRecordId: PhotosByRecordId = {};
  for (const [recordId, photoModule] of Object.entries(PHOTO_MODULES)) {
    const { localUri, uri } = await Asset.fromModule(photoModule).downloadAsync();
    photosByRecordId[recordId] = [await importPhoto(adapters, localUri ?? uri)];
  }
  return photosByRecordId;
}
