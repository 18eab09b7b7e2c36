import { parseArgs } from 'node:util';
import { readSales, type Sale } from './listings.ts';

export interface SalesArguments {
  sales: Sale[];
  /** False for a collectors' market, whose sales are scored but would skew a fit for everyday goods. */
  isEveryday: (sale: Sale) => boolean;
  holdOut: boolean;
}

function isFrom(sale: Sale, sources: string): boolean {
  return sources.split(',').some((source) => source !== '' && sale.source.includes(source));
}

export function readArguments(command: string): SalesArguments {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      skip: { type: 'string', default: '' },
      niche: { type: 'string', default: '' },
      'hold-out': { type: 'boolean', default: false },
    },
  });
  const [file] = positionals;
  if (!file) {
    console.error(`Usage: npm run ${command} -- <listings.jsonl> [--skip <source,…>] [--niche <source,…>]`);
    process.exit(2);
  }
  const sales = readSales(file).filter((sale) => !isFrom(sale, values.skip));
  const isEveryday = (sale: Sale): boolean => !isFrom(sale, values.niche);
  if (!sales.some(isEveryday)) {
    console.error(`${file} holds no recent sales from the chosen sources.`);
    process.exit(1);
  }
  return { sales, isEveryday, holdOut: values['hold-out'] };
}
