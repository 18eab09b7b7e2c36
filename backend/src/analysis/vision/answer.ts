import { conditionSchema, toSearchQuery } from '@thrift/core';
import * as z from 'zod';
import type { VisionOpinion } from './types.ts';

// The servers' grammars keep the bounds of an integer but not of a number, and choke on some patterns.
const answerSchema = z.object({
  itemType: z.string().min(1).max(40),
  brand: z.string().max(40).nullable(),
  title: z.string().min(1).max(80),
  era: z.string().max(20).nullable(),
  condition: conditionSchema.nullable(),
  resaleDollars: z.int().min(0).max(99_999),
});

export const ANSWER_JSON_SCHEMA = z.toJSONSchema(answerSchema);

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});

const LINK = /\S*(?:\/\/|www\.|@|\.[a-z]{2,}\b)\S*/gi;
const NO_VALUE = /^(?:null|none|unknown|n\/a|unbranded|no brand|generic)$/i;

/** A model's text as plain words: no links, markup or search operators. */
export function plainWords(text: string | null): string {
  const words = toSearchQuery((text ?? '').replace(LINK, ' '));
  return NO_VALUE.test(words) ? '' : words;
}

/** The opinion in a chat completion, or null where it is cut short, malformed or out of bounds. */
export function readOpinion(completion: unknown): VisionOpinion | null {
  try {
    const content = completionSchema.parse(completion).choices[0]?.message.content ?? '';
    // Some servers let the model wrap its JSON in a code fence.
    const json = content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1);
    const { resaleDollars, ...answer } = answerSchema.parse(JSON.parse(json));
    return { ...answer, resaleUsd: resaleDollars || null };
  } catch {
    return null;
  }
}
