import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { outcome, PHOTO, PREMIUM, tally, type ApiClient, type ScanForm } from '../../test/api-client.ts';
import { setDate, startApi, type TestApi } from '../../test/api.ts';
import { APPRAISAL } from '../../test/fake-analyzer.ts';
import { ApiError } from '../api-error.ts';
import { accountIdOf } from './accounts.ts';

const NO_ITEM = new ApiError('no_item', 'Move closer.');

let api: TestApi;
beforeEach(async () => {
  setDate('2027-03-01T12:00:00Z');
  api = await startApi();
});

/** A scan that has reached the analyzer and stays there. */
async function beginScan(user: ApiClient, fields?: ScanForm, init?: RequestInit) {
  const held = api.analyzer.holdNextScan();
  const answer = user.scan(fields, init);
  return { answer, ...(await held) };
}

/** A scan that has been told to wait: it keeps reading the ledger. */
async function queueScan(user: ApiClient, fields?: ScanForm) {
  const read = vi.spyOn(api.store, 'read').mockClear();
  const answer = user.scan(fields);
  await vi.waitUntil(() => read.mock.calls.length >= 5, 30_000);
  return { answer };
}

describe('100 scans at once', () => {
  it.each([
    ['a free user', undefined, 1],
    ['a Premium user', PREMIUM, 30],
  ])('give %s exactly the limit, and analyse no more', async (_who, entitlement, limit) => {
    const user = await api.signUp(entitlement);
    api.analyzer.analyze.mockImplementation(() => sleep(50, APPRAISAL));
    expect(await tally(100, () => user.scan())).toEqual({ 200: limit, '429 daily_limit': 100 - limit });
    expect(await user.used()).toBe(limit);
    expect(api.analyzer.analyze).toHaveBeenCalledTimes(limit);
  });

  it('with one scanId are analysed and spent once', async () => {
    const user = await api.signUp(PREMIUM);
    const scanId = randomUUID();
    api.analyzer.analyze.mockImplementation(() => sleep(50, APPRAISAL));
    expect(await tally(100, () => user.scan({ scanId }))).toEqual({ 200: 100 });
    expect(await user.used()).toBe(1);
    expect(api.analyzer.analyze).toHaveBeenCalledOnce();
  });
});

describe('the last scan of the day', () => {
  it('goes to a waiting scan if the one before it fails', async () => {
    const user = await api.signUp();
    const first = await beginScan(user);
    const second = await queueScan(user);
    expect(await user.used()).toBe(0);
    first.fail(NO_ITEM);
    expect(outcome(await first.answer)).toBe('422 no_item');
    expect(outcome(await second.answer)).toBe('200');
  });

  it('stays reserved for as long as a slow scan runs', async () => {
    const user = await api.signUp();
    const slow = await beginScan(user);
    const stored = async () => (await api.store.read(accountIdOf(user.token)))!.json;
    const before = await stored();
    setDate('2027-03-01T12:00:03Z');
    await vi.waitUntil(async () => (await stored()) !== before, 30_000);
    setDate('2027-03-01T12:00:06Z');
    const second = await queueScan(user);
    slow.finish();
    expect([outcome(await slow.answer), outcome(await second.answer)]).toEqual(['200', '429 daily_limit']);
  });

  it('is spent once even if a stalled server loses its reservation', async () => {
    const user = await api.signUp();
    const stalled = await beginScan(user);
    setDate('2027-03-01T12:00:30Z');
    expect(outcome(await user.scan())).toBe('200');
    stalled.finish();
    expect(outcome(await stalled.answer)).toBe('429 daily_limit');
    expect(await user.used()).toBe(1);
  });
});

