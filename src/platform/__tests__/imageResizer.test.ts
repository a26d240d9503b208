import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from '../imageResizer';
import { addFile, listUris, resetFileSystem } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/a.heic';
const OUTPUT_URI = 'file:///cache/ImageManipulator/b.jpg';

/** Makes the manipulator decode an image of the given size. */
function mockSourceImage(width, height) {
  const unreleasedObjects = new Set();
  const writeOutput = jest.fn(async () => addFile(OUTPUT_URI, [1, 2]));
  let scale = 1;

  function createSharedObject(properties) {
    const object = { ...properties, release: () => unreleasedObjects.delete(object) };
    unreleasedObjects.add(object);
    return object;
  }

  const context = createSharedObject({
    resize(target) {
      scale = target.width ? target.width / width : target.height / height;
    },
    renderAsync: jest.fn(async () => {
      const size = { width: width * scale, height: height * scale };
      return createSharedObject({
        ...size,
        saveAsync: (options) => writeOutput(options).then(() => ({ uri: OUTPUT_URI, ...size })),
      });
    }),
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, writeOutput, unreleasedObjects };
}

const resizeImage = () => imageResizer.resizeToJpeg(SOURCE_URI, 1024, 0.6);

beforeEach(resetFileSystem);

it.each([
  [4096, 3072, 1024, 768],
  [3072, 4096, 768, 1024],
  [640, 480, 640, 480],
])('encodes %i × %i as %i × %i', async (sourceWidth, sourceHeight, width, height) => {
  mockSourceImage(sourceWidth, sourceHeight);

  expect(await resizeImage()).toEqual({ bytes: Uint8Array.of(1, 2), width, height });
});

it('re-encodes an image that needs no resize', async () => {
  const { writeOutput } = mockSourceImage(640, 480);

  await resizeImage();

  expect(writeOutput).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.6 });
});

it('deletes the output file and keeps the source for a second encoding', async () => {
  mockSourceImage(4096, 3072);
  addFile(SOURCE_URI);

  await resizeImage();

  expect(listUris()).toEqual([SOURCE_URI]);
});

it('releases the context and both images', async () => {
  const { unreleasedObjects } = mockSourceImage(4096, 3072);

  await resizeImage();

  expect(unreleasedObjects.size).toBe(0);
});

it('releases the context when decoding fails', async () => {
  const { context, unreleasedObjects } = mockSourceImage(4096, 3072);
  context.renderAsync.mockRejectedValue(new Error('invalid image'));

  await expect(resizeImage()).rejects.toThrow('invalid image');
  expect(unreleasedObjects.size).toBe(0);
});

it('releases the image when saving fails', async () => {
  const { writeOutput, unreleasedObjects } = mockSourceImage(4096, 3072);
  writeOutput.mockRejectedValue(new Error('ENOSPC'));

  await expect(resizeImage()).rejects.toThrow('ENOSPC');
  expect(unreleasedObjects.size).toBe(0);
});
