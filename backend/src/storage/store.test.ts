import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ApiClient, outcome, PREMIUM, tally } from '../../test/api-client.ts';
import { setDate, startApi, temporaryFolder } from '../../test/api.ts';
import { APPRAISAL } from '../../test/fake-analyzer.ts';
import { startMongo, type Mongo } from '../../test/mongo.ts';
import { hasProgram } from '../../test/programs.ts';
import { loadSettings } from '../config/settings.ts';
import { openStore } from './open-store.ts';

const hasMongo = hasProgram('mongod');
let mongo: Mongo | undefined;
beforeAll(async () => {
  if (hasMongo) mongo = await startMongo();
});
afterAll(() => mongo?.stop());

const FIRST = { json: '{"title":"Pokémon 初版 \'$set\' 🧥"}', sweepAt: null };
const SECOND = { json: '{}', sweepAt: 1_800_000_000_000 };

function storeContract(newDatabase: () => Record<string, string>) {
  async function open(env = newDatabase()) {
    const store = await openStore(loadSettings(env));
    onTestFinished(() => store.close());
    return store;
  }

  it('gives back what it was given, also after a restart', async () => {
    const env = newDatabase();
    const earlier = await openStore(loadSettings(env));
    await earlier.insert('a', FIRST);
    await earlier.close();
    const store = await open(env);
    expect(await store.read('a')).toMatchObject({ json: FIRST.json, revision: 0 });
    expect(await store.read('b')).toBeNull();
  });

  it('never overwrites by an insert', async () => {
    const store = await open();
    await store.insert('a', FIRST);
    await expect(store.insert('a', SECOND)).rejects.toThrow();
    expect((await store.read('a'))?.json).toBe(FIRST.json);
  });

  it('lets one of many swaps of a revision win', async () => {
    const store = await open();
    await store.insert('a', FIRST);
    const won = await Promise.all(
      Array.from({ length: 20 }, (_, index) => store.swap('a', 0, { json: String(index), sweepAt: null })),
    );
    expect(won.filter(Boolean)).toHaveLength(1);
    expect(await store.read('a')).toMatchObject({ json: String(won.indexOf(true)), revision: 1 });
  });

  it('removes one record, which no swap brings back', async () => {
    const store = await open();
    await store.insert('a', FIRST);
    await store.insert('b', FIRST);
    await store.remove('a');
    await store.remove('a');
    expect(await store.swap('a', 0, SECOND)).toBe(false);
    expect(await store.read('a')).toBeNull();
    expect(await store.read('b')).not.toBeNull();
  });

  it('lists the records in which something has expired', async () => {
    const store = await open();
    await store.insert('never', FIRST);
    await store.insert('due', SECOND);
    expect(await store.idsToSweep(SECOND.sweepAt - 1)).toEqual([]);
    expect(await store.idsToSweep(SECOND.sweepAt)).toEqual(['due']);
    await store.swap('due', 0, FIRST);
    expect(await store.idsToSweep(SECOND.sweepAt)).toEqual([]);
  });

  describe('shared by two instances', () => {
    async function startTwo(settings = {}) {
      setDate('2099-03-01T12:00:00Z');
      const env = { ...newDatabase(), ...settings };
      const apis = await Promise.all([startApi(env), startApi(env)]);
      for (const { analyzer } of apis) analyzer.analyze.mockImplementation(() => sleep(50, APPRAISAL));
      return {
        apis,
        analysed: () => apis.flatMap(({ analyzer }) => analyzer.analyze.mock.calls).length,
        /** Calls each instance in turn. */
        spread: (token?: string) => (index: number) => new ApiClient(apis[index % 2]!.url, token),
      };
    }

    it.each([
      ['a free user', undefined, 1],
      ['a Premium user', PREMIUM, 30],
    ])('gives %s exactly the limit of 100 scans at once', async (_who, entitlement, limit) => {
      const { apis, analysed, spread } = await startTwo();
      const at = spread((await apis[0].signUp(entitlement)).token);
      expect(await tally(100, (n) => at(n).scan())).toEqual({ 200: limit, '429 daily_limit': 100 - limit });
      expect([await at(0).used(), await at(1).used(), analysed()]).toEqual([limit, limit, limit]);
    });

    it('shares a scan in flight, its re-prices and a deletion', async () => {
      const { apis, analysed, spread } = await startTwo();
      const at = spread((await apis[0].signUp(PREMIUM)).token);
      const scanId = randomUUID();
      expect(await tally(10, (n) => at(n).scan({ scanId }))).toEqual({ 200: 10 });
      expect([await at(1).used(), analysed()]).toEqual([1, 1]);
      expect(await tally(10, (n) => at(n).reprice(scanId))).toEqual({ 200: 5, '429 rate_limited': 5 });
      expect((await at(0).call('POST', '/account/delete-request')).status).toBe(204);
      expect(outcome(await at(1).scan({ scanId }))).toBe('401 unauthorized');
    });

    it('shares the hourly limits', async () => {
      const { apis, spread } = await startTwo({ ACCOUNTS_PER_HOUR: '5' });
      const create = (n: number) => spread()(n).call('POST', '/account');
      expect(await tally(20, create)).toEqual({ 201: 5, '429 rate_limited': 15 });

      setDate('2099-03-01T13:00:01Z');
      const at = spread((await apis[1].signUp()).token);
      const fail = (n: number) => at(n).scan({ item: undefined });
      expect(await tally(64, fail)).toEqual({ '400 bad_request': 60, '429 rate_limited': 4 });
      expect(outcome(await at(0).scan())).toBe('429 rate_limited');
    });
  });
}

describe('SQLite', () => storeContract(() => ({ DATA_DIR: temporaryFolder() })));

describe.runIf(hasMongo)('MongoDB', () => {
  storeContract(() => ({ MONGODB_URI: mongo!.newDatabase() }));

  it('names a refused MONGODB_URI without its password', async () => {
    const MONGODB_URI = mongo!.newDatabase().replace('//', '//nobody:hunter2@');
    const error = await openStore(loadSettings({ MONGODB_URI })).catch((reason) => reason);
    expect(error.message).toMatch(/^MONGODB_URI cannot be used: .+$/);
    expect(error.message).not.toContain('hunter2');
  });
});
