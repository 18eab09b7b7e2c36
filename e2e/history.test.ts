import { expect, it } from 'vitest';
import { storedPhotos, storedRecords, storedScans } from './support/device.ts';
import { manyScans } from './support/scans.ts';
import { describeInBrowser, eventually } from './support/suite.ts';
import { withStandIn } from './support/with-stand-in.ts';

describeInBrowser('History', (openPhone) => {
  const standIn = withStandIn();

  it('deletes a swiped row and its photo only after confirmation', async () => {
    const scans = manyScans(3);
    const phone = await openPhone(standIn().url, { scans, path: '/history' });
    await phone.swipeLeft(phone.button(/^Find 02/));
    await phone.tap('Cancel');
    expect(await storedScans(phone.page)).toHaveLength(3);

    await phone.swipeLeft(phone.button(/^Find 01/));
    await phone.tap('Delete scan');
    await eventually(() => phone.historyTitles()).toEqual(['Find 02', 'Find 03']);
    await eventually(() => storedPhotos(phone.page)).not.toContain(scans[0].photoUris[0]);
    expect(new URL(phone.page.url()).pathname).toBe('/history');

    await phone.tap(/^Find 02/);
    await phone.verdict.waitFor();
    expect(standIn().uploads).toEqual([]);
  });

  it('keeps a new scan, its photo and the price paid across a reload, and shows onboarding once', async () => {
    const phone = await openPhone(standIn().url, { onboarded: false });
    await phone.finishOnboarding();
    await phone.addJacket();
    await phone.analyze();
    await phone.field('Price paid').fill('30');
    await eventually(() => storedScans(phone.page)).toMatchObject([{ paidUsd: '30.00' }]);

    await phone.page.goto(`${standIn().url}/history`);
    const thumbnail = phone.button(/^Sony Walkman.*, \$40\.00, Skip, /).locator('img');
    await eventually(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(1200);
  });

  it('lists the other scans when one record is damaged, and leaves that record alone', async () => {
    const records = { 'scan:damaged': '{"version":1,"scan":{"ti' };
    const phone = await openPhone(standIn().url, { scans: manyScans(2), records, path: '/history' });
    await phone.text("1 scan couldn't be read").waitFor();
    await eventually(() => phone.historyTitles()).toEqual(['Find 01', 'Find 02']);
    expect(await storedRecords(phone.page)).toMatchObject(records);
  });
});
