// Scores identification on a folder of labelled photos, as they are and as a hurried shopper would take them.
// Where the folder holds sales too, the price guide is scored on all of them.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createAnalyzer } from '../src/analysis/create-analyzer.ts';
import type { ScanPhotos } from '../src/analysis/types.ts';
import { ApiError } from '../src/api-error.ts';
import { loadSettings } from '../src/config/settings.ts';
import { percentile } from './percentile.ts';
import { loadCases, mapPhotos, type PhotoCase } from './photos/cases.ts';
import { degrade } from './photos/degrade.ts';
import { missesOf, summarize, type Answer } from './photos/measures.ts';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean' } },
});
const [folder] = positionals;
if (!folder) {
  console.error('Usage: npm run eval -- <folder that holds photos/cases.jsonl> [--misses]');
  process.exit(1);
}

const cases = loadCases(folder);
const analyzer = createAnalyzer(loadSettings(process.env).analyzer, console.error);
await analyzer.ready;

async function scan(photos: ScanPhotos): Promise<Answer> {
  try {
    return await analyzer.analyze({ photos, category: 'other' }, new AbortController().signal);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'no_item') return null;
    throw error;
  }
}

async function evaluate(change: typeof degrade): Promise<Record<string, string>> {
  const results: [PhotoCase, Answer][] = [];
  const times: { ms: number; photos: number }[] = [];
  for (const [index, photoCase] of cases.entries()) {
    const photos = await mapPhotos(photoCase.files, (photo) => change(photo, index));
    const started = performance.now();
    const answer = await scan(photos);
    times.push({ ms: performance.now() - started, photos: Object.keys(photos).length });
    results.push([photoCase, answer]);
    const misses = missesOf(photoCase, answer);
    if (values.misses && misses.length > 0) {
      console.log(
        photoCase.id,
        misses.join(', '),
        JSON.stringify([answer?.title, answer?.brand, answer?.searchQuery]),
      );
    }
  }
  const onePhoto = times.filter(({ photos }) => photos === 1).map(({ ms }) => ms);
  return {
    ...summarize(results),
    'One photo, median': `${Math.round(percentile(onePhoto, 0.5))} ms`,
    'All scans, 95th percentile': `${Math.round(
      percentile(
        times.map(({ ms }) => ms),
        0.95,
      ),
    )} ms`,
  };
}

const clean = await evaluate(async (photo) => photo);
const degraded = await evaluate(degrade);
console.log(`Engine: ${JSON.stringify(analyzer.capabilities())}\n`);
console.log('| Measure | As given | Tilted, dim and blurred |\n|---|---|---|');
for (const measure of Object.keys(clean))
  console.log(`| ${measure} | ${clean[measure]} | ${degraded[measure]} |`);
await analyzer.close();

const sales = path.resolve(process.env.INIT_CWD ?? '', folder, 'prices/listings.jsonl');
if (existsSync(sales)) {
  const scorePrices = fileURLToPath(new URL('evaluate-prices.ts', import.meta.url));
  execFileSync(process.execPath, [...process.execArgv, scorePrices, sales], { stdio: 'inherit' });
}
