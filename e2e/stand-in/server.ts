import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import {
  DAILY_LIMIT_MESSAGE,
  ERROR_STATUS,
  FREE_ENTITLEMENT,
  PHOTO_SLOTS,
  analyzeFieldsSchema,
  dailyLimit,
  entitlementSchema,
  isPremiumAt,
  remainingScans,
  repriceRequestSchema,
  utcDay,
  type Entitlement,
  type ErrorCode,
  type Quota,
} from '@thrift/core';
import cors from 'cors';
import express, { type Response } from 'express';
import multer from 'multer';
import { BODIES, REFUSALS, WALKMAN, type Answer } from './answers.ts';

const WEB_BUILD = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

interface Account {
  entitlement: Entitlement;
  /** The UTC day on which each scan was answered, by scan id. */
  scans: Map<string, string>;
}

export interface StandIn {
  url: string;
  /** What the next scans get. */
  answer: Answer;
  /** Every upload that arrived, answered or not. */
  uploads: { scanId: string; category: string; slots: string[]; aborted: boolean }[];
  stop(): Promise<void>;
}

function quotaOf({ entitlement, scans }: Account): Quota {
  const now = new Date();
  const date = utcDay(now);
  const used = [...scans.values()].filter((day) => day === date).length;
  return { date, used, limit: dailyLimit(entitlement, now) };
}

function refuse(response: Response, error: ErrorCode, message: string): void {
  response.status(ERROR_STATUS[error]).json({ error, message });
}

function sendAnalysis(response: Response, account: Account, body: object): void {
  const quota = quotaOf(account);
  const withheld = isPremiumAt(account.entitlement, new Date())
    ? {}
    : { marketEstimates: [], marketSearch: 'locked' };
  response.json({ ...body, ...withheld, quota, remainingScans: remainingScans(quota) });
}

/** The backend's API with fixed answers and no engine. It also serves the web build. */
export async function startStandIn(answer: Answer = 'valid', port = 0): Promise<StandIn> {
  const accounts = new Map<string | undefined, Account>();
  const state = { answer, uploads: [] as StandIn['uploads'] };
  const app = express().use(cors(), express.json());

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok', imageModel: null, visionModel: null, search: true });
  });

  app.post('/account', (_request, response) => {
    const token = randomUUID();
    const account = { entitlement: FREE_ENTITLEMENT, scans: new Map() };
    accounts.set(`Bearer ${token}`, account);
    response.status(201).json({ token, quota: quotaOf(account) });
  });

  app.use(['/account', '/quota', '/scans'], (request, response, next) => {
    response.locals.account = accounts.get(request.headers.authorization);
    if (response.locals.account) next();
    else refuse(response, 'unauthorized', 'No such session.');
  });

  app.get('/quota', (_request, response) => {
    response.json(quotaOf(response.locals.account));
  });

  app.put('/account/entitlement', (request, response) => {
    const entitlement = entitlementSchema.safeParse(request.body).data;
    if (!entitlement) return refuse(response, 'bad_request', 'The entitlement is not valid.');
    response.locals.account.entitlement = entitlement;
    response.json({ quota: quotaOf(response.locals.account) });
  });

  app.post('/account/delete-request', (request, response) => {
    accounts.delete(request.headers.authorization);
    response.sendStatus(204);
  });

  const photos = multer().fields(PHOTO_SLOTS.map((name) => ({ name, maxCount: 1 })));
  app.post('/scans/analyze', photos, (request, response) => {
    const account: Account = response.locals.account;
    const fields = analyzeFieldsSchema.safeParse(request.body).data;
    const slots = Object.keys(request.files ?? {});
    if (!fields || !slots.includes('item')) {
      return refuse(response, 'bad_request', 'A scan needs item, category and scanId.');
    }

    const upload = { ...fields, slots, aborted: false };
    state.uploads.push(upload);
    response.on('close', () => (upload.aborted = !response.writableEnded));

    const { answer } = state;
    if (answer === 'hang') return;
    if (answer === 'drop') return void request.socket.destroy();
    if (answer in REFUSALS) {
      const code = answer as keyof typeof REFUSALS;
      return refuse(response, code, REFUSALS[code]);
    }

    const quota = quotaOf(account);
    if (!account.scans.has(fields.scanId)) {
      if (remainingScans(quota) === 0) return refuse(response, 'daily_limit', DAILY_LIMIT_MESSAGE);
      // The backend spends nothing on an answer that the app will reject.
      if (answer !== 'low_above_median') account.scans.set(fields.scanId, quota.date);
    }
    sendAnalysis(response, account, BODIES[answer as keyof typeof BODIES]);
  });

  app.post('/scans/reprice', (request, response) => {
    const account: Account = response.locals.account;
    const fields = repriceRequestSchema.safeParse(request.body).data;
    if (!fields) return refuse(response, 'bad_request', 'The correction is not valid.');
    const { scanId, ...correction } = fields;
    if (!account.scans.has(scanId)) return refuse(response, 'not_found', 'No such scan.');
    sendAnalysis(response, account, { ...WALKMAN, ...correction });
  });

  app.use(express.static(WEB_BUILD));
  app.get('/{*route}', (_request, response) => response.sendFile('index.html', { root: WEB_BUILD }));

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