describe('in mid-scan', () => {
  it('midnight UTC charges the day on which the scan began', async () => {
    setDate('2027-03-01T23:59:59Z');
    const user = await api.signUp();
    const late = await beginScan(user);
    setDate('2027-03-02T00:00:01Z');
    late.finish();
    expect((await late.answer).body).toMatchObject({
      quota: { date: '2027-03-02', used: 0 },
      remainingScans: 1,
    });
    expect(await tally(2, () => user.scan())).toEqual({ 200: 1, '429 daily_limit': 1 });
    setDate('2027-03-01T23:59:59Z');
    expect(await user.quota()).toEqual({ date: '2027-03-01', used: 1, limit: 1 });
  });

  it('an expiry lets the scan finish as Premium, and stops the next', async () => {
    const user = await api.signUp({ ...PREMIUM, expiresAt: '2027-03-01T12:00:01Z' });
    await user.scan();
    const last = await beginScan(user);
    setDate('2027-03-01T12:00:02Z');
    last.finish();
    expect((await last.answer).body).toMatchObject({
      marketEstimates: APPRAISAL.marketEstimates,
      quota: { used: 2, limit: 1 },
      remainingScans: 0,
    });
    expect(outcome(await user.scan())).toBe('429 daily_limit');
  });

  it('a cancel stops the analysis and spends nothing', async () => {
    const user = await api.signUp();
    const cancel = new AbortController();
    const scan = await beginScan(user, {}, { signal: cancel.signal });
    const stopped = once(scan.signal, 'abort');
    cancel.abort();
    await expect(scan.answer).rejects.toThrow('aborted');
    await stopped;
    expect(await user.used()).toBe(0);
    expect(outcome(await user.scan())).toBe('200');
  });

  it('a cancel spends nothing even if the analysis still finishes', async () => {
    const user = await api.signUp();
    const cancel = new AbortController();
    api.analyzer.analyze.mockImplementationOnce((_input, signal) => {
      cancel.abort();
      return once(signal, 'abort').then(() => APPRAISAL);
    });
    await expect(user.scan({}, { signal: cancel.signal })).rejects.toThrow('aborted');
    expect((await user.scan()).body.quota.used).toBe(1);
  });

  it("the server's deadline gives timeout and spends nothing", async () => {
    api = await startApi({}, 1500);
    const user = await api.signUp();
    void api.analyzer.holdNextScan();
    expect(outcome(await user.scan())).toBe('504 timeout');
    expect(await user.used()).toBe(0);
    expect(outcome(await user.scan())).toBe('200');
  });
});

describe('a repeated scanId', () => {
  const scanId = randomUUID();

  it('returns the first answer for 24 hours, in either letter case', async () => {
    const user = await api.signUp();
    const first = await user.scan({ scanId });
    api.analyzer.analyze.mockResolvedValue({ ...APPRAISAL, title: 'A second opinion' });
    expect((await user.scan({ scanId: scanId.toUpperCase() })).body).toEqual(first.body);
    setDate('2027-03-02T11:59:59Z');
    expect((await user.scan({ scanId })).body).toMatchObject({ title: APPRAISAL.title, remainingScans: 1 });
    setDate('2027-03-02T12:00:00Z');
    expect((await user.scan({ scanId })).body).toMatchObject({
      title: 'A second opinion',
      remainingScans: 0,
    });
  });

  it.each([{ item: Buffer.from('other'), tag: PHOTO }, {}, { detail: PHOTO }])(
    'conflicts when a photo is changed, dropped or moved (%#)',
    async (photos) => {
      const user = await api.signUp(PREMIUM);
      await user.scan({ scanId, tag: PHOTO });
      expect(outcome(await user.scan({ scanId, ...photos }))).toBe('409 scan_conflict');
      expect(await user.used()).toBe(1);
    },
  );

  it("never reaches another account's answer", async () => {
    await (await api.signUp()).scan({ scanId });
    api.analyzer.analyze.mockResolvedValue({ ...APPRAISAL, title: 'A second opinion' });
    expect((await (await api.signUp()).scan({ scanId })).body.title).toBe('A second opinion');
  });

  it("in flight gets the first copy's answer, or a conflict if its photos differ", async () => {
    const user = await api.signUp(PREMIUM);
    const first = await beginScan(user, { scanId });
    const copy = await queueScan(user, { scanId });
    const other = await queueScan(user, { scanId, tag: PHOTO });
    first.finish();
    expect((await copy.answer).body).toEqual((await first.answer).body);
    expect(outcome(await other.answer)).toBe('409 scan_conflict');
    expect(api.analyzer.analyze).toHaveBeenCalledOnce();
  });

  it('in flight takes over when the first copy is cancelled', async () => {
    const user = await api.signUp();
    const cancel = new AbortController();
    const first = await beginScan(user, { scanId }, { signal: cancel.signal });
    const copy = await queueScan(user, { scanId });
    cancel.abort();
    await expect(first.answer).rejects.toThrow('aborted');
    expect((await copy.answer).body.quota.used).toBe(1);
  });
});
