import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import * as z from 'zod';
import { cell } from './schema.ts';
import { readTable } from './table.ts';

const folder = mkdtempSync(path.join(tmpdir(), 'table-'));
const schema = z.object({ name: cell.name, aliases: cell.list, factor: cell.positive });
afterAll(() => rmSync(folder, { recursive: true }));

function read(text) {
  const file = path.join(folder, 'rows.csv');
  writeFileSync(file, text);
  return readTable(file, schema);
}

it('reads a file as a spreadsheet saves it', () => {
  expect(read('\uFEFFname,aliases,factor\r\n"Smith, Inc", a | b ,1.5\r\n,,\r\n\r\n')).toEqual([
    { name: 'Smith, Inc', aliases: ['a', 'b'], factor: 1.5 },
  ]);
});

it('names the file, line and column of a bad cell', () => {
  expect(() => read('name,aliases,factor\nGood,,1\nBad,,cheap\n')).toThrow(/rows\.csv, line 3:.*factor/s);
});
