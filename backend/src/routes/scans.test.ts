import { randomUUID } from 'node:crypto';
import { analysisSchema, ERROR_STATUS } from '@thrift/core';
import { describe, expect, it } from 'vitest';
import { CORRECTION, outcome, PHOTO, PREMIUM, tally } from '../../test/api-client.ts';
import { setDate, startApi } from '../../test/api.ts';
import { APPRAISAL } from '../../test/fake-analyzer.ts';
import { ApiError } from '../api-error.ts';

const NO_ITEM = new ApiError('no_item', 'Move closer.');

describe('POST /scans/analyze', () => {
  it('hands the photos over, keeps none, and answers with the quota left', async () => {
    setDate('2027-03-01T12:00:00Z');
    const api = await startApi();
    const photos = { item: PHOTO, tag: Buffer.from('a tag'), detail: Buffer.from('a detail') };
    const { body } = await (await api.signUp(PREMIUM)).scan({ ...photos, category: 'electronics' });
    expect(api.analyzer.analyze.mock.calls[0]![0]).toEqual({ photos, category: 'electronics' });
    expect(body).toEqual({
      ...APPRAISAL,
      quota: { date: '2027-03-01', used: 1, limit: 30 },
      remainingScans: 29,
    });
    expect(analysisSchema.parse(body)).toEqual(body);
    expect(api.disk().includes(PHOTO.toString())).toBe(false);
  });

  it.each([
    ['item', { item: undefined }],
    ['item', { item: 'text in place of a file' }],
    ['scanId', { scanId: undefined }],
    ['scanId', { scanId: '123' }],
    ['category', { category: undefined }],
    ['category', { category: 'boats' }],
    ['category', { category: undefined, 'category[99999999]': 'vintage_clothing' }],
    ['category', { category: 'x'.repeat(5000) }],
    ['selfie', { selfie: PHOTO }],
  ])('names %s when it is missing or wrong (%#)', async (name, fields) => {
    const user = await (await startApi()).signUp();
    const answer = await user.scan(fields);
    expect(outcome(answer)).toBe('400 bad_request');
    expect(answer.body.message).toContain(name);
    expect(await user.used()).toBe(0);
  });

  it.each([
    new ApiError('too_large', 'Too many pixels.'),
    new ApiError('bad_photo', 'Not a photo.'),
    NO_ITEM,
    new ApiError('busy', 'The queue is full.', 7),
  ])('passes $code on and spends nothing', async (refusal) => {
    const api = await startApi();
    const user = await api.signUp();
    const scanId = randomUUID();
    api.analyzer.analyze.mockRejectedValueOnce(refusal);
    const { status, body, headers } = await user.scan({ scanId });
    expect(status).toBe(ERROR_STATUS[refusal.code]);
    expect(body).toEqual({ error: refusal.code, message: refusal.message });
    expect(headers.get('retry-after')).toBe(refusal.code === 'busy' ? '7' : null);
    expect(await user.used()).toBe(0);
    expect((await user.scan({ scanId, item: Buffer.from('a better photo') })).status).toBe(200);
  });

  it.each([{ lowUsd: '500.00' }, { lowUsd: '-1.00' }, { medianUsd: 'NaN' }, { title: '' }])(
    'spends nothing on an answer with %j',
    async (flaw) => {
      const api = await startApi();
      const user = await api.signUp();
      api.analyzer.analyze.mockResolvedValueOnce({ ...APPRAISAL, ...flaw });
      expect(outcome(await user.scan())).toBe('500 internal');
      expect(await user.used()).toBe(0);
    },
  );
});

