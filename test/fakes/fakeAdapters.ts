import { generateId } from '../builders';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeStorage } from './fakeStorage';

export const US_LOCALE = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
};
export const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};

export function buildPickedDocument(bytes) {
  return {
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    release: jest.fn(async () => {}),
  };
}

/** Returns a promise that never settles, to hold an adapter call in progress. */
export function createPendingPromise() {
  return new Promise(() => {});
}

/** PlatformAdapters in memory. Script an outcome with `mockResolvedValueOnce` on its method. */
export function createFakeAdapters(overrides = {}) {
  const cacheFiles = createFakeFileStorage('file:///cache/');
  /** Every file that was shared or saved, with its bytes at that moment. */
  const deliveredFiles = [];
  /** Returns the date key that the user picks when the date picker opens. */
  const pickDate = jest.fn((currentDateKey) => currentDateKey);

  async function recordDelivery(file) {
    const bytes = await cacheFiles.readFile(file.uri.slice(cacheFiles.rootUri.length));
    deliveredFiles.push({ ...file, bytes });
  }

  return {
    storage: createFakeStorage(),
    documentFiles: createFakeFileStorage('file:///documents/'),
    cacheFiles,
    imagePicker: {
      pickFromCamera: jest.fn(async () => ({ status: 'picked', uris: ['file:///camera.heic'] })),
      pickFromLibrary: jest.fn(async () => ({ status: 'picked', uris: ['file:///library.png'] })),
      takePendingUris: jest.fn(async () => []),
      releaseImage: jest.fn(async () => {}),
    },
    imageResizer: {
      resizeToJpeg: jest.fn(async (uri) => ({
        bytes: new TextEncoder().encode(`JPEG of ${uri}`),
        width: 1024,
        height: 768,
      })),
    },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    sharing: {
      deliveredFiles,
      shareFile: jest.fn(recordDelivery),
      shareMessage: jest.fn(async () => {}),
      saveToDirectory: jest.fn(async (file) => {
        await recordDelivery(file);
        return 'saved';
      }),
    },
    pdfRenderer: { renderPdf: jest.fn(async (html) => new TextEncoder().encode(html)) },
    billing: {
      getPrice: jest.fn(async () => ({ status: 'ok', price: '$9.99' })),
      buy: jest.fn(async () => ({ status: 'ok' })),
      restore: jest.fn(async () => ({ status: 'cancelled', reason: 'notPurchased' })),
      checkOwnership: jest.fn(async () => ({ status: 'cancelled', reason: 'notPurchased' })),
    },
    pickDate,
    DatePicker: ({ value, onChange, renderField }) => renderField(() => onChange(pickDate(value))),
    locale: US_LOCALE,
    appVersion: '1.0.0',
    playHaptic: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
    /** Noon on `TODAY` in local time. */
    getCurrentTime: jest.fn(() => new Date(2026, 10, 21, 12)),
    generateId,
    ...overrides,
  };
}
