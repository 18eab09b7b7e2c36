import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { ApiClient, CORRECTION, outcome, PHOTO, PREMIUM } from '../test/api-client.ts';
import { startApi } from '../test/api.ts';
import { APPRAISAL } from '../test/fake-analyzer.ts';

describe('GET /health', () => {
  it('is busy until scans can be served, then says what is set up', async () => {
    const { nobody, analyzer } = await startApi();
    analyzer.capabilities.mockReturnValueOnce(null);
    const starting = await nobody.call('GET', '/health');
    expect(outcome(starting)).toBe('503 busy');
    expect(starting.headers.get('retry-after')).toBe('5');
    expect(await nobody.call('GET', '/health')).toMatchObject({
      status: 200,
      body: { status: 'ok', imageModel: 'test-model', visionModel: null, search: true },
    });
  });
});

it.each([
  ['POST', '/nothing', '404 not_found'],
  ['GET', '/missing.js', '404 not_found'],
  ['GET', '/%E0%A4%A', '400 bad_request'],
])('answers %s %s in JSON', async (method, path, expected) => {
  expect(outcome(await (await startApi()).nobody.call(method, path))).toBe(expected);
});

it('lets a web app on another origin call it and read Retry-After', async () => {
  const { nobody } = await startApi();
  const headers = { origin: 'http://localhost:8081', 'access-control-request-headers': 'authorization' };
  const preflight = await nobody.call('OPTIONS', '/scans/analyze', { headers });
  expect(preflight.headers.get('access-control-allow-headers')).toBe('authorization');
  const refusal = await nobody.scan();
  expect(refusal.headers.get('access-control-allow-origin')).toBe('*');
  expect(refusal.headers.get('access-control-expose-headers')).toBe('Retry-After');
});

describe('regions', () => {
  const BLOCKING = { BLOCKED_COUNTRIES: 'cn, RU', COUNTRY_HEADER: 'CF-IPCountry' };
  const from = (country: string) => ({ headers: { 'cf-ipcountry': country } });

  it.each(['CN', 'ru', 'US, CN'])(
    'refuses scans and re-prices from %s, and nothing else',
    async (country) => {
      const api = await startApi(BLOCKING);
      const user = await api.signUp();
      expect(await user.scan({}, from(country))).toMatchObject({
        status: 451,
        body: { error: 'region_unavailable', message: "AI analysis isn't available in your region" },
      });
      expect((await user.send('POST', '/scans/reprice', {}, from(country).headers)).status).toBe(451);
      expect(api.analyzer.analyze).not.toHaveBeenCalled();
      expect((await user.call('GET', '/quota', from(country))).body.used).toBe(0);
      expect((await user.call('POST', '/account/delete-request', from(country))).status).toBe(204);
    },
  );

  it('serves other and unknown countries, and all of them by default', async () => {
    const user = await (await startApi(BLOCKING)).signUp(PREMIUM);
    expect((await user.scan({}, from('US'))).status).toBe(200);
    expect((await user.scan()).status).toBe(200);
    expect((await (await (await startApi()).signUp()).scan({}, from('CN'))).status).toBe(200);
  });

  it('checks authentication, region, a repeated scan and quota in that order', async () => {
    const api = await startApi(BLOCKING);
    const user = await api.signUp();
    const scanId = randomUUID();
    await user.scan({ scanId });
    const stranger = new ApiClient(api.url, 'unknown');
    expect(outcome(await stranger.scan({ scanId }, from('CN')))).toBe('401 unauthorized');
    expect(outcome(await user.scan({ scanId }, from('CN')))).toBe('451 region_unavailable');
    expect(outcome(await user.scan({ scanId }))).toBe('200');
    expect(outcome(await user.scan({ scanId, tag: PHOTO }))).toBe('409 scan_conflict');
    expect(outcome(await user.scan())).toBe('429 daily_limit');
  });
});

describe('the log', () => {
  it('has a line for each call, with no token, address, photo or text', async () => {
    const api = await startApi();
    const user = await api.signUp(PREMIUM);
    const scanId = randomUUID();
    await user.scan({ scanId });
    await user.reprice(scanId);
    await user.send('POST', '/scans/reprice', `{"title": ${CORRECTION.title}`);
    await user.call('GET', `/quota?token=${user.token}`);
    await vi.waitUntil(() => api.log.length >= 6);
    expect(api.log.map((line) => line.replace(/ \d+ ms$/, ''))).toEqual([
      'POST /account 201',
      'PUT /account/entitlement 200',
      'POST /scans/analyze 200',
      'POST /scans/reprice 200',
      'POST /scans/reprice 400',
      'GET /quota 200',
    ]);
  });

  it.each([`Cannot price\n    at ${APPRAISAL.title}`, '', 't'])(
    'says where the fault %j arose, and not what it said',
    async (message) => {
      const api = await startApi();
      api.analyzer.analyze.mockRejectedValueOnce(new RangeError(message));
      const answer = await (await api.signUp()).scan();
      expect(outcome(answer)).toBe('500 internal');
      expect(api.log.join('\n')).toMatch(/^RangeError\n +at .*app\.test\.ts/m);
      expect(api.log.join('\n') + answer.body.message).not.toContain(APPRAISAL.title);
    },
  );
});
