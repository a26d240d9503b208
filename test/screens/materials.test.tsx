import { screen } from '@testing-library/react-native';

import { buildAppData, buildHoopsShop, buildMaterial, buildProduct } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { createFakeAdapters, GERMAN_LOCALE } from '@test/fakes/fakeAdapters';
import { fillFields, openTab, pressButton } from '@test/support/interactions';
import { getField, getFieldError, listLabels, queryDialog } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';

describe('Materials list', () => {
  const data = buildAppData({
    materials: [
      buildMaterial({ name: 'Silver wire', tags: ['Metal'] }),
      buildMaterial({ name: 'Crème ribbon', tags: ['Fabric'] }),
    ],
  });

  it('finds "Crème ribbon" for "creme"', async () => {
    await renderApp({ data, initialUrl: '/materials' });

    await fillFields({ 'Search by name or tag': 'creme' });

    expect(listLabels(/in stock/)).toEqual(['Crème ribbon, $2.00 / m, 10 m in stock']);
  });

  it('offers to show all materials when "(" matches none', async () => {
    await renderApp({ data, initialUrl: '/materials' });

    await fillFields({ 'Search by name or tag': '(' });
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressButton('Show all');
    expect(listLabels(/in stock/)).toHaveLength(2);
  });

  it('filters by a tag chip', async () => {
    await renderApp({ data, initialUrl: '/materials' });

    await pressButton('Metal');

    expect(listLabels(/in stock/)).toEqual(['Silver wire, $2.00 / m, 10 m in stock']);
  });
});

describe('new material form', () => {
  function renderGermanForm() {
    return renderApp({
      adapters: createFakeAdapters({ locale: GERMAN_LOCALE }),
      initialUrl: '/material/new',
    });
  }

  it('shows a message under each blank required field until it is filled', async () => {
    await renderApp({ initialUrl: '/material/new' });

    await pressButton('Save');
    expect(['Name', 'Price'].map(getFieldError)).toEqual(['Enter a name', 'Enter a price']);

    await fillFields({ Name: 'Wax' });
    expect(['Name', 'Price'].map(getFieldError)).toEqual([undefined, 'Enter a price']);
  });

  it.each([
    ['1e3', 'Enter a number, like 12.5'],
    ['-2', 'Enter 0 or more'],
    ['1.2.3', 'Enter a number, like 12.5'],
    ['1.2,3', 'Enter a number, like 12.5'],
    ['abc', 'Enter a number, like 12.5'],
  ])('refuses the price %s and keeps what was typed', async (priceText, expectedMessage) => {
    await renderApp({ initialUrl: '/material/new' });

    await fillFields({ Name: 'Wax', Price: priceText });
    await pressButton('Save');

    expect(getFieldError('Price')).toBe(expectedMessage);
    expect(getField('Price')).toHaveDisplayValue(priceText);
    expect(getField('Name')).toHaveDisplayValue('Wax');
  });

  it.each([
    ['80.60', 8060],
    ['1,42', 142],
    ['1.15', 115],
  ])('saves the price %s as %i on a German phone', async (priceText, unitPrice) => {
    const { adapters } = await renderGermanForm();

    await fillFields({ Name: 'Wachs', Price: priceText });
    await pressButton('Save');

    expect(await loadStoredData(adapters)).toMatchObject({ materials: [{ unitPrice }] });
  });

  it('refuses the ambiguous quantity 1.250 on a German phone', async () => {
    await renderGermanForm();

    await fillFields({ 'In stock': '1.250' });
    await pressButton('Save');

    expect(getFieldError('In stock')).toBe('Type 1250 or 1,250, whichever you mean');
  });

  it.each([
    ['Use unit skein', { unitLabel: 'skein' }],
    ['Add tag wool', { tags: ['wool'] }],
  ])('offers "%s" from another material', async (suggestion, expectedFields) => {
    const data = buildHoopsShop({ material: { unitLabel: 'skein', tags: ['wool'] } });
    const { adapters } = await renderApp({ data, initialUrl: '/material/new' });

    await fillFields({ Name: 'Merino', Price: '6' });
    await pressButton(suggestion);
    await pressButton('Save');

    const { materials } = await loadStoredData(adapters);
    expect(materials[1]).toMatchObject(expectedFields);
  });
});

describe('edit material form', () => {
  function renderWireForm(shopOverrides) {
    return renderApp({ data: buildHoopsShop(shopOverrides), initialUrl: '/material/wire/edit' });
  }

  it('keeps 1.53 per 186 g when reopened and saved', async () => {
    const material = { unitPrice: 153, priceBaseQuantity: 186, unitLabel: 'g' };
    const { adapters } = await renderWireForm({ material });

    await pressButton('Save');

    expect(screen).toHavePathname('/');
    expect(await loadStoredData(adapters)).toMatchObject({ materials: [material] });
  });

  it('warns that a new unit converts no quantity', async () => {
    await renderWireForm();

    await fillFields({ Unit: 'cm' });

    expect(screen.getByText(/Changing the unit converts nothing/)).toBeOnTheScreen();
  });

  it('removes a pressed tag', async () => {
    await renderWireForm({ material: { tags: ['metal', 'silver'] } });

    await pressButton('Remove tag metal');

    expect(listLabels(/^Remove tag/)).toEqual(['Remove tag silver']);
  });

  it('adds a tag at each comma', async () => {
    await renderWireForm();

    await fillFields({ Tags: 'silver, findings,' });

    expect(listLabels(/^Remove tag/)).toEqual(['Remove tag silver', 'Remove tag findings']);
  });

  it.each([
    ['10', 'Silver wire, $2.00 / m, 10 m in stock, Low stock'],
    ['', 'Silver wire, $2.00 / m, 10 m in stock'],
  ])('applies the low-stock level "%s", or the default when blank', async (level, expectedRow) => {
    await renderWireForm({ material: { stock: 10, lowStockThreshold: 20 } });

    await fillFields({ 'Low at': level });
    await pressButton('Save');
    await openTab('Materials');

    expect(listLabels(/in stock/)).toEqual([expectedRow]);
  });

  it('lists the products that a typed price affects, new losses first', async () => {
    const materialLines = [{ materialId: 'wire', quantity: 1 }];
    await renderWireForm({
      products: [
        buildProduct({ name: 'Bangle', materialLines, sellingPrice: 1000 }),
        buildProduct({ name: 'Ring', materialLines, sellingPrice: 400 }),
      ],
    });

    await fillFields({ Price: '5.00' });

    expect(listLabels(/Cost/)).toEqual([
      'Ring, Cost $2.00 to $5.00, Margin 50% to −25%, Now a loss',
      'Bangle, Cost $2.00 to $5.00, Margin 80% to 50%, 50% margin',
    ]);
  });

  it('blocks the deletion and lists the products that use the material', async () => {
    const { adapters } = await renderWireForm();

    await pressButton('Delete material');
    expect(queryDialog()).toHaveTextContent(/This material is in use.*Silver hoops/);

    await pressButton('OK');
    expect((await loadStoredData(adapters)).materials).toHaveLength(1);
  });

  it('deletes an unused material after confirmation', async () => {
    const { adapters } = await renderWireForm({ products: [] });

    await pressButton('Delete material');
    await pressButton('Delete');

    expect(screen).toHavePathname('/');
    expect((await loadStoredData(adapters)).materials).toEqual([]);
  });
});
