import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { createEstimator } from '../src/analysis/estimate/estimator.ts';
import { loadCatalog } from '../src/knowledge/catalog.ts';

function price(input) {
  const script = fileURLToPath(new URL('price.ts', import.meta.url));
  const { status, stdout, stderr } = spawnSync(process.execPath, ['--import', 'tsx', script], {
    input,
    encoding: 'utf8',
  });
  return {
    status,
    stderr,
    answers: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

const item = { title: 'Patagonia fleece jacket', brand: null, category: 'other', condition: null };
const { lowUsd, medianUsd, highUsd, confidence } = createEstimator(loadCatalog())({ ...item, era: null });
const answer = { lowUsd, medianUsd, highUsd, confidence };

it('answers each line as a re-price would, however the file was saved', () => {
  const lines = [item, { title: item.title }, { ...item, brand: '', condition: 'Good', category: null }];
  const input = `\uFEFF${lines.map((line) => JSON.stringify(line)).join('\r\n\r\n')}`;
  expect(price(input)).toMatchObject({ status: 0, answers: [answer, answer, answer] });
});

it('names a bad line, keeps its place and prices the rest', () => {
  const lines = [
    'jacket',
    '{"title":"jacket","condition":"shiny"}',
    '{"brand":"Nike"}',
    JSON.stringify(item),
  ];
  const { status, stderr, answers } = price(lines.join('\n'));
  expect(answers).toEqual([
    { error: expect.stringMatching(/^Line 1: not JSON/) },
    { error: expect.stringMatching(/^Line 2: condition: .*like_new/) },
    { error: expect.stringMatching(/^Line 3: title/) },
    answer,
  ]);
  expect(stderr).toContain('Line 2');
  expect(status).toBe(1);
});
