import type { RequestHandler } from 'express';
import { accountIdOf, type Accounts } from '../services/accounts.ts';

declare module 'express-serve-static-core' {
  interface Locals {
    accountId: string;
  }
}

export function authenticate(accounts: Accounts): RequestHandler {
  return async (request, response, next) => {
    const token = /^bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? '';
    const accountId = accountIdOf(token);
    await accounts.assertExists(accountId);
    response.locals.accountId = accountId;
    next();
  };
}
