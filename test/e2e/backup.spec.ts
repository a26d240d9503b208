import { expect, test } from './support/fixtures';
import { downloadFile, expectControls, openApp, openTab } from './support/flows';
import { getControl, getText, pickFiles, pressControls } from './support/interactions';
import { hashDisplayedPhoto } from './support/photos';

async function readRow(page, tabName, label) {
  await openTab(page, tabName);
  return {
    text: await getControl(page, label).textContent(),
    photoHash: await hashDisplayedPhoto(page, label),
  };
}

/** Starts the app again and reads figures that depend on each of the five collections. */
async function readSampleShop(page) {
  await page.goto('/report/2025?shop=sample');
  const yearProfit = await getControl(page, /^Profit before paying yourself, /).textContent();
  await page.goto('/materials?shop=sample');
  return {
    yearProfit,
    material: await readRow(page, 'Materials', /^Amber jars.* in stock/),
    product: await readRow(page, 'Products', /^Cedar.*, Cost /),
  };
}

test('restores records and photos from a backup after all data is deleted', async ({ page }) => {
  test.slow();
  await openApp(page, '/settings/backup?shop=sample');
  const backup = await downloadFile(page, 'Save to folder');
  await expect(getText(page, 'Backup saved')).toBeVisible();
  const expectedShop = await readSampleShop(page);

  await openTab(page, 'Home');
  await pressControls(page, 'Settings', 'Delete all data', 'Delete everything');
  await expect(getText(page, 'All data deleted')).toBeVisible();
  await page.goto('/?shop=sample');
  await expectControls(page, 'Add your first material');
  await pickFiles(page, 'Import a backup', await backup.path());
  await pressControls(page, 'Replace all data');
  await expect(getText(page, 'Backup imported')).toBeVisible();

  expect(await readSampleShop(page)).toEqual(expectedShop);
});
