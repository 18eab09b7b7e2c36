import sharp from 'sharp';
import { expect, it } from 'vitest';
import { drawGarment } from '../backend/test/photos.ts';
import { storedPhotos, storedScans } from './support/device.ts';
import { savedScan } from './support/scans.ts';
import { describeInBrowser, eventually } from './support/suite.ts';
import { withStandIn } from './support/with-stand-in.ts';

describeInBrowser('at the rack', (openPhone) => {
  const standIn = withStandIn();

  async function withItemPhoto() {
    const phone = await openPhone(standIn().url, { premium: true });
    await phone.addPhoto('item', await drawGarment());
    return phone;
  }

  async function openResult(changes = {}, size = {}) {
    const scan = savedScan(changes);
    const phone = await openPhone(standIn().url, { scans: [scan], path: `/scan/${scan.id}`, ...size });
    await phone.verdict.waitFor();
    return phone;
  }

  it('uploads an upright 1600 px JPEG without EXIF', async () => {
    const phone = await openPhone(standIn().url);
    const sideways = sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'teal' } })
      .withExif({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitudeRef: 'N' } })
      .withMetadata({ orientation: 6 });
    await phone.addPhoto('item', await sideways.jpeg().toBuffer());

    const upload = await phone.page.evaluateHandle(() => ({
      bytes: new Promise<number[]>((resolve) => {
        const { send } = XMLHttpRequest.prototype;
        XMLHttpRequest.prototype.send = function (body) {
          if (body instanceof FormData) {
            void (body.get('item') as File).arrayBuffer().then((data) => resolve([...new Uint8Array(data)]));
          }
          send.call(this, body);
        };
      }),
    }));
    await phone.analyze();
    const sent = await sharp(Buffer.from(await upload.evaluate(({ bytes }) => bytes))).metadata();
    expect([sent.format, sent.width, sent.height, sent.exif]).toEqual(['jpeg', 1200, 1600, undefined]);
  });

  it('says so when a file is not a photo, and then takes a real one', async () => {
    const phone = await openPhone(standIn().url);
    await phone.tap('Add item photo');
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.tap('Choose from gallery'),
    ]);
    await chooser.setFiles({ name: 'item.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') });
    await phone.text("That photo couldn't be added").waitFor();
    await phone.addPhoto('item', await drawGarment());
    await phone.analyze();
    expect(await storedPhotos(phone.page)).toHaveLength(1);
  });

  it('starts one scan for a double tap', async () => {
    standIn().answer = 'hang';
    const phone = await withItemPhoto();
    await eventually(() => phone.button('Analyze').isEnabled()).toBe(true);
    await phone.button('Analyze').evaluate((button: HTMLElement) => [button.click(), button.click()]);
    await phone.text('Photos sent').waitFor();
    await phone.tap('Cancel');
    await phone.button('Remove item photo').waitFor();
    await eventually(() => standIn().uploads).toMatchObject([{ aborted: true }]);
  });

  it('keeps the draft and its scan id through Cancel and a reload, and clears it on success', async () => {
    standIn().answer = 'hang';
    const phone = await withItemPhoto();
    await phone.choice('Electronics').click();
    await phone.tap('Analyze');
    await eventually(() => standIn().uploads.length).toBe(1);
    await phone.tap('Cancel');
    await phone.page.waitForURL(`${phone.url}/`);
    await phone.page.reload();

    standIn().answer = 'valid';
    await phone.analyze();
    const [first, second] = standIn().uploads;
    expect(second).toMatchObject({ scanId: first.scanId, category: 'electronics' });
    await phone.tap('Scan next item');
    await phone.button('Add item photo').waitFor();
    expect(await storedPhotos(phone.page)).toHaveLength(1);
  });

  it("fetches a lost reply again without spending a free shopper's second scan", async () => {
    const phone = await openPhone(standIn().url);
    await phone.addPhoto('item', await drawGarment());
    await phone.page.route(
      '**/scans/analyze',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await phone.tap('Analyze');
    await phone.tap('Back to photos');
    await phone.text('0 scans left today').waitFor();
    await phone.analyze();
    expect(await phone.serverQuota()).toMatchObject({ used: 1, limit: 1 });
  });

  it('fixes a wrong brand without spending a scan', async () => {
    const phone = await withItemPhoto();
    await phone.analyze();
    await phone.tap('Not right? Fix it');
    await phone.field('Brand').fill('Aiwa');
    await phone.tap('Update estimate');
    await phone.verdict.waitFor();
    expect(await storedScans(phone.page)).toMatchObject([{ title: 'Aiwa Walkman WM-FX101 cassette player' }]);
    expect(await phone.serverQuota()).toMatchObject({ used: 1 });
  });

  it('goes from a result in History to an empty Scan screen', async () => {
    const phone = await openPhone(standIn().url, { scans: [savedScan()], path: '/history' });
    await phone.historyRows.click();
    await phone.tap('Scan next item');
    await eventually(() => phone.page.getByRole('tab', { selected: true }).ariaSnapshot()).toContain(
      '"Scan"',
    );
  });

  it('searches eBay for what edited words mean', async () => {
    const phone = await openResult();
    for (const [typed, query] of [
      ['Levi’s 501', "Levi's 501"],
      ['AC/DC 12" single', 'AC/DC 12 single'],
      ["M&M's", "M&M's"],
      ['Pokémon', 'Pokémon'],
      ['Sony - Walkman', 'Sony Walkman'],
      ['wool coat '.repeat(30), 'wool coat '.repeat(8).trim()],
    ]) {
      await phone.tap(/^Edit search/);
      await phone.field('Search words').fill(typed);
      await phone.tap('Close');
      const address = await phone.follow(phone.button('Search eBay sold'));
      expect(Object.fromEntries(address.searchParams)).toEqual({
        _nkw: query,
        LH_Sold: '1',
        LH_Complete: '1',
      });
    }
  });

  it.each([
    [390, 844],
    [375, 667],
    [320, 568],
  ])('shows the price field, and all above it, without scrolling at %i × %i', async (width, height) => {
    const phone = await openResult({}, { width, height });
    const field = (await phone.field('Price paid').boundingBox())!;
    const ebay = (await phone.button('Search eBay sold').boundingBox())!;
    expect(field.y + field.height).toBeLessThanOrEqual(ebay.y - 12);
    expect(ebay.y + ebay.height).toBeLessThanOrEqual(height);
  });

  it('keeps the widest result inside 320 points at 200% text, with 44-point targets', async () => {
    const top = '99999.99';
    const phone = await openResult(
      { title: 'W'.repeat(300), lowUsd: top, medianUsd: top, highUsd: top, confidence: 'low' },
      { width: 320 },
    );
    const faults = await phone.page.evaluate(() => {
      document.documentElement.style.fontSize = '200%';
      return [...document.querySelectorAll('#root [dir], #root button, #root input')].flatMap((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const small = element.matches('button, input') && Math.min(width, height) < 44;
        return width > 0 && (small || left < 0 || right > innerWidth) ? [element.textContent] : [];
      });
    });
    expect(faults).toEqual([]);
  });
});
