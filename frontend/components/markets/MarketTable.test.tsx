import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { billing } from '@/services/billing/entitlement';
import { addScan } from '@/store/history';
import { fakeBackend, refusal } from '@/test/backend';
import { aScanWithPhoto, wipeDevice } from '@/test/device';
import { anAnalysis } from '@/test/fixtures';
import { launch, PATIENTLY, shown, tap } from '@/test/launch';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const ROW = { market: 'ebay', valueUsd: '42.00', kind: 'sold', sourceUrl: 'https://www.ebay.com/itm/1' };

let backend;
beforeEach(async () => {
  await wipeDevice();
  backend = fakeBackend();
});

async function open(overrides) {
  const scan = aScanWithPhoto(overrides);
  await addScan(scan);
  await launch(`/scan/${scan.id}`);
  return scan;
}

it('leads from the locked table through the Paywall and back to rows that open their source', async () => {
  backend.routes['/health'] = () => [
    200,
    { status: 'ok', imageModel: null, visionModel: null, search: true },
  ];
  backend.routes['/scans/reprice'] = () => [200, anAnalysis({ marketEstimates: [ROW] })];
  const scan = await open({ marketSearch: 'locked' });
  await tap('Go Premium');
  await shown(/^Prices found on eBay/);
  await shown('3 days free, then $29.99 every 3 months');
  fireEvent.press(screen.getByRole('radio', { name: /Weekly/ }));
  await shown('$4.99 every week');

  await tap('Subscribe');
  await tap('Get marketplace prices');
  expect(screen).toHavePathname(`/scan/${scan.id}`);
  fireEvent.press(await screen.findByRole('link', { name: /^eBay, \$42\.00, Sold/ }, PATIENTLY));
  expect(openBrowserAsync).toHaveBeenCalledWith(ROW.sourceUrl);
  expect(await billing.getEntitlement()).toMatchObject({ plan: 'weekly' });
  expect(backend.sentTo('/scans/analyze')).toEqual([]);
});

it('offers no lookup for a free scan that the server no longer keeps', async () => {
  await billing.purchase('weekly');
  await open({ marketSearch: 'locked', createdAt: '2020-01-01T10:00:00.000Z' });
  await shown(/free plan.*Scan the item again/);
  expect(screen.queryByRole('button', { name: 'Get marketplace prices' })).toBeNull();
});

it('says that the search failed, and why a second try did', async () => {
  await billing.purchase('weekly');
  backend.routes['/scans/reprice'] = () => refusal('busy');
  await open({ marketSearch: 'failed' });
  await shown('No marketplace prices found');
  await shown(/didn't answer/);
  await tap('Get marketplace prices');
  await shown(/server is busy/);
});
