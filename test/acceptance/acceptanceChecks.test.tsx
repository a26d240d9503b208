import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { buildPhotoShop, getPortableData } from '@/services/backup/__tests__/backupHelpers';
import { buildAppData, buildHoopsShop, buildMaterial, buildSale } from '@test/builders';
import { createTestStore, loadStoredData } from '@test/createTestStore';
import { buildPickedDocument } from '@test/fakes/fakeAdapters';
import { navigateBack } from '@test/support/deviceEvents';
import { fillFields, openTab, pressButton, pressControl } from '@test/support/interactions';
import { getControl, getField, listLabels } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';
import { buildProducts } from '@test/support/shops';

async function sellAtMarket() {
  await pressButton('Sold!');
  await fillFields({ 'Price each': '40.00', Platform: 'Market' });
  await pressButton('Confirm sale');
}

it('1. lists a material added to the empty app and finds it by search', async () => {
  await renderApp();

  await openTab('Materials');
  await pressButton('Add material');
  await fillFields({ Name: 'Silver wire', Price: '1.20', 'In stock': '10' });
  await pressButton('Save');
  expect(listLabels(/in stock/)).toEqual(['Silver wire, $1.20 each, 10 in stock']);

  await fillFields({ 'Search by name or tag': 'wire' });
  expect(listLabels(/in stock/)).toEqual(['Silver wire, $1.20 each, 10 in stock']);
});

it('2. finds a material by the tag added to it', async () => {
  const materials = [buildMaterial({ name: 'Silver wire' }), buildMaterial({ name: 'Linen' })];
  await renderApp({ data: buildAppData({ materials }), initialUrl: '/materials' });

  await pressButton('Silver wire');
  await fillFields({ Tags: 'metal' });
  await pressButton('Save');
  await fillFields({ 'Search by name or tag': 'metal' });

  expect(listLabels(/in stock/)).toEqual(['Silver wire, $2.00 / m, 10 m in stock']);
});

it('3. costs 3 units of wire, 30 minutes at 20.00 and 1.50 packaging at 15.10', async () => {
  const materials = [buildMaterial({ name: 'Silver wire', unitPrice: 120 })];
  await renderApp({ data: buildAppData({ materials }), initialUrl: '/products' });

  await pressButton('Add product');
  await pressButton('Add material');
  await pressButton('Silver wire');
  await pressButton('Add cost');
  await fillFields({
    Name: 'Silver hoops',
    'Silver wire': '3',
    'Hourly rate': '20.00',
    'Time to make': '30',
    'What for': 'Packaging',
    Amount: '1.50',
  });
  expect(listLabels()).toContain('Cost, $15.10');

  await pressButton('Save');
  expect(getControl('button', 'Silver hoops')).toHaveTextContent(/Cost \$15\.10/);
});

it('4. shows a cost of 17.50 as soon as the wire price is 2.00', async () => {
  await renderApp({
    data: buildHoopsShop({ material: { unitPrice: 120 } }),
    initialUrl: '/products',
  });
  expect(screen.getByText('Cost $15.10')).toBeOnTheScreen();

  await openTab('Materials');
  await pressButton('Silver wire');
  await fillFields({ Price: '2.00' });
  await pressButton('Save');
  await openTab('Products');

  expect(screen.getByText('Cost $17.50')).toBeOnTheScreen();
});

it('5. shows the suggested, 30% and 50% margin prices for a cost of 17.50', async () => {
  await renderApp({ data: buildHoopsShop(), initialUrl: '/products' });

  await pressButton('Silver hoops');

  expect(listLabels(/margin|Suggested/)).toEqual([
    '30% margin, $25.00',
    '50% margin, $35.00',
    'Suggested ×2.5, $43.75',
  ]);
});

