import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  appraisalSchema,
  isPremiumAt,
  MAX_REPRICES,
  PHOTO_SLOTS,
  remainingScans,
  type Analysis,
  type Appraisal,
  type RepriceRequest,
} from '@thrift/core';
import type { Analyzer, ScanInput, ScanPhotos } from '../analysis/types.ts';
import { ApiError } from '../api-error.ts';
import type { Accounts } from './accounts.ts';
import { quotaOf, type Ledger } from './ledger.ts';
import type { HourlyLimit } from './limits.ts';
import { admit, HOLD_MS, keptAnswer, release, renew, settle, type Claim } from './reservation.ts';

const WAIT_STEP_MS = 150;

function hashPhotos(photos: ScanPhotos): string {
  const digest = createHash('sha256');
  for (const slot of PHOTO_SLOTS)
    digest.update(`${slot}:${photos[slot]?.length}:`).update(photos[slot] ?? '');
  return digest.digest('hex');
}

/** Marketplace rows go to those who were Premium when they asked. */
function toAnalysis(appraisal: Appraisal, ledger: Ledger, askedAt: Date): Analysis {
  const quota = quotaOf(ledger, new Date());
  return {
    ...appraisal,
    ...(!isPremiumAt(ledger.entitlement, askedAt) && {
      marketEstimates: [],
      marketSearch: 'locked' as const,
    }),
    quota,
    remainingScans: remainingScans(quota),
  };
}

/** Runs analyses against an account's quota: reserved before, spent only on success. */
export class Scans {
  constructor(
    private readonly accounts: Accounts,
    private readonly analyzer: Analyzer,
    private readonly failures: HourlyLimit,
  ) {}

  async analyze(accountId: string, scanId: string, input: ScanInput, signal: AbortSignal): Promise<Analysis> {
    const askedAt = new Date();
    const claim: Claim = { scanId, photosHash: hashPhotos(input.photos) };
    const update = this.accounts.update.bind(this.accounts);
    if (!keptAnswer(await this.accounts.read(accountId), claim)) await this.failures.check(accountId);

    let admission = await update(accountId, (ledger) => admit(ledger, claim, askedAt));
    while (admission.kind === 'wait') {
      await sleep(WAIT_STEP_MS);
      signal.throwIfAborted();
      admission = await update(accountId, (ledger) => admit(ledger, claim, new Date()));
    }
    if (admission.kind === 'answered') {
      return toAnalysis(admission.appraisal, await this.accounts.read(accountId), askedAt);
    }

    const held = admission;
    // A missed renewal is harmless: settling checks the quota again.
    const renewal = setInterval(
      () => update(accountId, (ledger) => renew(ledger, held.hold, new Date())).catch(() => {}),
      HOLD_MS / 3,
    );
    try {
      const appraisal = appraisalSchema.parse(await this.analyzer.analyze(input, signal));
      return await update(accountId, (ledger) => {
        signal.throwIfAborted();
        return toAnalysis(settle(ledger, held, claim, appraisal, new Date()), ledger, askedAt);
      });
    } catch (error) {
      await update(accountId, (ledger) => release(ledger, held.hold));
      throw error;
    } finally {
      clearInterval(renewal);
    }
  }

  async reprice(
    accountId: string,
    { scanId, ...correction }: RepriceRequest,
    signal: AbortSignal,
  ): Promise<Analysis> {
    const askedAt = new Date();
    const count = (step: number): Promise<Appraisal> =>
      this.accounts.update(accountId, ({ answers }) => {
        const kept = answers.find((answer) => answer.scanId === scanId);
        if (!kept)
          throw new ApiError(
            'not_found',
            'This scan is too old to re-price, or was made on another account.',
          );
        if (kept.reprices + step > MAX_REPRICES) {
          const seconds = Math.ceil((kept.until - Date.now()) / 1000);
          throw new ApiError('rate_limited', `A scan can be re-priced ${MAX_REPRICES} times.`, seconds);
        }
        kept.reprices += step;
        return kept.appraisal;
      });

    const previous = await count(1);
    try {
      const appraisal = appraisalSchema.parse(await this.analyzer.reprice(correction, previous, signal));
      return toAnalysis(appraisal, await this.accounts.read(accountId), askedAt);
    } catch (error) {
      await count(-1);
      throw error;
    }
  }
}
