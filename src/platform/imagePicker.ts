import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { hasErrorCode } from './nativeErrors';
import { deleteTemporaryFile } from './temporaryFiles';
import type { ImagePicker, ImagePickResult } from './types';

function convertResult(result: ImagePickerResult): ImagePickResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

export const imagePicker: ImagePicker = {
  async pickFromCamera() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    try {
      return convertResult(await launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      // On Android 7 to 9 the launch also requests the storage permission.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
      throw error;
    }
  },

  // The system photo picker needs no permission.
  async pickFromLibrary(maxCount) {
    // A `selectionLimit` of 0 means unlimited.
    if (maxCount < 1) throw new RangeError(`maxCount ${maxCount} is less than 1`);
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return convertResult(result);
  },

  async takePendingUris() {
    const result = await getPendingResultAsync();
    if (!result || 'code' in result || result.canceled) return [];
    return result.assets.map((asset) => asset.uri);
  },

  releaseImage: deleteTemporaryFile,
};
