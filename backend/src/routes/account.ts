import { hash } from 'node:crypto';
import { entitlementSchema } from '@thrift/core';
import { json, Router } from 'express';
import ipaddr from 'ipaddr.js';
import { authenticate } from '../middleware/authenticate.ts';
import { parseBody } from '../middleware/validate.ts';
import type { Accounts } from '../services/accounts.ts';
import { quotaOf } from '../services/ledger.ts';
import type { Limits } from '../services/limits.ts';

/** One IPv6 customer has a whole /64 to pick addresses from. */
function networkOf(address = ''): string {
  const parsed = ipaddr.isValid(address) ? ipaddr.process(address) : null;
  return hash('sha256', parsed?.toByteArray().slice(0, 8).join('.') ?? address);
}

export function accountRoutes(accounts: Accounts, limits: Limits): Router {
  const signedIn = authenticate(accounts);
  return Router()
    .post('/account', async (request, response) => {
      await limits.newAccounts.take(networkOf(request.ip));
      response.status(201).json(await accounts.create());
    })
    .put('/account/entitlement', signedIn, json(), async (request, response) => {
      const entitlement = parseBody(entitlementSchema, request.body);
      response.json({ quota: await accounts.setEntitlement(response.locals.accountId, entitlement) });
    })
    .get('/quota', signedIn, async (_request, response) => {
      response.set('Cache-Control', 'no-store');
      response.json(quotaOf(await accounts.read(response.locals.accountId), new Date()));
    })
    .post('/account/delete-request', signedIn, async (_request, response) => {
      await limits.failedScans.forget(response.locals.accountId);
      await accounts.remove(response.locals.accountId);
      response.status(204).end();
    });
}
