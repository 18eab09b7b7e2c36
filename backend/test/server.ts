import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { BUNDLE_DIR } from '../src/config/paths.ts';
import { SETTING_NAMES } from '../src/config/settings.ts';

export interface ServerProcess {
  pid: number;
  /** Standard output and standard error so far. */
  output(): string;
  /** The exit code, or null if a signal ended the process. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface RunningServer extends ServerProcess {
  url: string;
}

// The developer's own settings must not point a test at a real service. Downloaded weights are shared.
const SHARED = ['MODEL_DIR', 'HF_ENDPOINT'];
const UNSET = Object.fromEntries(SETTING_NAMES.filter((name) => !SHARED.includes(name)).map((n) => [n, '']));

/** Runs the built backend (`npm run build -w backend`) on a free port, with a data folder of its own. */
export function spawnServer(env: Record<string, string> = {}): ServerProcess {
  const folder = mkdtempSync(path.join(tmpdir(), 'thrift-server-'));
  const child = spawn(process.execPath, [path.join(BUNDLE_DIR, 'main.js')], {
    cwd: folder,
    env: { ...process.env, ...UNSET, PORT: '0', DATA_DIR: folder, ACCOUNTS_PER_HOUR: '100000', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exited = once(child, 'close').then(([code]) => {
    rmSync(folder, { recursive: true, force: true });
    return code as number | null;
  });
  return {
    pid: child.pid!,
    output: () => output,
    exited,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Resolves once scans can be served. */
export async function startServer(env: Record<string, string> = {}): Promise<RunningServer> {
  const server = spawnServer(env);
  let running = true;
  void server.exited.then(() => (running = false));
  while (running) {
    const url = /listening on (http:\S+)\s/i.exec(server.output())?.[1];
    if (url && (await fetch(`${url}/health`).catch(() => null))?.ok) return { ...server, url };
    await sleep(50);
  }
  throw new Error(`The server exited before it was ready:\n${server.output()}`);
}
