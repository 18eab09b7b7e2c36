import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startMockSearxng } from '../../../test/mock-searxng.ts';
import { hasProgram } from '../../../test/programs.ts';
import { startSearx } from '../../../test/searx.ts';
import { createMarketSearch } from './market-search.ts';
import { marketRows } from './rows.ts';

describe.skipIf(!hasProgram('searx-run'))('through a real searx', () => {
  let engine;
  let searx;
  const find = (query) =>
    createMarketSearch({ url: searx.url, readListingPages: false }, { budgetMs: 60_000 }).find(
      { query, broaderQuery: null, brand: null },
      new AbortController().signal,
    );

  beforeAll(async () => {
    engine = await startMockSearxng();
    searx = await startSearx(engine.url);
  });
  afterAll(() => Promise.all([searx?.close(), engine.close()]));

  test('the query reaches its engine as plain words, and the listings come back', async () => {
    const { status, listings } = await find("!!g Levi's M&M's 1:18 jacket");
    expect(status).toBe('ok');
    expect(engine.queries).toContain("g levi's m&m's 1:18 jacket site:ebay.com");
    expect(marketRows(listings).map((row) => `${row.valueUsd} ${row.kind}`)).toEqual([
      '42.00 sold',
      '38.00 listed',
      '45.00 listed',
      '52.00 listed',
    ]);
  });

  // Last, because searx suspends an engine that fails.
  test('a failing engine is a failed search, though searx answers 200', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    engine.respond = (_words, _site, response) => void response.sendStatus(500);
    expect((await find('wool coat')).status).toBe('failed');
  });
});
