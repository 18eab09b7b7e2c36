import AsyncStorage from '@react-native-async-storage/async-storage';
import { FREE_ENTITLEMENT } from '@thrift/core';
import { fakeBackend, noConnection } from '@/test/backend';
import { wipeDevice } from '@/test/device';
import { billing, subscribe, syncEntitlement, useEntitlement } from './entitlement';

const trials = async () => (await billing.getPlans()).map((offer) => offer.trialDays);
const setDay = (day) => jest.setSystemTime(new Date(`2027-${day}T12:00:00`));

let backend;
beforeEach(async () => {
  await wipeDevice();
  backend = fakeBackend();
  jest.useFakeTimers({ advanceTimers: true });
  setDay('01-10');
});
afterEach(() => jest.useRealTimers());

it('offers both plans, with a trial on the longer one', async () => {
  expect(await billing.getPlans()).toEqual([
    { plan: 'weekly', price: '$4.99', renewalPeriod: { unit: 'week', count: 1 }, trialDays: null },
    { plan: 'three_month', price: '$29.99', renewalPeriod: { unit: 'month', count: 3 }, trialDays: 3 },
  ]);
});

it('gives the trial once, and three full months the next time', async () => {
  expect(await billing.purchase('three_month')).toMatchObject({
    inTrial: true,
    expiresAt: expect.stringMatching(/^2027-01-1[234]/),
  });
  setDay('01-14');
  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  await billing.forget();
  expect(await trials()).toEqual([null, null]);

  expect(await billing.purchase('three_month')).toMatchObject({ inTrial: false });
  setDay('04-13');
  expect(await billing.getEntitlement()).toMatchObject({ isPremium: true, plan: 'three_month' });
  setDay('04-15');
  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
});

it('restores a running subscription, but not a missing or expired one', async () => {
  expect(await billing.restore()).toEqual(FREE_ENTITLEMENT);
  const bought = await billing.purchase('weekly');
  await billing.forget();
  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);

  setDay('01-16');
  await billing.restore();
  expect(await billing.getEntitlement()).toEqual(bought);
  setDay('01-18');
  expect(await billing.restore()).toEqual(FREE_ENTITLEMENT);
});

it('reads a damaged entitlement as free, and Restore mends it', async () => {
  const bought = await billing.purchase('weekly');
  await AsyncStorage.setItem('entitlement', '{"version":1,"sta');
  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  expect(await billing.restore()).toEqual(bought);
});

it('keeps a purchase made offline, and tells the server of it and of its end', async () => {
  const working = backend.routes['/account/entitlement'];
  backend.routes['/account/entitlement'] = noConnection;
  const bought = await subscribe('weekly');
  expect(useEntitlement.getState()).toEqual(bought);

  backend.routes['/account/entitlement'] = working;
  await syncEntitlement();
  expect([...backend.accounts.values()]).toEqual([bought]);

  setDay('01-18');
  await syncEntitlement();
  expect([useEntitlement.getState(), ...backend.accounts.values()]).toEqual([
    FREE_ENTITLEMENT,
    FREE_ENTITLEMENT,
  ]);
});
