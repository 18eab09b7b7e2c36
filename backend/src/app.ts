import cors from 'cors';
import express, { type Express, type Request } from 'express';
import helmet from 'helmet';
import morgan from 'morgan';
import type { Analyzer } from './analysis/types.ts';
import { ApiError } from './api-error.ts';
import { WEB_BUILD_DIR } from './config/paths.ts';
import type { Settings } from './config/settings.ts';
import { authenticate } from './middleware/authenticate.ts';
import { startDeadline } from './middleware/deadline.ts';
import { answerErrors } from './middleware/errors.ts';
import { refuseBlockedRegions } from './middleware/region.ts';
import { accountRoutes } from './routes/account.ts';
import { healthRoutes } from './routes/health.ts';
import { scanRoutes } from './routes/scans.ts';
import { webAppRoutes } from './routes/web-app.ts';
import { Accounts } from './services/accounts.ts';
import { createLimits } from './services/limits.ts';
import { Scans } from './services/scans.ts';
import type { Store } from './storage/store.ts';

/** Under the app's 60 s, so that the shopper hears why. */
const DEADLINE_MS = 55_000;

export interface AppParts {
  settings: Settings;
  store: Store;
  analyzer: Analyzer;
  log(line: string): void;
  deadlineMs?: number;
}

// A client can put anything in a path or query, so the log names the route that matched instead.
morgan.token<Request>('route', (request) => request.route?.path ?? '-');

export async function createApp({
  settings,
  store,
  analyzer,
  log,
  deadlineMs = DEADLINE_MS,
}: AppParts): Promise<Express> {
  const accounts = new Accounts(store);
  const limits = await createLimits(store, settings.accountsPerHour);
  const scans = new Scans(accounts, analyzer, limits.failedScans);
  const scanGuards = [
    startDeadline(deadlineMs),
    authenticate(accounts),
    refuseBlockedRegions(settings.region),
  ];
  const apiOrigins = settings.webApiUrl ? [new URL(settings.webApiUrl).origin] : [];

  return express()
    .set('trust proxy', settings.trustProxy)
    .use(
      morgan(':method :route :status :response-time[0] ms', {
        stream: { write: (line) => log(line.trimEnd()) },
        skip: (request: Request) => !request.route || request.path === '/health',
      }),
      helmet({
        contentSecurityPolicy: {
          directives: {
            // The web app holds its photos as blobs, and is tried over plain http on local networks.
            imgSrc: ["'self'", 'data:', 'blob:'],
            connectSrc: ["'self'", 'data:', 'blob:', ...apiOrigins],
            upgradeInsecureRequests: null,
          },
        },
      }),
      // Sessions are bearer tokens, never cookies, so another origin gains nothing by calling.
      cors({ exposedHeaders: ['Retry-After'] }),
      healthRoutes(analyzer),
      accountRoutes(accounts, limits),
      scanRoutes(scans, limits.failedScans, scanGuards),
      webAppRoutes(WEB_BUILD_DIR),
    )
    .use(() => {
      throw new ApiError('not_found', 'There is nothing at this address.');
    })
    .use(answerErrors(log));
}
