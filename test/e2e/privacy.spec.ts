import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from './support/fixtures';
import { openApp } from './support/flows';
import { getControl, getText, pressControls } from './support/interactions';

const ROUTE_DIRECTORY = path.resolve(__dirname, '../../app');

/** Each screen is at `url`, or behind the control `press` there, and shows `label` or `text`. */
const SCREENS_BY_ROUTE = {
  '(tabs)/index': { url: '/', label: /Dashboard$/ },
  '(tabs)/materials': { url: '/materials', label: 'Add material' },
  '(tabs)/products': { url: '/products', label: 'Add product' },
  '(tabs)/shopping': { url: '/shopping', label: 'Share the list' },
  '+not-found': { url: '/unknown', label: 'Go to Home' },
  dashboard: { url: '/dashboard', text: 'Top products' },
  'expense/[id]/edit': { url: '/expenses', press: /· Overhead/, label: 'Delete expense' },
  'expense/new': { url: '/expense/new', label: 'What for' },
  expenses: { url: '/expenses', label: 'Add expense' },
  'material/[id]/edit': { url: '/material/soy-wax/edit', label: 'Delete material' },
  'material/[id]/restock': { url: '/material/soy-wax/restock', label: 'Add to stock' },
  'material/new': { url: '/material/new', label: 'Per' },
  'material/select': { url: '/product/new', press: 'Add material', label: 'New material' },
  photo: { url: '/product/cedar-candle', press: 'View photo 1', label: 'Close' },
  'product/[id]/edit': { url: '/product/silver-hoops/edit', label: 'Remove Silver wire' },
  'product/[id]/index': { url: '/product/silver-hoops', text: 'Price guide' },
  'product/[id]/make': { url: '/product/silver-hoops/make', label: 'Pieces made' },
  'product/[id]/sell': { url: '/product/silver-hoops/sell', label: 'Confirm sale' },
  'product/new': { url: '/product/new', label: 'Selling price' },
  'report/[year]': { url: '/report/2025', label: 'Export PDF' },
  'sale/[id]/edit': { url: '/product/silver-hoops', press: /^Market, /, label: 'Delete sale' },
  'sale/new': { url: '/sale/new', label: 'Search products' },
  sales: { url: '/sales', label: 'All time' },
  'settings/backup': { url: '/settings/backup', text: 'In this backup' },
  'settings/currency': { url: '/settings/currency', label: 'Search by name or code' },
  'settings/edit/[name]': { url: '/settings/edit/priceMultiplier', label: 'Multiplier' },
  'settings/export-sales': { url: '/settings/export-sales', text: 'Export sales' },
  'settings/fee-rule': { url: '/settings/fee-rule', label: 'Percent of order' },
  'settings/fees': { url: '/settings/fees', label: 'Add platform' },
  'settings/index': { url: '/settings', label: 'Delete all data' },
  'settings/privacy': { url: '/settings/privacy', text: 'Privacy' },
  upgrade: { url: '/upgrade', label: /^Buy for / },
};

test('SCREENS_BY_ROUTE lists every route file', () => {
  const routes = readdirSync(ROUTE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => filePath.replaceAll(path.sep, '/').replace('.tsx', ''));

  expect(Object.keys(SCREENS_BY_ROUTE).sort()).toEqual(routes.sort());
});

test('sends requests only to the local server on every screen', async ({ page, baseURL }) => {
  test.slow();
  const requestedOrigins = new Set();
  page.context().on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => requestedOrigins.add(new URL(socket.url()).origin));

  for (const [route, { url, press, label, text }] of Object.entries(SCREENS_BY_ROUTE)) {
    await test.step(route, async () => {
      await openApp(page, `${url}?shop=sample`);
      if (press) await pressControls(page, press);
      await (label ? getControl(page, label) : getText(page, text)).waitFor();
    });
  }

  expect([...requestedOrigins]).toEqual([baseURL]);
});
