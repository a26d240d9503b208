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

/*
 * One candle
 *   materials  180 g × 8.80 / 1,000 g + 1 × 15.00 / 12 = 2.834    2.83
 *   labor      20 min at 18.00                                    6.00
 *   label                                                         0.40
 *
 * The year, with 4 candles sold before the wax price rose
 *   revenue                  24.00 + 24.00 + 20.00 + 28.00       96.00
 *   materials                4 × 2.83                           −11.32
 *   other costs              4 × 0.40                            −1.60
 *   fees                     28.00 × 9.5% + 0.45                 −3.11
 *   own labor                4 × 6.00                           −24.00
 *   sales profit                                                 55.97
 *   before paying yourself   55.97 + 24.00 − 35.00 stall fee     44.97
 *
 * Stock at the end
 *   wax        (3,000 − 12 × 180 + 2,000) g × 21.00 / 2,000 g    29.82
 *   jars       (24 − 12) × 15.00 / 12                            15.00
 *   total                                                        44.82
 */
const EXPECTED_REPORT_ROWS = [
  'Revenue, 4 sales, $96.00',
  'Materials in the pieces sold, −$11.32',
  'Other costs, −$1.60',
  'Platform fees, −$3.11',
  'Your own labor, −$24.00',
  'Sales profit, $55.97',
  'Your own labor, added back, +$24.00',
  'Overhead, −$35.00',
  'Profit before paying yourself, $44.97',
  'Materials and packaging bought in 2026, $21.00',
  'Value in stock today, $44.82',
  'June, 4 sales, $55.97',
];

test('totals a candle maker’s season in the year report', async ({ page }) => {
  test.slow();

  await test.step('enter a platform fee', async () => {
    await openApp(page, '/settings/fees');
    await pressControls(page, 'Add platform');
    await fillFields(page, {
      Platform: 'Etsy',
      'Percent of order': '9.5',
      'Fixed per order': '0.45',
    });
    await submitForm(page, 'Save');
  });

  await test.step('cost a candle from wax priced by the kilo', async () => {
    await page.goto('/');
    await createMaterial(page, {
      Name: 'Soy wax',
      Price: '8.80',
      Per: '1000',
      Unit: 'g',
      'In stock': '3000',
      'Low at': '1000',
    });
    await createMaterial(page, { Name: 'Jar', Price: '15', Per: '12', 'In stock': '24' });
    await createProduct(page, ['Soy wax', 'Jar'], {
      Name: 'Candle',
      'Soy wax': '180',
      Jar: '1',
      'Hourly rate': '18',
      'Time to make': '20',
      'What for': 'Label',
      Amount: '0.40',
      'Selling price': '24',
    });
  });

  await test.step('make 12', async () => {
    await pressControls(page, /^Candle, Cost \$9\.23,/, 'Make');
    await fillFields(page, { 'Pieces made': '12' });
    await submitForm(page, 'Add 12 to stock');
  });

  await test.step('sell 3 at a market and 1 with the fee', async () => {
    await pressControls(page, 'Sold!');
    await fillFields(page, { Pieces: '3', Platform: 'Market' });
    await submitForm(page, 'Confirm sale');
    await pressControls(page, 'Sold!');
    await fillFields(page, { 'Price each': '28', Platform: 'Etsy' });
    await submitForm(page, 'Confirm sale');
  });

  await test.step('correct the price of one market sale', async () => {
    await pressControls(page, /^Market, .*\$24\.00/);
    await fillFields(page, { Price: '20' });
    await submitForm(page, 'Save');
  });

  await test.step('restock the wax at a higher price', async () => {
    await page.goBack();
    await openTab(page, 'Shopping');
    await page.getByRole('checkbox', { name: 'Soy wax, 840 g left' }).check();
    await fillFields(page, { Restock: '2000', 'Paid (optional)': '21' });
    await submitForm(page, 'Add');
    await openTab(page, 'Products');

    // 180 g × 21.00 / 2,000 g + 1.25 + 6.00 + 0.40
    await expectControls(page, /^Candle, Cost \$9\.54, .*, 8 in stock$/);
  });

  await test.step('pay a stall fee', async () => {
    await openTab(page, 'Home');
    await pressControls(page, /Dashboard$/, /^Expenses/, 'Add expense', /^Overhead, /);
    await fillFields(page, { 'What for': 'Stall fee', Amount: '35' });
    await submitForm(page, 'Save');
  });

  await test.step('read the year report', async () => {
    await page.goBack();
    await pressControls(page, '2026, 4 sales · $96.00, $55.97 profit');

    await expectControls(page, ...EXPECTED_REPORT_ROWS);
  });
});
