import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { plausibleResults, startMockSearxng } from '../../../test/mock-searxng.ts';
import { createMarketSearch } from './market-search.ts';
import { marketRows } from './rows.ts';

const request = { query: 'Pendleton wool shirt', broaderQuery: 'Pendleton shirt', brand: 'Pendleton' };
const never = new AbortController().signal;
const ebay = (id, price) => ({
  url: `https://www.ebay.com/itm/${id}`,
  title: request.query,
  content: `Price: $${price}`,
});

let searxng;
let search;
const connect = (budgetMs) => createMarketSearch({ url: searxng.url, readListingPages: false }, { budgetMs });

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  searxng = await startMockSearxng();
  search = connect(600_000);
});
afterEach(() => searxng.close());

test('is off without settings', async () => {
  expect(await createMarketSearch(null).find(request, never)).toEqual({
    status: 'off',
    listings: [],
    widened: false,
  });
});

test('searches the four markets, and answers a repeat from its cache', async () => {
  const outcome = await search.find(request, never);
  expect(outcome).toMatchObject({ status: 'ok', widened: false });
  expect(marketRows(outcome.listings).map((row) => `${row.market} ${row.valueUsd} ${row.kind}`)).toEqual([
    'ebay 42.00 sold',
    'mercari 38.00 listed',
    'poshmark 45.00 listed',
    'etsy 52.00 listed',
  ]);
  expect(await search.find({ ...request, query: 'PENDLETON wool shirt' }, never)).toEqual(outcome);
  expect(searxng.queries).toHaveLength(4);
});

test('sends no search commands', async () => {
  await search.find({ query: '!!g :fr <3 -wool OR site:shop', broaderQuery: null, brand: null }, never);
  expect(searxng.queries).toContain('g fr 3 wool or site shop site:ebay.com');
});

test('drops repeats, outliers, other items, other hosts and malformed results', async () => {
  searxng.respond = () => [
    ebay(1, 40),
    ebay('Shirt/1', 40),
    ebay(2, 44),
    ebay(3, 36),
    ebay(4, 900),
    ebay(5, 2),
    { ...ebay(6, 41), title: 'Pendleton wool blanket' },
    { ...ebay(7, 41), url: 'https://www.ebay.com.shop.test/itm/7' },
    { ...ebay('Pendleton-wool-shirt-lot-of-3/8', 41), title: 'Pendleton wool shirt ...' },
    { ...ebay(9, 41), url: null },
  ];
  const { listings } = await search.find(request, never);
  expect(listings.map((listing) => listing.priceUsd)).toEqual(['40.00', '44.00', '36.00']);
});

test('widens once when nothing matches', async () => {
  searxng.respond = (words, site) => (words === 'pendleton shirt' ? plausibleResults(words, site) : []);
  expect(await search.find(request, never)).toMatchObject({ status: 'ok', widened: true });
  expect(await search.find({ ...request, broaderQuery: 'shirt' }, never)).toEqual({
    status: 'ok',
    listings: [],
    widened: false,
  });
});

test.each([
  ['JSON switched off', (response) => response.sendStatus(403)],
  ['a rate limit', (response) => response.sendStatus(429)],
  ['a web page', (response) => response.send('<html>')],
  ['a redirect', (response) => response.redirect('/search')],
  [
    'dead engines',
    (response) => response.json({ results: [], unresponsive_engines: [['brave', 'timeout']] }),
  ],
])('%s is a failure, which is not cached', async (_name, fail) => {
  searxng.respond = (_words, _site, response) => void fail(response);
  expect(await search.find(request, never)).toEqual({ status: 'failed', listings: [], widened: false });
  expect(searxng.queries).toHaveLength(4);
  searxng.respond = plausibleResults;
  expect((await search.find(request, never)).listings).toHaveLength(6);
});

test('one failing market costs only its own listings', async () => {
  searxng.respond = (words, site, response) =>
    site === 'ebay.com' ? void response.sendStatus(500) : plausibleResults(words, site);
  const { status, listings } = await search.find(request, never);
  expect([status, ...listings.map((listing) => listing.market)]).toEqual([
    'ok',
    'mercari',
    'poshmark',
    'etsy',
  ]);
});

test('a hanging server is given up on at the budget, or when the scan is cancelled', async () => {
  searxng.respond = () => {};
  expect((await connect(100).find(request, never)).status).toBe('failed');
  const scan = new AbortController();
  searxng.respond = () => scan.abort();
  expect((await search.find(request, scan.signal)).status).toBe('failed');
});
