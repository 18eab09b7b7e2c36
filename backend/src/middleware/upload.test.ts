import { once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiClient, outcome, PREMIUM, scanForm, tally } from '../../test/api-client.ts';
import { startApi } from '../../test/api.ts';
import { APPRAISAL } from '../../test/fake-analyzer.ts';

const MB = 1024 * 1024;
const FULL_SIZE = Buffer.alloc(10 * MB);
const FORM = 'multipart/form-data; boundary=edge';
const OPENING = '--edge\r\nContent-Disposition: form-data; name="item"; filename="item.jpg"\r\n\r\n';

/** Begins an upload, and leaves the rest to the test. With no length it is sent in chunks. */
function openUpload({ url, token }: ApiClient, length?: number): ClientRequest {
  const upload = request(`${url}/scans/analyze`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': FORM,
      ...(length && { 'content-length': length }),
    },
  });
  upload.on('error', () => {}).write(OPENING);
  onTestFinished(() => void upload.destroy());
  return upload;
}

async function outcomeOf(upload: ClientRequest): Promise<string> {
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  return outcome({ status: response.statusCode!, headers: new Headers(), body: await json(response) });
}

describe('size', () => {
  it('allows three photos of 10 MB, and not a byte more', async () => {
    const user = await (await startApi()).signUp();
    expect(outcome(await user.scan({ tag: Buffer.alloc(10 * MB + 1) }))).toBe('413 too_large');
    expect(outcome(await user.scan({ item: FULL_SIZE, tag: FULL_SIZE, detail: FULL_SIZE }))).toBe('200');
  });

  it.each([
    ['413 too_large', true, true],
    ['413 too_large', true, false],
    ['401 unauthorized', false, true],
  ])('gives %s to a client that reads only after sending 40 MB (%#)', async (expected, known, declared) => {
    const api = await startApi();
    const user = known ? await api.signUp() : new ApiClient(api.url, 'unknown');
    const upload = openUpload(user, declared ? OPENING.length + 40 * MB : undefined);
    const sent = once(upload.end(Buffer.alloc(40 * MB)), 'finish');
    expect((await Promise.all([outcomeOf(upload), sent]))[0]).toBe(expected);
  });
});

it.each([
  ['application/json', '{}'],
  ['multipart/form-data', OPENING],
  [FORM, `${OPENING}cut short`],
  [FORM, ''],
])('refuses a body that is not a whole form (%#)', async (type, body) => {
  const user = await (await startApi()).signUp();
  const answer = await user.send('POST', '/scans/analyze', body, { 'content-type': type });
  expect(outcome(answer)).toBe('400 bad_request');
});

it('gives timeout to an upload that stalls', async () => {
  const user = await (await startApi({}, 300)).signUp();
  expect(await outcomeOf(openUpload(user, MB))).toBe('504 timeout');
  expect(await user.used()).toBe(0);
});

describe('the memory for uploads', () => {
  it('gives busy when it is full, and is free again when the clients leave', async () => {
    const user = await (await startApi()).signUp();
    await user.scan();
    const uploads = Array.from({ length: 7 }, () => openUpload(user, 30 * MB));
    const scan = () => user.scan({ item: FULL_SIZE, tag: FULL_SIZE });
    await vi.waitUntil(async () => {
      if (outcome(await scan()) === '503 busy') return true;
      uploads.push(openUpload(user, 30 * MB));
      return false;
    }, 30_000);
    expect((await scan()).headers.get('retry-after')).toBe('5');
    for (const upload of uploads) upload.destroy();
    await vi.waitUntil(async () => outcome(await scan()) === '429 daily_limit', 30_000);
  });

  it('is not filled by small uploads that a proxy sends in chunks', async () => {
    const api = await startApi();
    const user = await api.signUp(PREMIUM);
    api.analyzer.analyze.mockImplementation(async () => {
      await vi.waitUntil(() => api.analyzer.analyze.mock.calls.length === 20, 20_000);
      return APPRAISAL;
    });
    const inChunks = () => {
      const { body, headers } = new Response(scanForm());
      const init = { body, headers: Object.fromEntries(headers), duplex: 'half' } as const;
      return user.call('POST', '/scans/analyze', init);
    };
    expect(await tally(20, inChunks)).toEqual({ 200: 20 });
  });
});
