import { randomUUID } from 'node:crypto';
import { ANSWER_KEPT_MS, DAILY_LIMIT_MESSAGE, type Appraisal } from '@thrift/core';
import { ApiError } from '../api-error.ts';
import { quotaOf, type Hold, type Ledger } from './ledger.ts';

/** Short, so that a scan held by a server that died is soon free again. */
export const HOLD_MS = 4000;

export interface Claim {
  scanId: string;
  photosHash: string;
}

export type Admission =
  | { kind: 'answered'; appraisal: Appraisal }
  | { kind: 'held'; hold: Hold; limit: number }
  /** A scan under way decides this one's fate: it has the same id, or holds the last of the quota. */
  | { kind: 'wait' };

export function keptAnswer({ answers }: Ledger, { scanId, photosHash }: Claim): Appraisal | null {
  const kept = answers.find((answer) => answer.scanId === scanId);
  if (kept && kept.photosHash !== photosHash) {
    throw new ApiError('scan_conflict', 'This scan was already sent with other photos. Start a new scan.');
  }
  return kept?.appraisal ?? null;
}

export function admit(ledger: Ledger, claim: Claim, now: Date): Admission {
  const appraisal = keptAnswer(ledger, claim);
  if (appraisal) return { kind: 'answered', appraisal };
  if (ledger.holds.some(({ scanId }) => scanId === claim.scanId)) return { kind: 'wait' };

  const { date, used, limit } = quotaOf(ledger, now);
  if (used >= limit) throw new ApiError('daily_limit', DAILY_LIMIT_MESSAGE);
  if (used + ledger.holds.filter(({ day }) => day === date).length >= limit) return { kind: 'wait' };

  const hold = { id: randomUUID(), scanId: claim.scanId, day: date, until: now.getTime() + HOLD_MS };
  ledger.holds.push(hold);
  return { kind: 'held', hold, limit };
}

export function renew(ledger: Ledger, { id }: Hold, now: Date): void {
  for (const hold of ledger.holds) if (hold.id === id) hold.until = now.getTime() + HOLD_MS;
}

export function release(ledger: Ledger, { id }: Hold): void {
  ledger.holds = ledger.holds.filter((hold) => hold.id !== id);
}

/**
 * Spends the scan and keeps its answer. It is charged to the day, and judged by the limit, under which it
 * began. Both are checked again in case the hold lapsed and another scan took its place.
 */
export function settle(
  ledger: Ledger,
  { hold, limit }: { hold: Hold; limit: number },
  claim: Claim,
  appraisal: Appraisal,
  now: Date,
): Appraisal {
  release(ledger, hold);
  const earlier = keptAnswer(ledger, claim);
  if (earlier) return earlier;
  const used = ledger.usage[hold.day] ?? 0;
  if (used >= limit) throw new ApiError('daily_limit', DAILY_LIMIT_MESSAGE);
  ledger.usage[hold.day] = used + 1;
  ledger.answers.push({ ...claim, appraisal, reprices: 0, until: now.getTime() + ANSWER_KEPT_MS });
  return appraisal;
}
