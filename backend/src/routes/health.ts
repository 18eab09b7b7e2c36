import type { Health } from '@thrift/core';
import { Router } from 'express';
import type { Analyzer } from '../analysis/types.ts';
import { ApiError } from '../api-error.ts';

export function healthRoutes(analyzer: Analyzer): Router {
  return Router().get('/health', (_request, response) => {
    const capabilities = analyzer.capabilities();
    if (!capabilities) throw new ApiError('busy', 'The scanner is starting.', 5);
    response.set('Cache-Control', 'no-store').json({ status: 'ok', ...capabilities } satisfies Health);
  });
}
