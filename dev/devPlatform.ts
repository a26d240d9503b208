import type { FileStorage, KeyValueStorage, PlatformAdapters } from '@/platform/types';

import type { DevOptions } from './devOptions';

/** The part of the dev entry that differs between a browser and a phone. */
export interface DevPlatform {
  options: DevOptions;
  /** The adapters that do not depend on the selected shop. */
  baseAdapters: Omit<PlatformAdapters, 'storage' | 'documentFiles' | 'billing'>;
  openStorage(namespace: string): Promise<KeyValueStorage>;
  openDocumentFiles(namespace: string): Promise<FileStorage>;
}
