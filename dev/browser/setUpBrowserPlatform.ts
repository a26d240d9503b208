import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, TextInput } from 'react-native';

import { createStorage } from '@/platform/storage';

import type { DevPlatform } from '../devPlatform';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openBrowserFileStorage } from './fileStorage';
import { browserImageResizer } from './imageResizer';
import { getBrowserLocale } from './locale';
import { browserPdfRenderer } from './pdfRenderer';
import { browserDocumentPicker, createBrowserImagePicker } from './pickers';
import { readQueryOptions } from './queryOptions';
import { browserSharing } from './sharing';

/** Adds the React Native methods that react-native-web lacks. */
function polyfillReactNative(): void {
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: AccessibilityInfo.announceForAccessibility,
  });
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}

/** A browser scrolls `overflow: hidden` elements to reveal a focused child. A phone never does. */
function preventClippedViewScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );
}

export async function setUpBrowserPlatform(): Promise<DevPlatform> {
  const options = readQueryOptions();
  polyfillReactNative();
  preventClippedViewScrolling();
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
