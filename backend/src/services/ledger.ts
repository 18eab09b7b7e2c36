import {
  appraisalSchema,
  dailyLimit,
  entitlementSchema,
  FREE_ENTITLEMENT,
  utcDay,
  type Quota,
} from '@thrift/core';
import * as z from 'zod';
import type { StoredLedger } from '../storage/store.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

/** All that the server keeps of an account. A new format needs a migration from this one. */
const ledgerSchema = z.object({
  format: z.literal(1),
  entitlement: entitlementSchema,
  /** Scans spent, by UTC day. */
  usage: z.record(z.string(), z.int()),
  /** Scans under way. A hold lapses unless its server keeps renewing it. */
  holds: z.array(z.object({ id: z.string(), scanId: z.string(), day: z.string(), until: z.number() })),
  answers: z.array(
    z.object({
      scanId: z.string(),
      photosHash: z.string(),
      appraisal: appraisalSchema,
      reprices: z.int(),
      until: z.number(),
    }),
  ),
});

export type Ledger = z.infer<typeof ledgerSchema>;
export type Hold = Ledger['holds'][number];

export function emptyLedger(): Ledger {
  return { format: 1, entitlement: FREE_ENTITLEMENT, usage: {}, holds: [], answers: [] };
}

/** A day's count outlives the day, because a scan that began before midnight is charged to it. */
function usageExpiry(day: string): number {
  return Date.parse(day) + 2 * DAY_MS;
}

/** Leaves out whatever has expired. */
export function parseLedger(json: string, now: number): Ledger {
  const ledger = ledgerSchema.parse(JSON.parse(json));
  return {
    ...ledger,
    usage: Object.fromEntries(Object.entries(ledger.usage).filter(([day]) => usageExpiry(day) > now)),
    holds: ledger.holds.filter(({ until }) => until > now),
    answers: ledger.answers.filter(({ until }) => until > now),
  };
}

export function toStored(ledger: Ledger): StoredLedger {
  const expiries = [
    ...Object.keys(ledger.usage).map(usageExpiry),
    ...[...ledger.holds, ...ledger.answers].map(({ until }) => until),
  ];
  return { json: JSON.stringify(ledger), sweepAt: expiries.length > 0 ? Math.min(...expiries) : null };
}

export function quotaOf({ usage, entitlement }: Ledger, now: Date): Quota {
  const date = utcDay(now);
  return { date, used: usage[date] ?? 0, limit: dailyLimit(entitlement, now) };
}
