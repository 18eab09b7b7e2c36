import { analyzeFieldsSchema, repriceRequestSchema, type ErrorCode } from '@thrift/core';
import { json, Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { ApiError } from '../api-error.ts';
import { photosOf, receivePhotos } from '../middleware/upload.ts';
import { parseBody } from '../middleware/validate.ts';
import type { HourlyLimit } from '../services/limits.ts';
import type { Scans } from '../services/scans.ts';

const NOT_FAILURES: ErrorCode[] = [
  'daily_limit',
  'busy',
  'rate_limited',
  'unauthorized',
  'region_unavailable',
];

/** `guards` run first, before any photo is read. */
export function scanRoutes(scans: Scans, failedScans: HourlyLimit, guards: RequestHandler[]): Router {
  const analyze: RequestHandler = async (request, response) => {
    const photos = photosOf(request);
    const { scanId, category } = parseBody(analyzeFieldsSchema, request.body);
    const { accountId, signal } = response.locals;
    response.json(await scans.analyze(accountId, scanId, { photos, category }, signal));
  };

  const countFailure: ErrorRequestHandler = async (error, _request, { locals }, next) => {
    const isExcused = error instanceof ApiError && NOT_FAILURES.includes(error.code);
    if (locals.accountId && !isExcused) await failedScans.take(locals.accountId);
    next(error);
  };

  return Router()
    .post('/scans/analyze', ...guards, receivePhotos(), analyze, countFailure)
    .post('/scans/reprice', ...guards, json(), async (request, response) => {
      const { accountId, signal } = response.locals;
      response.json(await scans.reprice(accountId, parseBody(repriceRequestSchema, request.body), signal));
    });
}
