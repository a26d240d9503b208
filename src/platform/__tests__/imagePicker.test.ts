import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { imagePicker } from '../imagePicker';
import { addFile, buildCodedError, listUris } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const URI = 'file:///cache/ImagePicker/a.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: URI }] };
const CANCELLED_RESULT = { canceled: true, assets: null };

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

describe('pickFromCamera', () => {
  it('returns the URI of the photo', async () => {
    expect(await imagePicker.pickFromCamera()).toEqual({ status: 'picked', uris: [URI] });
  });

  it('does not launch without the camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await imagePicker.pickFromCamera()).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('is denied without the storage permission of Android 7 to 9', async () => {
    launchCameraAsync.mockRejectedValue(buildCodedError('ERR_USER_REJECTED_PERMISSIONS'));

    expect(await imagePicker.pickFromCamera()).toEqual({ status: 'denied' });
  });

  it('rethrows any other failure', async () => {
    launchCameraAsync.mockRejectedValue(new Error('no camera'));

    await expect(imagePicker.pickFromCamera()).rejects.toThrow('no camera');
  });
});

describe('pickFromLibrary', () => {
  it('works without the camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await imagePicker.pickFromLibrary(5)).toEqual({ status: 'picked', uris: [URI] });
  });

  it('reports a cancellation', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await imagePicker.pickFromLibrary(5)).toEqual({ status: 'cancelled' });
  });

  it.each([
    [1, false],
    [3, true],
  ])('limits the selection to %i', async (selectionLimit, allowsMultipleSelection) => {
    await imagePicker.pickFromLibrary(selectionLimit);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit, allowsMultipleSelection }),
    );
  });

  it('rejects a maxCount of 0, which the picker treats as unlimited', async () => {
    await expect(imagePicker.pickFromLibrary(0)).rejects.toThrow(RangeError);
  });
});

describe('takePendingUris', () => {
  it.each([
    ['a photo', PICKED_RESULT, [URI]],
    ['no result', null, []],
    ['a cancellation', CANCELLED_RESULT, []],
    ['an error', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'failed' }, []],
  ])('handles %s', async (_, pendingResult, expectedUris) => {
    getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await imagePicker.takePendingUris()).toEqual(expectedUris);
  });
});

describe('releaseImage', () => {
  it('deletes the temporary copy', async () => {
    addFile(URI);

    await imagePicker.releaseImage(URI);

    expect(listUris()).toEqual([]);
  });
});
