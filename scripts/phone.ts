// The backend on the local network and the Expo dev server. When either ends, so does the other.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import dotenv from 'dotenv';
import type * as LanNetwork from 'lan-network';
import { ROOT } from './workspace.ts';

const require = createRequire(import.meta.url);
// This package has no entry point for `import`.
const { lanNetwork } = require('lan-network') as typeof LanNetwork;

const EVERY_INTERFACE = '0.0.0.0';

dotenv.config({ quiet: true });
const host = process.env.HOST || EVERY_INTERFACE;
const port = process.env.PORT || '3000';
// Expo finds the address for its QR code with the same library.
const address = host === EVERY_INTERFACE ? (await lanNetwork()).address : host;
const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${address}:${port}`;
console.log(`The app will call the backend at ${apiUrl}`);

const backend = spawn(process.execPath, ['bin/thrift-scanner.js'], {
  cwd: ROOT,
  env: { ...process.env, HOST: host },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expoCli = require.resolve('expo/bin/cli');
const devServer = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
  cwd: path.join(ROOT, 'frontend'),
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  stdio: 'inherit',
});

const children = [backend, devServer];
const stop = (): void => children.forEach((child) => child.kill());

process.on('SIGINT', stop).on('SIGTERM', stop);
for (const child of children) {
  child.on('exit', (code) => {
    if (code) process.exitCode = code;
    stop();
  });
}
