import { expect, it } from 'vitest';
import { drawGarment } from '../backend/test/photos.ts';
import { storedScans } from './support/device.ts';
import { describeInBrowser, eventually } from './support/suite.ts';
import { withStandIn } from './support/with-stand-in.ts';

describeInBrowser("the stand-in server's bad answers", (openPhone) => {
  const standIn = withStandIn();

  async function readyToAnalyze() {
    const phone = await openPhone(standIn().url, { premium: true });
    await phone.addPhoto('item', await drawGarment());
    return phone;
  }

  it('drops only the rows with an http link or an unknown market', async () => {
    standIn().answer = 'bad_rows';
    const phone = await readyToAnalyze();
    await phone.analyze();
    const rows = await phone.page.getByRole('link', { name: /Open source page/ }).allInnerTexts();
    expect(rows.map((row) => row.split(/\s+/))).toEqual([['eBay', '$42.00', 'Sold']]);
  });

  it.each(['low_above_median', 'internal', 'drop'] as const)(
    'saves nothing on %s, and Retry works',
    async (answer) => {
      standIn().answer = answer;
      const phone = await readyToAnalyze();
      await phone.tap('Analyze');
      await phone.button('Retry').waitFor();
      expect(await storedScans(phone.page)).toEqual([]);

      standIn().answer = 'valid';
      await phone.tap('Retry');
      await phone.verdict.waitFor();
      expect(await phone.serverQuota()).toMatchObject({ used: 1 });
    },
  );

  it('gives up on a hang after 60 seconds, and closes the request', async () => {
    standIn().answer = 'hang';
    const phone = await readyToAnalyze();
    await phone.page.clock.install();
    await phone.tap('Analyze');
    await eventually(() => standIn().uploads.length).toBe(1);

    await phone.page.clock.fastForward(60_000);
    await phone.button('Retry').waitFor();
    await eventually(() => standIn().uploads[0].aborted).toBe(true);
    expect(await phone.serverQuota()).toMatchObject({ used: 0 });
  });
});
