// Exports the production bundles, then checks their sources and their size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { PROJECT_DIRECTORY, runExpo } from './runExpo.mjs';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist', 'bundles');
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|bench)\//;
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_BYTES = 7 * BYTES_PER_MEGABYTE;

// The hermes-compiler package has no Linux binary for Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

console.log(`Exporting ${PLATFORMS.join(' and ')} to ${OUTPUT_DIRECTORY}`);
runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', OUTPUT_DIRECTORY],
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
  '--source-maps',
]);

const { fileMetadata } = readOutputJson('metadata.json');

for (const platform of PLATFORMS) {
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = readOutputJson(`${bundlePath}.map`);
  const sourcePaths = sources.map((source) => source.replaceAll('\\', '/'));
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;

  const megabytes = (byteCount / BYTES_PER_MEGABYTE).toFixed(2);
  const format = canCompileBytecode ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${megabytes} MB of ${format} from ${sources.length} sources`);

  // A change of the path format would otherwise make the next test pass for any bundle.
  test(`${platform} source paths start at the project directory`, () => {
    assert.ok(sourcePaths.includes('/src/App.tsx'), 'sources lacks /src/App.tsx');
  });

  test(`${platform} bundle has no source from dev/, test/ or bench/`, () => {
    const unshippedPaths = sourcePaths.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
    assert.deepEqual(unshippedPaths, []);
  });

  const skip = !canCompileBytecode && `no Hermes compiler for linux-${process.arch}`;
  test(`${platform} bytecode is below the size limit`, { skip }, () => {
    assert.ok(byteCount < BYTECODE_LIMIT_BYTES, `${byteCount} >= ${BYTECODE_LIMIT_BYTES} bytes`);
  });
}
