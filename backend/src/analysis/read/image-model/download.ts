import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import axios from 'axios';

const SILENCE_LIMIT_MS = 60_000;
const PROGRESS_STEP_BYTES = 40_000_000;

export interface HubFile {
  path: string;
  /** The part to fetch: first byte, and one past the last. */
  bytes: [number, number];
  sha256: string;
}

export interface ModelStore {
  hubUrl: string;
  modelDir: string;
  report(message: string): void;
  signal?: AbortSignal;
}

export async function hasChecksum(file: string, sha256: string): Promise<boolean> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash).catch(() => {});
  return hash.digest('hex') === sha256;
}

/** Gives a file its name only once it is whole, so that no process ever opens half of one. */
export async function writeWhole(file: string, write: (draft: string) => Promise<void>): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`;
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await write(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

function megabytes(bytes: number): number {
  return Math.round(bytes / 1e6);
}

/** Fetches a file into the model folder, unless it is there already, and returns its path. */
export async function download(
  { path: hubPath, bytes, sha256 }: HubFile,
  store: ModelStore,
): Promise<string> {
  const file = path.join(store.modelDir, `${sha256}.bin`);
  if (await hasChecksum(file, sha256)) return file;

  const [from, to] = bytes;
  await writeWhole(file, async (draft) => {
    const response = await axios.get<Readable>(`${store.hubUrl}/${hubPath}`, {
      headers: { Range: `bytes=${from}-${to - 1}`, 'Accept-Encoding': 'identity' },
      responseType: 'stream',
      timeout: SILENCE_LIMIT_MS,
      signal: store.signal,
    });
    const stalled = setTimeout(
      () => response.data.destroy(new Error('the download stalled')),
      SILENCE_LIMIT_MS,
    );
    let received = 0;
    const saving = pipeline(response.data, createWriteStream(draft));
    response.data.on('data', ({ length }: Buffer) => {
      stalled.refresh();
      received += length;
      if (received % PROGRESS_STEP_BYTES < length) {
        store.report(`Downloading the image model: ${megabytes(received)} of ${megabytes(to - from)} MB`);
      }
    });
    await saving.finally(() => clearTimeout(stalled));
    if (!(await hasChecksum(draft, sha256))) throw new Error(`${hubPath} does not have the expected SHA-256`);
  });
  return file;
}
