import { REGION_MESSAGE } from '@thrift/core';
import * as Haptics from 'expo-haptics';
import * as ImagePicker from 'expo-image-picker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { listPhotos } from '@/services/photos';
import { setDraftSent, useDraft } from '@/store/draft';
import { useHistory } from '@/store/history';
import { fakeBackend, formOf, neverAnswers, noConnection, refusal } from '@/test/backend';
import { fillDevice, wipeDevice } from '@/test/device';
import { button, launch, shown, tap } from '@/test/launch';

jest.mock('expo-image-manipulator', () => jest.requireActual('@/test/manipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('@/test/picker'));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: 'light' },
}));

let backend;
const uploads = () => backend.sentTo('/scans/analyze');

beforeEach(async () => {
  await wipeDevice();
  backend = fakeBackend();
});

async function addPhoto(slot = 'item') {
  await tap(`Add ${slot} photo`);
  await tap('Choose from gallery');
  await button(`Remove ${slot} photo`);
}

it('turns photos into one saved result, however often Analyze is tapped', async () => {
  await launch();
  await shown('1 scan left today');
  expect(await button('Analyze')).toBeDisabled();
  await addPhoto('tag');
  await addPhoto('item');
  fireEvent.press(screen.getByRole('radio', { name: 'Electronics' }));

  const analyze = await button('Analyze');
  fireEvent.press(analyze);
  fireEvent.press(analyze);
  await shown('Pay up to $7.30');

  expect(uploads().map(formOf)).toMatchObject([{ category: 'electronics', item: {}, tag: {} }]);
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
  const [scan] = useHistory.getState().scans;
  expect(scan.photoUris).toEqual([formOf(uploads()[0]).item.name, formOf(uploads()[0]).tag.name]);

  await tap('Scan next item');
  await button('Add item photo');
  await shown('0 scans left today');
  expect(await listPhotos()).toHaveLength(2);
});

it('offers the gallery and settings when the camera is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await launch();
  await tap('Add item photo');
  await tap('Take photo');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await tap('Choose from gallery');
  await button('Remove item photo');
});

it.each([
  [null, false],
  [false, true],
])('takes a connection state of %s as offline: %s', async (isConnected, offline) => {
  await launch('/', { isConnected });
  await addPhoto();
  expect(screen.queryByText('Offline') !== null).toBe(offline);
  expect((await button('Analyze')).props.accessibilityState.disabled).toBe(offline);
});

it('uploads nothing at the daily limit, unless the answer may be waiting', async () => {
  backend.used = 1;
  await launch();
  await shown('0 scans left today');
  await addPhoto();
  await tap('Analyze');
  await shown('Daily limit reached');
  expect(screen).toHavePathname('/paywall');
  expect(uploads()).toEqual([]);

  await tap('Back');
  await act(() => setDraftSent(true));
  await tap('Analyze');
  await button('Search eBay sold');
});

it('shows the upload, and Cancel aborts it and keeps the draft', async () => {
  backend.routes['/scans/analyze'] = neverAnswers;
  await launch();
  await addPhoto();
  await tap('Analyze');
  await waitFor(() => expect(uploads()).toHaveLength(1));
  act(() => uploads()[0].onUploadProgress({ progress: 0.42 }));
  await shown('Sending photos · 42%');
  act(() => uploads()[0].onUploadProgress({ progress: 1 }));
  await shown('Photos sent');

  await tap('Cancel');
  await button('Remove item photo');
  expect(uploads()[0].signal.aborted).toBe(true);
});

it('times out after 60 s, and every Retry reuses the scan id', async () => {
  const answer = backend.routes['/scans/analyze'];
  backend.routes['/scans/analyze'] = neverAnswers;
  await launch();
  await addPhoto();
  await tap('Analyze');
  await waitFor(() => expect(uploads()).toHaveLength(1));
  await act(() => jest.advanceTimersByTimeAsync(55_000));
  expect(screen.queryByText('Retry')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  await shown('The scan timed out');

  backend.routes['/scans/analyze'] = noConnection;
  await tap('Retry');
  await shown(/couldn't be reached/);
  backend.routes['/scans/analyze'] = answer;
  await tap('Retry');
  await button('Search eBay sold');
  const { id } = useHistory.getState().scans[0];
  expect(uploads().map((upload) => formOf(upload).scanId)).toEqual([id, id, id]);
});

it.each([
  ['no_item', 'From the server.'],
  ['region_unavailable', REGION_MESSAGE],
])('returns to the draft after %s, and says why', async (code, message) => {
  backend.routes['/scans/analyze'] = () => refusal(code);
  await launch();
  await addPhoto();
  await tap('Analyze');
  await shown(message);
  await button('Remove item photo');
  expect(useHistory.getState().scans).toEqual([]);
});

it('shows an answer that could not be saved, and keeps its draft until it is', async () => {
  await launch();
  await addPhoto();
  const freeSpace = fillDevice();
  await tap('Analyze');
  await shown('Not saved on this device');
  await shown('Pay up to $7.30');
  expect(useDraft.getState()).toMatchObject({ scanId: useHistory.getState().scans[0].id, sent: true });

  freeSpace();
  await tap('Save again');
  await waitFor(() => expect(useDraft.getState().photos).toEqual({}));
  expect(await listPhotos()).toHaveLength(1);
});

it('spends no scan when the Analyzing screen is opened by a link', async () => {
  await launch('/analyzing');
  await button('Add item photo');
  expect(uploads()).toEqual([]);
});
