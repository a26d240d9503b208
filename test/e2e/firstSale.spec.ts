import { test } from './support/fixtures';
import {
  createMaterial,
  createProduct,
  expectControls,
  openApp,
  openTab,
  submitForm,
} from './support/flows';
import { fillFields, pressControls } from './support/interactions';

test('costs a product, sells it and finds the records after a reload', async ({ page }) => {
  await openApp(page, '/');

  await test.step('cost a product', async () => {
    await createMaterial(page, { Name: 'Silver wire', Price: '1.20', Unit: 'm', 'In stock': '10' });
    await createProduct(page, ['Silver wire'], {
      Name: 'Silver hoops',
      'Silver wire': '3',
      'Hourly rate': '20',
      'Time to make': '30',
      'What for': 'Packaging',
      Amount: '1.50',
      'Selling price': '45',
      'Finished stock': '2',
    });

    // 3 × 1.20 + 20.00 × 30 / 60 + 1.50
    await expectControls(page, /^Silver hoops, Cost \$15\.10,/);
  });

  await test.step('change the material price', async () => {
    await openTab(page, 'Materials');
    await pressControls(page, /^Silver wire, /);
    await fillFields(page, { Price: '2.00' });
    await submitForm(page, 'Save');
    await openTab(page, 'Products');
    await pressControls(page, /^Silver hoops, Cost \$17\.50,/);

    await expectControls(
      page,
      '30% margin, $25.00',
      '50% margin, $35.00',
      'Suggested ×2.5, $43.75',
    );
  });

  await test.step('record a sale', async () => {
    await pressControls(page, 'Sold!');
    await fillFields(page, { 'Price each': '40', Platform: 'Market' });
    await submitForm(page, 'Confirm sale');

    await expectControls(page, 'Sold, 1', 'Total profit, $22.50');
  });

  await test.step('reload', async () => {
    await page.goBack();
    await page.reload();

    await expectControls(page, /^Silver hoops, Cost \$17\.50, .*, 1 in stock$/);
    await openTab(page, 'Materials');
    await expectControls(page, /^Silver wire, \$2\.00.*, 10 m in stock$/);
    await openTab(page, 'Home');
    await expectControls(page, /^Profit this month, \$22\.50, 1 sale/);
  });
});
