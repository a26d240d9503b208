import { expect, test } from './support/fixtures';
import { createMaterial, openApp } from './support/flows';
import { hashDisplayedPhoto } from './support/photos';

test('shows the same photo after a reload', async ({ page }) => {
  await openApp(page, '/');
  await createMaterial(page, { Name: 'Soy wax', Price: '8.80', 'In stock': '10' }, 'soy-wax.jpg');
  const expectedHash = await hashDisplayedPhoto(page, /^Soy wax, /);

  await page.reload();

  expect(await hashDisplayedPhoto(page, /^Soy wax, /)).toBe(expectedHash);
});
