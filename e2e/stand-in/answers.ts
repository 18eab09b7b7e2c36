import { DAILY_LIMIT_MESSAGE, REGION_MESSAGE, appraisalSchema, type ErrorCode } from '@thrift/core';

export const WALKMAN = appraisalSchema.parse({
  title: 'Sony Walkman WM-FX101 cassette player',
  brand: 'Sony',
  era: '1990s',
  condition: 'good',
  isVintage: true,
  vintageLabel: '90s',
  category: 'electronics',
  lowUsd: '25.00',
  medianUsd: '40.00',
  highUsd: '65.00',
  confidence: 'medium',
  aiVerdict: 'buy',
  marketEstimates: [
    { market: 'ebay', valueUsd: '42.00', kind: 'sold', sourceUrl: 'https://www.ebay.com/itm/100000000001' },
    {
      market: 'mercari',
      valueUsd: '38.00',
      kind: 'listed',
      sourceUrl: 'https://www.mercari.com/us/item/m1/',
    },
    { market: 'etsy', valueUsd: '55.00', kind: 'unknown', sourceUrl: 'https://www.etsy.com/listing/1' },
  ],
  searchQuery: 'Sony Walkman WM-FX101',
  broaderQuery: 'Sony Walkman',
  modelNumber: 'WM-FX101',
  thriftUsd: '6.00',
  evidence: ['A fixed answer from the stand-in server. Your photos were not read.'],
});

/** Answers sent with a 200, valid or not. */
export const BODIES = {
  valid: WALKMAN,
  low_above_median: { ...WALKMAN, lowUsd: '45.00' },
  bad_rows: {
    ...WALKMAN,
    marketEstimates: [
      WALKMAN.marketEstimates[0],
      { market: 'poshmark', valueUsd: '31.00', kind: 'listed', sourceUrl: 'http://poshmark.com/listing/1' },
      { market: 'flea_market', valueUsd: '33.00', kind: 'sold', sourceUrl: 'https://example.com/1' },
    ],
  },
};

export const REFUSALS = {
  daily_limit: DAILY_LIMIT_MESSAGE,
  region_unavailable: REGION_MESSAGE,
  no_item: 'No item was recognised. Fill the frame with it and try again.',
  busy: 'The scanner is busy. Try again in a moment.',
  internal: 'Something went wrong on the server.',
} satisfies Partial<Record<ErrorCode, string>>;

/** `hang` never replies; `drop` cuts the connection, which the app sees as a network error. */
export type Answer = keyof typeof BODIES | keyof typeof REFUSALS | 'hang' | 'drop';

export const ANSWERS = [...Object.keys(BODIES), ...Object.keys(REFUSALS), 'hang', 'drop'] as Answer[];
