import * as z from 'zod';

export const categorySchema = z.enum([
  'vintage_clothing',
  'modern_clothing',
  'vinyl_records',
  'collectibles',
  'electronics',
  'toys_games',
  'coins_jewelry',
  'other',
]);
export const conditionSchema = z.enum(['new', 'like_new', 'good', 'fair', 'poor']);
export const confidenceSchema = z.enum(['low', 'medium', 'high']);
export const verdictSchema = z.enum(['buy', 'borderline', 'skip']);
export const marketSchema = z.enum(['ebay', 'mercari', 'poshmark', 'etsy']);
export const priceKindSchema = z.enum(['sold', 'listed', 'unknown']);

export type Category = z.infer<typeof categorySchema>;
export type Condition = z.infer<typeof conditionSchema>;
export type Confidence = z.infer<typeof confidenceSchema>;
export type Verdict = z.infer<typeof verdictSchema>;
export type Market = z.infer<typeof marketSchema>;
export type PriceKind = z.infer<typeof priceKindSchema>;

export const PHOTO_SLOTS = ['item', 'tag', 'detail'] as const;
export type PhotoSlot = (typeof PHOTO_SLOTS)[number];

/** The app shrinks photos to this, and the engine reads them at no more than this. */
export const PHOTO_LONG_EDGE = 1600;
