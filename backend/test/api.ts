import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { createApp } from '../src/app.ts';
import { loadSettings } from '../src/config/settings.ts';
import { openStore } from '../src/storage/open-store.ts';
import type { Store } from '../src/storage/store.ts';
import { ApiClient } from './api-client.ts';
import { FakeAnalyzer } from './fake-analyzer.ts';
import { serveOnLoopback } from './loopback.ts';

export interface TestApi {
  url: string;
  store: Store;
  analyzer: FakeAnalyzer;
  log: string[];
  nobody: ApiClient;
  signUp(entitlement?: object): Promise<ApiClient>;
  /** Every byte in the data folder. */
  disk(): string;
}

/** A folder that goes when the test ends. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'thrift-api-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Stops the calendar at `time` for the rest of the test. Timers keep running. */
export function setDate(time: string): void {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

/** The API in this process, on a real database and a fake analyzer, until the test ends. */
export async function startApi(env: Record<string, string> = {}, deadlineMs?: number): Promise<TestApi> {
  const settings = loadSettings({ DATA_DIR: temporaryFolder(), ...env });
  const store = await openStore(settings);
  const analyzer = new FakeAnalyzer();
  const log: string[] = [];
  const app = await createApp({ settings, store, analyzer, deadlineMs, log: (line) => log.push(line) });
  const { url, close } = await serveOnLoopback(app);
  onTestFinished(() => close().then(() => store.close()));
  return {
    url,
    store,
    analyzer,
    log,
    nobody: new ApiClient(url),
    signUp: (entitlement) => ApiClient.signUp(url, entitlement),
    disk: () =>
      readdirSync(settings.dataDir)
        .map((name) => readFileSync(path.join(settings.dataDir, name), 'latin1'))
        .join(),
  };
}
