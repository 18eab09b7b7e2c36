// Prices JSON lines from standard input, one answer line for each.
import { createInterface } from 'node:readline';
import { createEstimator } from '../src/analysis/estimate/estimator.ts';
import { loadCatalog } from '../src/knowledge/catalog.ts';
import { parseDescription } from './prices/description.ts';

const estimate = createEstimator(loadCatalog());
let lineNumber = 0;

// A reader that has seen enough, such as `head`, is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber++;
  // Trimming also takes off a byte order mark.
  const text = line.trim();
  if (!text) continue;
  const parsed = parseDescription(text);
  if ('error' in parsed) {
    // The bad line keeps its place in the output, so the answers stay in step with the input.
    const error = `Line ${lineNumber}: ${parsed.error}`;
    console.error(error);
    console.log(JSON.stringify({ error }));
    process.exitCode = 1;
  } else {
    const { lowUsd, medianUsd, highUsd, confidence } = estimate(parsed.description);
    console.log(JSON.stringify({ lowUsd, medianUsd, highUsd, confidence }));
  }
}
