/** Screens under a modal or another tab stay in the DOM, so the topmost visible match is used. */
function getTopmost(locator) {
  return locator.filter({ visible: true }).last();
}

/** A string `label` matches exactly. */
export function getControl(page, label) {
  return getTopmost(page.getByLabel(label, { exact: true }));
}

export function getText(page, text) {
  return getTopmost(page.getByText(text, { exact: true }));
}

export async function pressControls(page, ...labels) {
  for (const label of labels) await getControl(page, label).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getControl(page, label).fill(value);
  }
}

/** Presses the control that opens a file picker, and picks `filePaths`. */
export async function pickFiles(page, label, filePaths) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, label);
  await (await fileChooser).setFiles(filePaths);
}
