import Decimal from 'decimal.js';
import * as z from 'zod';
import { quotaSchema } from './account.ts';
import {
  categorySchema,
  conditionSchema,
  confidenceSchema,
  marketSchema,
  priceKindSchema,
  verdictSchema,
} from './item.ts';
import { usdSchema, type Usd } from './money.ts';

export const MAX_TITLE_LENGTH = 300;

export const marketEstimateSchema = z.object({
  market: marketSchema,
  valueUsd: usdSchema,
  kind: priceKindSchema,
  sourceUrl: z.string().regex(/^https:\/\/[^\s/@\\]+(?:\/\S*)?$/i),
});
export type MarketEstimate = z.infer<typeof marketEstimateSchema>;

/** A bad row (an unknown market, a link that is not https) costs only itself. */
const marketEstimatesSchema = z
  .array(z.unknown())
  .transform((rows) => rows.flatMap((row) => marketEstimateSchema.safeParse(row).data ?? []));

function isOrdered(range: { lowUsd: Usd; medianUsd: Usd; highUsd: Usd }): boolean {
  const figures = [range.lowUsd, range.medianUsd, range.highUsd];
  if (!figures.every((figure) => usdSchema.safeParse(figure).success)) return false;
  const median = new Decimal(range.medianUsd);
  return median.gte(range.lowUsd) && median.lte(range.highUsd);
}

/** What the item is and what it is worth. An answer may leave out the fields that have defaults. */
export const appraisalSchema = z
  .object({
    title: z.string().min(1),
    brand: z.string().nullable(),
    era: z.string().nullable(),
    condition: conditionSchema,
    isVintage: z.boolean(),
    vintageLabel: z.string().nullable(),
    category: categorySchema,
    lowUsd: usdSchema,
    medianUsd: usdSchema,
    highUsd: usdSchema,
    confidence: confidenceSchema,
    aiVerdict: verdictSchema,
    marketEstimates: marketEstimatesSchema,
    searchQuery: z.string().min(1),
    conditionAssumed: z.boolean().default(false),
    barcode: z.string().regex(/^\d+$/).nullable().default(null),
    evidence: z.array(z.string()).default([]),
    marketSearch: z.enum(['ok', 'off', 'failed', 'locked']).default('ok'),
    /** Fewer words, for when `searchQuery` finds nothing. */
    broaderQuery: z.string().nullable().default(null),
    /** A model, style or catalogue number: a narrow query by itself. */
    modelNumber: z.string().nullable().default(null),
    /** The usual thrift price of such an item, at which `aiVerdict` was reached. */
    thriftUsd: usdSchema.nullable().default(null),
    /** What the shopper could do to get a surer answer. */
    tips: z.array(z.string()).default([]),
    /** The part of the evidence and tips that came from the photos, which a re-price carries over. */
    identification: z
      .object({ evidence: z.array(z.string()), tips: z.array(z.string()), doubtful: z.boolean() })
      .default({ evidence: [], tips: [], doubtful: false }),
  })
  .refine(isOrdered, 'low, median and high are out of order');

export const analysisSchema = appraisalSchema.safeExtend({
  quota: quotaSchema,
  remainingScans: z.int().nonnegative(),
});

export type Appraisal = z.infer<typeof appraisalSchema>;
export type Analysis = z.infer<typeof analysisSchema>;
