import { FREE_ENTITLEMENT, REGION_MESSAGE } from '@thrift/core';
import { AxiosError } from 'axios';
import * as SecureStore from 'expo-secure-store';
import { useQuotaCache } from '@/store/quota';
import { fakeBackend, formOf, neverAnswers, noConnection, refusal } from '@/test/backend';
import { aScanWithPhoto, wipeDevice } from '@/test/device';
import { anAnalysis } from '@/test/fixtures';
import { analyze, getQuota, onRegistration, putEntitlement, requestAccountDeletion } from '.';
import { readToken } from './token';

let backend;
beforeEach(async () => {
  await wipeDevice();
  backend = fakeBackend();
  onRegistration(async () => {});
});

function upload(controller = new AbortController()) {
  const { id, photoUris } = aScanWithPhoto();
  const draft = { scanId: id, category: 'other', photos: { item: photoUris[0] } };
  return analyze(draft, { signal: controller.signal, onProgress() {} });
}

describe('the session', () => {
  it('registers once for calls made together, and keeps the token in the secure store', async () => {
    await Promise.all([getQuota(), getQuota(), putEntitlement(FREE_ENTITLEMENT)]);
    expect(backend.sentTo('/account')).toHaveLength(1);
    expect(await readToken()).toBe('token-1');
  });

  it('replaces a token that the server has forgotten, and tells the new account about Premium first', async () => {
    await getQuota();
    backend.accounts.clear();
    onRegistration(
      async () => void (await putEntitlement({ ...FREE_ENTITLEMENT, isPremium: true, plan: 'weekly' })),
    );

    const quotas = await Promise.all([getQuota(), getQuota()]);
    expect(quotas.map(({ limit }) => limit)).toEqual([30, 30]);
    expect(backend.sentTo('/account')).toHaveLength(2);
  });

  it('gives up when the new token is refused too', async () => {
    await getQuota();
    backend.routes['/quota'] = () => refusal('unauthorized');
    await expect(getQuota()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(backend.sentTo('/account')).toHaveLength(2);
  });

  it('takes a token that cannot be decrypted as absent', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
    expect(await readToken()).toBeNull();
  });

  it('keeps one account when the keychain refuses the token', async () => {
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Keychain locked'));
    await getQuota();
    await getQuota();
    expect(backend.sentTo('/account')).toHaveLength(1);
  });

  it('makes no account in order to delete one', async () => {
    await requestAccountDeletion();
    expect(backend.requests).toEqual([]);
  });
});

describe('an upload', () => {
  it('is multipart, with a uri, name and type for each photo, and a 60 s limit', async () => {
    await upload();
    const [request] = backend.sentTo('/scans/analyze');
    expect(request.headers['Content-Type']).toBe('multipart/form-data');
    expect(request.timeout).toBe(60_000);
    expect(formOf(request)).toMatchObject({
      category: 'other',
      item: { uri: expect.stringMatching(/^file:.*\.jpg$/), name: expect.any(String), type: 'image/jpeg' },
    });
    expect(useQuotaCache.getState().quota.used).toBe(1);
  });

  it('stops when cancelled', async () => {
    const controller = new AbortController();
    backend.routes['/scans/analyze'] = (request) => {
      const answer = neverAnswers(request);
      controller.abort();
      return answer;
    };
    await expect(upload(controller)).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('drops only the bad marketplace rows', async () => {
    const good = { market: 'ebay', valueUsd: '42.00', kind: 'sold', sourceUrl: 'https://www.ebay.com/itm/1' };
    const marketEstimates = [
      { ...good, sourceUrl: 'http://ebay.com/itm/1' },
      { ...good, market: 'depop' },
      good,
    ];
    backend.routes['/scans/analyze'] = () => [200, { ...anAnalysis(), marketEstimates }];
    expect((await upload()).marketEstimates).toEqual([good]);
  });

  it.each([
    ['low above median', () => [200, { ...anAnalysis(), lowUsd: '45.00' }], 'bad_answer', /make sense/],
    ['a negative figure', () => [200, { ...anAnalysis(), lowUsd: '-1.00' }], 'bad_answer', /make sense/],
    ["a shop's Wi-Fi sign-in page", () => [200, '<html>'], 'bad_answer', /make sense/],
    ["a proxy's error page", () => [502, '<html>'], 'internal', /server had a problem/],
    ['the limit', () => refusal('daily_limit'), 'daily_limit', 'Daily limit reached'],
    ['a blocked region', () => refusal('region_unavailable'), 'region_unavailable', REGION_MESSAGE],
    ['no item', () => refusal('no_item', 'Move closer.'), 'no_item', 'Move closer.'],
    ['a full queue', () => refusal('busy'), 'busy', /busy/],
    ['no connection', noConnection, 'network', /couldn't be reached/],
    ['a timeout', () => Promise.reject(new AxiosError('timeout', 'ETIMEDOUT')), 'timeout', /too long/],
  ])('explains %s', async (_case, answer, code, message) => {
    backend.routes['/scans/analyze'] = answer;
    await expect(upload()).rejects.toMatchObject({ code, message: expect.stringMatching(message) });
  });
});
