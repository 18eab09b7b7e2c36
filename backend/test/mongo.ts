import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { vi } from 'vitest';
import { serveOnLoopback } from './loopback.ts';

export interface Mongo {
  /** The address of an empty database. */
  newDatabase(): string;
  stop(): Promise<void>;
}

/** Runs `mongod` on loopback. */
export async function startMongo(): Promise<Mongo> {
  const { url, close: freePort } = await serveOnLoopback(() => {});
  await freePort();
  const { port } = new URL(url);
  const folder = mkdtempSync(path.join(tmpdir(), 'thrift-mongo-'));
  const child = spawn('mongod', [
    '--bind_ip=127.0.0.1',
    '--nounixsocket',
    '--port',
    port,
    '--dbpath',
    folder,
  ]);
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true });
  };

  const isUp = () => log.includes('Waiting for connections');
  await vi.waitUntil(() => child.exitCode !== null || isUp(), 100_000).catch(() => {});
  if (isUp()) return { newDatabase: () => `mongodb://127.0.0.1:${port}/${randomUUID()}`, stop };
  await stop();
  throw new Error(`mongod did not start:\n${log}`);
}
