// Exports the web app, unless the last export is still current.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { isOutdated, ROOT, run } from './workspace.ts';

/** Written last, so that an interrupted export does not count. It holds the address that was compiled in. */
const STAMP = 'frontend/dist/.api-url';
const stampFile = path.join(ROOT, STAMP);

dotenv.config({ quiet: true });
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const addressChanged = apiUrl !== (existsSync(stampFile) ? readFileSync(stampFile, 'utf8') : '');

if (addressChanged || isOutdated(STAMP, ['frontend', 'core/src', 'package-lock.json'])) {
  console.error('Building the web app…');
  Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
  // Metro's cache would keep the old address.
  run(`npm run -s build:web -w frontend ${addressChanged ? '-- --clear' : ''}`);
  writeFileSync(stampFile, apiUrl);
}
