import { finished } from 'node:stream/promises';
import { ERROR_STATUS, type ErrorBody } from '@thrift/core';
import type { ErrorRequestHandler } from 'express';
import { ApiError } from '../api-error.ts';

const DRAIN_MS = 20_000;

/** An error's message may quote what was read from a photo, so only its kind and stack frames are logged. */
export function describeFault(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const frames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? [];
  return [error.name, ...frames].join('\n');
}

function toApiError(error: unknown, log: (line: string) => void): ApiError {
  if (error instanceof ApiError) return error;
  // Express marks the faults of a request, such as broken JSON or a malformed path, with a 4xx status.
  const { status } = Object(error) as { status?: number };
  if (status === 404) return new ApiError('not_found', 'There is nothing at this address.');
  if (status && status < 500)
    return new ApiError('bad_request', 'The request is malformed, or its body is too long.');
  log(describeFault(error));
  return new ApiError('internal', 'Something went wrong on the server. Try again.');
}

export function answerErrors(log: (line: string) => void): ErrorRequestHandler {
  return async (error, request, response, next) => {
    if (response.closed) return;
    if (response.headersSent) return next(error);
    const { code, message, retryAfterSeconds } = toApiError(error, log);
    // A client that is still uploading would see a reset connection instead of the answer.
    const patience = AbortSignal.timeout(code === 'timeout' ? 0 : DRAIN_MS);
    await finished(request.resume(), { signal: patience }).catch(() => response.set('Connection', 'close'));
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(ERROR_STATUS[code]).json({ error: code, message } satisfies ErrorBody);
  };
}