it('6. lowers the stock to 1 and shows a profit of 22.50 after the first sale', async () => {
  const data = buildHoopsShop({ product: { sellingPrice: 4500, finishedStock: 2 } });
  await renderApp({ data, initialUrl: '/product/hoops' });

  await sellAtMarket();

  expect(screen.getByText('1 in stock')).toBeOnTheScreen();
  expect(listLabels(/^(Sold|Total profit),/)).toEqual(['Sold, 1', 'Total profit, $22.50']);
});

it('7. prefills the price and platform of the previous sale', async () => {
  const data = buildHoopsShop({ product: { sellingPrice: 4500 } });
  await renderApp({ data, initialUrl: '/product/hoops' });
  await sellAtMarket();

  await pressButton('Sold!');

  expect(getField('Price each')).toHaveDisplayValue('40.00');
  expect(getField('Platform')).toHaveDisplayValue('Market');
});

it('8. lists wire with a stock of 5 on Home and the Shopping Memo until it is restocked', async () => {
  await renderApp({ data: buildHoopsShop(), initialUrl: '/materials' });
  await pressButton('Silver wire');
  await fillFields({ 'In stock': '5' });
  await pressButton('Save');

  await openTab('Home');
  expect(listLabels(/Silver wire/)).toEqual(['Silver wire, $2.00 / m, 5 m left']);

  await openTab('Shopping');
  await pressControl('checkbox', 'Silver wire');
  await fillFields({ Restock: '10' });
  await pressButton('Add');
  expect(screen.getByText('Nothing to restock')).toBeOnTheScreen();

  await openTab('Home');
  expect(listLabels(/Silver wire/)).toEqual([]);
});

it('9. opens the Upgrade sheet from "+" and from Duplicate at 10 products', async () => {
  await renderApp({ data: buildAppData({ products: buildProducts(10) }), initialUrl: '/products' });

  await pressButton('Add product');
  expect(screen.getByText(/You have used all 10 free products/)).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('Product 1');
  await pressButton('Duplicate');
  expect(screen.getByText(/You have used all 10 free products/)).toBeOnTheScreen();
});

it('10. brings back every record and photo byte after export, deletion and import', async () => {
  const { adapters } = await renderApp({ data: buildPhotoShop(), initialUrl: '/settings' });
  const expectedData = getPortableData(await createTestStore({ adapters }));

  await pressButton('Export backup');
  await pressButton('Save to folder');
  await navigateBack();
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  expect(await loadStoredData(adapters)).toEqual(buildAppData());
  expect(adapters.documentFiles.files.size).toBe(0);

  const [archive] = adapters.sharing.deliveredFiles;
  adapters.documentPicker.pickDocument.mockResolvedValueOnce(buildPickedDocument(archive.bytes));
  await pressButton('Import backup');
  await pressButton('Replace all data');

  expect(getPortableData(await createTestStore({ adapters }))).toEqual(expectedData);
  expect(adapters.documentFiles.files.size).toBe(2);
});

it('11. exports a price of 12.75 to CSV with its decimals', async () => {
  const data = buildAppData({ sales: [buildSale({ price: 1275 })] });
  const { adapters } = await renderApp({ data, initialUrl: '/settings' });

  await pressButton('Sales, CSV');
  await pressButton('Export 1 sale');
  await pressButton('Share');

  const [file] = adapters.sharing.deliveredFiles;
  expect(parse(Buffer.from(file.bytes), { bom: true, columns: true })).toMatchObject([
    { price: '12.75' },
  ]);
});

it('12. shows the same minor units without decimals after a switch to yen', async () => {
  await renderApp({
    data: buildHoopsShop({ product: { sellingPrice: 4000 } }),
    initialUrl: '/settings',
  });

  await pressButton('Currency');
  await fillFields({ 'Search by name or code': 'JPY' });
  await pressControl('radio', 'JPY');
  await pressButton('Switch currency');
  await navigateBack();
  await openTab('Products');

  expect(listLabels(/Silver hoops/)).toEqual([
    'Silver hoops, Cost ¥1,750, Price ¥4,000, ¥2,250 profit, 2 in stock',
  ]);
});
