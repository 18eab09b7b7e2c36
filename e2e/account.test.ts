import { afterAll, beforeAll, expect, it } from 'vitest';
import { startServer, type RunningServer } from '../backend/test/server.ts';
import { record, storedPhotos, storedRecords, storedScans, weeklyPlan } from './support/device.ts';
import { manyScans } from './support/scans.ts';
import { describeInBrowser, eventually } from './support/suite.ts';

describeInBrowser('the subscription and data deletion, on a backend without search', (openPhone) => {
  let backend: RunningServer;
  beforeAll(async () => {
    backend = await startServer();
  }, 300_000);
  afterAll(() => backend?.stop());

  it('upgrades from a locked table, returns to it, and looks up prices without spending a scan', async () => {
    const phone = await openPhone(backend.url);
    await phone.addJacket();
    await phone.analyze();
    await phone.tap('Go Premium');
    await phone.text('This build takes no payment').waitFor();
    expect(await phone.text(/Mercari/).count()).toBe(0);

    await phone.tap('Subscribe');
    await phone.text(/^This scan was made on the free plan/).waitFor();
    await phone.tap('Get marketplace prices');
    await phone.text('No marketplace prices found').waitFor();
    await phone.text("Marketplace search isn't set up on this server.").waitFor();
    expect(await phone.serverQuota()).toMatchObject({ used: 1, limit: 30 });
  });

  it('drops to one scan a day when the subscription has expired', async () => {
    const phone = await openPhone(backend.url, { premium: true });
    await phone.text('30 scans left today').waitFor();

    const expired = record(weeklyPlan(new Date(Date.now() - 1000)));
    await phone.page.evaluate((text) => localStorage.setItem('entitlement', text), expired);
    await phone.addJacket();
    await phone.analyze();
    expect(await phone.serverQuota()).toMatchObject({ used: 1, limit: 1 });
    expect(await storedScans(phone.page)).toMatchObject([{ marketSearch: 'locked' }]);
  });

  it('deletes the account and then the local data, and nothing while the server is out of reach', async () => {
    const phone = await openPhone(backend.url, { scans: manyScans(2) });
    await phone.text('1 scan left today').waitFor();
    const token = (await storedRecords(phone.page))['session-token'];
    await phone.openTab('Settings');
    await phone.tap('Request data deletion');

    await phone.page.context().setOffline(true);
    await phone.tap('Delete my data');
    await phone.text(/^Nothing was deleted/).waitFor();
    expect(await storedScans(phone.page)).toHaveLength(2);

    await phone.page.context().setOffline(false);
    await phone.tap('Delete my data');
    await phone.button('Delete my data').waitFor({ state: 'hidden' });
    expect(await storedScans(phone.page)).toEqual([]);
    await eventually(() => storedPhotos(phone.page)).toEqual([]);
    const quota = await fetch(`${backend.url}/quota`, { headers: { Authorization: `Bearer ${token}` } });
    expect(quota.status).toBe(401);
  });
});
