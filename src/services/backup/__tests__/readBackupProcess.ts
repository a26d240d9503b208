// Child process entry: reads the archive at argv[2] and prints the outcome and its peak memory.
import { readFile } from 'node:fs/promises';

import { readBackup } from '../readBackup';

async function printOutcome(archivePath) {
  const bytes = await readFile(archivePath);
  const pickedDocument = { byteCount: bytes.length, readBytes: async () => bytes };
  const code = await readBackup(pickedDocument).then(
    () => null,
    (error) => error.code,
  );
  process.on('exit', () => {
    console.log(JSON.stringify({ code, peakMegabytes: process.resourceUsage().maxRSS / 1024 }));
  });
}

printOutcome(process.argv[2]);
