import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './workspace.ts';

const outdir = path.join(ROOT, 'backend/dist');

const { outputFiles } = buildSync({
  absWorkingDir: ROOT,
  entryPoints: { main: 'backend/src/main.ts', worker: 'backend/src/analysis/read/worker.ts' },
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(manifest.dependencies),
  write: false,
});

mkdirSync(outdir, { recursive: true });
for (const file of outputFiles) {
  // A running server may start a worker at any moment, and must never meet half a file.
  const draft = `${file.path}.${process.pid}`;
  writeFileSync(draft, file.contents);
  renameSync(draft, file.path);
}
