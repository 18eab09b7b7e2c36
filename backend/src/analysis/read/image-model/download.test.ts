import { hash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { serveOnLoopback } from '../../../../test/loopback.ts';
import { download } from './download.ts';

const WHOLE = 'header|text half|image half';
const part = { path: 'model.safetensors', bytes: [17, 27], sha256: hash('sha256', 'image half') };

let hub, store, served, requests;

beforeEach(async () => {
  [served, requests] = [WHOLE, 0];
  hub = await serveOnLoopback((request, response) => {
    requests++;
    const [from, to] = request.headers.range.match(/\d+/g).map(Number);
    response.writeHead(206).end(served.slice(from, to + 1));
  });
  store = { hubUrl: hub.url, modelDir: mkdtempSync(path.join(tmpdir(), 'thrift-models-')), report() {} };
});

afterEach(async () => {
  await hub.close();
  rmSync(store.modelDir, { recursive: true });
});

it('fetches only the part asked for, and only once', async () => {
  await download(part, store);
  expect(readFileSync(await download(part, store), 'utf8')).toBe('image half');
  expect(requests).toBe(1);
});

it('keeps nothing that has the wrong SHA-256', async () => {
  served = WHOLE.toUpperCase();
  await expect(download(part, store)).rejects.toThrow('SHA-256');
  expect(readdirSync(store.modelDir)).toEqual([]);
});

it('replaces a damaged file', async () => {
  writeFileSync(await download(part, store), 'image');
  expect(readFileSync(await download(part, store), 'utf8')).toBe('image half');
});
