import { MAX_TITLE_LENGTH, encodeScan, withCosts, type SavedScan } from '@thrift/core';
import { expect, it } from 'vitest';
import { sharePdf } from './support/pdf.ts';
import { savedScan } from './support/scans.ts';
import { describeInBrowser } from './support/suite.ts';
import { withStandIn } from './support/with-stand-in.ts';

describeInBrowser('the PDF report', (openPhone) => {
  const standIn = withStandIn();

  async function reportOf(scan: SavedScan) {
    return sharePdf(await openPhone(standIn().url, { scans: [scan], path: `/scan/${scan.id}` }));
  }

  it('holds the photo, identification, figures, links, profit and disclaimers on one page', async () => {
    const scan = withCosts(savedScan(), { paidUsd: '5.00' });
    const report = await reportOf(scan);

    expect(report.pages).toBe(1);
    expect(report.images).toEqual([{ width: 600, height: 600 }]);
    expect(report.links).toEqual(scan.marketEstimates.map((row) => row.sourceUrl));
    for (const line of [
      scan.title,
      'Brand Sony Era 1990s Vintage 90s Condition Good Category Electronics',
      '$40.00 $25.00 to $65.00 · Medium confidence Buy',
      'Price paid −$5.00 eBay fee −$5.70 Shipping −$15.00 Net profit $14.30 Margin 35.75%',
      'eBay $42.00 Sold',
      'Mercari $38.00 Listed',
      'Etsy $55.00 Unknown',
      'not guaranteed sale prices',
      'not affiliated',
    ]) {
      expect(report.text).toContain(line);
    }
  });

  it('prints markup in any field as text', async () => {
    const report = await reportOf(
      savedScan({
        title: `<b>M&M's</b> 12" Pokémon </title>`,
        brand: '<!-- &amp;',
        era: '<i>1990s',
        marketEstimates: [
          {
            market: 'ebay',
            valueUsd: '9.00',
            kind: 'sold',
            sourceUrl: 'https://www.ebay.com/itm/1?a="><u>x',
          },
        ],
      }),
    );
    expect(report.text).toContain(`<b>M&M's</b> 12" Pokémon </title> Brand <!-- &amp; Era <i>1990s`);
    expect(report.text).toContain('https://www.ebay.com/itm/1?a="><u>x');
  });

  it('keeps the longest title whole, and shows a loss as a loss', async () => {
    const title = 'W'.repeat(MAX_TITLE_LENGTH);
    const report = await reportOf(withCosts(savedScan({ title }), { paidUsd: '99999.99' }));
    expect(report.text.replace(/\s/g, '')).toContain(title);
    expect(report.text).toContain('Net loss −$99,980.69');
  });

  it('is still made when the photo is gone, without profit until a price is entered', async () => {
    const scan = savedScan({ marketEstimates: [] });
    const records = { [`scan:${scan.id}`]: encodeScan(scan) };
    const report = await sharePdf(await openPhone(standIn().url, { records, path: `/scan/${scan.id}` }));
    expect(report.images).toEqual([]);
    expect(report.text).toContain('No marketplace prices found');
    expect(report.text).not.toContain('Price paid');
  });
});
