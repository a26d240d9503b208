import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { Photo } from '@/core/schema';

/** Passes the file path, because the photo of an unsaved form is not in the store yet. */
export function openPhotoViewer(photo: Photo): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/photo', params: { file: photo.fileUri } });
}
