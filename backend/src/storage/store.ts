import type { IRateLimiterOptions, RateLimiterAbstract } from 'rate-limiter-flexible';

/** One account's ledger as stored. The store does not look inside it. */
export interface StoredLedger {
  json: string;
  /** When something in it next expires, in epoch milliseconds; null if nothing will. */
  sweepAt: number | null;
}

export interface Revision {
  json: string;
  revision: number;
}

/**
 * All that an account owns is one record, changed by compare-and-swap. So spending a scan and keeping its
 * answer are a single atomic write on any database, and the quota rules are written once, above this.
 */
export interface Store {
  insert(id: string, ledger: StoredLedger): Promise<void>;
  read(id: string): Promise<Revision | null>;
  /** False if the record has changed since `revision`, or is gone. */
  swap(id: string, revision: number, ledger: StoredLedger): Promise<boolean>;
  remove(id: string): Promise<void>;
  idsToSweep(now: number): Promise<string[]>;
  /** A counter that every instance on this store shares. */
  createLimiter(options: IRateLimiterOptions): Promise<RateLimiterAbstract>;
  close(): Promise<void>;
}
