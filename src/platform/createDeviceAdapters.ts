import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { PHOTO_DIRECTORY } from '@/services/photoStorage';

import { AndroidDatePicker } from './AndroidDatePicker';
import { createBilling } from './billing';
import { documentPicker } from './documentPicker';
import { createFileStorage } from './fileStorage';
import { playHaptic } from './haptics';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { IosDatePicker } from './IosDatePicker';
import { getDeviceLocale } from './locale';
import { pdfRenderer } from './pdfRenderer';
import { sharing } from './sharing';
import { createStorage } from './storage';
import { deleteStaleTemporaryFiles } from './temporaryFiles';
import type { PlatformAdapters } from './types';
import { backupExclusionModule } from '../../modules/backup-exclusion';
import { storeBillingModule } from '../../modules/store-billing';

/** Names the database file. An installed app would not find its records under another name. */
const DATABASE_NAME = 'madeworth';

/** Call once per launch: it also excludes user data from iCloud and deletes stale cache files. */
export function createDeviceAdapters(): PlatformAdapters {
  // A failure must not block start-up, and the next launch repeats both tasks.
  void Promise.allSettled([
    backupExclusionModule?.excludeUserData(PHOTO_DIRECTORY),
    deleteStaleTemporaryFiles(),
  ]);

  return {
    storage: createStorage(DATABASE_NAME),
    documentFiles: createFileStorage(Paths.document),
    cacheFiles: createFileStorage(Paths.cache),
    imagePicker,
    imageResizer,
    documentPicker,
    sharing,
    pdfRenderer,
    billing: createBilling(storeBillingModule),
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    locale: getDeviceLocale(),
    appVersion: Constants.expoConfig?.version ?? '',
    playHaptic,
    openSystemSettings: openSettings,
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
  };
}
