import { expect, it } from 'vitest';
import { ApiClient, outcome, PREMIUM, tally } from '../../test/api-client.ts';
import { setDate, startApi } from '../../test/api.ts';
import { APPRAISAL } from '../../test/fake-analyzer.ts';
// As the first release wrote it. Every later release must open it, so it is never edited.
import FORMAT_1 from '../../test/ledger-format-1.json' with { type: 'json' };
import { accountIdOf, Accounts } from './accounts.ts';
import { parseLedger } from './ledger.ts';

const NOON = '2027-03-01T12:00:00Z';

it('opens a format 1 ledger whole', () => {
  expect(parseLedger(JSON.stringify(FORMAT_1), Date.parse(NOON))).toEqual(FORMAT_1);
});

it('serves the quota, kept answer and re-prices of a format 1 ledger', async () => {
  setDate(NOON);
  const api = await startApi();
  const SHA_256_OF_TOKEN = '3c469e9d6c5875d37a43f353d4f88e61fcf812c66eee3457465a40b0da4153e0';
  await api.store.insert(SHA_256_OF_TOKEN, { json: JSON.stringify(FORMAT_1), sweepAt: null });
  const user = new ApiClient(api.url, 'token');
  const { scanId, appraisal } = FORMAT_1.answers[0]!;
  expect((await user.scan({ scanId })).body).toMatchObject({ ...appraisal, remainingScans: 28 });
  expect(await tally(2, () => user.reprice(scanId))).toEqual({ 200: 1, '429 rate_limited': 1 });
});

it('leaves a ledger of a later format untouched', async () => {
  const api = await startApi();
  const json = JSON.stringify({ ...FORMAT_1, format: 2 });
  await api.store.insert(accountIdOf('token'), { json, sweepAt: 0 });
  expect(outcome(await new ApiClient(api.url, 'token').scan())).toBe('500 internal');
  await new Accounts(api.store).sweep();
  expect((await api.store.read(accountIdOf('token')))?.json).toBe(json);
});

it('sweeps answers and counts away from an account that never calls again', async () => {
  setDate(NOON);
  const api = await startApi();
  const user = await api.signUp(PREMIUM);
  await user.scan();
  const afterSweep = async (time: string) => {
    setDate(time);
    await new Accounts(api.store).sweep();
    return JSON.parse((await api.store.read(accountIdOf(user.token)))!.json);
  };

  expect((await afterSweep('2027-03-02T11:59:59Z')).answers).toMatchObject([{ appraisal: APPRAISAL }]);
  expect(await afterSweep('2027-03-02T12:00:00Z')).toMatchObject({ answers: [], usage: { '2027-03-01': 1 } });
  expect((await afterSweep('2027-03-03T00:00:00Z')).usage).toEqual({});
  expect(await api.store.idsToSweep(Date.parse('2030-01-01'))).toEqual([]);
  expect((await user.quota()).limit).toBe(30);
});
