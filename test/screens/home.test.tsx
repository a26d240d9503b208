import { screen } from '@testing-library/react-native';

import * as reports from '@/core/reports';
import { buildAppData, buildHoopsShop, buildProduct, buildSale } from '@test/builders';
import { navigateBack, returnToForeground } from '@test/support/deviceEvents';
import { advanceTime, fillFields, openTab, pressButton } from '@test/support/interactions';
import { getControl, listLabels } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';
import { buildMaterials } from '@test/support/shops';

describe('Home stages', () => {
  it.each([
    ['Add your first material', '/material/new', buildAppData()],
    ['Build your first product', '/product/new', buildHoopsShop({ products: [] })],
    ['Record your first sale', '/sale/new', buildHoopsShop()],
  ])('offers "%s", which opens %s', async (buttonName, expectedPathname, data) => {
    await renderApp({ data });

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('shows only recent sales when nothing needs attention', async () => {
    await renderApp({ data: buildHoopsShop({ sales: [buildSale({ productId: 'hoops' })] }) });

    expect(listLabels(/^See all/)).toEqual(['See all: Recent sales']);
  });
});

describe('lists on Home', () => {
  it('shows the first 5 low-stock materials, and all of them on the Shopping Memo', async () => {
    await renderApp({ data: buildAppData({ materials: buildMaterials(7, { stock: 1 }) }) });
    expect(listLabels(/1 m left/)).toHaveLength(5);

    await pressButton('See all: Running low');

    expect(screen.getByText('7 materials to restock')).toBeOnTheScreen();
  });

  it.each([
    ['Sold out', { finishedStock: 0 }],
    ['Selling at a loss', { otherCosts: [{ label: 'Box', amount: 5000 }] }],
  ])('opens the products under "%s"', async (sectionTitle, overrides) => {
    const products = [
      buildProduct({ name: 'Bangle' }),
      buildProduct({ name: 'Ring', ...overrides }),
    ];
    await renderApp({ data: buildAppData({ products }) });

    await pressButton(`See all: ${sectionTitle}`);

    expect(screen).toHavePathname('/products');
    expect(listLabels(/Cost/)).toEqual([expect.stringMatching(/^Ring,/)]);
  });

  it('lists every product again when the Products tab is opened after "See all"', async () => {
    const products = [buildProduct(), buildProduct({ finishedStock: 0 })];
    await renderApp({ data: buildAppData({ products }) });
    await pressButton('See all: Sold out');

    await openTab('Home');
    await openTab('Products');

    expect(listLabels(/Cost/)).toHaveLength(2);
  });

  it('clears an earlier product search on "See all"', async () => {
    await renderApp({
      data: buildHoopsShop({ product: { finishedStock: 0 } }),
      initialUrl: '/products',
    });
    await fillFields({ 'Search products': 'candle' });
    await openTab('Home');

    await pressButton('See all: Sold out');

    expect(listLabels(/Cost/)).toHaveLength(1);
  });

  it('makes a sold-out product from its row', async () => {
    await renderApp({ data: buildHoopsShop({ product: { finishedStock: 0 } }) });

    await pressButton('Make Silver hoops');
    await pressButton('Add 1 to stock');

    expect(screen).toHavePathname('/');
    expect(listLabels(/Silver hoops/)).toEqual([]);
  });
});

describe('month summary', () => {
  const data = buildHoopsShop({
    sales: [
      buildSale({ costSnapshot: 1750, soldAt: '2026-11-01' }),
      buildSale({ soldAt: '2026-10-31' }),
    ],
  });

  it('totals the current month and opens the Dashboard', async () => {
    await renderApp({ data });

    await pressButton('Profit this month, $22.50, 1 sale · $40.00, Dashboard');

    expect(screen).toHavePathname('/dashboard');
  });

  it.each([
    ['while the app is open', () => advanceTime(10_000)],
    ['on return to the foreground', returnToForeground],
  ])('turns over %s', async (_description, triggerRefresh) => {
    const { adapters } = await renderApp({ data });

    adapters.getCurrentTime.mockReturnValue(new Date(2026, 11, 1));
    await triggerRefresh();

    expect(getControl('heading', 'December')).toBeOnTheScreen();
    expect(screen.getByText('0 sales · $0.00')).toBeOnTheScreen();
  });

  it('is not recomputed for a sale until Home is shown again', async () => {
    await renderApp({ data });
    await openTab('Materials');
    const calculateMonthlyTotals = jest.spyOn(reports, 'calculateMonthlyTotals');

    await pressButton('Sold!');
    await pressButton('Silver hoops');
    await pressButton('Confirm sale');
    expect(calculateMonthlyTotals).not.toHaveBeenCalled();

    await openTab('Home');
    expect(calculateMonthlyTotals).toHaveBeenCalledTimes(1);
  });
});

describe('backup reminder', () => {
  it('stays hidden while the records are 29 days old', async () => {
    await renderApp({ data: buildAppData({ sales: [buildSale({ soldAt: '2026-10-23' })] }) });

    expect(listLabels(/Time for a backup/)).toEqual([]);
  });

  it('shows from 30 days until a backup is saved', async () => {
    await renderApp({ data: buildAppData({ sales: [buildSale({ soldAt: '2026-10-22' })] }) });

    await pressButton('Time for a backup');
    await pressButton('Save to folder');
    await navigateBack();

    expect(screen).toHavePathname('/');
    expect(listLabels(/Time for a backup/)).toEqual([]);
  });
});
