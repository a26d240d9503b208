import { screen } from '@testing-library/react-native';

import {
  buildAppData,
  buildHoopsShop,
  buildMaterial,
  buildProduct,
  buildSale,
} from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { fillFields, pressButton } from '@test/support/interactions';
import { getControl, getField, getFieldError, listLabels } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';
import { buildMaterials, buildProducts } from '@test/support/shops';

describe('Products list', () => {
  it('shows no loss for a product without a price', async () => {
    await renderApp({
      data: buildHoopsShop({ product: { sellingPrice: 0 } }),
      initialUrl: '/products',
    });

    expect(listLabels(/Cost/)).toEqual(['Silver hoops, Cost $17.50, No price yet, 2 in stock']);
  });

  it('finds a product by name and shows its cost, price, profit and stock', async () => {
    const shop = buildHoopsShop();
    const products = [...shop.products, buildProduct({ name: 'Candle' })];
    await renderApp({ data: { ...shop, products }, initialUrl: '/products' });

    await fillFields({ 'Search products': 'HOOP' });

    expect(listLabels(/Cost/)).toEqual([
      'Silver hoops, Cost $17.50, Price $40.00, $22.50 profit, 2 in stock',
    ]);
  });

  it('renders only the first rows of 500 products', async () => {
    await renderApp({
      data: buildAppData({ products: buildProducts(500) }),
      initialUrl: '/products',
    });

    const rowLabels = listLabels(/^Product \d/);

    expect(rowLabels[0]).toMatch(/^Product 1,/);
    expect(rowLabels.length).toBeLessThan(20);
  });
});

describe('product form', () => {
  function renderHoopsForm() {
    return renderApp({ data: buildHoopsShop(), initialUrl: '/product/hoops/edit' });
  }

  it('updates the cost and profit while typing', async () => {
    await renderHoopsForm();

    await fillFields({ 'Silver wire': '5', 'Selling price': '43' });

    expect(listLabels(/^(Cost|Profit)/)).toEqual(['Cost, $21.50', 'Profit · 50%, $21.50']);
  });

  it('shows a price below the cost as a loss', async () => {
    await renderHoopsForm();

    await fillFields({ 'Selling price': '10' });

    expect(listLabels()).toContain('Loss · −75%, −$7.50');
  });

  it('shows a message under each invalid field and keeps what was typed', async () => {
    const textByLabel = { 'Silver wire': '0', 'Time to make': '100001', 'What for': ' ' };
    await renderHoopsForm();

    await fillFields(textByLabel);
    await pressButton('Save');

    expect(Object.keys(textByLabel).map(getFieldError)).toEqual([
      'Enter more than 0',
      'Enter 100,000 or less',
      'Enter a name',
    ]);
    expect(getField('Time to make')).toHaveDisplayValue('100001');
  });

  it('saves the removal of a material line and a cost line', async () => {
    const { adapters } = await renderHoopsForm();

    await pressButton('Remove Silver wire');
    await pressButton('Remove cost 1');
    await pressButton('Save');

    expect(await loadStoredData(adapters)).toMatchObject({
      products: [{ materialLines: [], otherCosts: [] }],
    });
  });

  it('offers the suggested price while the price is blank', async () => {
    await renderHoopsForm();

    await fillFields({ 'Selling price': '' });
    await pressButton('Use suggested $43.75');

    expect(getField('Selling price')).toHaveDisplayValue('43.75');
  });
});

describe('material picker', () => {
  async function requestMissingMaterial() {
    await fillFields({ Name: 'Candle' });
    await pressButton('Add material');
    await fillFields({ 'Search by name or tag': 'Wax' });
    await pressButton('New material “Wax”');
  }

  it('marks the search results that the product already uses', async () => {
    const materials = [
      buildMaterial({ id: 'wire', name: 'Silver wire' }),
      buildMaterial({ name: 'Gold wire' }),
      buildMaterial({ name: 'Linen' }),
    ];
    await renderApp({ data: buildHoopsShop({ materials }), initialUrl: '/product/hoops/edit' });

    await pressButton('Add material');
    await fillFields({ 'Search by name or tag': 'wire' });

    expect(listLabels(/\$/)).toEqual(['Gold wire, $2.00 / m', 'Silver wire, $2.00 / m, Added']);
  });

  it('adds a missing material without losing the draft', async () => {
    await renderApp({ data: buildHoopsShop(), initialUrl: '/product/new' });

    await requestMissingMaterial();
    await fillFields({ Price: '4.00' });
    await pressButton('Save');

    expect(getField('Name')).toHaveDisplayValue('Candle');
    expect(getField('Wax')).toHaveDisplayValue('1');
    expect(listLabels()).toContain('Cost, $4.00');
  });

  it('keeps the draft through the purchase that a 31st material needs', async () => {
    await renderApp({
      data: buildAppData({ materials: buildMaterials(30) }),
      initialUrl: '/product/new',
    });

    await requestMissingMaterial();
    await pressButton('Buy for $9.99');
    await pressButton('Continue');
    await fillFields({ Price: '4.00' });
    await pressButton('Save');

    expect(getField('Name')).toHaveDisplayValue('Candle');
    expect(getField('Wax')).toHaveDisplayValue('1');
  });
});

describe('Product Detail', () => {
  function renderHoopsDetail(shopOverrides) {
    return renderApp({ data: buildHoopsShop(shopOverrides), initialUrl: '/product/hoops' });
  }

  it('lists every material and cost line', async () => {
    const otherCosts = [
      { label: 'Box', amount: 100 },
      { label: 'Card', amount: 50 },
    ];
    await renderHoopsDetail({ product: { otherCosts } });

    expect(listLabels()).toEqual(
      expect.arrayContaining([
        'Materials, Silver wire, 3 m, $6.00',
        'Labor, 30 min at $20.00, $10.00',
        'Other, $1.50',
        'Box, $1.00',
        'Card, $0.50',
        'Total cost, $17.50',
      ]),
    );
  });

  it('shows an edit when the form closes', async () => {
    await renderHoopsDetail();

    await pressButton('Edit');
    await fillFields({ 'Selling price': '45' });
    await pressButton('Save');

    expect(listLabels()).toContain('Price $45.00');
  });

  it('opens a duplicate with the same cost, no stock and no sales', async () => {
    await renderHoopsDetail({ sales: [buildSale({ productId: 'hoops' })] });

    await pressButton('Duplicate');

    expect(getControl('heading', 'Silver hoops (copy)')).toBeOnTheScreen();
    expect(listLabels()).toContain('Total cost, $17.50');
    expect(screen.getByText('Sold out')).toBeOnTheScreen();
    expect(screen.getByText(/No sales yet/)).toBeOnTheScreen();
  });

  it('keeps the sales of a deleted product under its name', async () => {
    await renderHoopsDetail({ sales: [buildSale({ productId: 'hoops' })] });

    await pressButton('Delete product');
    await pressButton('Delete');

    expect(listLabels(/Silver hoops/)).toEqual([
      'Silver hoops, Today · Market · $40.00, $40.00 profit, Deleted product',
    ]);
  });

  it('keeps the product when the deletion is cancelled', async () => {
    const { adapters } = await renderHoopsDetail();

    await pressButton('Delete product');
    await pressButton('Cancel');

    expect((await loadStoredData(adapters)).products).toHaveLength(1);
  });
});
