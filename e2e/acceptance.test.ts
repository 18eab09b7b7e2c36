import { CONFIDENCE_LABELS, VERDICT_LABELS } from '@thrift/core';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startMockSearxng, type MockSearxng } from '../backend/test/mock-searxng.ts';
import { startServer, type RunningServer } from '../backend/test/server.ts';
import { startStandIn } from './stand-in/server.ts';
import { storedPhotos, storedScans } from './support/device.ts';
import { sharePdf } from './support/pdf.ts';
import type { Phone } from './support/phone.ts';
import { manyScans, savedScan } from './support/scans.ts';
import { describeInBrowser, eventually } from './support/suite.ts';

describeInBrowser('acceptance checks', (openPhone) => {
  let search: MockSearxng;
  let backend: RunningServer;

  beforeAll(async () => {
    search = await startMockSearxng();
    backend = await startServer({
      SEARCH_URL: search.url,
      LISTING_PAGES: 'off',
      BLOCKED_COUNTRIES: 'AQ',
      COUNTRY_HEADER: 'X-Country',
    });
  }, 300_000);
  afterAll(async () => {
    await backend?.stop();
    await search?.close();
  });

  function openResult(scan = savedScan()) {
    return openPhone(backend.url, { scans: [scan], path: `/scan/${scan.id}` });
  }

  async function expectShown(phone: Phone, ...texts: string[]) {
    for (const text of texts) await eventually(() => phone.text(text).isVisible()).toBe(true);
  }

  it('1. Fresh install, first scan', async () => {
    const phone = await openPhone(backend.url, { onboarded: false });
    await phone.finishOnboarding();
    await phone.addJacket();
    await phone.analyze();

    const [scan] = await storedScans(phone.page);
    expect(scan.brand).toBe('Carhartt');
    await expectShown(phone, `$${scan.lowUsd}`, `$${scan.medianUsd}`, `$${scan.highUsd}`);
    await expectShown(phone, `${CONFIDENCE_LABELS[scan.confidence]} confidence`);
    expect(await phone.verdict.innerText()).toBe(VERDICT_LABELS[scan.verdict]);

    await phone.tap('Back');
    await phone.openTab('History');
    await eventually(() => phone.historyTitles()).toEqual([scan.title]);
  });

  it('2. Empty history', async () => {
    const phone = await openPhone(backend.url, { onboarded: false });
    await phone.finishOnboarding();
    await phone.openTab('History');
    await expectShown(phone, 'No scans yet');

    await phone.tap('Scan an item');
    await eventually(() => phone.button('Add item photo').isVisible()).toBe(true);
  });

  it.each([
    { paid: '5.00', net: '$14.30', margin: '35.75%' },
    { paid: '6.00', net: '$13.30', margin: '33.25%' },
  ])('3. Profit figures: paid $paid', async ({ paid, net, margin }) => {
    const phone = await openResult(savedScan({ aiVerdict: 'skip', thriftUsd: '18.00' }));
    await phone.field('Price paid').fill(paid);
    await expectShown(phone, '−$5.70', net, `${margin} margin`);
    expect(await phone.verdict.innerText()).toBe('Buy');
  });

  it('4. Low-confidence cap', async () => {
    const phone = await openResult(savedScan({ confidence: 'low', aiVerdict: 'skip', thriftUsd: '18.00' }));
    await phone.field('Price paid').fill('5.00');
    await expectShown(phone, '$14.30');
    expect(await phone.verdict.innerText()).toBe('Borderline');
  });

  it('5. Paid-price validation', async () => {
    const phone = await openResult();
    await phone.field('Price paid').fill('5.00');
    await expectShown(phone, '$14.30');

    await phone.field('Price paid').fill('abc');
    await expectShown(phone, 'Enter a price in dollars', '−$5.70', '$14.30', '35.75% margin');
    expect(await storedScans(phone.page)).toMatchObject([{ paidUsd: '5.00', verdict: 'buy' }]);
  });

  it('6. Free quota', async () => {
    const phone = await openPhone(backend.url);
    await phone.addJacket();
    await phone.analyze();
    await phone.tap('Back');
    await phone.addJacket('OLD NAVY');

    await phone.tap('Analyze');
    await expectShown(phone, 'Daily limit reached', 'Subscribe');
    expect(new URL(phone.page.url()).pathname).toBe('/paywall');
    expect(await phone.serverQuota()).toMatchObject({ used: 1, limit: 1 });
  });

  it('7. Marketplace table', async () => {
    const phone = await openPhone(backend.url, { path: '/paywall' });
    await phone.tap('Subscribe');
    await phone.addJacket();
    await phone.analyze();

    const rows = phone.page.getByRole('link', { name: /Open source page/ });
    await eventually(async () => (await rows.allInnerTexts()).map((row) => row.split(/\s+/))).toEqual([
      ['eBay', '$42.00', 'Sold'],
      ['Mercari', '$38.00', 'Listed'],
      ['Poshmark', '$45.00', 'Listed'],
      ['Etsy', '$52.00', 'Listed'],
    ]);
    expect((await phone.follow(rows.first())).href).toBe('https://www.ebay.com/itm/110000000001');
  });

  it('8. History limit', async () => {
    const scans = manyScans(50);
    const phone = await openPhone(backend.url, { scans });
    await phone.addJacket();
    await phone.analyze();
    await phone.page.goto(`${backend.url}/history`);

    await expectShown(phone, '50 scans');
    await eventually(async () => (await phone.historyTitles())[0]).toContain('Carhartt');
    await phone.field('Search scans').fill('Find 49');
    await eventually(() => phone.historyTitles()).toEqual(['Find 49']);
    await phone.field('Search scans').fill('Find 50');
    await expectShown(phone, 'No matching scans');

    const photos = await storedPhotos(phone.page);
    expect(photos).toContain(scans[48].photoUris[0]);
    expect(photos).not.toContain(scans[49].photoUris[0]);
  });

  it('9. Search and filter', async () => {
    const scans = [
      savedScan({ title: 'Trucker jacket', brand: "Levi's", aiVerdict: 'buy' }, 1),
      savedScan({ title: 'Torn jeans', brand: "Levi's", aiVerdict: 'skip' }, 2),
      savedScan({ title: 'Plain tee', brand: 'Old Navy', aiVerdict: 'skip' }, 3),
      savedScan({ title: 'Western shirt', brand: "Levi's", aiVerdict: 'borderline' }, 4),
    ];
    const phone = await openPhone(backend.url, { scans, path: '/history' });
    await phone.choice('Skip').click();
    await eventually(() => phone.historyTitles()).toEqual(['Torn jeans', 'Plain tee']);
    await phone.field('Search scans').pressSequentially('levis');
    await eventually(() => phone.historyTitles()).toEqual(['Torn jeans']);
  });

  it('10. Offline', async () => {
    const scan = savedScan();
    const phone = await openPhone(backend.url, { scans: [scan] });
    await phone.addJacket();
    await eventually(() => phone.button('Analyze').isEnabled()).toBe(true);

    await phone.page.context().setOffline(true);
    await expectShown(phone, 'Offline');
    expect(await phone.button('Analyze').isDisabled()).toBe(true);

    await phone.openTab('History');
    await phone.historyRows.click();
    const report = await sharePdf(phone);
    expect(report.text).toContain(scan.title);
    expect(report.images).toHaveLength(1);
  });

  async function expectRegionRefusal(phone: Phone) {
    await phone.addJacket();
    await phone.tap('Analyze');
    await expectShown(phone, "AI analysis isn't available in your region", '1 scan left today');
    expect(await phone.serverQuota()).toMatchObject({ used: 0 });

    await phone.openTab('History');
    await eventually(() => phone.historyRows.count()).toBe(1);
  }

  it('11. Region refusal: by the stand-in server', async () => {
    const standIn = await startStandIn('region_unavailable');
    onTestFinished(() => standIn.stop());
    await expectRegionRefusal(await openPhone(standIn.url, { scans: [savedScan()] }));
  });

  it('11. Region refusal: by the backend', async () => {
    const phone = await openPhone(backend.url, { scans: [savedScan()] });
    await phone.page.setExtraHTTPHeaders({ 'X-Country': 'AQ' });
    await expectRegionRefusal(phone);
  });

  it('12. eBay search', async () => {
    const phone = await openPhone(backend.url);
    await phone.addJacket();
    await phone.analyze();
    const [{ searchQuery }] = await storedScans(phone.page);

    const opened = await phone.follow(phone.button('Search eBay sold'));
    expect(searchQuery).toContain('Carhartt');
    expect(opened.origin + opened.pathname).toBe('https://www.ebay.com/sch/i.html');
    expect(Object.fromEntries(opened.searchParams)).toEqual({
      _nkw: searchQuery,
      LH_Sold: '1',
      LH_Complete: '1',
    });
  });
});
