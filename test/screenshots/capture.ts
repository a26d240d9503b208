import path from 'node:path';

import { SCENES_BY_SHOP } from './scenes';
import { test } from '../e2e/support/fixtures';
import { fillFields, pickFiles, pressControls } from '../e2e/support/interactions';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** A fixed date makes the sample shop, and so the pictures, the same on every run. */
const CAPTURE_TIME = new Date(2026, 10, 21, 12);
const ANIMATION_DELAY_MS = 700;
const MAX_FULL_HEIGHT = 2400;

async function runStep(page, step) {
  if (step.press) await pressControls(page, ...step.press);
  if (step.fill) await fillFields(page, step.fill);
  if (step.pick) await pickFiles(page, ...step.pick);
}

/** Returns the height that the scroll view at the center of the screen hides. */
function measureScrollOverflow(page) {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

for (const [shop, scenes] of Object.entries(SCENES_BY_SHOP)) {
  for (const [name, [url, ...steps]] of Object.entries(scenes)) {
    test(`${shop}-${name}`, async ({ page, viewport }, { project, title }) => {
      async function saveScreenshot(fileName) {
        await page.waitForTimeout(ANIMATION_DELAY_MS);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName) });
      }

      const insetsQuery = project.name.startsWith('phone') ? '&insets=phone' : '';
      await page.clock.setSystemTime(CAPTURE_TIME);
      await page.goto(`${url}${url.includes('?') ? '&' : '?'}shop=${shop}${insetsQuery}`);
      await page.getByRole('heading').last().waitFor({ state: 'attached' });
      for (const step of steps) await runStep(page, step);
      await saveScreenshot(`${title}.png`);

      const overflow = await measureScrollOverflow(page);
      if (overflow < 100) return;
      const height = Math.min(MAX_FULL_HEIGHT, viewport.height + overflow);
      await page.setViewportSize({ width: viewport.width, height });
      await saveScreenshot(`${title}.full.png`);
    });
  }
}
