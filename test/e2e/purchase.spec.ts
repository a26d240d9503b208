import { expect, test } from './support/fixtures';
import { openApp, submitForm } from './support/flows';
import { fillFields, getText, pressControls } from './support/interactions';

test('continues from the product limit to the new product after a purchase', async ({ page }) => {
  await openApp(page, '/products?shop=edge');
  await pressControls(page, 'Add product');
  await expect(getText(page, /^You have used all 10 free products/)).toBeVisible();

  await pressControls(page, /^Buy for /, 'Continue');
  await fillFields(page, { Name: 'Amber ring' });
  await submitForm(page, 'Save');

  await page.goto('/settings?shop=edge');
  await expect(getText(page, 'Unlimited')).toBeVisible();
  await expect(getText(page, /· 11 products$/)).toBeVisible();
});
