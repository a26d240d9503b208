// Runs `expo start` on the dev entry. Every argument but `--sample-shop` is passed on to Expo.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const SAMPLE_SHOP_FLAG = '--sample-shop';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const projectDirectory = fileURLToPath(new URL('.', import.meta.url));
const scriptArguments = process.argv.slice(2);
const expoArguments = scriptArguments.filter((argument) => argument !== SAMPLE_SHOP_FLAG);

console.log('For the browser preview, open the http://localhost address that Expo prints below.');

const expoProcess = spawn(process.execPath, [expoCliPath, 'start', ...expoArguments], {
  cwd: projectDirectory,
  stdio: 'inherit',
  env: {
    // Offline mode skips the requests to Expo's servers. Phones on the local network still connect.
    EXPO_OFFLINE: expoArguments.includes('--tunnel') ? '0' : '1',
    EXPO_NO_TELEMETRY: '1',
    // Headless mode skips the DevTools download and the interactive menu.
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    ...process.env,
    EXPO_PUBLIC_DEFAULT_SHOP: scriptArguments.includes(SAMPLE_SHOP_FLAG) ? 'sample' : 'dev',
  },
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expoProcess.kill(signal));
// Windows cannot send SIGHUP.
process.on('SIGHUP', () => expoProcess.kill('SIGTERM'));

expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
