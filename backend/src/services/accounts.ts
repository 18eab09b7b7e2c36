import { hash, randomBytes } from 'node:crypto';
import type { Entitlement, Quota, Session } from '@thrift/core';
import { ApiError } from '../api-error.ts';
import type { Revision, Store } from '../storage/store.ts';
import { emptyLedger, parseLedger, quotaOf, toStored, type Ledger } from './ledger.ts';

/** An account is known by its token's hash, so the store holds nothing that could sign in. */
export function accountIdOf(token: string): string {
  return hash('sha256', token);
}

export class Accounts {
  constructor(private readonly store: Store) {}

  async create(): Promise<Session> {
    const token = randomBytes(32).toString('base64url');
    const ledger = emptyLedger();
    await this.store.insert(accountIdOf(token), toStored(ledger));
    return { token, quota: quotaOf(ledger, new Date()) };
  }

  async assertExists(id: string): Promise<void> {
    await this.find(id);
  }

  async read(id: string): Promise<Ledger> {
    return parseLedger((await this.find(id)).json, Date.now());
  }

  /** Applies `change` atomically. It edits the ledger in place, and runs again if another write came first. */
  async update<Result>(id: string, change: (ledger: Ledger) => Result): Promise<Result> {
    for (;;) {
      const { json, revision } = await this.find(id);
      const ledger = parseLedger(json, Date.now());
      const result = change(ledger);
      const changed = toStored(ledger);
      if (changed.json === json || (await this.store.swap(id, revision, changed))) return result;
    }
  }

  /** The app's word is taken for the subscription. A store-receipt check belongs here. */
  setEntitlement(id: string, entitlement: Entitlement): Promise<Quota> {
    return this.update(id, (ledger) => {
      ledger.entitlement = entitlement;
      return quotaOf(ledger, new Date());
    });
  }

  remove(id: string): Promise<void> {
    return this.store.remove(id);
  }

  /** Erases expired answers and counts, also of accounts that never call again. */
  async sweep(): Promise<void> {
    for (const id of await this.store.idsToSweep(Date.now())) await this.update(id, () => {}).catch(() => {});
  }

  private async find(id: string): Promise<Revision> {
    const found = await this.store.read(id);
    if (!found) throw new ApiError('unauthorized', 'This session is not known. Create a new account.');
    return found;
  }
}
