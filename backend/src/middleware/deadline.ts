import type { RequestHandler } from 'express';
import { ApiError } from '../api-error.ts';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Aborts when the client leaves or the server's deadline passes. */
    signal: AbortSignal;
  }
}

/** The clock starts before the upload, as the app's does. */
export function startDeadline(deadlineMs: number): RequestHandler {
  return (_request, response, next) => {
    const abort = new AbortController();
    const stop = (): void => abort.abort(new ApiError('timeout', 'The analysis took too long. Try again.'));
    const timer = setTimeout(stop, deadlineMs);
    response.once('close', () => {
      clearTimeout(timer);
      stop();
    });
    response.locals.signal = abort.signal;
    next();
  };
}
