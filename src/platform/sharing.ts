import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { AppError } from '@/core/errors';

import { copyToDirectory } from './copyToDirectory';
import { hasErrorCode } from './nativeErrors';
import type { Sharing } from './types';

/** Returns null when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED')) return null;
    throw error;
  }
}

export const sharing: Sharing = {
  // Android takes the type from `mimeType`, iOS from the extension in `uri`.
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  async shareMessage(message) {
    await Share.share({ message });
  },

  async saveToDirectory({ uri, fileName }) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    try {
      await copyToDirectory(new File(uri), directory, fileName);
    } catch (cause) {
      throw new AppError('exportFailed', `cannot copy ${fileName} to ${directory.uri}`, { cause });
    }
    return 'saved';
  },
};
