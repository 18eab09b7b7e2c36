import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { ApiError } from '../api-error.ts';
import type { Store } from '../storage/store.ts';

const HOUR_SECONDS = 3600;
const FAILED_SCANS_PER_HOUR = 60;

/** So many an hour for each key. */
export class HourlyLimit {
  constructor(
    private readonly limiter: RateLimiterAbstract,
    private readonly message: string,
  ) {}

  /** Counts one, and refuses if that is one too many. */
  async take(key: string): Promise<void> {
    await this.limiter.consume(key).catch((outcome: unknown) => {
      throw outcome instanceof RateLimiterRes ? this.refusal(outcome) : outcome;
    });
  }

  /** Refuses if none is left, without counting. */
  async check(key: string): Promise<void> {
    const state = await this.limiter.get(key);
    if (state && state.consumedPoints >= this.limiter.points) throw this.refusal(state);
  }

  async forget(key: string): Promise<void> {
    await this.limiter.delete(key);
  }

  private refusal({ msBeforeNext }: RateLimiterRes): ApiError {
    return new ApiError('rate_limited', this.message, Math.max(1, Math.ceil(msBeforeNext / 1000)));
  }
}

export interface Limits {
  newAccounts: HourlyLimit;
  failedScans: HourlyLimit;
}

export async function createLimits(store: Store, accountsPerHour: number): Promise<Limits> {
  const hourly = async (keyPrefix: string, points: number, message: string): Promise<HourlyLimit> =>
    new HourlyLimit(await store.createLimiter({ keyPrefix, points, duration: HOUR_SECONDS }), message);
  return {
    newAccounts: await hourly(
      'accounts',
      accountsPerHour,
      'Too many new accounts from this network. Try again later.',
    ),
    failedScans: await hourly('failures', FAILED_SCANS_PER_HOUR, 'Too many failed scans. Try again later.'),
  };
}
