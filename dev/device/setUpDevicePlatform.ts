import { isRunningInExpoGo } from 'expo';
import { Directory, Paths } from 'expo-file-system';

import { createDeviceAdapters } from '@/platform/createDeviceAdapters';
import { createFileStorage } from '@/platform/fileStorage';
import { createStorage } from '@/platform/storage';
import type { FileStorage, KeyValueStorage } from '@/platform/types';

import { devOptionsSchema } from '../devOptions';
import type { DevPlatform } from '../devPlatform';
import { openFileBackedStorage } from './fileBackedStorage';

async function openDocumentFiles(namespace: string): Promise<FileStorage> {
  return createFileStorage(new Directory(Paths.document, namespace));
}

async function openStorage(namespace: string): Promise<KeyValueStorage> {
  // Expo Go lacks the native module of AsyncStorage 3.
  if (isRunningInExpoGo()) return openFileBackedStorage(await openDocumentFiles(namespace));
  return createStorage(namespace);
}

export function setUpDevicePlatform(): DevPlatform {
  return {
    options: devOptionsSchema.parse({}),
    baseAdapters: createDeviceAdapters(),
    openStorage,
    openDocumentFiles,
  };
}
