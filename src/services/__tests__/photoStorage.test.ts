import { buildPhoto } from '@test/builders';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { createFakeFileStorage } from '@test/fakes/fakeFileStorage';

import { deleteOrphanedPhotoFiles, importPhoto, importPhotos } from '../photoStorage';

const SOURCE_URI = 'file:///camera.heic';

function buildImage(byteCount) {
  return { bytes: new Uint8Array(byteCount), width: 1024, height: 768 };
}

function createFileStorage(paths) {
  const fileStorage = createFakeFileStorage('file:///documents/');
  for (const path of paths) fileStorage.files.set(path, new Uint8Array(1));
  return fileStorage;
}

describe('importPhotos', () => {
  const SOURCE_URIS = ['file:///first.heic', 'file:///second.heic'];

  it('imports no more than maxCount images', async () => {
    const onImported = jest.fn();

    await importPhotos(createFakeAdapters(), SOURCE_URIS, 1, onImported);

    expect(onImported).toHaveBeenCalledTimes(1);
  });

  it('releases every source image, also after a failure', async () => {
    const adapters = createFakeAdapters();
    adapters.imageResizer.resizeToJpeg.mockRejectedValueOnce(new Error('decode failed'));

    await expect(importPhotos(adapters, SOURCE_URIS, 5, jest.fn())).rejects.toThrow();

    expect(adapters.imagePicker.releaseImage.mock.calls.flat()).toEqual(SOURCE_URIS);
  });
});

describe('importPhoto', () => {
  it('writes the resized image under a path relative to the document directory', async () => {
    const adapters = createFakeAdapters();
    adapters.imageResizer.resizeToJpeg.mockResolvedValueOnce(buildImage(90_000));

    const photo = await importPhoto(adapters, SOURCE_URI);

    expect(photo).toMatchObject({ fileUri: `photos/${photo.id}.jpg`, width: 1024, height: 768 });
    expect(adapters.documentFiles.files.get(photo.fileUri)).toHaveLength(90_000);
  });

  it('encodes a large result again at a lower quality', async () => {
    const adapters = createFakeAdapters();
    adapters.imageResizer.resizeToJpeg.mockImplementation(async (_uri, _maxDimension, quality) =>
      buildImage(quality > 0.5 ? 300_000 : 120_000),
    );

    const photo = await importPhoto(adapters, SOURCE_URI);

    expect(adapters.documentFiles.files.get(photo.fileUri)).toHaveLength(120_000);
  });

  it('rejects with photoImportFailed when the image cannot be decoded', async () => {
    const adapters = createFakeAdapters();
    adapters.imageResizer.resizeToJpeg.mockRejectedValue(new Error('unsupported format'));

    await expect(importPhoto(adapters, SOURCE_URI)).rejects.toMatchObject({
      code: 'photoImportFailed',
    });
  });

  it('leaves no partial file when the storage is full', async () => {
    const adapters = createFakeAdapters();
    adapters.documentFiles.capacityBytes = 4;

    await expect(importPhoto(adapters, SOURCE_URI)).rejects.toThrow();

    expect(adapters.documentFiles.files.size).toBe(0);
  });
});

describe('deleteOrphanedPhotoFiles', () => {
  it('deletes only unreferenced files in the photo directory', async () => {
    const photo = buildPhoto();
    const fileStorage = createFileStorage([photo.fileUri, 'photos/orphan.jpg', 'notes.txt']);

    await deleteOrphanedPhotoFiles(fileStorage, [photo]);

    expect([...fileStorage.files.keys()]).toEqual([photo.fileUri, 'notes.txt']);
  });

  it('continues after a failed deletion', async () => {
    const fileStorage = createFileStorage(['photos/locked.jpg', 'photos/orphan.jpg']);
    jest.spyOn(fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));

    await deleteOrphanedPhotoFiles(fileStorage, []);

    expect([...fileStorage.files.keys()]).toEqual(['photos/locked.jpg']);
  });

  it('resolves when the directory cannot be listed', async () => {
    const fileStorage = createFileStorage([]);
    jest.spyOn(fileStorage, 'listFiles').mockRejectedValue(new Error('EACCES'));

    await expect(deleteOrphanedPhotoFiles(fileStorage, [])).resolves.toBeUndefined();
  });
});
