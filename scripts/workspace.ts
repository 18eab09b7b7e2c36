import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command in the repository's root and exits if it fails. Its output goes to standard error. */
export function run(command: string): void {
  const { status } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) process.exit(status ?? 1);
}

const NOT_SOURCES = /^(\..*|node_modules|dist|ios|android|test|.*\.test\.tsx?)$/;

/** A folder's own time counts too, since that is all that a deleted file leaves behind. */
function changedAt(file: string): number {
  const stats = statSync(file, { throwIfNoEntry: false });
  const inside = stats?.isDirectory() ? readdirSync(file).filter((name) => !NOT_SOURCES.test(name)) : [];
  return Math.max(stats?.mtimeMs ?? 0, ...inside.map((name) => changedAt(path.join(file, name))));
}

/** Whether a built file is missing or older than any of its sources, all named from the repository's root. */
export function isOutdated(built: string, sources: string[]): boolean {
  const builtAt = changedAt(path.join(ROOT, built));
  return sources.some((source) => changedAt(path.join(ROOT, source)) > builtAt);
}
