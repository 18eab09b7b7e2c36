import { existsSync } from 'node:fs';
import path from 'node:path';

export function findProgram(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find((file) => existsSync(file));
}

/** Says plainly what is skipped. CI installs every program, so there a missing one is a failure. */
export function hasProgram(name: string): boolean {
  if (findProgram(name)) return true;
  if (process.env.CI === 'true') throw new Error(`${name} is not on PATH, and CI allows no skip`);
  process.stderr.write(`SKIPPED: tests that need ${name}, which is not on PATH\n`);
  return false;
}