describe('failed scans', () => {
  it('are limited to 60 an hour for each account, and a kept answer is still given', async () => {
    setDate('2027-03-01T12:00:00Z');
    const api = await startApi();
    const user = await api.signUp(PREMIUM);
    const scanId = randomUUID();
    await user.scan({ scanId });
    api.analyzer.analyze.mockRejectedValue(NO_ITEM);
    expect(await tally(65, () => user.scan())).toEqual({ '422 no_item': 60, '429 rate_limited': 5 });

    api.analyzer.analyze.mockReset();
    const refused = await user.scan();
    expect(outcome(refused)).toBe('429 rate_limited');
    expect(refused.headers.get('retry-after')).toBe('3600');
    expect(api.analyzer.analyze).not.toHaveBeenCalled();
    expect((await user.scan({ scanId })).status).toBe(200);
    expect((await (await api.signUp()).scan()).status).toBe(200);
    setDate('2027-03-01T13:00:01Z');
    expect((await user.scan()).body.quota.used).toBe(2);
  });

  it('do not include busy and daily_limit', async () => {
    setDate('2027-03-01T12:00:00Z');
    const api = await startApi();
    const user = await api.signUp();
    await user.scan();
    expect(await tally(65, () => user.scan())).toEqual({ '429 daily_limit': 65 });
    await user.setEntitlement(PREMIUM);
    api.analyzer.analyze.mockRejectedValue(new ApiError('busy', 'The queue is full.', 5));
    expect(await tally(65, () => user.scan())).toEqual({ '503 busy': 65 });
    api.analyzer.analyze.mockReset();
    expect((await user.scan()).status).toBe(200);
  });
});

describe('POST /scans/reprice', () => {
  async function afterOneScan() {
    setDate('2027-03-01T12:00:00Z');
    const api = await startApi();
    const user = await api.signUp();
    const scanId = randomUUID();
    return { api, user, scanId, first: (await user.scan({ scanId })).body };
  }

  it('prices the correction at the daily limit, and leaves the first answer as it was', async () => {
    const { user, scanId, first } = await afterOneScan();
    const { body } = await user.reprice(scanId, { title: ' Pendleton\n wool  shirt ', era: '' });
    expect(body).toMatchObject({ ...CORRECTION, quota: { used: 1 }, remainingScans: 0 });
    expect((await user.scan({ scanId })).body).toEqual(first);
  });

  it('withholds marketplace rows from a free user, and gives them after an upgrade', async () => {
    const { user, scanId, first } = await afterOneScan();
    const locked = { marketEstimates: [], marketSearch: 'locked', medianUsd: APPRAISAL.medianUsd };
    expect(first).toMatchObject(locked);
    expect((await user.scan({ scanId })).body).toMatchObject(locked);
    expect((await user.reprice(scanId)).body).toMatchObject(locked);
    await user.setEntitlement(PREMIUM);
    expect((await user.reprice(scanId)).body).toMatchObject({
      marketEstimates: [{ market: 'ebay', valueUsd: '92.00' }],
      marketSearch: 'ok',
      quota: { used: 1, limit: 30 },
    });
  });

  it('allows five, also when they come at once, and does not count one that failed', async () => {
    const { api, user, scanId } = await afterOneScan();
    api.analyzer.reprice.mockResolvedValueOnce({ ...APPRAISAL, lowUsd: '500.00' });
    expect(outcome(await user.reprice(scanId))).toBe('500 internal');
    expect(await tally(12, () => user.reprice(scanId))).toEqual({ 200: 5, '429 rate_limited': 7 });
    expect((await user.reprice(scanId)).headers.get('retry-after')).toBe('86400');
  });

  it("knows only this account's scans of the last 24 hours", async () => {
    const { api, user, scanId } = await afterOneScan();
    expect(outcome(await user.reprice(randomUUID()))).toBe('404 not_found');
    expect(outcome(await (await api.signUp()).reprice(scanId))).toBe('404 not_found');
    setDate('2027-03-02T11:59:59Z');
    expect(outcome(await user.reprice(scanId))).toBe('200');
    setDate('2027-03-02T12:00:00Z');
    expect(outcome(await user.reprice(scanId))).toBe('404 not_found');
  });

  it.each([
    ['title', '  '],
    ['title', 'x'.repeat(301)],
    ['brand', 7],
    ['condition', 'mint'],
    ['scanId', { $ne: null }],
  ])('names a bad %s (%#)', async (name, value) => {
    const { user, scanId } = await afterOneScan();
    const answer = await user.reprice(scanId, { [name]: value });
    expect(outcome(answer)).toBe('400 bad_request');
    expect(answer.body.message).toContain(name);
  });
});
