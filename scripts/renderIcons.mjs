// Renders the PNG files in assets/ from assets/icon.svg.
// Usage: node scripts/renderIcons.mjs [path of a Chromium executable]
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const ASSETS_URL = new URL('../assets/', import.meta.url);
const IMAGE_SIZE = 1024;

/** Android launchers can crop all but a centered circle of 66/108 of the image width. */
const ADAPTIVE_CSS = '#background { display: none } #artwork { scale: 0.6 }';

const VARIANT_CSS = {
  'icon.png': '',
  'adaptive-icon.png': ADAPTIVE_CSS,
  'monochrome-icon.png': `${ADAPTIVE_CSS} svg { filter: brightness(0) invert(1) }`,
  'splash-icon.png': '#background { rx: 512px } #artwork { scale: 0.84 }',
};

const svg = readFileSync(new URL('icon.svg', ASSETS_URL), 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });
try {
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, css] of Object.entries(VARIANT_CSS)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    const path = fileURLToPath(new URL(fileName, ASSETS_URL));
    await page.screenshot({ path, omitBackground: true });
  }
} finally {
  await browser.close();
}
