import { sessionSchema } from '@thrift/core';
import type { AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import { toApiError } from './errors';
import { send } from './http';
import { deleteToken, readToken, writeToken } from './token';

let token: Promise<string | null> | undefined;
let registration: Promise<string> | undefined;
let afterRegistration = async (): Promise<void> => {};

/** A new account starts on the free plan, so the app must tell it about a subscription. */
export function onRegistration(listener: () => Promise<void>): void {
  afterRegistration = listener;
}

export function currentToken(): Promise<string | null> {
  return (token ??= readToken());
}

export async function forgetSession(): Promise<void> {
  token = Promise.resolve(null);
  await deleteToken();
}

async function register(): Promise<string> {
  const session = await send(sessionSchema, { method: 'POST', url: '/account' });
  token = Promise.resolve(session.token);
  // Where the keychain refuses, the token still serves until the app is closed.
  await writeToken(session.token).catch(() => undefined);
  return session.token;
}

/** Calls that are refused together share one new account. */
async function replaceToken(refused: string | null): Promise<string> {
  const current = await currentToken();
  if (current !== null && current !== refused) return current;
  return (registration ??= register().finally(() => (registration = undefined)));
}

export function withToken(config: AxiosRequestConfig, bearer: string): AxiosRequestConfig {
  return { ...config, headers: { ...config.headers, Authorization: `Bearer ${bearer}` } };
}

/** Sends with the session, registering once if there is none or the server no longer knows it. */
export async function sendSignedIn<T>(
  schema: z.ZodType<T>,
  config: AxiosRequestConfig,
  onNewAccount: () => Promise<void> = afterRegistration,
): Promise<T> {
  const known = await currentToken();
  if (known !== null) {
    try {
      return await send(schema, withToken(config, known));
    } catch (error) {
      if (toApiError(error).code !== 'unauthorized') throw error;
    }
  }
  const fresh = await replaceToken(known);
  await onNewAccount();
  return send(schema, withToken(config, fresh));
}
