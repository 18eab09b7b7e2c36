import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiClient, outcome, PREMIUM, type Answer } from '../test/api-client.ts';
import { temporaryFolder } from '../test/api.ts';
import { serveOnLoopback } from '../test/loopback.ts';
import { startMockVisionServer } from '../test/mock-vision-server.ts';
import { drawGarment, drawTag } from '../test/photos.ts';
import { hasProgram } from '../test/programs.ts';
import { spawnServer, startServer, type RunningServer } from '../test/server.ts';

const PHOTOS = { item: await drawGarment(), tag: await drawTag('CARHARTT') };
const PATIENCE = 40_000;

it('reports a bad setting or a busy port in one line', async () => {
  const taken = await serveOnLoopback(() => {});
  onTestFinished(taken.close);
  const { port } = new URL(taken.url);
  for (const [PORT, line] of [
    ['eighty', 'PORT must be a whole number from 0 to 65535'],
    [port, `Port ${port} is already in use. Set PORT to another one.`],
  ] as const) {
    const server = spawnServer({ PORT });
    expect(await server.exited).toBe(1);
    expect(server.output()).toBe(`thrift-scanner: ${line}\n`);
  }
});

describe('a running server', () => {
  let server: RunningServer;
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.stop('SIGKILL'));

  it('refuses junk and a photo over 50 megapixels, and logs no token or read text', async () => {
    const user = await ApiClient.signUp(server.url);
    const create = { width: 8000, height: 6300, channels: 3, background: 'white' } as const;
    expect(outcome(await user.scan({ item: await sharp({ create }).jpeg().toBuffer() }))).toBe(
      '413 too_large',
    );
    expect(outcome(await user.scan({ ...PHOTOS, tag: Buffer.from('junk') }))).toBe('415 bad_photo');
    expect((await user.scan(PHOTOS)).body).toMatchObject({ brand: 'Carhartt', quota: { used: 1 } });
    await vi.waitUntil(() => server.output().includes('/scans/analyze 200'), PATIENCE);
    expect(server.output()).not.toMatch(/carhartt|cotton/i);
    expect(server.output()).not.toContain(user.token);
  });

  it.runIf(hasProgram('pgrep'))('spends nothing on overload, a killed engine or a cancel', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => ApiClient.signUp(server.url, PREMIUM)));
    const engines = execFileSync('pgrep', ['-P', String(server.pid)], { encoding: 'utf8' }).match(/\d+/g)!;
    const cancel = new AbortController();
    const answers: Answer[] = [];
    const sawBusy = (words: string) => () =>
      answers.some(({ body }) => body.error === 'busy' && body.message.includes(words));

    // Frozen engines keep their scans under way, and let the queue fill.
    for (const pid of engines) process.kill(Number(pid), 'SIGSTOP');
    const scans = Promise.allSettled(
      Array.from({ length: 120 }, async (_, index) => {
        answers.push(await users[index % 4]!.scan(PHOTOS, { signal: cancel.signal }));
      }),
    );
    try {
      await vi.waitUntil(sawBusy('is busy'), PATIENCE);
      expect(answers[0]!.headers.get('retry-after')).toBe('5');
    } finally {
      for (const pid of engines) process.kill(Number(pid), 'SIGKILL');
    }
    await vi.waitUntil(sawBusy('restarting'), PATIENCE);
    cancel.abort();
    await scans;

    const next = () => users[0]!.scan(PHOTOS);
    await vi.waitUntil(async () => (await next()).status === 200, { timeout: PATIENCE, interval: 500 });
    expect(await Promise.all(users.map((user) => user.used()))).toEqual([1, 0, 0, 0]);
  });
});

it('spends nothing on kill -9 in mid-scan, and finishes a scan in flight on SIGTERM', async () => {
  // A scan is under way for as long as the vision server holds back its answer.
  const vision = await startMockVisionServer();
  onTestFinished(vision.close);
  const answer = vision.respond;
  const nextQuestion = () =>
    new Promise<() => void>((asked) => (vision.respond = (response) => asked(() => answer(response))));
  const env = { DATA_DIR: temporaryFolder(), VISION_MODEL_URL: vision.url, VISION_MODEL: 'test' };
  const start = async () => {
    const server = await startServer(env);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  };
  const fields = { ...PHOTOS, scanId: randomUUID() };

  const first = await start();
  const before = await ApiClient.signUp(first.url);
  let question = nextQuestion();
  const lost = before.scan(fields).catch(() => 'lost');
  await question;
  await first.stop('SIGKILL');
  expect(await lost).toBe('lost');

  const second = await start();
  const after = new ApiClient(second.url, before.token);
  expect(await after.used()).toBe(0);
  const unused = connect(Number(new URL(second.url).port), '127.0.0.1').on('error', () => {});
  await once(unused, 'connect');
  question = nextQuestion();
  const retry = after.scan(fields);
  const reply = await question;
  const exited = second.stop('SIGTERM');
  await vi.waitUntil(
    () =>
      after.quota().then(
        () => false,
        () => true,
      ),
    PATIENCE,
  );
  reply();
  expect((await retry).body).toMatchObject({ brand: 'Carhartt', quota: { used: 1 } });
  expect(await exited).toBe(0);
});
