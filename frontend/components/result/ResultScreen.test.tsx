import * as Clipboard from 'expo-clipboard';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, DeviceEventEmitter, Linking } from 'react-native';
import { listPhotos } from '@/services/photos';
import { setDraftPhoto, useDraft } from '@/store/draft';
import { addScan, findScan } from '@/store/history';
import { fakeBackend, refusal } from '@/test/backend';
import { aScanWithPhoto, wipeDevice } from '@/test/device';
import { button, launch, shown, tap, typeInto } from '@/test/launch';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const sold = (words) => `https://www.ebay.com/sch/i.html?_nkw=${words}&LH_Sold=1&LH_Complete=1`;

let backend;
beforeEach(async () => {
  await wipeDevice();
  backend = fakeBackend();
});

async function open(overrides = {}, options = {}) {
  const scan = aScanWithPhoto(overrides);
  await addScan(scan);
  await launch(`/scan/${scan.id}`, options);
  return () => findScan(scan.id);
}

describe('the profit panel', () => {
  it('says what price it assumes, then follows what is typed and announces the verdict', async () => {
    const saved = await open();
    await shown('Assuming a typical $6.00');

    typeInto('Price paid', '4,99');
    await shown('$14.31');
    await shown('35.78% margin');
    typeInto('Shipping', '31');
    await shown('Net loss');
    await shown('−$1.69');
    await shown('Not a Buy at any price');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Verdict: Skip');
    expect(saved()).toMatchObject({ paidUsd: '4.99', shippingUsd: '31.00', verdict: 'skip' });

    typeInto('Price paid', '');
    typeInto('Shipping', '');
    await shown('Net profit at $6.00');
    expect(saved()).toMatchObject({ paidUsd: null, shippingUsd: '15.00', verdict: 'buy' });
  });

  it('reads prices as people type them, and keeps the last good figures for anything else', async () => {
    const saved = await open();
    for (const [text, paidUsd] of Object.entries({
      '.5': '0.50',
      '1,299.00': '1299.00',
      ' 7 ': '7.00',
      '6.': '6.00',
      $5: '5.00',
    })) {
      await act(async () => typeInto('Price paid', text));
      expect(saved().paidUsd).toBe(paidUsd);
    }
    for (const text of ['abc', '-1', '1e3', '1.234', '100000']) {
      typeInto('Price paid', text);
      await shown('Enter a price in dollars');
      await shown('$14.30');
    }
  });

  it('keeps the verdict, the net and a way out above the keypad', async () => {
    await open({ paidUsd: '5.00' });
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
    await shown('$14.30 net');
    await button('Done');
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));
    await button('Search eBay sold');
  });

  it('names no top price for a guess, and says what would help', async () => {
    await open({
      confidence: 'low',
      evidence: ['Looks like a cassette player'],
      tips: ['Photograph the back'],
    });
    await shown('Too unsure to name a top price');
    await shown('Looks like a cassette player');
    await shown('Photograph the back');
  });
});

describe('the eBay search', () => {
  it('opens sold listings in one tap, and saves edited words', async () => {
    await open();
    await tap('Search eBay sold');
    expect(openBrowserAsync).toHaveBeenLastCalledWith(sold('Sony%20Walkman%20WM-FX195'));

    await tap(/^Edit search/);
    typeInto('Search words', ' - ');
    await shown('Enter a word to search for');
    typeInto('Search words', 'AC/DC 12" - single');
    await tap('Close');
    await tap('Search eBay sold');
    expect(openBrowserAsync).toHaveBeenLastCalledWith(sold('AC%2FDC%2012%20single'));
  });

  it("offers other searches, and ways around the in-app browser's sign-in", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await open({ searchQuery: 'Walkman', broaderQuery: 'Sony', modelNumber: 'WM-1', barcode: '027242541' });
    await tap(/^Edit search/);
    for (const [row, url] of [
      [/^Broader search/, sold('Sony')],
      [/^Model number/, sold('WM-1')],
      [/^Barcode/, sold('027242541')],
      ['Current listings', 'https://www.ebay.com/sch/i.html?_nkw=Walkman'],
    ]) {
      await tap(row);
      expect(openBrowserAsync).toHaveBeenLastCalledWith(url);
    }
    await tap(/^Open in eBay app/);
    expect(openURL).toHaveBeenLastCalledWith(sold('Walkman'));
    await tap('Copy search words');
    await shown('Copied');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Walkman');
  });
});

describe('fixing a wrong guess', () => {
  it('re-prices with the new brand, in the title too, and keeps the price paid', async () => {
    const saved = await open({ paidUsd: '5.00' });
    await tap('Not right? Fix it');
    typeInto('Brand', 'Aiwa');
    await tap('Update estimate');
    await shown('$60.00');
    expect(saved()).toMatchObject({
      title: 'Aiwa Walkman WM-FX195 cassette player',
      brand: 'Aiwa',
      paidUsd: '5.00',
    });
  });

  it.each([
    ['offline', {}, { isConnected: false }],
    ['for an old scan', { createdAt: '2020-01-01T00:00:00.000Z' }, {}],
  ])('changes the title and search %s, and says that the price stands', async (_case, scan, options) => {
    const saved = await open(scan, options);
    await tap('Not right? Fix it');
    typeInto('Title', 'Sony Discman');
    await tap('Save without a new price');
    await shown('The price was not updated');
    expect(saved()).toMatchObject({ title: 'Sony Discman', searchQuery: 'Sony Discman', medianUsd: '40.00' });
    expect(backend.sentTo('/scans/reprice')).toEqual([]);
  });

  it('keeps the typed text when the server refuses, and can fetch the price later', async () => {
    const answer = backend.routes['/scans/reprice'];
    backend.routes['/scans/reprice'] = () => refusal('busy');
    const saved = await open();
    await tap('Not right? Fix it');
    typeInto('Title', 'Sony Discman');
    await tap('Update estimate');
    await tap('Save without a new price');

    backend.routes['/scans/reprice'] = answer;
    await tap('Update price');
    await shown('$60.00');
    expect(saved()).toMatchObject({ title: 'Sony Discman', priceOutdated: false });
  });

  it('needs a title, and asks before it drops typed text', async () => {
    const saved = await open();
    await tap('Not right? Fix it');
    typeInto('Title', '  ');
    await shown('Enter a title');
    expect(await button('Update estimate')).toBeDisabled();
    await tap('Back');
    await tap('Discard');
    await button('Search eBay sold');
    expect(saved().title).toBe('Sony Walkman WM-FX195 cassette player');
  });
});

it('deletes the scan and its photo after a confirmation', async () => {
  const saved = await open();
  await tap('Delete');
  expect(saved()).toBeDefined();
  await tap('Delete scan');
  await button('Add item photo');
  expect(saved()).toBeUndefined();
  expect(await listPhotos()).toEqual([]);
});

it("asks before the next scan discards another item's photos", async () => {
  await setDraftPhoto('item', aScanWithPhoto().photoUris[0]);
  await open();
  await tap('Scan next item');
  await tap('Keep them');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(useDraft.getState().photos.item).toBeDefined();
});
