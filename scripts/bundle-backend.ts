import { cpSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { isOutdated, ROOT } from './workspace.ts';

// onnxruntime-node's install script downloads GPU libraries that we never use, and fails the whole install
// where it cannot. A package cannot turn off the script of a dependency, so these ship beside the bundle.
const SHIPPED_PACKAGES = ['onnxruntime-node', 'onnxruntime-common'];

const outdir = path.join(ROOT, 'backend/dist');

const { outputFiles } = buildSync({
  absWorkingDir: ROOT,
  entryPoints: { main: 'backend/src/main.ts', worker: 'backend/src/analysis/read/worker.ts' },
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Keeps the database driver that is not in use out of the start-up.
  splitting: true,
  external: [...Object.keys(manifest.dependencies), ...SHIPPED_PACKAGES],
  write: false,
});

mkdirSync(outdir, { recursive: true });
for (const file of outputFiles) {
  // A running server may start a worker at any moment, and must never meet half a file.
  const draft = `${file.path}.${process.pid}`;
  writeFileSync(draft, file.contents);
  renameSync(draft, file.path);
}

for (const name of SHIPPED_PACKAGES) {
  const source = `node_modules/${name}`;
  if (!isOutdated(`backend/dist/${source}/package.json`, [`${source}/package.json`])) continue;
  const copy = path.join(outdir, source);
  const draft = `${copy}.${process.pid}`;
  cpSync(path.join(ROOT, source), draft, { recursive: true });
  rmSync(copy, { recursive: true, force: true });
  renameSync(draft, copy);
}
