// Every check, in order of how soon it answers. One that fails does not stop the rest.
import { spawnSync } from 'node:child_process';
import { installImageModel } from '../backend/src/analysis/read/image-model/install.ts';
import { loadSettings } from '../backend/src/config/settings.ts';
import { ROOT } from './workspace.ts';

const CHECKS = {
  Format: 'prettier --check --log-level warn .',
  Lint: 'eslint --max-warnings 0 .',
  Types: 'tsc && npm run -s typecheck -w frontend',
  Build: 'npm run -s build',
  'Core and backend': 'vitest run --project unit',
  'App on the iOS and Android presets': 'npm run -s test -w frontend',
  Browser: 'vitest run --project e2e',
  'iOS and Android bundles':
    'npm exec -w frontend -- expo export --platform ios --platform android --no-bytecode --output-dir .expo/bundles',
};

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// The tests themselves reach only loopback, so the model is fetched before them.
const imageModel = await installImageModel({ ...loadSettings(process.env).analyzer, report: console.log });

const failed = Object.entries(CHECKS).flatMap(([name, command]) => {
  console.log(`\n== ${name}`);
  return spawnSync(command, { cwd: ROOT, env, shell: true, stdio: 'inherit' }).status === 0 ? [] : name;
});

if (!imageModel) console.log('\nSKIPPED: the tests that need the image model, which could not be downloaded');
for (const name of failed) console.log(`FAILED: ${name}`);
console.log(`\nChecks: ${Object.keys(CHECKS).length - failed.length} passed, ${failed.length} failed`);
process.exit(failed.length > 0 ? 1 : 0);
