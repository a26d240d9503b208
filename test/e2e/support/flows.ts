import path from 'node:path';

import { expect } from './fixtures';
import { fillFields, getControl, pickFiles, pressControls } from './interactions';

const PHOTO_DIRECTORY = path.resolve(__dirname, '../../../dev/sampleData/photos');

/** Starts the page's clock on 15 June 2026 and opens `url`. */
export async function openApp(page, url) {
  await page.clock.setSystemTime(new Date(2026, 5, 15, 12));
  await page.goto(url);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Presses `label` and waits for its form to close, which happens after the write. */
export async function submitForm(page, label) {
  await pressControls(page, label);
  await expect(getControl(page, label)).toBeHidden();
}

export async function expectControls(page, ...labels) {
  for (const label of labels) await expect(getControl(page, label)).toBeVisible();
}

/** Presses the control that starts a download, and returns that download. */
export async function downloadFile(page, label) {
  const download = page.waitForEvent('download');
  await pressControls(page, label);
  return download;
}

/** `photoFileName` names one of the sample shop's photos. */
export async function createMaterial(page, valuesByLabel, photoFileName?) {
  await openTab(page, 'Materials');
  await pressControls(page, 'Add material');
  await fillFields(page, valuesByLabel);
  if (photoFileName) {
    await pickFiles(page, 'Library', path.join(PHOTO_DIRECTORY, photoFileName));
    await expectControls(page, 'View photo 1');
  }
  await submitForm(page, 'Save');
}

/** The product gets one other cost. A material's name is the label of its quantity field. */
export async function createProduct(page, materialNames, valuesByLabel) {
  await openTab(page, 'Products');
  await pressControls(page, 'Add product');
  await expect(page).toHaveURL('/product/new');
  for (const materialName of materialNames) {
    await pressControls(page, 'Add material', new RegExp(`^${materialName}, `));
    await expectControls(page, `Remove ${materialName}`);
  }
  await pressControls(page, 'Add cost');
  await fillFields(page, valuesByLabel);
  await submitForm(page, 'Save');
}
