import { dailyLimit, ERROR_STATUS, FREE_ENTITLEMENT, utcDay } from '@thrift/core';
import { AxiosError, CanceledError } from 'axios';
import { http } from '@/services/api/http';
import { anAnalysis } from './fixtures';

export const refusal = (error, message = 'From the server.') => [ERROR_STATUS[error], { error, message }];

export const noConnection = (request) => {
  throw new AxiosError('Network Error', 'ERR_NETWORK', request);
};

export const neverAnswers = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new CanceledError())));

export const formOf = (request) =>
  Object.fromEntries(request.data.getParts().map((part) => [part.fieldName, part.string ?? part]));

/** Answers the app's requests in place of the network. Replace an entry of `routes` to change an answer. */
export function fakeBackend() {
  const accounts = new Map();
  const requests = [];
  let issued = 0;
  const quota = (account) => ({
    date: utcDay(new Date()),
    used: backend.used,
    limit: dailyLimit(accounts.get(account), new Date()),
  });
  const backend = {
    used: 0,
    accounts,
    requests,
    sentTo: (url) => requests.filter((request) => request.url === url),
    routes: {
      '/health': () => [200, { status: 'ok', imageModel: null, visionModel: null, search: false }],
      '/account': () => {
        const token = `token-${++issued}`;
        accounts.set(`Bearer ${token}`, FREE_ENTITLEMENT);
        return [201, { token, quota: quota(`Bearer ${token}`) }];
      },
      '/account/entitlement': ({ data }, account) => {
        accounts.set(account, JSON.parse(data));
        return [200, { quota: quota(account) }];
      },
      '/account/delete-request': (_request, account) => [accounts.delete(account) && 204, ''],
      '/quota': (_request, account) => [200, quota(account)],
      '/scans/analyze': (_request, account) => {
        backend.used += 1;
        return [200, anAnalysis({ quota: quota(account) })];
      },
      '/scans/reprice': ({ data }) => [200, anAnalysis({ ...JSON.parse(data), medianUsd: '60.00' })],
    },
  };

  http.defaults.adapter = async (config) => {
    requests.push(config);
    const account = config.headers.Authorization;
    const allowed = ['/health', '/account'].includes(config.url) || accounts.has(account);
    const [status, data] = allowed
      ? await backend.routes[config.url](config, account)
      : refusal('unauthorized');
    const response = { status, data, config, headers: {}, statusText: '' };
    if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };
  return backend;
}
