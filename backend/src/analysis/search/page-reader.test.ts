import axios from 'axios';
import express from 'express';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { serveOnLoopback } from '../../../test/loopback.ts';
import { startMockSearxng } from '../../../test/mock-searxng.ts';
import { parseListingAddress } from './listing-address.ts';
import { createMarketSearch } from './market-search.ts';
import { PageReader, USER_AGENT } from './page-reader.ts';

const ROBOTS = '/www.ebay.com/robots.txt';
const PAGE = '/www.ebay.com/itm/1';
const never = new AbortController().signal;

const product = (offer, more) => ({
  '@type': 'Product',
  name: 'Wool coat',
  offers: { price: '45.0', priceCurrency: 'USD', availability: 'https://schema.org/InStock', ...offer },
  ...more,
});
const page = (jsonLd, body = '') =>
  `<html><script type="application/ld+json">${JSON.stringify(jsonLd)}</script><body>${body}</body></html>`;
const gone = product({ availability: 'https://schema.org/OutOfStock' });

let market, routes, requests, transport, reader;
const read = (id = 1) => reader.read(parseListingAddress(`https://www.ebay.com/itm/${id}`), never);
const paths = () => requests.map((request) => request.path);

beforeEach(async () => {
  requests = [];
  routes = { [ROBOTS]: 'User-agent: *\nDisallow: /sch/', [PAGE]: page(product()) };
  market = await serveOnLoopback(
    express().use((request, response) => {
      requests.push(request);
      const route = routes[request.path] ?? 404;
      if (typeof route === 'number') response.sendStatus(route);
      else if (route.redirect) response.redirect(route.redirect);
      else response.send(route);
    }),
  );
  // Every address, whatever its host, becomes a path on the loopback mock.
  transport = axios.create({ proxy: false });
  transport.interceptors.request.use((config) => ({
    ...config,
    url: `${market.url}/${config.url.replace('https://', '')}`,
  }));
  reader = new PageReader(transport);
});
afterEach(() => market.close());

test('reads robots.txt and then the page, once each, under its own name', async () => {
  const offer = { priceUsd: '45.00', kind: 'listed', title: 'Wool coat' };
  expect([await read(), await read()]).toEqual([offer, offer]);
  expect(paths()).toEqual([ROBOTS, PAGE]);
  expect(requests.map((request) => request.get('user-agent'))).toEqual([USER_AGENT, USER_AGENT]);
});

test.each([
  ['a graph', page({ '@graph': [{ '@type': 'WebPage' }, product({ price: 45 })] }), 'listed'],
  ['a range of one price', page(product({ price: undefined, lowPrice: '45', highPrice: '45.00' })), 'listed'],
  ['another listing beside it', page([product({ price: 5 }, { url: '/itm/2' }), product()]), 'listed'],
  ['out of stock', page(gone, '<p>12 sold</p><script>"This listing sold on Mar 7"</script>'), 'unknown'],
  ['a banner of sale', page(gone, '<p>This listing <b>sold</b> on Sat, Mar 7.</p>'), 'sold'],
  ['a range', page(product({ price: undefined, lowPrice: '45', highPrice: '60' })), null],
  ['another currency', page(product({ priceCurrency: 'CAD' })), null],
  ['only recommendations', page({ '@type': 'ItemList', itemListElement: [product()] }), null],
  ['broken JSON', '<script type="application/ld+json">{</script>', null],
  ['too many bytes', page(product(), 'a'.repeat(2_100_000)), null],
])('a page with %s', async (_name, html, kind) => {
  routes[PAGE] = html;
  expect(await read()).toEqual(kind && { priceUsd: '45.00', kind, title: 'Wool coat' });
});

test.each(['User-agent: *\nDisallow: /itm/', 'User-agent: ThriftItemPriceScanner\nDisallow: /', 403, 500])(
  'opens no page when robots.txt answers %j',
  async (robots) => {
    routes[ROBOTS] = robots;
    expect(await read()).toBeNull();
    expect(paths()).toEqual([ROBOTS]);
  },
);

test.each([
  ['a refusal', { [PAGE]: 403 }],
  ['a page under a crawl delay', { [ROBOTS]: 'User-agent: *\nCrawl-delay: 600' }],
])('stays away after %s', async (_name, changes) => {
  Object.assign(routes, changes);
  await read(1);
  expect(await read(2)).toBeNull();
  expect(paths()).toEqual([ROBOTS, PAGE]);
});

test('follows a redirect to the same listing only', async () => {
  routes['/www.ebay.com/itm/coat/1'] = page(product());
  for (const redirect of ['https://shop.test/itm/1', 'http://www.ebay.com/itm/coat/1', '/itm/2', '/signin']) {
    routes[PAGE] = { redirect };
    expect(await read()).toBeNull();
  }
  expect(new Set(paths())).toEqual(new Set([ROBOTS, PAGE]));
  routes[PAGE] = { redirect: '/itm/coat/1' };
  expect((await read()).priceUsd).toBe('45.00');
});

test('a search opens only unpriced listings, only when allowed, and checks their full titles', async ({
  onTestFinished,
}) => {
  const result = (id, content = '') => ({
    url: `https://www.ebay.com/itm/${id}`,
    title: 'Wool coat ...',
    content,
  });
  const searxng = await startMockSearxng(() => [result(1), result(2), result(3, 'Price: $50')]);
  onTestFinished(() => searxng.close());
  routes['/www.ebay.com/itm/2'] = page(product({ price: 60 }, { name: 'Wool coat lot of 3' }));
  const prices = async (readListingPages) => {
    const search = createMarketSearch(
      { url: searxng.url, readListingPages },
      { pageTransport: transport, budgetMs: 600_000 },
    );
    const { listings } = await search.find({ query: 'wool coat', broaderQuery: null, brand: null }, never);
    return listings.map((listing) => listing.priceUsd);
  };

  expect(await prices(false)).toEqual(['50.00']);
  expect(requests).toEqual([]);
  expect(await prices(true)).toEqual(['50.00', '45.00']);
  expect(paths().sort()).toEqual([PAGE, '/www.ebay.com/itm/2', ROBOTS]);
});
