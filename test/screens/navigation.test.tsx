import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildPhotoShop } from '@/services/backup/__tests__/backupHelpers';
import { buildHoopsShop } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { createPendingPromise } from '@test/fakes/fakeAdapters';
import { navigateBack, pressAndroidBack } from '@test/support/deviceEvents';
import {
  dispatchEvent,
  doublePressButton,
  fillFields,
  pressButton,
  pressButtonsAtOnce,
  pressControl,
} from '@test/support/interactions';
import { getControl, getField, listLabels, queryDialog } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';

/** Android Back, or the VoiceOver escape gesture on iOS, while `heading` is on screen. */
function requestSystemDismissal(heading) {
  if (Platform.OS === 'android') return pressAndroidBack();
  return dispatchEvent(getControl('heading', heading), 'accessibilityEscape');
}

function renderHoopsShop(initialUrl) {
  return renderApp({ data: buildHoopsShop(), initialUrl });
}

describe('Android Back and the iOS escape gesture', () => {
  it('close only the top sheet', async () => {
    await renderHoopsShop('/product/hoops');
    await pressButton('Sold!');

    await requestSystemDismissal('Record sale');

    expect(screen).toHavePathname('/product/hoops');
  });

  it('close only the dialog', async () => {
    await renderHoopsShop('/product/hoops');
    await pressButton('Delete product');

    await requestSystemDismissal('Delete “Silver hoops”?');

    expect(queryDialog()).not.toBeOnTheScreen();
    expect(screen).toHavePathname('/product/hoops');
  });

  it('leave a progress dialog open', async () => {
    const { adapters } = await renderHoopsShop('/settings');
    adapters.pdfRenderer.renderPdf.mockReturnValueOnce(createPendingPromise());
    await pressButton('Materials, PDF');

    await requestSystemDismissal('Creating file');

    expect(queryDialog()).toBeOnTheScreen();
  });

  it('ask before closing a sheet with unsaved changes', async () => {
    await renderHoopsShop('/product/hoops/sell');
    await fillFields({ Note: 'Gift wrap' });

    await requestSystemDismissal('Record sale');

    expect(queryDialog()).toHaveTextContent(/Discard your changes\?/);
  });
});

describe('unsaved-changes guard', () => {
  it.each([
    ['/material/wire/edit', 'Cancel'],
    ['/product/hoops/edit', 'Cancel'],
    ['/sale/sale/edit', 'Cancel'],
    ['/product/new', 'Cancel'],
    ['/product/hoops/sell', 'Close'],
  ])('closes the untouched form %s without asking', async (initialUrl, buttonName) => {
    await renderApp({ data: buildPhotoShop(), initialUrl });

    await pressButton(buttonName);

    expect(screen).toHavePathname('/');
  });

  it('keeps the input on "Keep editing"', async () => {
    await renderHoopsShop('/material/new');
    await fillFields({ Name: 'Wax' });

    await navigateBack();
    await pressButton('Keep editing');

    expect(getField('Name')).toHaveDisplayValue('Wax');
  });

  it('closes without saving on Discard', async () => {
    const { adapters } = await renderHoopsShop('/product/hoops/edit');
    await pressButton('Remove Silver wire');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen).toHavePathname('/');
    expect(await loadStoredData(adapters)).toEqual(buildHoopsShop());
  });

  it('still guards an edit made before a restock', async () => {
    await renderHoopsShop('/material/wire/edit');
    await fillFields({ Name: 'Fine wire' });
    await pressButton('Restock this material');
    await fillFields({ Restock: '5' });
    await pressButton('Add to stock');

    await pressButton('Cancel');

    expect(queryDialog()).toHaveTextContent(/Discard your changes\?/);
  });

  it('does not count a saved restock as an unsaved change', async () => {
    await renderHoopsShop('/material/wire/edit');
    await pressButton('Restock this material');
    await fillFields({ Restock: '5' });
    await pressButton('Add to stock');

    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
  });
});

describe('a double tap', () => {
  it('on Save creates one material', async () => {
    const { adapters } = await renderApp({ initialUrl: '/material/new' });
    await fillFields({ Name: 'Wax', Price: '4' });

    await doublePressButton('Save');

    expect((await loadStoredData(adapters)).materials).toHaveLength(1);
  });

  it('on Sold! and on "Confirm sale" records one sale and returns to the product', async () => {
    const { adapters } = await renderHoopsShop('/product/hoops');

    await doublePressButton('Sold!');
    await doublePressButton('Confirm sale');

    expect((await loadStoredData(adapters)).sales).toHaveLength(1);
    expect(screen).toHavePathname('/product/hoops');
  });

  it('on Add in the Shopping Memo restocks once', async () => {
    await renderApp({ data: buildHoopsShop({ material: { stock: 1 } }), initialUrl: '/shopping' });
    await pressControl('checkbox', 'Silver wire');
    await fillFields({ Restock: '1' });

    await doublePressButton('Add');

    expect(listLabels()).toContain('Silver wire, 2 m left · $2.00 / m');
  });

  it('in the material picker adds one line and keeps the product form open', async () => {
    await renderHoopsShop('/product/new');
    await pressButton('Add material');

    await doublePressButton('Silver wire');

    expect(listLabels(/^Remove/)).toEqual(['Remove Silver wire']);
  });

  it('on Duplicate creates one copy', async () => {
    const { adapters } = await renderHoopsShop('/product/hoops');

    await doublePressButton('Duplicate');

    expect((await loadStoredData(adapters)).products).toHaveLength(2);
  });

  it('on Close closes one screen', async () => {
    await renderHoopsShop('/product/hoops');
    await pressButton('Make');

    await doublePressButton('Close');

    expect(screen).toHavePathname('/product/hoops');
  });
});

describe('two buttons pressed at once', () => {
  it('both keep working after one dialog replaced the other', async () => {
    await renderApp({ data: buildPhotoShop(), initialUrl: '/expense/expense/edit' });
    await fillFields({ Amount: '35' });
    await pressButtonsAtOnce(['Delete expense', 'Cancel']);
    await pressButton('Keep editing');

    await pressButton('Delete expense');

    expect(queryDialog()).toHaveTextContent(/Delete “Stall fee”\?/);
  });
});

describe('not-found state', () => {
  it.each([
    '/unknown',
    '/product/deleted',
    '/product/deleted/sell',
    '/material/deleted/edit',
    '/report/abc',
    '/settings/edit/proUnlocked',
  ])('leads from %s to Home', async (initialUrl) => {
    await renderHoopsShop(initialUrl);

    await pressButton('Go to Home');

    expect(getControl('heading', 'November')).toBeOnTheScreen();
  });
});
