import * as z from 'zod';
import { MAX_TITLE_LENGTH } from './analysis.ts';
import { toSearchQuery } from './ebay.ts';
import { categorySchema, conditionSchema } from './item.ts';

export const MAX_REPRICES = 5;
/** How long the server keeps an answer, for retries and re-prices. */
export const ANSWER_KEPT_MS = 24 * 60 * 60 * 1000;

const scanIdSchema = z.uuid().toLowerCase();

function typedText(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .max(maxLength, `Use at most ${maxLength} characters`);
}

function optionalText(maxLength: number): z.ZodType<string | null, string | null | undefined> {
  return typedText(maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** The fields a shopper can correct: one set of rules for the form and the server. */
export const correctionSchema = z.object({
  title: typedText(MAX_TITLE_LENGTH).refine((title) => toSearchQuery(title) !== '', 'Enter a title'),
  brand: optionalText(80),
  era: optionalText(40),
  condition: conditionSchema,
  category: categorySchema,
});

export const repriceRequestSchema = correctionSchema.extend({ scanId: scanIdSchema });

export const analyzeFieldsSchema = z.object({ scanId: scanIdSchema, category: categorySchema });

export type Correction = z.infer<typeof correctionSchema>;
export type RepriceRequest = z.infer<typeof repriceRequestSchema>;
