import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { createStorage } from '@/platform/storage';

import type { DevPlatform } from '../devPlatform';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openBrowserFileStorage } from './fileStorage';
import { browserImageResizer } from './imageResizer';
import { getBrowserLocale } from './locale';
import { browserPdfRenderer } from './pdfRenderer';
import { emulatePhoneBehavior } from './phoneBehavior';
import { browserDocumentPicker, createBrowserImagePicker } from './pickers';
import { readQueryOptions } from './queryOptions';
import { browserSharing } from './sharing';

export async function setUpBrowserPlatform(): Promise<DevPlatform> {
  const options = readQueryOptions();
  emulatePhoneBehavior();
  // The style sheet in public/index.html reads this attribute.
  document.documentElement.dataset.insets = options.insets;

  return {
    options,
    baseAdapters: {
      cacheFiles: await openBrowserFileStorage('madeworth-cache-files'),
      imagePicker: createBrowserImagePicker(options.camera),
      imageResizer: browserImageResizer,
      documentPicker: browserDocumentPicker,
      sharing: browserSharing,
      pdfRenderer: browserPdfRenderer,
      DatePicker: BrowserDatePicker,
      locale: getBrowserLocale(),
      appVersion: Constants.expoConfig?.version ?? '',
      playHaptic: () => undefined,
      openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
      getCurrentTime: () => new Date(),
      generateId: randomUUID,
    },
    openStorage: async (namespace) => createStorage(namespace),
    openDocumentFiles: (namespace) => openBrowserFileStorage(`${namespace}-files`),
  };
}
