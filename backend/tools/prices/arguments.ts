import { parseArgs } from 'node:util';
import { readSales, type Sale } from './listings.ts';

export function salesFromArguments(command: string): Sale[] {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { skip: { type: 'string', multiple: true, default: [] } },
  });
  const [file] = positionals;
  if (!file) {
    console.error(`Usage: npm run ${command} -- <listings.jsonl> [--skip <source>]...`);
    process.exit(2);
  }
  const sales = readSales(file, values.skip);
  if (sales.length === 0) {
    console.error(`${file} holds no recent sales.`);
    process.exit(1);
  }
  return sales;
}
