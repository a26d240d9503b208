import { screen, within } from '@testing-library/react-native';

import { buildPhotoShop } from '@/services/backup/__tests__/backupHelpers';
import { buildHoopsShop } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { dispatchEvent, pressButton } from '@test/support/interactions';
import {
  getControl,
  getHostParent,
  listLabels,
  queryDialog,
  queryToast,
} from '@test/support/queries';
import { renderApp, restartApp } from '@test/support/renderApp';

function listPhotoContents({ documentFiles }) {
  return [...documentFiles.files.values()].map((bytes) => Buffer.from(bytes).toString());
}

function renderWireForm(options) {
  return renderApp({ data: buildHoopsShop(), initialUrl: '/material/wire/edit', ...options });
}

describe('material photos', () => {
  it.each([
    ['Camera', 'JPEG of file:///camera.heic'],
    ['Library', 'JPEG of file:///library.png'],
  ])('saves a resized photo from the %s', async (sourceName, expectedContent) => {
    const { adapters } = await renderWireForm();

    await pressButton(sourceName);
    await pressButton('Save');

    const { materials, photos } = await loadStoredData(adapters);
    expect(materials[0].photoIds).toEqual([photos[0].id]);
    expect(listPhotoContents(adapters)).toEqual([expectedContent]);
  });

  it('asks the library for the free slots only', async () => {
    const { adapters } = await renderWireForm({ data: buildPhotoShop() });

    await pressButton('Library');

    expect(adapters.imagePicker.pickFromLibrary).toHaveBeenCalledWith(4);
  });

  it('hides both sources at 5 photos', async () => {
    const { adapters } = await renderWireForm({ data: buildPhotoShop() });
    const uris = [1, 2, 3, 4, 5].map((number) => `file:///${number}.png`);
    adapters.imagePicker.pickFromLibrary.mockResolvedValueOnce({ status: 'picked', uris });

    await pressButton('Library');

    expect(listLabels(/^View photo/)).toHaveLength(5);
    expect(listLabels(/Camera|Library/)).toEqual([]);
  });

  it.each([
    ['Camera', 'pickFromCamera'],
    ['Library', 'pickFromLibrary'],
  ])('changes nothing when the %s is cancelled', async (sourceName, methodName) => {
    const { adapters } = await renderWireForm();
    adapters.imagePicker[methodName].mockResolvedValueOnce({ status: 'cancelled' });
    const initialLabels = listLabels();

    await pressButton(sourceName);

    expect(listLabels()).toEqual(initialLabels);
  });

  it('shows an error and leaves no file when the storage is full', async () => {
    const { adapters } = await renderWireForm();
    adapters.documentFiles.capacityBytes = 4;

    await pressButton('Camera');

    expect(queryToast()).toHaveTextContent(/Could not add that photo/);
    expect(listPhotoContents(adapters)).toEqual([]);
  });

  it('leaves no file when the form is cancelled', async () => {
    const { adapters } = await renderWireForm();
    await pressButton('Camera');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(listPhotoContents(adapters)).toEqual([]);
  });

  it('deletes the file of a removed photo only on Save', async () => {
    const { adapters } = await renderWireForm({ data: buildPhotoShop() });

    await pressButton('Remove photo 1');
    expect(listPhotoContents(adapters)).toContain('JPEG wire-photo');

    await pressButton('Save');
    expect(listPhotoContents(adapters)).toEqual(['JPEG hoops-photo']);
  });

  it('recovers the photo taken while Android destroyed the activity', async () => {
    const adapters = createFakeAdapters();
    adapters.imagePicker.takePendingUris.mockResolvedValueOnce(['file:///pending.jpg']);

    await renderWireForm({ adapters });
    await pressButton('Save');

    expect(listPhotoContents(adapters)).toEqual(['JPEG of file:///pending.jpg']);
  });
});

describe('denied access', () => {
  it.each([
    ['Camera', 'pickFromCamera', /Camera access is off/],
    ['Library', 'pickFromLibrary', /Photo access is off/],
  ])('to the %s links to the system settings', async (sourceName, methodName, expectedTitle) => {
    const { adapters } = await renderWireForm();
    adapters.imagePicker[methodName].mockResolvedValueOnce({ status: 'denied' });

    await pressButton(sourceName);
    expect(queryDialog()).toHaveTextContent(expectedTitle);

    await pressButton('Open phone settings');
    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('to the camera leaves the library available', async () => {
    const { adapters } = await renderWireForm();
    adapters.imagePicker.pickFromCamera.mockResolvedValueOnce({ status: 'denied' });

    await pressButton('Camera');
    await pressButton('Choose from library');

    expect(listLabels()).toContain('View photo 1');
  });
});

describe('product photo', () => {
  it('replaces the one photo and its file', async () => {
    const { adapters } = await renderApp({
      data: buildPhotoShop(),
      initialUrl: '/product/hoops/edit',
    });

    await pressButton('Remove photo 1');
    await pressButton('Photo');
    await pressButton('Take a photo');
    await pressButton('Save');

    expect(listPhotoContents(adapters)).toEqual(['JPEG wire-photo', 'JPEG of file:///camera.heic']);
  });

  it('stays with the original when its duplicate is deleted', async () => {
    const { adapters } = await renderApp({ data: buildPhotoShop(), initialUrl: '/product/hoops' });

    await pressButton('Duplicate');
    await pressButton('Delete product');
    await pressButton('Delete');

    expect(screen).toHavePathname('/product/hoops');
    expect(listPhotoContents(adapters)).toContain('JPEG hoops-photo');
  });

  it('opens full screen from a document directory that moved between launches', async () => {
    const { adapters } = await renderApp({ data: buildPhotoShop() });
    adapters.documentFiles.rootUri = 'file:///moved/';
    await restartApp({ adapters, initialUrl: '/product/hoops' });

    await pressButton('View photo 1');

    expect(screen.getByLabelText('Photo').props.source).toMatchObject([
      { uri: 'file:///moved/photos/hoops-photo.jpg' },
    ]);
  });

  it('says so in the viewer when the file is missing', async () => {
    await renderApp({ data: buildPhotoShop(), initialUrl: '/product/hoops' });
    await pressButton('View photo 1');

    await dispatchEvent(screen.getByLabelText('Photo'), 'error', {
      nativeEvent: { error: 'ENOENT' },
    });

    expect(screen.getByText('This photo is no longer on this phone.')).toBeOnTheScreen();
  });

  it('is drawn over the initials, which show when the file is missing', async () => {
    await renderApp({ data: buildPhotoShop(), initialUrl: '/products' });

    const image = within(getControl('button', 'Silver hoops')).getByTestId('thumbnail-image', {
      includeHiddenElements: true,
    });

    expect(getHostParent(image)).toHaveTextContent('SH');
  });
});
