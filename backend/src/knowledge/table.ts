import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse, type Info } from 'csv-parse/sync';
import * as z from 'zod';
import { KNOWLEDGE_DIR } from '../config/paths.ts';

/** Reads one CSV file of the data folder. A bad row is reported with its file and line. */
export function readTable<Row>(file: string, schema: z.ZodType<Row>): Row[] {
  const rows = parse<{ record: unknown; info: Info }>(readFileSync(path.resolve(KNOWLEDGE_DIR, file)), {
    bom: true,
    columns: true,
    info: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  return rows.map(({ record, info }) => {
    const row = schema.safeParse(record);
    if (!row.success) throw new Error(`${file}, line ${info.lines}: ${z.prettifyError(row.error)}`);
    return row.data;
  });
}

/** Reads every CSV file in a subfolder of the data folder as one table. */
export function readTables<Row>(folder: string, schema: z.ZodType<Row>): Row[] {
  return readdirSync(path.join(KNOWLEDGE_DIR, folder))
    .filter((file) => file.endsWith('.csv'))
    .sort()
    .flatMap((file) => readTable(path.join(folder, file), schema));
}

/** Requires a row for every key, so that lookups need no fallback. */
export function readKeyedTable<Key extends string, Row>(
  file: string,
  schema: z.ZodType<Row>,
  keys: readonly Key[],
  keyOf: (row: Row) => Key,
): Record<Key, Row> {
  const rows = new Map(readTable(file, schema).map((row) => [keyOf(row), row]));
  const missing = keys.filter((key) => !rows.has(key));
  if (missing.length > 0) throw new Error(`${file} has no row for ${missing.join(', ')}`);
  return Object.fromEntries(rows) as Record<Key, Row>;
}
