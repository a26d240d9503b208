import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { createProduct, downloadFile, openApp, openTab, submitForm } from './support/flows';
import { fillFields, pressControls } from './support/interactions';

test('downloads the sales as a dated CSV file', async ({ page }) => {
  await openApp(page, '/');
  await createProduct(page, [], { Name: 'Crème soap', 'What for': 'Wrapper', Amount: '1.50' });
  await pressControls(page, 'Sold!', /^Crème soap, Sold out/);
  await fillFields(page, { 'Price each': '12.75', Platform: 'Market', Note: 'Gift, "urgent"' });
  await submitForm(page, 'Confirm sale');

  await openTab(page, 'Home');
  await pressControls(page, 'Settings', 'Sales, CSV', 'Export 1 sale');
  const download = await downloadFile(page, 'Share');

  expect(download.suggestedFilename()).toBe('madeworth-sales-2026-06-15.csv');
  expect(await readFile(await download.path(), 'utf8')).toBe(
    '\uFEFF"date","product","platform","price","cost","profit","note"\r\n' +
      '"2026-06-15","Crème soap","Market","12.75","1.50","11.25","Gift, ""urgent"""\r\n',
  );
});
