import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';

/**
 * Runs the module `source` in `timeZone` and returns its exports as JSON values. It needs a child
 * process, because Jest gives each test a copy of `process.env` whose TZ has no effect.
 */
export function evaluateInTimeZone(timeZone, source) {
  const { outputFiles } = buildSync({
    stdin: { contents: source, resolveDir: __dirname },
    bundle: true,
    write: false,
    globalName: 'moduleExports',
    banner: { js: `process.env.TZ = ${JSON.stringify(timeZone)};` },
    footer: { js: 'console.log(JSON.stringify(moduleExports));' },
  });
  return JSON.parse(
    execFileSync(process.execPath, [], { input: outputFiles[0].text, encoding: 'utf8' }),
  );
}
