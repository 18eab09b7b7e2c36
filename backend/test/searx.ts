import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { vi } from 'vitest';
import { serveOnLoopback, type LoopbackServer } from './loopback.ts';

/** Complete settings, so that no default engine is loaded: the only one is the mock at `engineUrl`. */
function settingsFor(port: string, engineUrl: string): object {
  const files = '/usr/share/python3-searx';
  return {
    general: { debug: false, instance_name: 'test' },
    brand: {},
    search: {
      safe_search: 0,
      autocomplete: '',
      default_lang: '',
      ban_time_on_fail: 0,
      max_ban_time_on_fail: 0,
    },
    server: {
      port: Number(port),
      bind_address: '127.0.0.1',
      secret_key: 'test',
      base_url: false,
      image_proxy: false,
      http_protocol_version: '1.0',
    },
    ui: {
      static_path: `${files}/static`,
      templates_path: `${files}/templates`,
      default_theme: 'oscar',
      default_locale: '',
    },
    outgoing: { request_timeout: 30, pool_connections: 10, pool_maxsize: 10 },
    engines: [
      {
        name: 'mock',
        shortcut: 'mk',
        engine: 'json_engine',
        categories: 'general',
        enable_http: true,
        search_url: `${engineUrl}/search?q={query}`,
        results_query: 'results',
        url_query: 'url',
        title_query: 'title',
        content_query: 'content',
      },
    ],
    locales: { en: 'English' },
    doi_resolvers: { none: 'https://doi.invalid/' },
    default_doi_resolver: 'none',
  };
}

/** Runs Debian's searx on loopback. */
export async function startSearx(engineUrl: string): Promise<LoopbackServer> {
  const { url, close: freePort } = await serveOnLoopback(() => {});
  await freePort();
  const folder = mkdtempSync(path.join(tmpdir(), 'thrift-searx-'));
  const file = path.join(folder, 'settings.yml');
  writeFileSync(file, JSON.stringify(settingsFor(new URL(url).port, engineUrl)));

  const child = spawn('searx-run', { env: { PATH: process.env.PATH, SEARX_SETTINGS_PATH: file } });
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  const exited = once(child, 'exit');
  const close = async () => {
    child.kill();
    await exited;
    rmSync(folder, { recursive: true });
  };

  const up = () =>
    fetch(`${url}/robots.txt`).then(
      (response) => response.ok,
      () => false,
    );
  await vi
    .waitUntil(async () => child.exitCode !== null || up(), { timeout: 100_000, interval: 200 })
    .catch(close);
  if (await up()) return { url, close };
  throw new Error(`searx did not start:\n${log}`);
}
