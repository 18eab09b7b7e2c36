import type { PriceKind } from '@thrift/core';
import { parse } from 'node-html-parser';
import * as z from 'zod';
import { parseListingAddress, type ListingAddress } from './listing-address.ts';
import { toListingPrice } from './listing-price.ts';
import type { Offer } from './result-offer.ts';
import { pageStatesSale } from './sale-statement.ts';

export interface PageOffer extends Offer {
  /** The full title, which search results often cut short. */
  title: string | null;
}

const MAX_TITLE_LENGTH = 300;
const ON_SALE = /\b(?:InStock|LimitedAvailability|OnlineOnly)$/;

/** JSON-LD writes one value and a list of one alike. */
function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => [value].flat(), z.array(item));
}

const figure = z.union([z.string(), z.number()]).transform(String).nullish();

const offerSchema = z.object({
  price: figure,
  lowPrice: figure,
  highPrice: figure,
  priceCurrency: z.literal('USD'),
  availability: z.string().catch(''),
});

const productSchema = z.object({
  '@type': listOf(z.string()).refine((types) => types.includes('Product')),
  name: z.string().nullish(),
  url: z.string().nullish(),
  offers: z.unknown(),
});

const containerSchema = z.object({ '@graph': z.unknown().optional(), mainEntity: z.unknown().optional() });

/** The page's own subjects. Lists of recommended items lie deeper, and are not entered. */
function topLevelNodes(json: string): unknown[] {
  try {
    return [JSON.parse(json) as unknown].flat().flatMap((node) => {
      const container = containerSchema.safeParse(node).data;
      return [node, container?.['@graph'], container?.mainEntity].flat();
    });
  } catch {
    return [];
  }
}

/** The one dollar price in the page's JSON-LD. A range, several prices or another currency give none. */
export function readPageOffer(html: string, address: ListingAddress): PageOffer | null {
  const page = parse(html, { parseNoneClosedTags: true, blockTextElements: { script: true, style: false } });
  const scripts = page.querySelectorAll('script');
  const products = scripts
    .filter((script) => script.getAttribute('type') === 'application/ld+json')
    .flatMap((script) => topLevelNodes(script.rawText))
    .flatMap((node) => productSchema.safeParse(node).data ?? [])
    .filter(({ url }) => (parseListingAddress(url ?? '', address.pageUrl) ?? address).key === address.key);

  const offers = listOf(offerSchema).safeParse(products.flatMap((product) => product.offers)).data ?? [];
  const prices = new Set(
    offers
      .flatMap((offer) => (offer.price ? [offer.price] : [offer.lowPrice, offer.highPrice]))
      .map((price) => toListingPrice((price ?? '').replace(/(?<=\.\d\d)0+$/, ''))),
  );
  const [priceUsd] = prices;
  if (!priceUsd || prices.size > 1) return null;

  // Scripts hold the site's whole stock of messages, the one for a sale included.
  for (const script of scripts) script.remove();
  let kind: PriceKind = 'listed';
  if (!offers.some((offer) => ON_SALE.test(offer.availability))) {
    kind = pageStatesSale(page.structuredText) ? 'sold' : 'unknown';
  }
  return { priceUsd, kind, title: products[0]?.name?.slice(0, MAX_TITLE_LENGTH) ?? null };
}
